import type { Food } from '@tanjir/food-core';
import { useQuery, keepPreviousData } from '@tanstack/react-query';
import type { FoodHistory } from '@/domain/foodHistory';
import { useAccount } from '@/hooks/useAccount';
import { useOwnFoods } from '@/hooks/useFoods';
import { useLocalQuery } from '@/hooks/useLocalData';

const RESULT_LIMIT = 30;
const SUGGESTION_LIMITS = { usual: 5, recent: 12, favorites: 50, popular: 20 };

export interface FoodSection {
  /** A translation key under `addFood.sections`. */
  name: 'usual' | 'recent' | 'favorites' | 'popular' | 'results' | 'remote';
  foods: Food[];
}

/** Lists each food once, in the first section that has it, and drops empty sections. */
function removeDuplicates(sections: FoodSection[]): FoodSection[] {
  const listedIds = new Set<string>();
  return sections
    .map((section) => {
      const foods = section.foods.filter((food) => !listedIds.has(food.id));
      foods.forEach((food) => listedIds.add(food.id));
      return { ...section, foods };
    })
    .filter((section) => section.foods.length > 0);
}

/** Returns what is shown before typing. */
export function useSuggestions(history: FoodHistory): FoodSection[] | undefined {
  const usualIds = history.usualFoodIds.slice(0, SUGGESTION_LIMITS.usual);
  const recentIds = history.recentFoodIds.slice(0, SUGGESTION_LIMITS.recent);

  return useLocalQuery(
    ['suggestions', usualIds, recentIds],
    async ({ foods, catalog }) => {
      const favoriteIds = (await foods.getFavoriteIds()).slice(0, SUGGESTION_LIMITS.favorites);
      return removeDuplicates([
        { name: 'usual', foods: await foods.getFoods(usualIds) },
        { name: 'favorites', foods: await foods.getFoods(favoriteIds) },
        { name: 'recent', foods: await foods.getFoods(recentIds) },
        { name: 'popular', foods: await catalog.getPopularFoods(SUGGESTION_LIMITS.popular) },
      ]);
    },
    { keepsPreviousData: true },
  );
}

export interface SearchResults {
  /** The text that produced `sections`, which can lag behind the field. */
  text: string;
  sections: FoodSection[];
}

/** Searches the phone's foods. The results keep their rank; leading known foods get a heading. */
export function useSearchResults(text: string, history: FoodHistory): SearchResults | undefined {
  const { catalog } = useAccount().repositories;
  const ownFoods = useOwnFoods();
  const { useCounts } = history;
  // Caching a chosen remote product must not repeat the search, which would move the listed rows.
  const customFoods = ownFoods?.filter((food) => food.source === 'custom');
  const ownFoodsVersion = `${customFoods?.length}/${customFoods?.[0]?.updatedAt}`;

  async function searchFoods(): Promise<SearchResults> {
    const request = { text, ownFoods: ownFoods ?? [], useCounts, limit: RESULT_LIMIT };
    const foods = await catalog.searchFoods(request);
    const firstNewIndex = foods.findIndex((food) => !useCounts.has(food.id));
    const knownFoods = firstNewIndex === -1 ? foods : foods.slice(0, firstNewIndex);
    const sections = removeDuplicates([
      { name: 'recent', foods: knownFoods },
      { name: 'results', foods },
    ]);
    return { text, sections };
  }

  return useQuery({
    queryKey: ['search', text, ownFoodsVersion],
    queryFn: searchFoods,
    enabled: ownFoods !== undefined && text !== '',
    placeholderData: keepPreviousData,
    structuralSharing: false,
    throwOnError: true,
  }).data;
}
