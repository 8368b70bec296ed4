import { createFoodId, readCatalog } from '@tanjir/food-core/catalog';
import { createCatalogDatabase } from '../../../catalog/scripts/createCatalogDatabase';
import { openNodeConnection } from '../../../dev/sqlite/openNodeConnection';
import { createCatalogRepository } from './catalogRepository';

const { foods, products } = readCatalog('catalog');
const connection = openNodeConnection(createCatalogDatabase([...foods, ...products]));
const repository = createCatalogRepository(connection);
const PLAZMA_BARCODE = '8600043000016';

function search(text, request = {}) {
  return repository.searchFoods({
    text,
    ownFoods: [],
    useCounts: new Map(),
    limit: 30,
    ...request,
  });
}

async function searchNames(text, request) {
  return (await search(text, request)).map((food) => food.nameLocal);
}

async function createOwnFood(fields) {
  const [food] = await repository.getFoods([createFoodId('jabuka')]);
  return { ...food, id: 'own-food', source: 'custom', name: fields.nameLocal, ...fields };
}

afterAll(() => connection.close());

describe('searchFoods', () => {
  it.each([
    ['cevapi', 'Ćevapi'],
    ['djuvec', 'Đuveč'],
    ['duvec', 'Đuveč'],
  ])('finds %s without diacritics', async (text, expected) => {
    expect((await searchNames(text))[0]).toBe(expected);
  });

  it('returns the same list for Latin and for Cyrillic in either case', async () => {
    const names = await searchNames('sarma');
    expect(names[0]).toBe('Sarma');
    expect(await searchNames('сарма')).toEqual(names);
    expect(await searchNames('САРМА')).toEqual(names);
  });

  it('ranks the plain food above foods that contain it', async () => {
    const names = await searchNames('jaja', { limit: 100 });
    expect(names[0]).toBe('Jaje');
    expect(names).toContain('Rezanci sa jajima, kuvani');
  });

  it.each([
    ['a case ending', 'kajmaka', 'Kajmak, mladi'],
    ['an ijekavian word', 'bijela cokolada', 'Bela čokolada'],
    ['a regional word inside a name', 'kruh sa orasima', 'Hleb sa orasima'],
    ['Macedonian letters', 'ѓеврек', 'Đevrek'],
    ['an English name', 'sour cherries', 'Višnje'],
    ['another word order', 'sir burek', 'Burek sa sirom'],
    ['a prefix', 'pljes', 'Pljeskavica'],
    ['prefixes of several words', 'sop sal', 'Šopska salata'],
    ['a typo', 'jogrut', 'Jogurt 2,8%'],
    ['a typo in an unfinished word', 'palcin', 'Palačinke'],
    ['a typo that resembles another word', 'grcka salta', 'Grčka salata'],
    ['a first-letter typo', 'kogurt', 'Jogurt 2,8%'],
    ['a diminutive', 'supica', 'Pileća supa'],
    ['a food name with a diminutive ending', 'vanilice', 'Vanilice'],
    ['joined words', 'kiselomleko', 'Kiselo mleko'],
    ['a split word', 'kus kus', 'Kuskus, kuvani'],
    ['a fat content', 'mleko 3.2%', 'Mleko 3,2%'],
    ['the nearest fat content', 'mleko 1,6', 'Mleko 1,5%'],
    ['a negation', 'limunada bez secera', 'Limunada bez šećera'],
    ['words after a negation', 'testenina bez glutena sirova', 'Testenina bez glutena, sirova'],
    ['an amount', '200g cevapa', 'Ćevapi'],
    ['a word that starts other foods', 'sir', 'Beli sir'],
  ])('handles %s', async (_kind, text, expected) => {
    expect((await searchNames(text))[0]).toBe(expected);
  });

  it('lists cheeses before foods that only start with sir', async () => {
    const names = await searchNames('sir', { limit: 10 });
    expect(names.filter((name) => /sirće|sirup|sirov/i.test(name))).toEqual([]);
  });

  it('finds products by brand', async () => {
    const [food] = await search('moja kravica jogurt');
    expect(food.brand).toBe('Moja kravica');
  });

  it('lists the package sizes of a product once', async () => {
    const labels = (await search('moja kravica')).map((food) => `${food.nameLocal} ${food.brand}`);
    expect(labels).toEqual([...new Set(labels)]);
  });

  it.each(['', '%', "'", '_', '200 g', "xyzzy'); DROP TABLE postings; --", 'q'.repeat(5000)])(
    'returns nothing for text that names no food (%#)',
    async (text) => {
      expect(await search(text)).toEqual([]);
    },
  );

  it('lifts a food that the user logs', async () => {
    const useCounts = new Map([[createFoodId('kozji-sir'), 8]]);
    expect((await searchNames('sir', { useCounts }))[0]).toBe('Kozji sir');
  });

  it('lifts a rare food from beyond the preselected candidates', async () => {
    const useCounts = new Map([[createFoodId('pomelo'), 20]]);
    expect(await searchNames('p', { limit: 5 })).not.toContain('Pomelo');
    expect(await searchNames('p', { limit: 5, useCounts })).toContain('Pomelo');
  });

  it('does not list a logged food that the text does not match', async () => {
    const useCounts = new Map([[createFoodId('pomelo'), 20]]);
    expect(await searchNames('sarma', { useCounts })).not.toContain('Pomelo');
  });

  it.each(['mamina', 'мамина питица', 'pitcia', 'pitice'])(
    'finds a custom food for %s',
    async (text) => {
      const ownFood = await createOwnFood({ nameLocal: 'Mamina pitica' });
      expect((await search(text, { ownFoods: [ownFood] }))[0]).toBe(ownFood);
    },
  );

  it('hides a bundled product behind an own food with its barcode', async () => {
    const ownFood = await createOwnFood({ nameLocal: 'Moja plazma', barcode: PLAZMA_BARCODE });
    const results = await search('plazma', { ownFoods: [ownFood] });
    expect(results.filter((food) => food.barcode === PLAZMA_BARCODE)).toEqual([ownFood]);
  });

  it('runs three statements per search', async () => {
    const query = jest.fn(connection.query);
    const request = { text: 'pileca supa', ownFoods: [], useCounts: new Map(), limit: 30 };
    await createCatalogRepository({ ...connection, query }).searchFoods(request);
    expect(query).toHaveBeenCalledTimes(3);
  });
});

