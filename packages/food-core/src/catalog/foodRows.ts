import { hasValidCheckDigit, normalizeBarcode } from '../barcode.ts';
import { BOUNDS } from '../bounds.ts';
import type { CatalogFood, Per100, Portion, Provenance } from '../food.ts';
import { pickPer100 } from '../nutrition.ts';
import {
  parseIntegerCell,
  parseListCell,
  parseNameCell,
  parseNumberCell,
  parseWeightsCell,
  parseYearCell,
} from './cells.ts';
import type { DescriptionColumn, FoodColumn, ProductColumn } from './columns.ts';
import { assertKcalConsistent, parsePer100, type Composition } from './composition.ts';
import { createFoodId, createProductId } from './ids.ts';
import type { LookupTables } from './lookupTables.ts';
import { RowError } from './rowProblems.ts';
import { createTableProvenance, parseSource } from './sources.ts';

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const POPULARITY_RANGE = { min: 1, max: 100 };
/** Bundled foods are never synced; a constant keeps the build reproducible. */
const CATALOG_UPDATED_AT = new Date(0).toISOString();

type CommonCells = Record<'nameLocal' | 'name' | 'illustration' | 'portions', string>;
type CommonFields = Pick<
  CatalogFood,
  'source' | 'name' | 'nameLocal' | 'portions' | 'illustration' | 'remoteId' | 'updatedAt'
>;
type Description = Omit<CatalogFood, keyof Per100 | 'isRecipe' | 'provenance' | 'recipe'>;

/** A food, with the fibre and alcohol that a dish containing it needs for its own checks. */
export interface CatalogEntry {
  food: CatalogFood;
  composition: Composition;
}

function parsePortions(text: string, tables: LookupTables): Portion[] {
  const portions = parseWeightsCell(text, 'portions').map(({ key, grams }) => {
    const kind = tables.portions.get(key);
    if (!kind) throw new RowError(`unknown portion "${key}"`);
    return { ...kind, grams };
  });
  if (portions.length > BOUNDS.portionCount.max) {
    throw new RowError(`portions has more than ${BOUNDS.portionCount.max} entries`);
  }
  return portions;
}

function parseCommonFields(cells: CommonCells, tables: LookupTables): CommonFields {
  if (!tables.illustrations.has(cells.illustration)) {
    throw new RowError(`unknown illustration "${cells.illustration}"`);
  }
  return {
    source: 'catalog',
    name: parseNameCell(cells.name, 'name'),
    nameLocal: parseNameCell(cells.nameLocal, 'nameLocal'),
    portions: parsePortions(cells.portions, tables),
    illustration: cells.illustration,
    remoteId: null,
    updatedAt: CATALOG_UPDATED_AT,
  };
}

export function parseDescription(
  cells: Record<DescriptionColumn, string>,
  tables: LookupTables,
): Description {
  if (!SLUG_PATTERN.test(cells.id)) {
    throw new RowError(`id "${cells.id}" must be lowercase ASCII words joined by hyphens`);
  }
  const commonFields = parseCommonFields(cells, tables);
  if (commonFields.portions.length === 0) throw new RowError('portions is empty');
  return {
    ...commonFields,
    id: createFoodId(cells.id),
    slug: cells.id,
    brand: null,
    barcode: null,
    aliases: parseListCell(cells.aliases),
    popularity: parseIntegerCell(cells.popularity, 'popularity', POPULARITY_RANGE),
  };
}

function parseProvenance(source: string, tables: LookupTables): Provenance {
  const { table, rowId } = parseSource(source);
  if (table !== 'publication') return createTableProvenance(table, rowId);
  const provenance = tables.publications.get(rowId);
  if (!provenance) throw new RowError(`unknown publication "${rowId}"`);
  return provenance;
}

export function parseFood(cells: Record<FoodColumn, string>, tables: LookupTables): CatalogEntry {
  const description = parseDescription(cells, tables);
  const provenance = parseProvenance(cells.source, tables);
  if (cells.kcal === '') throw new RowError('kcal is empty; run catalog:fill');
  const composition = {
    ...parsePer100(cells),
    fibrePer100: parseNumberCell(cells.fibre || '0', 'fibre', BOUNDS.macroPer100),
    alcoholPer100: parseNumberCell(cells.alcohol || '0', 'alcohol', BOUNDS.macroPer100),
  };
  assertKcalConsistent(composition, tables.energyExceptions.get(cells.id));
  return {
    food: { ...description, ...pickPer100(composition), isRecipe: false, provenance, recipe: null },
    composition,
  };
}

export function parseProduct(
  cells: Record<ProductColumn, string>,
  tables: LookupTables,
): CatalogFood {
  const barcode = normalizeBarcode(cells.barcode);
  if (barcode === null || !hasValidCheckDigit(barcode)) {
    throw new RowError(`barcode "${cells.barcode}" has an invalid length or check digit`);
  }
  if (!['true', 'false'].includes(cells.isKcalCalculated)) {
    throw new RowError(`isKcalCalculated "${cells.isKcalCalculated}" must be true or false`);
  }
  const per100 = parsePer100(cells);
  assertKcalConsistent(
    { ...per100, fibrePer100: 0, alcoholPer100: 0 },
    tables.energyExceptions.get(barcode),
  );
  return {
    ...parseCommonFields(cells, tables),
    ...per100,
    id: createProductId(barcode),
    slug: barcode,
    brand: cells.brand === '' ? null : parseNameCell(cells.brand, 'brand'),
    barcode,
    aliases: [],
    popularity: POPULARITY_RANGE.min,
    isRecipe: false,
    recipe: null,
    provenance: {
      kind: 'openFoodFacts',
      reference: `Open Food Facts, ${barcode}`,
      year: parseYearCell(cells.year),
      isKcalCalculated: cells.isKcalCalculated === 'true',
    },
  };
}
