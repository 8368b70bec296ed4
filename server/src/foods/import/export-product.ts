import {
  getInStoreItemCode,
  hasValidCheckDigit,
  isInRange,
  normalizeBarcode,
  normalizeText,
} from '@tanjir/food-core';

import { truncateName } from '../../schemas/storable-text.js';
import type { Product } from '../product.js';
import { getCategoryIllustration } from './category-illustrations.js';
import type { ExportRow } from './export-file.js';
import { parseNumberCell, parseNutrients, type NutrientSkipReason } from './export-nutrients.js';
import { createPortions } from './export-portions.js';

export type SkipReason =
  | NutrientSkipReason
  | 'wrong_cell_count'
  | 'invalid_barcode'
  | 'in_store_barcode'
  | 'missing_name'
  | 'invalid_utf8'
  | 'invalid_date'
  | 'flagged_by_source'
  | 'all_zero';

const REGION_COUNTRY_TAGS = new Set([
  'en:serbia',
  'en:bosnia-and-herzegovina',
  'en:croatia',
  'en:kosovo',
  'en:montenegro',
  'en:north-macedonia',
  'en:republic-of-macedonia',
  'en:slovenia',
]);
/** The GS1 prefixes of Slovenia, Croatia, Bosnia, Montenegro, North Macedonia and Serbia. */
const REGION_BARCODE_PATTERN = /^(383|385|387|389|531|860)/;
/** In any other category, four zeros are a contributor's placeholder. */
const ZERO_ENERGY_ILLUSTRATIONS = new Set(['water', 'tea', 'coffee', 'soda', 'salt', 'sugar']);

const HTML_ENTITIES: Record<string, string> = {
  '&quot;': '"',
  '&amp;': '&',
  '&apos;': "'",
  '&#39;': "'",
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': ' ',
};
const EARLIEST_MODIFICATION_TIME = Date.UTC(2000, 0);
const REPLACEMENT_CHARACTER = '\ufffd';

/** The export strips a code's leading zeros and pads it again to 8 or 13 digits. */
function parseBarcode(cell: string): string | null {
  const digits = /^0*([1-9]\d{3,12})$/.exec(cell)?.[1];
  if (digits === undefined) return null;
  const barcode = normalizeBarcode(digits.padStart(digits.length <= 8 ? 8 : 13, '0'));
  return barcode !== null && hasValidCheckDigit(barcode) ? barcode : null;
}

function cleanName(cell: string): string {
  const name = cell
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .normalize('NFC')
    .trim();
  return truncateName(name);
}

/** `cell` is a Unix time in seconds. A future time would block every later update of the row. */
function parseModifiedAt(cell: string): Date | null | 'invalid_date' {
  const seconds = parseNumberCell(cell);
  if (seconds === null) return null;
  const milliseconds = seconds * 1000;
  const isValid = isInRange(milliseconds, { min: EARLIEST_MODIFICATION_TIME, max: Date.now() });
  return isValid ? new Date(milliseconds) : 'invalid_date';
}

function splitList(cell: string): string[] {
  return cell.split(',').map((item) => item.trim());
}

/** Returns the product that `row` describes, or the reason why it cannot be used. */
export function parseExportProduct(row: ExportRow): Product | SkipReason {
  const barcode = parseBarcode(row.code);
  if (barcode === null) return 'invalid_barcode';
  if (getInStoreItemCode(barcode) !== null) return 'in_store_barcode';

  const name = cleanName(row.product_name || row.generic_name);
  const brand = cleanName(splitList(row.brands)[0] ?? '');
  if (`${name}${brand}`.includes(REPLACEMENT_CHARACTER)) return 'invalid_utf8';
  if (normalizeText(name) === '') return 'missing_name';
  if (row.data_quality_errors_tags !== '') return 'flagged_by_source';
  const modifiedAt = parseModifiedAt(row.last_modified_t);
  if (modifiedAt === 'invalid_date') return modifiedAt;

  const nutrients = parseNutrients(row);
  if (typeof nutrients === 'string') return nutrients;
  const illustration = getCategoryIllustration(splitList(row.categories_tags));
  const { kcalPer100, proteinPer100, carbsPer100, fatPer100 } = nutrients;
  const isAllZero = kcalPer100 + proteinPer100 + carbsPer100 + fatPer100 === 0;
  if (isAllZero && !ZERO_ENERGY_ILLUSTRATIONS.has(illustration)) return 'all_zero';

  return {
    ...nutrients,
    barcode,
    name,
    nameLocal: name,
    brand: brand || null,
    illustration,
    portions: createPortions(row, fatPer100),
    modifiedAt,
    isReviewed: false,
    isRegional:
      REGION_BARCODE_PATTERN.test(barcode) ||
      splitList(row.countries_tags).some((tag) => REGION_COUNTRY_TAGS.has(tag)),
    scanCount: /^\d{1,9}$/.test(row.unique_scans_n) ? Number(row.unique_scans_n) : 0,
  };
}
