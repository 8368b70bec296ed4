import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import * as columns from './columns.ts';
import { createFoodId, createProductId } from './ids.ts';
import { readCatalog } from './readCatalog.ts';

const FOOD = {
  id: 'meso',
  nameLocal: 'Meso',
  name: 'Meat',
  aliases: 'junetina; beef',
  illustration: 'plate',
  popularity: '50',
  portions: 'komad:150; 10-cevapa:220',
  source: 'bls:U261100',
  kcal: '125',
  protein: '20',
  carbs: '0',
  fat: '5',
};
const SECOND_FOOD = { ...FOOD, id: 'drugo', nameLocal: 'Drugo', name: 'Other' };
const DISH = {
  ...FOOD,
  id: 'pecenje',
  nameLocal: 'Pečenje',
  name: 'Roast',
  ingredients: 'meso:1000',
  cookedGrams: '625',
};
const SECOND_DISH = { ...DISH, id: 'obrok', nameLocal: 'Obrok', name: 'Meal' };
const PRODUCT = { ...FOOD, barcode: '036000291452', year: '2019', isKcalCalculated: 'true' };

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'catalog-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writePsvFile(name, header, rows) {
  const path = join(directory, name);
  const lines = rows.map((row) => header.map((column) => row[column] ?? '').join('|'));
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, [header.join('|'), ...lines, ''].join('\r\n'));
}

function readRows({ foods = [FOOD], dishes = [], products = [], exceptions = [] }) {
  const plurals = { fewLocal: 'komada', otherLocal: 'komada', other: 'pieces' };
  writePsvFile('portions.psv', columns.PORTION_COLUMNS, [
    { key: 'komad', unit: 'piece', labelLocal: 'komad', label: 'piece', ...plurals },
    { key: '10-cevapa', unit: 'serving', labelLocal: '10 ćevapa', label: '10 ćevapi' },
  ]);
  writePsvFile('illustrations.psv', columns.ILLUSTRATION_COLUMNS, [{ key: 'plate' }]);
  writePsvFile('publications.psv', columns.PUBLICATION_COLUMNS, [
    { key: 'study', citation: 'Author, Journal', year: '2014' },
  ]);
  writePsvFile('energy-exceptions.psv', columns.ENERGY_EXCEPTION_COLUMNS, exceptions);
  writePsvFile('foods/all.psv', columns.FOOD_COLUMNS, foods);
  writePsvFile('dishes/all.psv', columns.DISH_COLUMNS, dishes);
  writePsvFile('products/all.psv', columns.PRODUCT_COLUMNS, products);
  return readCatalog(directory);
}

function readFood(overrides, exceptions = []) {
  return readRows({ foods: [{ ...FOOD, ...overrides }], exceptions }).foods[0];
}

