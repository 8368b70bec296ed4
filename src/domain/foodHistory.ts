import { getUsualAmount, type Amount, type Food, type Slot } from '@tanjir/food-core';
import { getItemAmount } from './foodItem';
import type { LogEntry } from './records';

/** A food counts as usual in a slot once it has been logged there this many times. */
const USUAL_MIN_COUNT = 2;

export interface FoodHistory {
  useCounts: Map<string, number>;
  lastAmounts: Map<string, Amount>;
  /** Newest first. */
  recentFoodIds: string[];
  /** Newest first. */
  scannedFoodIds: string[];
  /** The foods usually eaten in the slot, most frequent first. */
  usualFoodIds: string[];
}

/** The result keeps the order in which the foods first occur in `entries`. */
function countFoods(entries: readonly LogEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { foodId } of entries) {
    if (foodId) counts.set(foodId, (counts.get(foodId) ?? 0) + 1);
  }
  return counts;
}

function findLastAmounts(entries: readonly LogEntry[]): Map<string, Amount> {
  const lastAmounts = new Map<string, Amount>();
  for (const entry of entries) {
    const amount = getItemAmount(entry);
    if (entry.foodId && amount && !lastAmounts.has(entry.foodId)) {
      lastAmounts.set(entry.foodId, amount);
    }
  }
  return lastAmounts;
}

/** Returns the amount of `food` that was logged last, or else its usual serving. */
export function getSuggestedAmount(food: Food, history: FoodHistory): Amount {
  return history.lastAmounts.get(food.id) ?? getUsualAmount(food);
}

/** Summarizes `recentEntries`, which are sorted newest first. */
export function summarizeHistory(recentEntries: readonly LogEntry[], slot?: Slot): FoodHistory {
  // An ingredient's share of a saved meal says nothing about how much of it is eaten alone.
  const entries = recentEntries.filter((entry) => entry.inputMethod !== 'meal');
  const useCounts = countFoods(entries);
  const slotCounts = countFoods(entries.filter((entry) => entry.slot === slot));
  const scanCounts = countFoods(entries.filter((entry) => entry.inputMethod === 'barcode'));
  return {
    useCounts,
    lastAmounts: findLastAmounts(entries),
    recentFoodIds: [...useCounts.keys()],
    scannedFoodIds: [...scanCounts.keys()],
    usualFoodIds: [...slotCounts]
      .filter(([, count]) => count >= USUAL_MIN_COUNT)
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .map(([foodId]) => foodId),
  };
}
