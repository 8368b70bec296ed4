import {
  calculateKcalFromMacros,
  convertKilojoulesToKcal,
  isKcalConsistent,
  isValidPer100,
  KCAL_PER_GRAM,
  parseDecimal,
  roundTo,
  type EnergySources,
  type Per100,
} from '@tanjir/food-core';

import type { ExportRow } from './export-file.js';

export type NutrientSkipReason = 'missing_nutrients' | 'invalid_nutrients' | 'energy_mismatch';

export interface ExportNutrients extends Per100 {
  isKcalCalculated: boolean;
}

type Macros = Omit<Per100, 'kcalPer100'>;

const POLYOL_KCAL_PER_GRAM = 2.4;
const ETHANOL_GRAMS_PER_MILLILITER = 0.789;
const EXPONENT_PATTERN = /^\d+(\.\d+)?e[+-]?\d+$/i;

/** Returns null for an empty `cell` and NaN for one that is not a non-negative number. */
export function parseNumberCell(cell: string): number | null {
  if (cell === '') return null;
  return EXPONENT_PATTERN.test(cell) ? Number(cell) : (parseDecimal(cell) ?? NaN);
}

function getEnergySources(row: ExportRow, macros: Macros): EnergySources {
  // Carbohydrate on a label includes polyols, which have less energy than other carbohydrate.
  const polyolGrams = Math.min(parseNumberCell(row.polyols_100g) || 0, macros.carbsPer100);
  return {
    ...macros,
    carbsPer100:
      macros.carbsPer100 - polyolGrams * (1 - POLYOL_KCAL_PER_GRAM / KCAL_PER_GRAM.carbs),
    fibrePer100: parseNumberCell(row.fiber_100g) || 0,
    alcoholPer100: (parseNumberCell(row.alcohol_100g) || 0) * ETHANOL_GRAMS_PER_MILLILITER,
  };
}

/** Returns the energy values that `row` declares, in kcal and in order of preference. */
function getDeclaredKcalValues(row: ExportRow): number[] {
  const convertedValues = [row['energy-kj_100g'], row.energy_100g]
    .map(parseNumberCell)
    .map((kilojoules) => (kilojoules === null ? null : convertKilojoulesToKcal(kilojoules)));
  return [parseNumberCell(row['energy-kcal_100g']), ...convertedValues].filter(
    (kcal) => kcal !== null,
  );
}

export function parseNutrients(row: ExportRow): ExportNutrients | NutrientSkipReason {
  const protein = parseNumberCell(row.proteins_100g);
  const carbs = parseNumberCell(row.carbohydrates_100g);
  const fat = parseNumberCell(row.fat_100g);
  if (protein === null || carbs === null || fat === null) return 'missing_nutrients';
  const macros = {
    proteinPer100: roundTo(protein, 2),
    carbsPer100: roundTo(carbs, 2),
    fatPer100: roundTo(fat, 2),
  };
  if (!isValidPer100({ ...macros, kcalPer100: 0 })) return 'invalid_nutrients';

  const sources = getEnergySources(row, macros);
  const declaredValues = getDeclaredKcalValues(row);
  const isKcalCalculated = declaredValues.length === 0;
  const kcal = isKcalCalculated
    ? Math.round(calculateKcalFromMacros(sources))
    : declaredValues.find(
        // Labels outside Europe count fibre as carbohydrate.
        (value) =>
          isKcalConsistent(value, sources) ||
          isKcalConsistent(value, { ...sources, fibrePer100: 0 }),
      );
  if (kcal === undefined) return 'energy_mismatch';

  const per100 = { ...macros, kcalPer100: roundTo(kcal, 1) };
  return isValidPer100(per100) ? { ...per100, isKcalCalculated } : 'invalid_nutrients';
}
