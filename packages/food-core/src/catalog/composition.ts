import { BOUNDS, hasValidMacroSum } from '../bounds.ts';
import type { Per100 } from '../food.ts';
import { calculateKcalFromMacros, isKcalConsistent } from '../nutrition.ts';
import { parseNumberCell } from './cells.ts';
import type { Per100Column } from './columns.ts';
import { RowError } from './rowProblems.ts';

/** Energy sources that the source tables count in kcal but that the catalog has no column for. */
export const ENERGY_EXCEPTION_CAUSES = ['polyols', 'organicAcids'] as const;
export type EnergyExceptionCause = (typeof ENERGY_EXCEPTION_CAUSES)[number];

/** 15 g of organic acids per 100 g, at 3 kcal/g. */
const MAX_ORGANIC_ACID_KCAL = 45;

export interface Composition extends Per100 {
  fibrePer100: number;
  alcoholPer100: number;
}

export function parsePer100(cells: Record<Per100Column, string>): Per100 {
  const per100 = {
    kcalPer100: parseNumberCell(cells.kcal, 'kcal', BOUNDS.kcalPer100),
    proteinPer100: parseNumberCell(cells.protein, 'protein', BOUNDS.macroPer100),
    carbsPer100: parseNumberCell(cells.carbs, 'carbs', BOUNDS.macroPer100),
    fatPer100: parseNumberCell(cells.fat, 'fat', BOUNDS.macroPer100),
  };
  if (!hasValidMacroSum(per100)) {
    throw new RowError(`protein, carbs and fat sum to more than ${BOUNDS.macroPer100.max} g`);
  }
  return per100;
}

function isExplainedByCause(composition: Composition, cause: EnergyExceptionCause): boolean {
  const { kcalPer100 } = composition;
  const expectedKcal = calculateKcalFromMacros(composition);
  if (cause === 'organicAcids') {
    return kcalPer100 > expectedKcal && kcalPer100 <= expectedKcal + MAX_ORGANIC_ACID_KCAL;
  }
  // Polyols are listed as carbohydrate and yield from 0 (erythritol) to 2.4 kcal/g.
  const minKcal = calculateKcalFromMacros({ ...composition, carbsPer100: 0 });
  return kcalPer100 >= minKcal && kcalPer100 < expectedKcal;
}

export function assertKcalConsistent(composition: Composition, cause?: EnergyExceptionCause): void {
  if (isKcalConsistent(composition.kcalPer100, composition)) return;
  if (cause && isExplainedByCause(composition, cause)) return;
  const expectedKcal = Math.round(calculateKcalFromMacros(composition));
  throw new RowError(
    `kcal ${composition.kcalPer100} disagrees with the ${expectedKcal} calculated from the macros`,
  );
}
