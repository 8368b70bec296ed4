import type { Amount, Food, Nutrition, Per100 } from './food.ts';

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9, fibre: 2, alcohol: 7 } as const;
export const KILOJOULES_PER_KCAL = 4.184;

const FALLBACK_GRAMS = 100;
const KCAL_TOLERANCE = { absolute: 15, relative: 0.15 };

export interface EnergySources extends Omit<Per100, 'kcalPer100'> {
  fibrePer100?: number;
  alcoholPer100?: number;
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // toPrecision removes binary error, so that 1.45 rounds up like its decimal form.
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}

export function pickPer100(source: Per100): Per100 {
  const { kcalPer100, proteinPer100, carbsPer100, fatPer100 } = source;
  return { kcalPer100, proteinPer100, carbsPer100, fatPer100 };
}

export function calculateNutrition(per100: Per100, grams: number): Nutrition {
  const scaleValue = (value: number): number => roundTo((value * grams) / 100, 1);
  return {
    kcal: scaleValue(per100.kcalPer100),
    proteinG: scaleValue(per100.proteinPer100),
    carbsG: scaleValue(per100.carbsPer100),
    fatG: scaleValue(per100.fatPer100),
  };
}

export function sumNutrition(items: readonly Nutrition[]): Nutrition {
  const sumField = (field: keyof Nutrition): number =>
    roundTo(
      items.reduce((total, item) => total + item[field], 0),
      1,
    );
  return {
    kcal: sumField('kcal'),
    proteinG: sumField('proteinG'),
    carbsG: sumField('carbsG'),
    fatG: sumField('fatG'),
  };
}

export function calculateKcalFromMacros(sources: EnergySources): number {
  return (
    sources.proteinPer100 * KCAL_PER_GRAM.protein +
    sources.carbsPer100 * KCAL_PER_GRAM.carbs +
    sources.fatPer100 * KCAL_PER_GRAM.fat +
    (sources.fibrePer100 ?? 0) * KCAL_PER_GRAM.fibre +
    (sources.alcoholPer100 ?? 0) * KCAL_PER_GRAM.alcohol
  );
}

export function isKcalConsistent(kcalPer100: number, sources: EnergySources): boolean {
  const expectedKcal = calculateKcalFromMacros(sources);
  const tolerance = Math.max(KCAL_TOLERANCE.absolute, expectedKcal * KCAL_TOLERANCE.relative);
  return Math.abs(kcalPer100 - expectedKcal) <= tolerance;
}

export function convertKilojoulesToKcal(kilojoules: number): number {
  return Math.round(kilojoules / KILOJOULES_PER_KCAL);
}

/** Returns the first portion of `food`, or 100 g when it has none. */
export function getUsualAmount(food: Pick<Food, 'portions'>): Amount {
  const portion = food.portions[0] ?? null;
  return { grams: portion?.grams ?? FALLBACK_GRAMS, portion };
}
