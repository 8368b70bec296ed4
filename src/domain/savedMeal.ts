import {
  BOUNDS,
  calculateNutrition,
  roundTo,
  type Nutrition,
  type Per100,
} from '@tanjir/food-core';
import type { FoodItem, SavedMealData } from './records';

export type MealContent = Pick<SavedMealData, 'items' | 'servings' | 'cookedGrams'>;

export function scaleNutrition(
  { kcal, proteinG, carbsG, fatG }: Nutrition,
  share: number,
): Nutrition {
  const scaleValue = (value: number): number => roundTo(value * share, 1);
  return {
    kcal: scaleValue(kcal),
    proteinG: scaleValue(proteinG),
    carbsG: scaleValue(carbsG),
    fatG: scaleValue(fatG),
  };
}

function scalePer100(per100: Per100, factor: number): Per100 {
  return {
    kcalPer100: per100.kcalPer100 * factor,
    proteinPer100: per100.proteinPer100 * factor,
    carbsPer100: per100.carbsPer100 * factor,
    fatPer100: per100.fatPer100 * factor,
  };
}

/** An item lighter than the minimum weight is stored at that weight, with its exact share of nutrition. */
function scaleItem(item: FoodItem, share: number): FoodItem {
  if (share === 1) return item;
  if (item.grams === null || !item.per100) return { ...item, ...scaleNutrition(item, share) };

  const exactGrams = item.grams * share;
  const isBelowMinimum = exactGrams < BOUNDS.grams.min;
  const grams = isBelowMinimum ? BOUNDS.grams.min : roundTo(exactGrams, 2);
  const per100 = isBelowMinimum ? scalePer100(item.per100, exactGrams / grams) : item.per100;
  const isWholePortionCount = item.portion && Number.isInteger(grams / item.portion.grams);
  const portion = isWholePortionCount ? item.portion : null;
  return { ...item, grams, portion, per100, ...calculateNutrition(per100, grams) };
}

export function scaleItems(items: readonly FoodItem[], share: number): FoodItem[] {
  return items.map((item) => scaleItem(item, share));
}

export function getServingItems({ items, servings }: MealContent): FoodItem[] {
  return scaleItems(items, 1 / servings);
}

export function sumItemGrams(items: readonly FoodItem[]): number {
  return items.reduce((total, item) => total + (item.grams ?? 0), 0);
}

/** Returns the cooked weight, or the ingredients' weight. Null when an item has no weight. */
export function getMealGrams({ items, cookedGrams }: MealContent): number | null {
  if (cookedGrams !== null) return cookedGrams;
  if (items.some((item) => item.grams === null)) return null;
  return sumItemGrams(items);
}

export function isItemWithinBounds({ grams, kcal, proteinG, carbsG, fatG }: FoodItem): boolean {
  if (grams !== null) return grams <= BOUNDS.grams.max;
  return (
    kcal <= BOUNDS.quickEntryKcal.max &&
    Math.max(proteinG, carbsG, fatG) <= BOUNDS.quickEntryMacroG.max
  );
}

/** Returns the illustration of the item that gives the meal the most energy. */
export function getMealIllustration(items: readonly FoodItem[]): string {
  const [mainItem] = [...items].sort((first, second) => second.kcal - first.kcal);
  return mainItem?.illustration ?? 'pot';
}