describe('look-ups', () => {
  it('returns foods in the order of the IDs and omits unknown ones', async () => {
    const results = await repository.getFoods([
      createFoodId('sarma'),
      'unknown',
      createFoodId('ajvar'),
    ]);
    expect(results.map((food) => food.nameLocal)).toEqual(['Sarma', 'Ajvar']);
  });

  it('finds a product by barcode', async () => {
    expect((await repository.getFoodByBarcode(PLAZMA_BARCODE)).nameLocal).toBe('Plazma keks');
  });

  it('returns null for an unknown barcode', async () => {
    expect(await repository.getFoodByBarcode('0000000000000')).toBeNull();
  });

  it('lists the most popular foods first', async () => {
    const popularities = (await repository.getPopularFoods(5)).map(
      ({ id }) => foods.find((food) => food.id === id).popularity,
    );
    const expected = foods.map((food) => food.popularity).sort((first, second) => second - first);
    expect(popularities).toEqual(expected.slice(0, 5));
  });

  it('returns the recipe of a dish', async () => {
    const { id, recipe } = foods.find((food) => food.slug === 'sarma');
    const { ingredients, cookedGrams } = await repository.getRecipe(id);
    const storedIngredients = ingredients.map(({ food, grams }) => ({ foodId: food.id, grams }));
    expect({ ingredients: storedIngredients, cookedGrams }).toEqual(recipe);
  });

  it('returns no recipe for a plain food', async () => {
    expect(await repository.getRecipe(createFoodId('jabuka'))).toBeNull();
  });
});

describe('createCatalogDatabase', () => {
  it('gives the same bytes for the same foods', () => {
    const sample = products.slice(0, 50);
    expect(createCatalogDatabase(sample).equals(createCatalogDatabase(sample))).toBe(true);
  });

  it('writes a rollback-journal header, which needs no WAL file beside it', () => {
    const fileFormatVersions = createCatalogDatabase([]).subarray(18, 20);
    expect([...fileFormatVersions]).toEqual([1, 1]);
  });
});