describe('foods', () => {
  test('reads the ID, aliases, values and portions', () => {
    expect(readFood({})).toMatchObject({
      id: createFoodId('meso'),
      aliases: ['junetina', 'beef'],
      kcalPer100: 125,
      isRecipe: false,
      portions: [
        { unit: 'piece', grams: 150, plurals: { other: 'pieces' } },
        { labelLocal: '10 ćevapa', grams: 220, plurals: null },
      ],
    });
  });

  test.each([
    ['bls:U261100', { kind: 'table', reference: 'BLS 4.0, U261100', year: 2025 }],
    ['sr28:01001', { kind: 'table', reference: 'USDA SR28, 01001', year: 2015 }],
    ['publication:study', { reference: 'Author, Journal', year: 2014, isKcalCalculated: true }],
  ])('records the provenance of %s', (source, expected) => {
    expect(readFood({ source }).provenance).toMatchObject(expected);
  });

  test.each([
    [{ id: 'Ćevap' }, 'id "Ćevap" must be lowercase ASCII'],
    [{ name: 'x'.repeat(81) }, 'name has 81 characters'],
    [{ illustration: 'bowl' }, 'unknown illustration "bowl"'],
    [{ popularity: '0' }, 'popularity "0" must be a number from 1 to 100'],
    [{ portions: '' }, 'portions is empty'],
    [{ portions: 'kofa:100' }, 'unknown portion "kofa"'],
    [{ portions: 'komad' }, 'must have the form key:grams'],
    [{ portions: 'komad:10; komad:20' }, 'lists "komad" twice'],
    [{ portions: 'komad:5001' }, 'must be a number from 1 to 5000'],
    [{ source: 'blog:1' }, 'source "blog:1" must have the form prefix:ID'],
    [{ source: 'publication:other' }, 'unknown publication "other"'],
    [{ kcal: '' }, 'run catalog:fill'],
    [{ kcal: '902' }, 'kcal "902" must be a number from 0 to 900'],
    [{ fat: '-1' }, 'fat "-1" must be a number'],
    [{ carbs: '80' }, 'sum to more than 100 g'],
    [{ kcal: '250' }, 'kcal 250 disagrees with the 125 calculated'],
    [{ alcohol: '0|0' }, 'row has 15 cells, expected 14'],
  ])('rejects %j', (overrides, message) => {
    expect(() => readFood(overrides)).toThrow(message);
  });

  test.each([{ fibre: '35' }, { alcohol: '10' }])('counts the energy of %j', (overrides) => {
    expect(readFood({ kcal: '195', ...overrides }).kcalPer100).toBe(195);
  });

  test.each([
    ['polyols', { kcal: '240', protein: '0', carbs: '100', fat: '0' }],
    ['organicAcids', { kcal: '25', protein: '0', carbs: '1', fat: '0' }],
  ])('accepts kcal that declared %s explain', (cause, values) => {
    expect(readFood(values, [{ id: 'meso', cause }]).kcalPer100).toBe(Number(values.kcal));
  });

  test.each(['polyols', 'organicAcids'])('rejects kcal that %s cannot explain', (cause) => {
    expect(() => readFood({ kcal: '250' }, [{ id: 'meso', cause }])).toThrow('disagrees');
  });

  test.each([{ id: 'meso' }, { nameLocal: 'MESO' }, { name: 'meat' }])(
    'rejects a dish that shares %j with a food',
    (overrides) => {
      expect(() => readRows({ dishes: [{ ...DISH, ...overrides }] })).toThrow(
        /duplicates .*foods.all\.psv:2/,
      );
    },
  );

  test('lists every invalid row with its file and line', () => {
    const foods = [
      { ...FOOD, kcal: '250' },
      { ...SECOND_FOOD, illustration: 'bowl' },
    ];
    expect(() => readRows({ foods })).toThrow(/all\.psv:2: kcal.*\n.*all\.psv:3: unknown/);
  });

  test('rejects a file with another header', () => {
    writePsvFile('foods/other.psv', ['id', 'name'], []);
    expect(() => readRows({})).toThrow('other.psv:1: header must be');
  });
});

describe('dishes', () => {
  test('calculates a dish from a dish that is defined later', () => {
    const meal = { ...SECOND_DISH, ingredients: 'pecenje:100; meso:100', cookedGrams: '200' };
    expect(readRows({ dishes: [meal, DISH] }).foods[1]).toMatchObject({
      kcalPer100: 162.5,
      isRecipe: true,
      provenance: { kind: 'recipe' },
      recipe: {
        ingredients: [
          { foodId: createFoodId('pecenje'), grams: 100 },
          { foodId: createFoodId('meso'), grams: 100 },
        ],
        cookedGrams: 200,
      },
    });
  });

  test('rejects an unknown ingredient', () => {
    const dishes = [{ ...DISH, ingredients: 'riba:1000' }];
    expect(() => readRows({ dishes })).toThrow('unknown ingredient "riba"');
  });

  test('distinguishes an invalid ingredient from an unknown one', () => {
    const foods = [{ ...FOOD, kcal: '' }];
    expect(() => readRows({ foods, dishes: [DISH] })).toThrow('"meso" has an invalid row');
  });

  test('rejects a cycle', () => {
    const dishes = [
      { ...DISH, ingredients: 'obrok:1000' },
      { ...SECOND_DISH, ingredients: 'pecenje:1000' },
    ];
    expect(() => readRows({ dishes })).toThrow('ingredient cycle pecenje > obrok > pecenje');
  });
});

describe('products', () => {
  test('identifies a product by its normalized barcode', () => {
    expect(readRows({ products: [PRODUCT] }).products[0]).toMatchObject({
      id: createProductId('0036000291452'),
      barcode: '0036000291452',
      brand: null,
      provenance: { kind: 'openFoodFacts', year: 2019, isKcalCalculated: true },
    });
  });

  test('rejects the UPC-A and EAN-13 forms of one barcode', () => {
    const products = [PRODUCT, { ...PRODUCT, barcode: '0036000291452' }];
    expect(() => readRows({ products })).toThrow('barcode "0036000291452" duplicates');
  });

  test.each([
    [{ barcode: '036000291453' }, 'invalid length or check digit'],
    [{ isKcalCalculated: 'yes' }, 'must be true or false'],
    [{ kcal: '250' }, 'disagrees'],
  ])('rejects %j', (overrides, message) => {
    expect(() => readRows({ products: [{ ...PRODUCT, ...overrides }] })).toThrow(message);
  });
});
