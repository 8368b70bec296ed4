import {
  calculateKcalFromMacros,
  convertKilojoulesToKcal,
  getInStoreItemCode,
  isKcalConsistent,
  pickPer100,
  roundTo,
  type Food,
  type Nutrition,
  type Per100,
} from '@tanjir/food-core';
import type { CustomFoodData } from './records';

export interface EnergyAdvice {
  /** `kilojoules`: the energy agrees with the macros only when it is read as kJ. */
  kind: 'missing' | 'mismatch' | 'kilojoules';
  suggestedKcal: number;
}

/** Finds the food with the normalized `barcode`, or else with the same in-store item digits. */
export function findFoodByBarcode(foods: readonly Food[], barcode: string): Food | undefined {
  const itemCode = getInStoreItemCode(barcode);
  return (
    foods.find((food) => food.barcode === barcode) ??
    foods.find((food) => itemCode && getInStoreItemCode(food.barcode ?? '') === itemCode)
  );
}

/** Converts `values`, which describe `basisGrams` of a food, to values per 100 g. */
export function convertToPer100(values: Nutrition, basisGrams: number): Per100 {
  const scaleValue = (value: number): number => roundTo((value * 100) / basisGrams, 2);
  return {
    kcalPer100: scaleValue(values.kcal),
    proteinPer100: scaleValue(values.proteinG),
    carbsPer100: scaleValue(values.carbsG),
    fatPer100: scaleValue(values.fatG),
  };
}

/** Returns null when a macro is unknown, or when the energy agrees with the macros. */
export function getEnergyAdvice(
  values: Record<keyof Nutrition, number | null>,
): EnergyAdvice | null {
  const { kcal, proteinG, carbsG, fatG } = values;
  if (proteinG === null || carbsG === null || fatG === null) return null;
  const macros = { proteinPer100: proteinG, carbsPer100: carbsG, fatPer100: fatG };
  const suggestedKcal = Math.round(calculateKcalFromMacros(macros));
  if (kcal === null) return { kind: 'missing', suggestedKcal };
  if (isKcalConsistent(kcal, macros)) return null;

  const convertedKcal = convertKilojoulesToKcal(kcal);
  // Beer and wine exceed their macros by a similar factor, so the match must be close.
  const isKilojoules = Math.abs(convertedKcal - suggestedKcal) <= suggestedKcal * 0.1;
  return isKilojoules
    ? { kind: 'kilojoules', suggestedKcal: convertedKcal }
    : { kind: 'mismatch', suggestedKcal };
}

/** Returns a custom food that has the values of `similarFood` and is found by `barcode`. */
export function createSimilarFood(similarFood: Food, barcode: string): CustomFoodData {
  const { name, nameLocal, portions, illustration, provenance } = similarFood;
  return {
    ...pickPer100(similarFood),
    name,
    nameLocal,
    portions,
    illustration,
    provenance,
    barcode,
    brand: null,
    isRecipe: false,
  };
}
