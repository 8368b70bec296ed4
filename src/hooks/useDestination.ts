import { useTranslation } from 'react-i18next';
import type { RecordWrite } from '@/database/recordStore';
import { pickFoodItem } from '@/domain/foodItem';
import type { LoggedItem } from '@/domain/records';
import { useMainNavigation, type Destination } from '@/navigation/routes';
import { selectDate } from '@/store/dayStore';
import { EMPTY_MEAL_DRAFT } from '@/store/mealDraft';
import { useAccount } from './useAccount';
import { useAdditionToast, useLogItems, type Addition } from './useLogItems';
import { useSingleFlight } from './useSingleFlight';

export interface DestinationActions {
  /** "Dodaj u ručak" */
  addLabel: string;
  /** Adds the items and leaves the sheet open. `relatedWrites` are saved with diary entries. */
  addItems: (items: LoggedItem[], relatedWrites?: RecordWrite[]) => Promise<Addition | null>;
  /** Adds the items once, then closes the sheets and offers undo. */
  addAndClose: (items: LoggedItem[]) => void;
  isAdding: boolean;
  /** Closes every sheet above the screen that the destination belongs to. */
  close: () => void;
}

export function useDestination(destination: Destination): DestinationActions {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { drafts } = useAccount();
  const logItems = useLogItems();
  const showAdditionToast = useAdditionToast();

  function addToMealDraft(items: LoggedItem[]): Addition {
    const { meal = EMPTY_MEAL_DRAFT } = drafts.getState();
    const mealItems = [...meal.items, ...items.map(pickFoodItem)];
    drafts.setState({ meal: { ...meal, items: mealItems, isEdited: true } });
    return { items, undo: () => drafts.setState({ meal }) };
  }

  async function addItems(
    items: LoggedItem[],
    relatedWrites?: RecordWrite[],
  ): Promise<Addition | null> {
    if (destination.kind === 'meal') return addToMealDraft(items);
    const { date, slot } = destination;
    const addition = await logItems({ date, slot, items, relatedWrites });
    if (addition) selectDate(destination.date);
    return addition;
  }

  function close(): void {
    if (destination.kind === 'meal') navigation.popTo('MealBuilder', {}, { merge: true });
    else navigation.popTo('Tabs');
  }

  const submission = useSingleFlight(async (items: LoggedItem[]) => {
    const addition = await addItems(items);
    if (!addition) return false;
    close();
    if (destination.kind === 'diary') showAdditionToast(addition);
    return true;
  });

  return {
    addLabel:
      destination.kind === 'diary'
        ? t(`common.addToSlot.${destination.slot}`)
        : t('common.addIngredient'),
    addItems,
    addAndClose: submission.run,
    isAdding: submission.isRunning,
    close,
  };
}
