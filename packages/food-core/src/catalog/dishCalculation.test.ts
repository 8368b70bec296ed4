import { calculateDish } from './dishCalculation.ts';

function createIngredient(slug, [kcalPer100, proteinPer100, carbsPer100, fatPer100]) {
  const per100 = { kcalPer100, proteinPer100, carbsPer100, fatPer100 };
  const composition = { ...per100, fibrePer100: 0, alcoholPer100: 0 };
  return (grams) => ({ foodId: slug, slug, composition, grams });
}

const meat = createIngredient('meat', [125, 20, 0, 5]);
const lard = createIngredient('lard', [900, 0, 0, 100]);
const rice = createIngredient('rice', [352, 8, 80, 0]);
const water = createIngredient('water', [0, 0, 0, 0]);

function calculate(dish) {
  return calculateDish({ absorbedFat: [], renderedFat: [], ...dish });
}

test('concentrates nutrients when water evaporates', () => {
  const { composition } = calculate({ ingredients: [meat(1000)], cookedGrams: 800 });
  expect(composition).toMatchObject({ kcalPer100: 156.3, proteinPer100: 25, fatPer100: 6.3 });
});

test('dilutes nutrients with water that is taken up', () => {
  const { composition } = calculate({ ingredients: [rice(100), water(400)], cookedGrams: 400 });
  expect(composition).toMatchObject({ kcalPer100: 88, carbsPer100: 20 });
});

test('counts absorbed fat', () => {
  const { composition } = calculate({
    ingredients: [meat(600)],
    absorbedFat: [lard(50)],
    cookedGrams: 500,
  });
  expect(composition).toMatchObject({ kcalPer100: 240, fatPer100: 16 });
});

test('does not count rendered fat', () => {
  const { composition } = calculate({
    ingredients: [meat(600), lard(100)],
    renderedFat: [lard(50)],
    cookedGrams: 500,
  });
  expect(composition).toMatchObject({ kcalPer100: 240, fatPer100: 16 });
});

test('lists each food once, with the amount that remains in the dish', () => {
  const { recipe } = calculate({
    ingredients: [meat(600), lard(100)],
    absorbedFat: [lard(20)],
    renderedFat: [lard(50)],
    cookedGrams: 500,
  });
  expect(recipe.ingredients).toEqual([
    { foodId: 'meat', grams: 600 },
    { foodId: 'lard', grams: 70 },
  ]);
});

test.each([
  ['more than its ingredients', [meat(500)], 501],
  ['less than its solids', [rice(500)], 430],
  ['less than a quarter of its ingredients', [meat(100), water(900)], 240],
])('rejects a dish that weighs %s', (_, ingredients, cookedGrams) => {
  expect(() => calculate({ ingredients, cookedGrams })).toThrow(/cookedGrams \d+ is implausible/);
});

test.each([
  ['rendered fat that exceeds the fat added', { renderedFat: [lard(120)] }, '-20 g of "lard"'],
  ['meat as rendered fat', { renderedFat: [meat(50)] }, '"meat" must have at least 70 g of fat'],
  ['a line above 5,000 g', { absorbedFat: [lard(4950)] }, '5050 g of "lard"'],
  ['no ingredients', { ingredients: [] }, 'dish has 0 ingredients'],
])('rejects %s', (_, overrides, message) => {
  const dish = { ingredients: [meat(600), lard(100)], cookedGrams: 500, ...overrides };
  expect(() => calculate(dish)).toThrow(message);
});

test('rejects more lines than a saved meal holds', () => {
  const ingredients = Array.from({ length: 101 }, (_, index) => ({
    ...meat(10),
    foodId: `meat-${index}`,
  }));
  expect(() => calculate({ ingredients, cookedGrams: 800 })).toThrow('dish has 101 ingredients');
});
