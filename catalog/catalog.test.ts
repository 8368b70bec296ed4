import { readCatalog } from '@tanjir/food-core/catalog';

const { foods } = readCatalog(__dirname);
const dishes = foods.filter((food) => food.recipe !== null);
const foodsById = new Map(foods.map((food) => [food.id, food]));

function calculateFromRecipe({ ingredients, cookedGrams }, field) {
  const total = ingredients.reduce(
    (sum, { foodId, grams }) => sum + foodsById.get(foodId)[field] * grams,
    0,
  );
  return total / cookedGrams;
}

test('has at least 1,200 generic foods', () => {
  expect(foods.length - dishes.length).toBeGreaterThanOrEqual(1200);
});

test('has at least 400 dishes', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(400);
});

test.each(['kcalPer100', 'proteinPer100', 'carbsPer100', 'fatPer100'])(
  'every recipe reproduces the %s of its dish to one decimal',
  (field) => {
    const differingDishes = dishes.filter(
      (dish) => Math.abs(calculateFromRecipe(dish.recipe, field) - dish[field]) > 0.051,
    );
    expect(differingDishes.map((dish) => dish.slug)).toEqual([]);
  },
);

test('offers ćevapi by ten, by five and by the piece', () => {
  const { portions } = foods.find((food) => food.slug === 'cevapi');
  expect(portions.map((portion) => portion.labelLocal)).toEqual(['10 ćevapa', '5 ćevapa', 'komad']);
});
