import type { Per100 } from './food.ts';

export interface Range {
  min: number;
  max: number;
}

export const BOUNDS = {
  grams: { min: 1, max: 5000 },
  kcalPer100: { min: 0, max: 900 },
  macroPer100: { min: 0, max: 100 },
  nameLength: { min: 1, max: 80 },
  portionCount: { min: 0, max: 12 },
  quickEntryKcal: { min: 0, max: 5000 },
  quickEntryMacroG: { min: 0, max: 1250 },
  targetKcal: { min: 1000, max: 5000 },
  targetMacroG: { min: 0, max: 1250 },
  birthYear: { min: 1900, max: 2100 },
  heightCm: { min: 100, max: 250 },
  weightKg: { min: 25, max: 400 },
  servings: { min: 1, max: 100 },
  cookedGrams: { min: 1, max: 50000 },
  mealItemCount: { min: 1, max: 100 },
  emailLength: { min: 3, max: 254 },
  passwordLength: { min: 8, max: 128 },
  estimateTextLength: { min: 1, max: 1000 },
  searchTextLength: { min: 1, max: 100 },
} as const satisfies Record<string, Range>;

/** Absorbs floating-point error in a sum such as 33.3 + 33.3 + 33.4. */
const SUM_TOLERANCE = 1e-6;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function hasValidMacroSum(per100: Omit<Per100, 'kcalPer100'>): boolean {
  const macroSum = per100.proteinPer100 + per100.carbsPer100 + per100.fatPer100;
  return macroSum <= BOUNDS.macroPer100.max + SUM_TOLERANCE;
}

export function isValidPer100(per100: Per100): boolean {
  return (
    isInRange(per100.kcalPer100, BOUNDS.kcalPer100) &&
    isInRange(per100.proteinPer100, BOUNDS.macroPer100) &&
    isInRange(per100.carbsPer100, BOUNDS.macroPer100) &&
    isInRange(per100.fatPer100, BOUNDS.macroPer100) &&
    hasValidMacroSum(per100)
  );
}
