import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, SPACING } from '@/theme';
import { AppText, Icon, SkeletonRows } from '../base';
import type { RemoteResults } from './useRemoteResults';

export function RemoteStatus({ status }: Pick<RemoteResults, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'done') return null;
  if (status === 'loading') return <SkeletonRows rowCount={2} />;
  return (
    <View role="status" style={[layout.row, styles.status]}>
      <Icon name="cloud-offline-outline" size={18} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary" style={layout.shrink}>
        {t(`barcode.remoteSearch.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
