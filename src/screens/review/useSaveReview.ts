import { useTranslation } from 'react-i18next';
import type { FoodItem } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useDestination } from '@/hooks/useDestination';
import { useEstimateOutcome } from '@/hooks/useEstimateOutcome';
import { useAdditionToast } from '@/hooks/useLogItems';
import { useSingleFlight, type SingleFlight } from '@/hooks/useSingleFlight';
import type { ReviewParams } from '@/navigation/routes';
import { showToast } from '@/store/toastStore';

/**
 * Logs the items once, calls `onSaved` and closes the sheets. With `mealName`, the same
 * transaction creates a saved meal.
 */
export function useSaveReview(
  { destination, estimate }: ReviewParams,
  onSaved: () => void,
): SingleFlight<[items: FoodItem[], mealName?: string]> {
  const { t } = useTranslation();
  const { meals } = useAccount().repositories;
  const { addItems, close } = useDestination(destination);
  const showAdditionToast = useAdditionToast();
  const markSaved = useEstimateOutcome(estimate.kind, estimate.id);

  return useSingleFlight(async (items: FoodItem[], mealName?: string) => {
    const addition = await addItems(
      items.map((item) => ({ ...item, inputMethod: estimate.kind, estimateId: estimate.id })),
      mealName
        ? [meals.createMealWrite({ name: mealName, servings: 1, cookedGrams: null, items })]
        : [],
    );
    if (!addition) return false;
    markSaved();
    onSaved();
    close();
    if (mealName) showToast({ message: t('estimates.review.mealSaved', { name: mealName }) });
    showAdditionToast(addition);
    return true;
  });
}
