import { roundTo } from '@tanjir/food-core';

const STEP_FACTORS = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 3;

/** Returns round axis values, lowest first, that enclose `min` to `max` at least `minStep` apart. */
export function calculateTicks(min: number, max: number, minStep: number): number[] {
  const roughStep = Math.max(minStep, (max - min) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 1);
  const firstIndex = Math.floor(min / step);
  const intervalCount = Math.max(1, Math.ceil(max / step) - firstIndex);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    roundTo((firstIndex + index) * step, 2),
  );
}
