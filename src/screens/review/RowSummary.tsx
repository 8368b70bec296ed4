import { DEFAULT_ILLUSTRATION } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, IllustrationTile, Touchable } from '@/components/base';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING } from '@/theme';
import { getRowItem, type ReviewRow } from './reviewRow';

const CONFIDENCE_TONES = { low: 'warning', medium: 'info', high: 'success' } as const;

/** The name, values and confidence of a row. */
export function RowSummary({
  row,
  onPress,
}: {
  row: ReviewRow;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatMacros, formatKcal } = useFormatter();
  const { food, per100, confidence } = row;
  const item = getRowItem(row);

  return (
    <Touchable onPress={onPress} style={[layout.row, styles.summary]}>
      <IllustrationTile
        name={food?.illustration ?? (per100 ? DEFAULT_ILLUSTRATION : 'magnifier')}
        color={per100 ? 'track' : 'warningTint'}
      />
      <View style={[layout.grow, styles.lines]}>
        <View style={styles.line}>
          <AppText variant="row" numberOfLines={3} style={layout.grow}>
            {formatName(row)}
            {food?.brand && (
              <AppText variant="secondary" color="textSecondary">{`  ${food.brand}`}</AppText>
            )}
          </AppText>
          {item && (
            <AppText variant="row" isNumeric>
              {formatKcal(item.kcal)}
            </AppText>
          )}
        </View>
        <View style={[styles.line, styles.details]}>
          <AppText
            variant="secondary"
            color={per100 ? 'textSecondary' : 'warning'}
            style={layout.grow}
          >
            {per100 ? item && formatMacros(item) : t('estimates.review.unknown')}
          </AppText>
          {confidence && (
            <Badge
              label={t(`estimates.review.confidence.${confidence}`)}
              tone={CONFIDENCE_TONES[confidence]}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingRight: SPACING.sm },
  lines: { gap: 2 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  details: { alignItems: 'center' },
});
