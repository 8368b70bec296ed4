import { BOUNDS, sumNutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow, Panel } from '@/components/base';
import { FoodRow } from '@/components/food/FoodRow';
import type { FoodItem, LoggedItem, SavedMeal } from '@/domain/records';
import { getMealIllustration, getServingItems } from '@/domain/savedMeal';
import { useDestination } from '@/hooks/useDestination';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { Destination } from '@/navigation/routes';
import { MealAmountPanel } from './MealAmountPanel';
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
  const [openPanel, setOpenPanel] = useState<'menu' | 'amount' | null>(null);
  const servingItems = getServingItems(meal);
  const size =
    meal.servings > 1
      ? t('meals.oneServingOf', { count: meal.servings })
      : t('common.itemCount', { count: meal.items.length });

  function addItems(items: FoodItem[]): void {
    setOpenPanel(null);
    onQuickAdd(items.map((item) => ({ ...item, inputMethod: 'meal' })));
  }

  function editMeal(editedMeal: Partial<SavedMeal>): void {
    setOpenPanel(null);
    openBuilder(editedMeal, destination);
  }

  function duplicateMeal(): void {
    const name = t('meals.copyName', { name: meal.name }).slice(0, BOUNDS.nameLength.max);
    editMeal({ ...meal, id: undefined, name });
  }

  function deleteMeal(): void {
    setOpenPanel(null);
    deleteRecords({ ids: [meal.id], message: t('common.deleted', { name: meal.name }) });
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
            onPress={() => setOpenPanel('menu')}
          />
        }
      />
      {openPanel === 'menu' && (
        <Panel title={meal.name} onClose={() => setOpenPanel(null)}>
          <ListGroup>
            <ListRow
              icon="scale-outline"
              label={t('meals.chooseAmount')}
              onPress={() => setOpenPanel('amount')}
            />
            <ListRow
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => editMeal(meal)}
            />
            <ListRow icon="copy-outline" label={t('meals.duplicate')} onPress={duplicateMeal} />
            <ListRow
              icon="trash-outline"
              label={t('common.delete')}
              isDestructive
              onPress={deleteMeal}
            />
          </ListGroup>
        </Panel>
      )}
      {openPanel === 'amount' && (
        <MealAmountPanel
          meal={meal}
          addLabel={addLabel}
          onAdd={addItems}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </>
  );
}
