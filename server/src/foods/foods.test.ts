import type { Food } from '@tanjir/food-core';
import { afterAll, describe, expect, it } from 'vitest';
import { createProduct } from '../../test/product-factories.js';
import { createTestApp } from '../../test/test-app.js';
import { foodSchema } from '../schemas/food.schemas.js';
import { ProductsRepository } from './products.repository.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());
const { client } = await testApp.signUpUser();

await new ProductsRepository(testApp.database).upsertProducts([
  createProduct('Ananas', { barcode: '0031146262571', modifiedAt: new Date('2024-05-06') }),
  createProduct('Žvake', { barcode: '0042100005264' }),
  createProduct('Jogurt 2,8%', { brand: 'Moja kravica', name: 'Drinking yogurt' }),
  createProduct('Jogurt, jagoda'),
  createProduct('Đuveč'),
  createProduct('Pileća salama'),
  createProduct('Mlijeko'),
  createProduct('Vollmilchschokolade'),
  createProduct('Keks bez šećera'),
  createProduct('Keks sa šećerom'),
  createProduct('Bombone', { brand: "M&M's" }),
  createProduct('Sirup', { scanCount: 90 }),
  createProduct('Sir gauda'),
  createProduct('Kefir rare', { isRegional: false }),
  createProduct('Kefir popular', { isRegional: false, scanCount: 500 }),
  createProduct('Kefir regional, rare'),
  createProduct('Kefir regional, scanned', { scanCount: 3 }),
  ...[165, 170].map((kcalPer100) => createProduct('Smoki', { brand: 'Štark', kcalPer100 })),
  ...Array.from({ length: 25 }, (_, index) => createProduct(`Testenina ${index}`)),
]);

async function searchNames(text: string) {
  const response = await client.get('/foods/search').query({ q: text }).expect(200);
  return response.body.map((food: Food) => food.nameLocal);
}

describe('GET /foods/barcode/:code', () => {
  it('returns a remote food with its source and year', async () => {
    const response = await client.get('/foods/barcode/0031146262571');

    expect(foodSchema.strict().parse(response.body)).toMatchObject({
      source: 'remote',
      nameLocal: 'Ananas',
      remoteId: '0031146262571',
      provenance: { kind: 'openFoodFacts', year: 2024 },
    });
  });

  it.each([
    ['UPC-A', '031146262571', '0031146262571'],
    ['UPC-E', '04252614', '0042100005264'],
  ])('finds a product by its %s form', async (_form, code, barcode) => {
    const response = await client.get(`/foods/barcode/${code}`);

    expect(response.body.barcode).toBe(barcode);
  });

  it.each(['4006381333931', '4006381333932'])('answers 404 for unknown %s', async (code) => {
    const response = await client.get(`/foods/barcode/${code}`);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });

  it.each(['123', '12345678901234', 'abcdefgh', '%00'])('answers 422 for %s', async (code) => {
    const response = await client.get(`/foods/barcode/${code}`);

    expect(response.body).toMatchObject({ statusCode: 422, fields: { code: 'invalid' } });
  });
});

describe('GET /foods/search', () => {
  it.each([
    ['a prefix', 'anan', 'Ananas'],
    ['a two-letter prefix', 'an', 'Ananas'],
    ['a long prefix', 'vollmilchschoko', 'Vollmilchschokolade'],
    ['no diacritics', 'duvec', 'Đuveč'],
    ['dj for đ', 'djuvec', 'Đuveč'],
    ['upper-case Cyrillic', 'ЂУВЕЧ', 'Đuveč'],
    ['another word order', 'salama pileca', 'Pileća salama'],
    ['case endings', 'pilećom salamom', 'Pileća salama'],
    ['an ekavian spelling', 'mleka', 'Mlijeko'],
    ['a preposition that the name lacks', 'jogurt sa jagodom', 'Jogurt, jagoda'],
    ['a final preposition as a prefix', 'pileca sa', 'Pileća salama'],
    ['a negation', 'keks bez secera', 'Keks bez šećera'],
    ['the brand', 'kravica jog', 'Jogurt 2,8%'],
    ['the English name', 'drinking', 'Jogurt 2,8%'],
    ['a percentage', 'jogurt 2.8%', 'Jogurt 2,8%'],
    ['an apostrophe', "m&m's bombone", 'Bombone'],
    ['a barcode', '031146262571', 'Ananas'],
  ])('finds a product with %s', async (_description, text, expectedName) => {
    expect(await searchNames(text)).toEqual([expectedName]);
  });

  it.each(['%', '_', "'", '\\', ':* | !', "an' or '1'='1"])('treats %s as text', async (text) => {
    expect(await searchNames(text)).toEqual([]);
  });

  it('ranks regional products first, then the most scanned', async () => {
    expect(await searchNames('kefir')).toEqual([
      'Kefir regional, scanned',
      'Kefir regional, rare',
      'Kefir popular',
      'Kefir rare',
    ]);
  });

  it('ranks a whole word above a prefix', async () => {
    expect(await searchNames('sir')).toEqual(['Sir gauda', 'Sirup']);
  });

  it('lists the package sizes of a product once', async () => {
    expect(await searchNames('smoki')).toEqual(['Smoki']);
  });

  it('returns at most 20 products', async () => {
    expect(await searchNames('testenina')).toHaveLength(20);
  });

  it.each([
    [undefined, 'required'],
    [' ', 'too_small'],
    ['a'.repeat(101), 'too_big'],
    ['a\0', 'invalid'],
  ])('refuses q=%j as %s', async (text, fieldCode) => {
    const response = await client.get('/foods/search').query({ q: text });

    expect(response.body).toMatchObject({ statusCode: 422, fields: { q: fieldCode } });
  });
});
