import {
  BOUNDS,
  clampToRange,
  getUsualAmount,
  isInRange,
  type Amount,
  type Food,
  type Range,
} from '@tanjir/food-core';

export const PORTION_SIZES = ['small', 'usual', 'large'] as const;
export type PortionSize = (typeof PORTION_SIZES)[number];

/** Multiples of the usual weight. `factor` applies when no portion of the food is in the range. */
const SIZE_RATIOS = {
  small: { min: 0.4, max: 0.85, factor: 0.5 },
  large: { min: 1.2, max: 2, factor: 1.5 },
} as const;

export function getSizedAmounts(food: Pick<Food, 'portions'>): Record<PortionSize, Amount> {
  const usual = getUsualAmount(food);

  function getAmount(ratios: Range & { factor: number }): Amount {
    const portion = food.portions.find(({ grams }) => isInRange(grams / usual.grams, ratios));
    const grams = portion?.grams ?? usual.grams * ratios.factor;
    return { grams: clampToRange(grams, BOUNDS.grams), portion: portion ?? usual.portion };
  }

  return { small: getAmount(SIZE_RATIOS.small), usual, large: getAmount(SIZE_RATIOS.large) };
}
