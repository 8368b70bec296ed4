import { BOUNDS, clampToRange, roundTo } from '@tanjir/food-core';
import { findRecipeShare } from './food-matcher.js';
import type { TextItem } from './text-item.js';

const EGG_DISH_PATTERN = /^(?:Kajgana|Omlet)/;
/** Eggs are at least this share of the dish; cheese and ham are far less. */
const MIN_EGG_SHARE = 0.7;

/** Returns `dish` with the weight that `eggs` make, or null when they are not such a pair. */
function applyEggAmount(dish: TextItem, eggs: TextItem): TextItem | null {
  if (!dish.food || !eggs.food || dish.isAmountSpecified || !eggs.isAmountSpecified) return null;
  const share = findRecipeShare(dish.food, eggs.food) ?? 0;
  if (share < MIN_EGG_SHARE || !EGG_DISH_PATTERN.test(dish.food.nameLocal)) return null;
  const grams = roundTo(clampToRange(eggs.amount.grams / share, BOUNDS.grams), 1);
  return {
    ...dish,
    sourceText: `${dish.sourceText}, ${eggs.sourceText}`,
    amount: { grams, portion: null },
    isAmountSpecified: true,
    confidence: 'medium',
  };
}

/** In "kajgana (3 jaja)" and "3 jaja omlet", the eggs are the size of the dish, not a second item. */
export function mergeEggDishes(items: readonly TextItem[]): TextItem[] {
  const mergedItems: TextItem[] = [];
  for (const item of items) {
    const previous = mergedItems.at(-1);
    const dish = previous && (applyEggAmount(previous, item) ?? applyEggAmount(item, previous));
    if (dish) mergedItems.splice(-1, 1, dish);
    else mergedItems.push(item);
  }
  return mergedItems;
}
