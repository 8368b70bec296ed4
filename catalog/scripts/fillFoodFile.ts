import { readFileSync, writeFileSync } from 'node:fs';

import {
  FOOD_COLUMNS,
  NUTRIENT_COLUMNS,
  readPsvFile,
  RowError,
  type RowProblems,
} from '@tanjir/food-core/catalog';

import type { NutrientLookup } from './sourceTables';

const AUTHORED_COLUMNS = FOOD_COLUMNS.slice(0, -NUTRIENT_COLUMNS.length);

interface FillOptions {
  getNutrientCells: NutrientLookup;
  problems: RowProblems;
  /** Reports differing rows as problems and leaves the file unchanged. */
  isVerifyOnly: boolean;
}

/** Copies the cited values into `file`. Returns the number of rows that now match their source. */
export function fillFoodFile(file: string, options: FillOptions): number {
  const { getNutrientCells, problems, isVerifyOnly } = options;
  const originalText = readFileSync(file, 'utf8');
  const lines = originalText.split('\n');
  const rows = readPsvFile(file, FOOD_COLUMNS, problems);
  const filledRows = problems.parseRows(rows, ({ cells, line }) => {
    const expected = getNutrientCells(cells.source).join('|');
    const actual = NUTRIENT_COLUMNS.map((column) => cells[column]).join('|');
    if (isVerifyOnly && actual !== expected) {
      throw new RowError(`values ${actual} differ from ${expected} in ${cells.source}`);
    }
    return { line, text: [...AUTHORED_COLUMNS.map((column) => cells[column]), expected].join('|') };
  });
  for (const { line, text } of filledRows) lines[line - 1] = text;
  const filledText = lines.join('\n');
  if (!isVerifyOnly && filledText !== originalText) writeFileSync(file, filledText);
  return filledRows.length;
}
