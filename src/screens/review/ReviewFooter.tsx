import { BOUNDS, sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/base';
import type { FoodItem } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';
import { layout, SPACING } from '@/theme';
import type { ReviewRow } from './reviewRow';

interface ReviewFooterProps {
  items: readonly FoodItem[];
  /** The first row that cannot be saved. */
  incompleteRow: ReviewRow | undefined;
  isSaving: boolean;
  onSave: () => void;
  onSaveAsMeal: () => void;
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { items, incompleteRow, isSaving, onSave, onSaveAsMeal } = props;
  const { t } = useTranslation();
  const { formatName, formatMacros, formatKcal } = useFormatter();
  const isCompact = useIsCompact();
  const totals = sumNutrition(items);
  const canSave = items.length > 0 && !incompleteRow;
  const { max } = BOUNDS.mealItemCount;

  function getWarning(): string | null {
    if (incompleteRow) {
      const reason = incompleteRow.per100 ? 'fixAmount' : 'fixUnknown';
      return t(`estimates.review.${reason}`, { name: formatName(incompleteRow) });
    }
    if (items.length === 0) return t('estimates.review.noItems');
    return items.length > max ? t('meals.tooMany', { max }) : null;
  }
  const warning = getWarning();

  return (
    <>
      <View accessible role="summary" aria-live="polite" style={layout.row}>
        <AppText
          variant={warning ? 'label' : 'secondary'}
          color={warning ? 'warning' : 'textSecondary'}
          numberOfLines={2}
          style={layout.grow}
        >
          {warning ?? `${t('meals.total')} · ${formatMacros(totals)}`}
        </AppText>
        <AppText variant="heading" isNumeric>
          {formatKcal(totals.kcal)}
        </AppText>
      </View>
      <View style={layout.columns}>
        <Button
          label={t('estimates.review.saveAsMeal')}
          variant="secondary"
          isSmall={isCompact}
          isDisabled={!canSave || isSaving || items.length > max}
          onPress={onSaveAsMeal}
          style={styles.button}
        />
        <Button
          label={t('common.save')}
          isSmall={isCompact}
          isDisabled={!canSave}
          isLoading={isSaving}
          onPress={onSave}
          style={[styles.button, styles.saveButton]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  saveButton: { minWidth: '40%' },
});
