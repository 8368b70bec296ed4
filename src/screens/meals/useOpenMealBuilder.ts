import { useTranslation } from 'react-i18next';
import type { SavedMeal } from '@/domain/records';
import { sumItemGrams } from '@/domain/savedMeal';
import { useAccount } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { useEntitlementGate } from '@/navigation/entitlementGate';
import { useMainNavigation, type Destination } from '@/navigation/routes';
import { EMPTY_MEAL_DRAFT } from '@/store/mealDraft';
import { showToast } from '@/store/toastStore';

/**
 * Returns a function that opens the builder on `meal`; one with an ID is edited in place. With a
 * `destination`, saving continues to My Meals there.
 */
export function useOpenMealBuilder(): (
  meal: Partial<SavedMeal>,
  destination?: Destination,
) => void {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { drafts } = useAccount();
  const { formatInput } = useFormatter();
  const checkEntitlement = useEntitlementGate();

  return ({ id, createdAt, name = '', servings = 1, cookedGrams, items = [] }, destination) => {
    if (!checkEntitlement()) return;
    const previousDraft = drafts.getState().meal;
    // A copy of a recipe was never weighed, so its cooked weight follows its ingredients.
    const rawGrams = sumItemGrams(items);
    const cookingYield = !id && cookedGrams && rawGrams > 0 ? cookedGrams / rawGrams : undefined;
    drafts.setState({
      meal: {
        ...EMPTY_MEAL_DRAFT,
        savedMeal: id && createdAt ? { id, createdAt } : undefined,
        name,
        servings: String(servings),
        cookedGrams: cookedGrams && !cookingYield ? formatInput(cookedGrams) : '',
        cookingYield,
        items,
      },
    });
    if (previousDraft?.isEdited) {
      const onUndo = (): void => drafts.setState({ meal: previousDraft });
      showToast({ message: t('meals.draftReplaced'), onUndo });
    }
    navigation.navigate('MealBuilder', { destination });
  };
}
