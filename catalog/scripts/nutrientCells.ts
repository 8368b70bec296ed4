import {
  BOUNDS,
  calculateKcalFromMacros,
  hasValidMacroSum,
  parseDecimal,
  roundTo,
} from '@tanjir/food-core';
import { RowError } from '@tanjir/food-core/catalog';

export type CsvRow = Partial<Record<string, string>>;

/** Analytical error puts genuine rows slightly past a bound: lard has 902 kcal. */
const MAX_CLAMPED_EXCESS = 0.02;

function getOptionalValue(row: CsvRow, column: string): number | null {
  return parseDecimal(row[column] ?? '');
}

function getRequiredValue(row: CsvRow, column: string): number {
  const value = getOptionalValue(row, column);
  if (value === null) throw new RowError(`the cited row has no ${column} value`);
  return value;
}

function clampToBound(value: number, max: number, name: string): number {
  if (value > max * (1 + MAX_CLAMPED_EXCESS)) {
    throw new RowError(`the cited row's ${name} ${value} is too far above ${max} to clamp`);
  }
  return Math.min(value, max);
}

function getAvailableCarbs(row: CsvRow): number {
  if (row.carbs_by_difference_g === undefined) return getRequiredValue(row, 'carbs_g');
  const fibre = getOptionalValue(row, 'fibre_g') ?? 0;
  return Math.max(0, getRequiredValue(row, 'carbs_by_difference_g') - fibre);
}

/** Returns protein, carbs and fat. An excess over 100 g is subtracted from the largest. */
function getMacros(row: CsvRow): number[] {
  const proteinPer100 = roundTo(getRequiredValue(row, 'protein_g'), 1);
  const carbsPer100 = roundTo(getAvailableCarbs(row), 1);
  const fatPer100 = roundTo(getRequiredValue(row, 'fat_g'), 1);
  const macros = [proteinPer100, carbsPer100, fatPer100];
  if (hasValidMacroSum({ proteinPer100, carbsPer100, fatPer100 })) return macros;
  const sum = proteinPer100 + carbsPer100 + fatPer100;
  const excess = sum - clampToBound(sum, BOUNDS.macroPer100.max, 'macro sum');
  const largestIndex = macros.indexOf(Math.max(...macros));
  return macros.map((value, index) => (index === largestIndex ? value - excess : value));
}

function formatCell(value: number | null): string {
  return value === null ? '' : String(roundTo(value, 1));
}

/** Returns the kcal, protein, carbs, fat, fibre and alcohol cells. Unknown stays empty. */
export function convertTableRow(row: CsvRow): string[] {
  return [
    clampToBound(getRequiredValue(row, 'kcal'), BOUNDS.kcalPer100.max, 'kcal'),
    ...getMacros(row),
    getOptionalValue(row, 'fibre_g'),
    getOptionalValue(row, 'alcohol_g'),
  ].map(formatCell);
}

/** The publications cover cured meat and ripened cheese, whose trace carbohydrate counts as 0. */
export function convertPublishedRow(row: CsvRow): string[] {
  const proteinPer100 = getRequiredValue(row, 'protein_g');
  const fatPer100 = getRequiredValue(row, 'fat_g');
  const kcal = Math.round(calculateKcalFromMacros({ proteinPer100, carbsPer100: 0, fatPer100 }));
  return [kcal, proteinPer100, 0, fatPer100, null, null].map(formatCell);
}
