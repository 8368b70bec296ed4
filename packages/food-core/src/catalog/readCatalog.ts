import { join } from 'node:path';

import { normalizeBarcode } from '../barcode.ts';
import type { CatalogFood } from '../food.ts';
import { DISH_COLUMNS, FOOD_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';
import { resolveDishes } from './dishRows.ts';
import { parseFood, parseProduct } from './foodRows.ts';
import { readLookupTables } from './lookupTables.ts';
import { readPsvDirectory } from './psv.ts';
import { formatProblem, RowProblems, type RowProblem } from './rowProblems.ts';

export interface Catalog {
  /** Generic foods, then dishes. */
  foods: CatalogFood[];
  products: CatalogFood[];
}

/** Returns the rows of `directory` that could be parsed, and a problem for each invalid row. */
export function inspectCatalog(directory: string): { catalog: Catalog; problems: RowProblem[] } {
  const problems = new RowProblems();
  const tables = readLookupTables(directory, problems);
  const foodRows = readPsvDirectory(join(directory, 'foods'), FOOD_COLUMNS, problems);
  const dishRows = readPsvDirectory(join(directory, 'dishes'), DISH_COLUMNS, problems);
  const productRows = readPsvDirectory(join(directory, 'products'), PRODUCT_COLUMNS, problems);

  for (const column of ['id', 'nameLocal', 'name'] as const) {
    problems.reportDuplicates([...foodRows, ...dishRows], column, (row) => row.cells[column]);
  }
  // Package sizes of one product share a name, so only the barcode must be unique.
  problems.reportDuplicates(
    productRows,
    'barcode',
    ({ cells }) => normalizeBarcode(cells.barcode) ?? cells.barcode,
  );

  const foodEntries = new Map(
    foodRows.map((row) => [
      row.cells.id,
      problems.tryParse(row, () => parseFood(row.cells, tables)),
    ]),
  );
  const dishEntries = resolveDishes(dishRows, { foodEntries, tables, problems });
  const foods = [...foodEntries.values(), ...dishEntries].flatMap((entry) => entry?.food ?? []);
  const products = problems.parseRows(productRows, (row) => parseProduct(row.cells, tables));
  return { catalog: { foods, products }, problems: problems.getSortedProblems() };
}

/** Reads the catalog sources in `directory`. Throws one error that lists every invalid row. */
export function readCatalog(directory: string): Catalog {
  const { catalog, problems } = inspectCatalog(directory);
  if (problems.length > 0) {
    throw new Error(['The catalog has invalid rows:', ...problems.map(formatProblem)].join('\n'));
  }
  return catalog;
}
