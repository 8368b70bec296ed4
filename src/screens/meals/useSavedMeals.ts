import { matchesName } from '@/domain/nameMatching';
import type { SavedMeal } from '@/domain/records';
import { useLocalQuery } from '@/hooks/useLocalData';

/** Returns the saved meals whose names match `searchText`; blank text matches all. */
export function useSavedMeals(searchText: string): SavedMeal[] | undefined {
  const savedMeals = useLocalQuery(['meals'], ({ meals }) => meals.getMeals());
  return savedMeals?.filter((meal) => matchesName(meal.name, searchText));
}
