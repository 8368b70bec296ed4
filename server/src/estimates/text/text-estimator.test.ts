import { readCatalog } from '@tanjir/food-core/catalog';
import { describe, expect, it } from 'vitest';
import { CATALOG_DIRECTORY } from '../../config/catalog-directory.js';
import { createTextEstimator } from './text-estimator.js';

const { foods, products } = readCatalog(CATALOG_DIRECTORY);
const estimator = createTextEstimator([...foods, ...products]);

function estimate(text, customFoods = []) {
  return estimator.estimateText(text, customFoods);
}

/** Returns "name grams" for each item; an unspecified amount is omitted and an unknown food is "?". */
function summarize(text) {
  return estimate(text).map(({ food, amount, isAmountSpecified }) =>
    [food?.nameLocal ?? '?', ...(isAmountSpecified ? [amount.grams] : [])].join(' '),
  );
}

describe('splitting', () => {
  it.each([
    ['2 eggs, 30 g cheese, 1 slice bread', ['Jaje 110', 'Beli sir 30', 'Beli hleb 35']],
    ['2 jaja, 50g kajmaka, parče pogače', ['Jaje 110', 'Kajmak, mladi 50', 'Pogača 70']],
    ['јабука и банана', ['Jabuka', 'Banana']],
    ['jabuka + banana\nkivi', ['Jabuka', 'Banana', 'Kivi']],
    ['1. jabuka\n2. banana', ['Jabuka', 'Banana']],
    ['2 jaja 50g sira parče pogače', ['Jaje 110', 'Beli sir 50', 'Pogača 70']],
    ['sir 50g paradajz 100g', ['Beli sir 50', 'Paradajz 100']],
    ['2 jaja i sir 50 g', ['Jaje 110', 'Beli sir 50']],
    ['burek jogurt', ['Burek sa sirom', 'Jogurt 2,8%']],
    ['hleb sa kajmakom', ['Beli hleb', 'Kajmak, mladi']],
    ['hleb sa puterom', ['Beli hleb', 'Puter']],
    ['krompir i salata', ['Krompir, kuvani', 'Mešana salata']],
    ['2 eggs and bacon', ['Jaje 110', 'Slanina']],
    ['kafa (10 g šećera)', ['Domaća kafa', 'Šećer 10']],
    ['čaj sa limunom, 200 ml', ['Biljni čaj 200', 'Limun']],
    ['po 100 g sira i šunke', ['Beli sir 100', 'Šunka 100']],
    ['Za doručak sam pojeo jabuku, a u 14:30 bananu.', ['Jabuka', 'Banana']],
    ['pohovana piletina sa pirinčem', ['Pohovano belo meso', 'Pirinač, kuvani']],
    ['kafa sa malo mleka', ['Domaća kafa sa mlekom']],
    ['леб со путер', ['Beli hleb', 'Puter']],
    ['biber so ulje', ['Biber', 'So', 'Suncokretovo ulje']],
    ['omlet i 2 kuvana jaja', ['Omlet', 'Jaje, kuvano 104']],
    ['I had an apple for breakfast', ['Jabuka 170']],
  ])('splits %j', (text, expected) => {
    expect(summarize(text)).toEqual(expected);
  });

  it.each([
    ['burek sa sirom', 'Burek sa sirom'],
    ['sendvič sa šunkom i sirom', 'Sendvič sa šunkom i sirom'],
    ['1,5 dl vode', 'Voda 150'],
    ['jabuka, 100 g', 'Jabuka 100'],
    ['jaje, kuvano, 100 g', 'Jaje, kuvano 100'],
    ['200 gr. sira', 'Beli sir 200'],
    ['pica 4 sira', 'Pica sa četiri sira'],
    ['200 g brašna tip 400', 'Pšenično brašno, belo 200'],
    ['3u1', 'Kafa 3 u 1, kesica'],
    ['500 g šampinjona, isečenih na listiće', 'Šampinjoni 500'],
    ['omlet od 3 jaja', 'Omlet 165'],
    ['50 g putera ili margarina', 'Puter 50'],
    ['1 jaje za premazivanje', 'Jaje 55'],
  ])('keeps %j as one item', (text, expected) => {
    expect(summarize(text)).toEqual([expected]);
  });

  it.each(['', ' , ; ', '200 g', 'za doručak sam pojeo'])('finds no item in %j', (text) => {
    expect(estimate(text)).toEqual([]);
  });

  it('reports the typed text of each item', () => {
    expect(estimate('Pojeo sam 50g Kajmaka i hleb')[0]).toMatchObject({
      sourceText: '50g Kajmaka',
      foodText: 'Kajmaka',
    });
  });
});

