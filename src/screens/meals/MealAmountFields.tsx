import { sumNutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, SegmentedControl, Stepper } from '@/components/base';
import { NutritionCard } from '@/components/food/NutritionCard';
import { parseNumberInput } from '@/domain/numberInput';
import type { FoodItem, SavedMeal } from '@/domain/records';
import { getMealGrams, isItemWithinBounds, scaleItems } from '@/domain/savedMeal';
import { useFormatter } from '@/hooks/useFormatter';

const UNITS = ['servings', 'grams'] as const;
const UNIT_STEPS = { servings: 0.5, grams: 25 };

type MealUnit = (typeof UNITS)[number];

interface MealAmount {
  unit: MealUnit;
  /** The quantity as typed. */
  text: string;
  quantity: number;
  /** The chosen weight; null for a meal without a weight. */
  grams: number | null;
  /** The scaled items; null while the amount is not valid. */
  items: FoodItem[] | null;
  selectUnit: (unit: MealUnit) => void;
  setText: (text: string) => void;
}

/** How much of a saved meal to log, in servings or in grams of the finished dish. */
export function useMealAmount(meal: SavedMeal): MealAmount {
  const { formatInput } = useFormatter();
  const [unit, setUnit] = useState<MealUnit>('servings');
  const [text, setText] = useState('1');
  const mealGrams = getMealGrams(meal);
  const mealSizes = { servings: meal.servings, grams: mealGrams ?? 1 };
  const quantity = parseNumberInput(text) ?? 0;
  const share = quantity / mealSizes[unit];
  const items = scaleItems(meal.items, share);

  function selectUnit(nextUnit: MealUnit): void {
    const nextQuantity = share * mealSizes[nextUnit];
    setText(formatInput(nextUnit === 'grams' ? Math.round(nextQuantity) : nextQuantity));
    setUnit(nextUnit);
  }

  return {
    unit,
    text,
    quantity,
    grams: mealGrams === null ? null : Math.round(mealGrams * share),
    items: share > 0 && items.every(isItemWithinBounds) ? items : null,
    selectUnit,
    setText,
  };
}

export function MealAmountFields({ amount }: { amount: MealAmount }): ReactElement {
  const { unit, text, quantity, grams, items, selectUnit, setText } = amount;
  const { t } = useTranslation();
  const { formatGrams } = useFormatter();

  return (
    <>
      <NutritionCard
        nutrition={items && sumNutrition(items)}
        note={items && grams !== null ? formatGrams(grams) : undefined}
      />
      {grams !== null && (
        <SegmentedControl
          label={t('portion.unit')}
          values={UNITS}
          selectedValue={unit}
          getLabel={(value) => t(`meals.units.${value}`)}
          onSelect={selectUnit}
        />
      )}
      <Card>
        <Stepper
          label={t('portion.quantity')}
          text={text}
          caption={
            unit === 'grams'
              ? t('portion.gramsCaption', { count: quantity })
              : t('meals.servingCaption', { count: quantity })
          }
          step={UNIT_STEPS[unit]}
          onChangeText={setText}
        />
      </Card>
      {!items && <Notice tone="error" message={t('meals.invalidAmount')} />}
    </>
  );
}
