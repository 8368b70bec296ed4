import { calculateNutrition, type Amount, type Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { IconButton } from '../base';
import { FoodRow } from './FoodRow';

export type FoodAmountHandler = (food: Food, amount: Amount) => void;

interface FoodAmountRowProps {
  food: Food;
  amount: Amount;
  highlightText?: string;
  /** Shows a check mark in place of the plus. */
  isAdded?: boolean;
  onSelect: FoodAmountHandler;
  /** Shows a plus that adds `amount` at once. */
  onQuickAdd?: FoodAmountHandler;
}

/** A food that can be chosen, with the amount that would be logged. */
export function FoodAmountRow(props: FoodAmountRowProps): ReactElement {
  const { food, amount, highlightText, isAdded, onSelect, onQuickAdd } = props;
  const { t } = useTranslation();
  const { formatName, formatAmount, formatKcal } = useFormatter();
  const name = formatName(food);
  const { kcal } = calculateNutrition(food, amount.grams);

  return (
    <FoodRow
      illustration={food.illustration}
      name={name}
      brand={food.brand ?? (food.source === 'custom' ? t('foodForm.ownFood') : null)}
      description={`${formatAmount(amount)} · ${formatKcal(kcal)}`}
      highlightText={highlightText}
      onPress={() => onSelect(food, amount)}
      action={
        onQuickAdd && (
          <IconButton
            icon={isAdded ? 'checkmark' : 'add'}
            variant={isAdded ? 'success' : 'tinted'}
            label={t('common.addNamed', { name })}
            onPress={() => onQuickAdd(food, amount)}
          />
        )
      }
    />
  );
}
