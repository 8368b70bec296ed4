import { sumNutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Panel, SegmentedControl, Stepper } from '@/components/base';
import { NutritionCard } from '@/components/food/NutritionCard';
import { parseNumberInput } from '@/domain/numberInput';
import type { FoodItem, SavedMeal } from '@/domain/records';
import { getMealGrams, isItemWithinBounds, scaleItems } from '@/domain/savedMeal';
import { useFormatter } from '@/hooks/useFormatter';

const UNITS = ['servings', 'grams'] as const;
const UNIT_STEPS = { servings: 0.5, grams: 25 };

interface MealAmountPanelProps {
  meal: SavedMeal;
  addLabel: string;
  onAdd: (items: FoodItem[]) => void;
  onClose: () => void;
}

/** Chooses how much of a saved meal to log, in servings or in grams of the finished dish. */
export function MealAmountPanel({
  meal,
  addLabel,
  onAdd,
  onClose,
}: MealAmountPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatGrams } = useFormatter();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('servings');
  const [text, setText] = useState('1');
  const mealGrams = getMealGrams(meal);
  const mealSizes = { servings: meal.servings, grams: mealGrams ?? 1 };
  const quantity = parseNumberInput(text) ?? 0;
  const share = quantity / mealSizes[unit];
  const items = scaleItems(meal.items, share);
  const isValid = share > 0 && items.every(isItemWithinBounds);

  function selectUnit(nextUnit: typeof unit): void {
    const nextQuantity = share * mealSizes[nextUnit];
    setText(formatInput(nextUnit === 'grams' ? Math.round(nextQuantity) : nextQuantity));
    setUnit(nextUnit);
  }

  return (
    <Panel
      title={meal.name}
      onClose={onClose}
      footer={<Button label={addLabel} isDisabled={!isValid} onPress={() => onAdd(items)} />}
    >
      <NutritionCard
        nutrition={isValid ? sumNutrition(items) : null}
        note={mealGrams && isValid ? formatGrams(Math.round(mealGrams * share)) : undefined}
      />
      {mealGrams !== null && (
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
              ? t('portion.gramsCaption')
              : t('meals.servingCaption', { count: quantity })
          }
          step={UNIT_STEPS[unit]}
          onChangeText={setText}
        />
      </Card>
      {!isValid && <Notice tone="error" message={t('meals.invalidAmount')} />}
    </Panel>
  );
}
