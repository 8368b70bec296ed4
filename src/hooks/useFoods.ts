import type { Food, Portion } from '@tanjir/food-core';
import type { FoodItem } from '@/domain/records';
import { useLocalQuery } from './useLocalData';

/** Returns the user's custom foods and cached products. */
export function useOwnFoods(): Food[] | undefined {
  return useLocalQuery(['ownFoods'], ({ foods }) => foods.getOwnFoods());
}

/** Returns the foods that the user created or corrected, newest first. */
export function useCustomFoods(): Food[] | undefined {
  return useOwnFoods()?.filter((food) => food.source === 'custom');
}

export function useFoods(ids: string[]): Food[] | undefined {
  return useLocalQuery(['foods', ids], ({ foods }) => foods.getFoods(ids));
}

/** Returns the portions of the item's food, or its own portion when that food no longer exists. */
export function useItemPortions({ foodId, portion }: FoodItem): Portion[] {
  const foods = useFoods(foodId ? [foodId] : []);
  return foods?.[0]?.portions ?? (portion ? [portion] : []);
}
