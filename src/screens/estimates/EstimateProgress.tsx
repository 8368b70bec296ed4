import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, SkeletonRows } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { EstimateKind } from '@/services/api/estimatesApi';
import { layout } from '@/theme';

interface EstimateProgressProps {
  kind: EstimateKind;
  onCancel: () => void;
}

/** Cancel is here and not in place of the submit button, where a double tap would press it. */
export function EstimateProgress({ kind, onCancel }: EstimateProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t(`estimates.${kind}.pending`));
  return (
    <Card style={layout.tightStack}>
      <View style={layout.row}>
        <View role="status" style={layout.grow}>
          <AppText variant="section">{t(`estimates.${kind}.pending`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('estimates.pendingHint')}
          </AppText>
        </View>
        <Button label={t('common.cancel')} variant="secondary" isSmall onPress={onCancel} />
      </View>
      <SkeletonRows rowCount={2} />
    </Card>
  );
}