describe('amounts', () => {
  it.each([
    ['2 jogurta 180 g', 360],
    ['2 jaja (120 g)', 120],
    ['voda 0,5', 500],
    ['jaja 2', 110],
    ['0,33 piva', 333.3],
    ['jogurt 0,2', 206],
    ['čašica pavlake', 180],
    ['cela pica', 560],
    ['ceo hleb', 500],
    ['omlet sa sirom od 2 jaja', 130],
    ['kajgana (3 jaja)', 150],
    ['3 jaja kajgana', 150],
  ])('reads %j as %d g', (text, grams) => {
    expect(estimate(text).map((item) => item.amount.grams)).toEqual([grams]);
  });

  it('uses the first portion with low confidence when no amount is given', () => {
    const [item] = estimate('malo kajmaka');
    const [portion] = item.food.portions;
    expect(item).toMatchObject({ amount: { grams: portion.grams, portion }, confidence: 'low' });
  });

  it.each([
    ['10 kg jabuka', 5000],
    ['0 g sira', 1],
  ])('limits %j to the bounds with low confidence', (text, grams) => {
    expect(estimate(text)).toMatchObject([{ amount: { grams }, confidence: 'low' }]);
  });

  it.each([
    ['100 g jabuke', 'high'],
    ['100 g jogrta', 'medium'],
    ['tegla jabuka', 'medium'],
    ['100 g planinske jabuke', 'low'],
  ])('rates %j as %s confidence', (text, confidence) => {
    expect(estimate(text)).toMatchObject([{ confidence }]);
  });
});

describe('matching', () => {
  it('keeps an unknown food as its own low-confidence item', () => {
    expect(estimate('jabuka, 80 g kvorkzla i banana')[1]).toMatchObject({
      food: null,
      foodText: 'kvorkzla',
      amount: { grams: 80 },
      confidence: 'low',
    });
  });

  it.each(['kengurovo meso', 'sok od baobaba', 'unicorn steak', 'stolica', 'rikata'])(
    'does not force %j onto a food',
    (text) => {
      expect(summarize(text)).toEqual(['?']);
    },
  );

  it.each([
    ['kogurt', 'Jogurt 2,8%'],
    ['iletina', 'Piletina, pečena'],
    ['kiselog mlkea', 'Kiselo mleko'],
  ])('corrects the typo in %j', (text, nameLocal) => {
    expect(summarize(text)).toEqual([nameLocal]);
  });

  it('offers similar foods for an unknown one', () => {
    const [item] = estimate('sok od baobaba');
    expect(item.alternatives.map((food) => food.nameLocal)).toContain('Voćni sok');
  });

  it('leaves the chosen food out of the alternatives', () => {
    const [item] = estimate('jaje');
    expect(item.alternatives).toHaveLength(4);
    expect(item.alternatives).not.toContain(item.food);
  });

  it('takes a plate of a vegetable as the cooked dish', () => {
    expect(estimate('tanjir boranije')[0].food.isRecipe).toBe(true);
  });

  it.each([
    ['konzerva graška', 'Grašak, iz konzerve'],
    ['sok od 2 limuna', 'Sok od limuna'],
    ['kašika griza', 'Pšenični griz, sirov'],
    ['10 g kakaa', 'Kakao prah'],
    ['šolja kakaa', 'Kakao sa mlekom'],
  ])('refines the food of %j by its amount', (text, nameLocal) => {
    expect(estimate(text)).toMatchObject([{ food: { nameLocal } }]);
  });

  it('matches a custom food', () => {
    const customFood = {
      ...foods[0],
      id: 'own',
      source: 'custom',
      name: 'Bakina žuta pita',
      nameLocal: 'Bakina žuta pita',
    };
    expect(estimate('150 g bakine zute pite', [customFood])[0].food).toBe(customFood);
  });
});
