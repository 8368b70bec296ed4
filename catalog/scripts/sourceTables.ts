import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseSource, RowError, type SourceReference } from '@tanjir/food-core/catalog';
import Papa from 'papaparse';

import { convertPublishedRow, convertTableRow, type CsvRow } from './nutrientCells';

const FILE_NAMES: Record<SourceReference['table'], string> = {
  bls: 'bls4_foods.csv',
  ciqual: 'ciqual2025_foods.csv',
  sr28: 'usda_sr28_foods.csv',
  fndds: 'usda_fndds_foods.csv',
  publication: 'published_values.csv',
};

/** Returns the six nutrient cells for a `source` cell, or throws a RowError. */
export type NutrientLookup = (source: string) => string[];

export function readCsvFile(path: string): CsvRow[] {
  const text = readFileSync(path, 'utf8');
  return Papa.parse<CsvRow>(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** `publishedFoods` maps a publication key to its `food` cell in published_values.csv. */
export function createNutrientLookup(
  nutritionDirectory: string,
  publishedFoods: ReadonlyMap<string, string>,
): NutrientLookup {
  const tables = new Map<string, Map<string | undefined, CsvRow>>();

  function getRow(fileName: string, key: string): CsvRow {
    const table =
      tables.get(fileName) ??
      new Map(
        readCsvFile(join(nutritionDirectory, fileName)).map((row) => [
          row.source_id ?? row.food,
          row,
        ]),
      );
    tables.set(fileName, table);
    const row = table.get(key);
    if (!row) throw new RowError(`${fileName} has no row "${key}"`);
    return row;
  }

  return (source) => {
    const { table, rowId } = parseSource(source);
    if (table !== 'publication') return convertTableRow(getRow(FILE_NAMES[table], rowId));
    const food = publishedFoods.get(rowId);
    if (food === undefined) throw new RowError(`unknown publication "${rowId}"`);
    return convertPublishedRow(getRow(FILE_NAMES[table], food));
  };
}
