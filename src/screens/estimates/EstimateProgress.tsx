import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Card, SkeletonRows } from '@/components/base';
import type { EstimateKind } from '@/services/api/estimatesApi';
import { layout, useTheme } from '@/theme';

export function EstimateProgress({ kind }: { kind: EstimateKind }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={layout.tightStack}>
      <View role="status" aria-live="polite" style={layout.row}>
        <View style={layout.grow}>
          <AppText variant="section">{t(`estimates.${kind}.pending`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('estimates.pendingHint')}
          </AppText>
        </View>
        <ActivityIndicator color={colors.primary} />
      </View>
      <SkeletonRows rowCount={2} />
    </Card>
  );
}
