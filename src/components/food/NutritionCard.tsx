import type { Nutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING } from '@/theme';
import { AppText, Card } from '../base';
import { ProgressBar } from '../charts/ProgressBar';
import { MACROS } from './macros';

interface NutritionCardProps {
  /** Null shows dashes, for an amount that is not valid yet. */
  nutrition: Nutrition | null;
  /** A remark beside the kcal, such as what remains of the day's target. */
  note?: string;
}

/** Kcal and the three macros; each bar is the macro's share of their total weight. */
export function NutritionCard({ nutrition, note }: NutritionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatGrams } = useFormatter();
  const totalGrams = nutrition ? nutrition.proteinG + nutrition.carbsG + nutrition.fatG : 0;

  return (
    <Card role="summary" aria-label={t('common.nutrition')} style={layout.stack}>
      <View style={[layout.baselineRow, styles.energy]}>
        <AppText variant="display" isNumeric>
          {nutrition ? formatNumber(nutrition.kcal) : '–'}
          <AppText color="textSecondary" style={styles.unit}>
            {' kcal'}
          </AppText>
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {note}
        </AppText>
      </View>
      <View style={styles.macros}>
        {MACROS.map(({ name, field }) => (
          <View key={name} accessible style={[layout.grow, styles.macro]}>
            <AppText variant="caption" color="textSecondary">
              {t(`common.macros.${name}`)}
            </AppText>
            <AppText variant="row" isNumeric>
              {nutrition ? formatGrams(nutrition[field]) : '–'}
            </AppText>
            <ProgressBar
              color={name}
              progress={nutrition && totalGrams > 0 ? nutrition[field] / totalGrams : 0}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  energy: { justifyContent: 'space-between' },
  unit: { letterSpacing: 0 },
  macros: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  macro: { gap: 3 },
});
