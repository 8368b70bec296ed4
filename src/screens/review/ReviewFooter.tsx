import { BOUNDS, sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base';
import { TotalsLine } from '@/components/food/TotalsLine';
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
  const { formatName } = useFormatter();
  const isCompact = useIsCompact();

  const canSave = items.length > 0 && !incompleteRow;
  const { max } = BOUNDS.mealItemCount;

  function getWarning(): string | undefined {
    if (incompleteRow) {
      const reason = incompleteRow.per100 ? 'fixAmount' : 'fixUnknown';
      return t(`estimates.review.${reason}`, { name: formatName(incompleteRow) });
    }
    if (items.length === 0) return t('estimates.review.noItems');
    return items.length > max ? t('meals.tooMany', { max }) : undefined;
  }

  return (
    <>
      <TotalsLine totals={sumNutrition(items)} warning={getWarning()} />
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
