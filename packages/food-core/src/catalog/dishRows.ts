import { BOUNDS, isValidPer100 } from '../bounds.ts';
import { pickPer100 } from '../nutrition.ts';
import { parseNumberCell, parseWeightsCell } from './cells.ts';
import type { DishColumn } from './columns.ts';
import { assertKcalConsistent } from './composition.ts';
import { calculateDish, type DishLine } from './dishCalculation.ts';
import { parseDescription, type CatalogEntry } from './foodRows.ts';
import type { LookupTables } from './lookupTables.ts';
import type { PsvRow } from './psv.ts';
import { RowError, type RowProblems } from './rowProblems.ts';

type DishRow = PsvRow<DishColumn>;

interface DishContext {
  /** By slug; null for an invalid row. */
  foodEntries: ReadonlyMap<string, CatalogEntry | null>;
  tables: LookupTables;
  problems: RowProblems;
}

function parseDish(
  cells: DishRow['cells'],
  tables: LookupTables,
  getIngredient: (slug: string) => CatalogEntry,
): CatalogEntry {
  const parseLines = (column: DishColumn): DishLine[] =>
    parseWeightsCell(cells[column], column).map(({ key, grams }) => {
      const { food, composition } = getIngredient(key);
      return { foodId: food.id, slug: key, composition, grams };
    });
  const description = parseDescription(cells, tables);
  const { composition, recipe } = calculateDish({
    ingredients: parseLines('ingredients'),
    absorbedFat: parseLines('absorbedFat'),
    renderedFat: parseLines('renderedFat'),
    cookedGrams: parseNumberCell(cells.cookedGrams, 'cookedGrams', BOUNDS.cookedGrams),
  });
  const per100 = pickPer100(composition);
  if (!isValidPer100(per100)) {
    throw new RowError(`calculated values ${JSON.stringify(per100)} are outside the bounds`);
  }
  assertKcalConsistent(composition, tables.energyExceptions.get(cells.id));
  return {
    food: {
      ...description,
      ...per100,
      isRecipe: true,
      provenance: { kind: 'recipe', reference: '', year: null, isKcalCalculated: false },
      recipe,
    },
    composition,
  };
}

/** Calculates the dishes of `rows`, which may use each other as ingredients in any order. */
export function resolveDishes(rows: DishRow[], context: DishContext): CatalogEntry[] {
  const { foodEntries, tables, problems } = context;
  const rowsBySlug = new Map(rows.map((row) => [row.cells.id, row]));
  const results = new Map<DishRow, CatalogEntry | null>();

  /** `path` holds the slugs of the dishes being calculated, outermost first. */
  function getIngredient(slug: string, path: string[]): CatalogEntry {
    if (path.includes(slug)) throw new RowError(`ingredient cycle ${[...path, slug].join(' > ')}`);
    const row = rowsBySlug.get(slug);
    const entry = row ? resolveDish(row, path) : foodEntries.get(slug);
    if (entry === undefined) throw new RowError(`unknown ingredient "${slug}"`);
    if (entry === null) throw new RowError(`ingredient "${slug}" has an invalid row`);
    return entry;
  }

  function resolveDish(row: DishRow, path: string[]): CatalogEntry | null {
    const cachedEntry = results.get(row);
    if (cachedEntry !== undefined) return cachedEntry;
    const entry = problems.tryParse(row, () =>
      parseDish(row.cells, tables, (slug) => getIngredient(slug, [...path, row.cells.id])),
    );
    results.set(row, entry);
    return entry;
  }

  return rows.map((row) => resolveDish(row, [])).filter((entry) => entry !== null);
}
