import { describe, expect, it } from 'vitest';
import { createExportRow } from '../../../test/product-factories.js';
import type { ExportRow } from './export-file.js';
import { createPortions } from './export-portions.js';
import { parseExportProduct } from './export-product.js';

type Cells = Partial<ExportRow>;

const MILK_MACROS = { proteins_100g: '3.3', carbohydrates_100g: '4.8', fat_100g: '1' };
const ZERO_VALUES = {
  'energy-kcal_100g': '0',
  proteins_100g: '0',
  carbohydrates_100g: '0',
  fat_100g: '0',
};

function parseCells(cells: Cells) {
  return parseExportProduct(createExportRow(cells));
}

describe('parseExportProduct', () => {
  it.each<[string, Cells]>([
    ['kJ alone', { 'energy-kcal_100g': '', 'energy-kj_100g': '176' }],
    ['energy_100g alone', { 'energy-kcal_100g': '', energy_100g: '176' }],
    ['kJ and kcal', { 'energy-kcal_100g': '42', 'energy-kj_100g': '176' }],
    ['kJ in both columns', { 'energy-kcal_100g': '176', 'energy-kj_100g': '176' }],
  ])('stores kcal, not kJ, from %s', (_description, cells) => {
    expect(parseCells({ ...MILK_MACROS, ...cells })).toMatchObject({
      kcalPer100: 42,
      isKcalCalculated: false,
    });
  });

  it.each<[string, Cells, number]>([
    ['macros', {}, 165],
    ['fibre', { fiber_100g: '10' }, 185],
    ['polyols', { polyols_100g: '10' }, 149],
    ['alcohol by volume', { alcohol_100g: '10' }, 220],
  ])('calculates missing energy from %s', (_description, cells, kcalPer100) => {
    expect(parseCells({ 'energy-kcal_100g': '', ...cells })).toMatchObject({
      kcalPer100,
      isKcalCalculated: true,
    });
  });

  it.each<[Cells, object]>([
    [{ fat_100g: '5,25' }, { fatPer100: 5.25 }],
    [{ fat_100g: '1e-05', 'energy-kcal_100g': '120' }, { fatPer100: 0 }],
    [{ ...ZERO_VALUES, categories_tags: 'en:beverages,en:waters' }, { kcalPer100: 0 }],
    [{ code: '31146262571' }, { barcode: '0031146262571' }],
    [{ code: '04006381333931' }, { barcode: '4006381333931' }],
    [{ product_name: ' Keks\0  &quot;Petit&quot;' }, { nameLocal: 'Keks "Petit"' }],
    [{ product_name: `${'a'.repeat(79)}🍯` }, { name: 'a'.repeat(79) }],
    [{ product_name: '', generic_name: 'Jogurt' }, { name: 'Jogurt' }],
    [{ brands: 'Imlek, Moja kravica' }, { brand: 'Imlek' }],
    [{ categories_tags: 'en:dairies,en:yogurts,sr:pitki' }, { illustration: 'yogurt' }],
    [{ countries_tags: 'en:france,en:serbia' }, { isRegional: true }],
    [{ countries_tags: 'en:france' }, { isRegional: false }],
    [{ code: '8601500115717' }, { isRegional: true }],
    [{ last_modified_t: '1700000000.0' }, { modifiedAt: new Date('2023-11-14T22:13:20Z') }],
  ])('reads %j', (cells, expectedFields) => {
    expect(parseCells(cells)).toMatchObject(expectedFields);
  });

  it.each<[Cells, string]>([
    [{ code: '4006381333932' }, 'invalid_barcode'],
    [{ code: '8.6015E+12' }, 'invalid_barcode'],
    [{ code: '2100000000005' }, 'in_store_barcode'],
    [{ product_name: '?' }, 'missing_name'],
    [{ product_name: '\ufffdokolada' }, 'invalid_utf8'],
    [{ data_quality_errors_tags: 'en:nutrition-value-over-105-fat' }, 'flagged_by_source'],
    [{ last_modified_t: '9999999999' }, 'invalid_date'],
    [{ last_modified_t: '1,700,000,000' }, 'invalid_date'],
    [{ fat_100g: '' }, 'missing_nutrients'],
    [{ fat_100g: '-1' }, 'invalid_nutrients'],
    [{ fat_100g: '71' }, 'invalid_nutrients'],
    [{ 'energy-kcal_100g': '690' }, 'energy_mismatch'],
    [ZERO_VALUES, 'all_zero'],
  ])('skips %j as %s', (cells, reason) => {
    expect(parseCells(cells)).toBe(reason);
  });
});

describe('createPortions', () => {
  function formatPortions(cells: Cells, fatPer100 = 5) {
    const portions = createPortions(createExportRow(cells), fatPer100);
    return portions.map(({ label, grams }) => `${label}:${grams}`).join('; ');
  }

  it.each<[Cells, string]>([
    [{ quantity: '300 g', serving_quantity: '30' }, 'serving:30; pack:300'],
    [{ quantity: '300g', serving_size: '2 keksa (12,5 g)' }, 'serving:12.5; pack:300'],
    [{ quantity: '50 г' }, 'pack:50'],
    [{ quantity: '1 KG' }, '100 g:100; pack:1000'],
    [{ quantity: '12 oz (340 g)' }, '100 g:100; pack:340'],
    [{ quantity: '33 cl' }, 'pack:330; dl:100'],
    [{ quantity: '1,5 l' }, 'dl:100; pack:1500'],
    [{ quantity: '6 x 330 ml' }, 'piece:330; pack:1980; dl:100'],
    [{ quantity: '1.000 g' }, ''],
    [{ quantity: '1/2 l' }, ''],
    [{ quantity: '10 kom' }, ''],
    [{ quantity: '25 kg' }, '100 g:100'],
  ])('reads %j as "%s"', (cells, expectedPortions) => {
    expect(formatPortions(cells)).toBe(expectedPortions);
  });

  it('applies the density to an oil whose values are per 100 g', () => {
    expect(formatPortions({ quantity: '1 l' }, 100)).toBe('dl:92; pack:920');
  });
});
