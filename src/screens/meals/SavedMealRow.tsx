import { sumNutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/base';
import { FoodRow } from '@/components/food/FoodRow';
import type { FoodItem, LoggedItem, SavedMeal } from '@/domain/records';
import { getMealIllustration, getServingItems } from '@/domain/savedMeal';
import { truncateName } from '@/domain/truncateName';
import { useDestination } from '@/hooks/useDestination';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { Destination } from '@/navigation/routes';
import { SavedMealPanel } from './SavedMealPanel';
import { useOpenMealBuilder } from './useOpenMealBuilder';

interface SavedMealRowProps {
  meal: SavedMeal;
  destination: Destination;
  highlightText?: string;
  onQuickAdd: (items: LoggedItem[]) => void;
}

/** A press logs one serving; the button beside it opens the other actions. */
export function SavedMealRow(props: SavedMealRowProps): ReactElement {
  const { meal, destination, highlightText, onQuickAdd } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { addLabel } = useDestination(destination);
  const openBuilder = useOpenMealBuilder();
  const deleteRecords = useUndoableDelete();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const servingItems = getServingItems(meal);
  const size =
    meal.servings > 1
      ? t('meals.oneServingOf', { count: meal.servings })
      : t('common.itemCount', { count: meal.items.length });

  function addItems(items: FoodItem[]): void {
    setIsPanelOpen(false);
    onQuickAdd(items.map((item) => ({ ...item, inputMethod: 'meal' })));
  }

  function editMeal(editedMeal: Partial<SavedMeal>): void {
    setIsPanelOpen(false);
    openBuilder(editedMeal, destination);
  }

  function duplicateMeal(): void {
    const name = truncateName(t('meals.copyName', { name: meal.name }));
    editMeal({ ...meal, id: undefined, name });
  }

  function deleteMeal(): void {
    setIsPanelOpen(false);
    deleteRecords({ ids: [meal.id], name: meal.name });
  }

  return (
    <>
      <FoodRow
        accessibilityHint={addLabel}
        illustration={getMealIllustration(meal.items)}
        name={meal.name}
        description={`${size} · ${formatKcal(sumNutrition(servingItems).kcal)}`}
        highlightText={highlightText}
        onPress={() => addItems(servingItems)}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('meals.actions', { name: meal.name })}
            onPress={() => setIsPanelOpen(true)}
          />
        }
      />
      {isPanelOpen && (
        <SavedMealPanel
          meal={meal}
          addLabel={addLabel}
          onAdd={addItems}
          onEdit={() => editMeal(meal)}
          onDuplicate={duplicateMeal}
          onDelete={deleteMeal}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}
