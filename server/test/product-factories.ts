import { calculateCheckDigit } from '@tanjir/food-core';
import type { ExportRow } from '../src/foods/import/export-file.js';
import type { Product } from '../src/foods/product.js';

let barcodeCount = 0;

/** Returns a new valid barcode under 952, the GS1 prefix for examples. */
function createBarcode(): string {
  barcodeCount += 1;
  const digits = `952${String(barcodeCount).padStart(9, '0')}`;
  return `${digits}${calculateCheckDigit(digits)}`;
}

export function createProduct(nameLocal: string, overrides: Partial<Product> = {}): Product {
  return {
    barcode: createBarcode(),
    name: nameLocal,
    nameLocal,
    brand: null,
    illustration: 'package',
    portions: [],
    kcalPer100: 165,
    proteinPer100: 10,
    carbsPer100: 20,
    fatPer100: 5,
    isKcalCalculated: false,
    modifiedAt: null,
    isReviewed: false,
    isRegional: true,
    scanCount: 0,
    ...overrides,
  };
}

export function createExportRow(overrides: Partial<ExportRow> = {}): ExportRow {
  return {
    code: createBarcode(),
    product_name: 'Namaz',
    generic_name: '',
    brands: '',
    quantity: '',
    serving_size: '',
    serving_quantity: '',
    categories_tags: '',
    countries_tags: '',
    last_modified_t: '1700000000',
    data_quality_errors_tags: '',
    unique_scans_n: '',
    'energy-kcal_100g': '165',
    'energy-kj_100g': '',
    energy_100g: '',
    proteins_100g: '10',
    carbohydrates_100g: '20',
    fat_100g: '5',
    fiber_100g: '',
    polyols_100g: '',
    alcohol_100g: '',
    ...overrides,
  };
}

/** Returns the text of an export whose columns are the keys of the first row. */
export function formatExport(rows: Record<string, string>[]): string {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
  return lines.map((cells) => `${cells.join('\t')}\n`).join('');
}
