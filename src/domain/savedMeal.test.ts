import { sumNutrition } from '@tanjir/food-core';
import { buildItem } from '../../dev/testing/itemFactories';
import { changeItemAmount, createQuickItem } from './foodItem';
import { getMealGrams, getServingItems, isItemWithinBounds, scaleItems } from './savedMeal';

const QUICK_ITEM = createQuickItem('Kolač', { kcal: 300, proteinG: 4, carbsG: 0, fatG: 0 });

it('logs a plate by its share of the cooked weight', () => {
  const items = [buildItem({ kcalPer100: 77 }, 1000), buildItem({ kcalPer100: 900 }, 20)];
  const share = 200 / getMealGrams({ items, servings: 1, cookedGrams: 600 });

  expect(Math.round(sumNutrition(scaleItems(items, share)).kcal)).toBe(317);
});

it('divides every item by the number of servings', () => {
  const items = [buildItem({ kcalPer100: 200 }, 600), QUICK_ITEM];

  expect(getServingItems({ items, servings: 4, cookedGrams: null })).toMatchObject([
    { grams: 150, kcal: 300 },
    { grams: null, kcal: 75, proteinG: 1 },
  ]);
});

it('stores a share under 1 g as 1 g with its exact nutrition', () => {
  const [item] = scaleItems([buildItem({ kcalPer100: 900 }, 2)], 1 / 10);

  expect(item).toMatchObject({ grams: 1, kcal: 1.8 });
});

it('keeps the nutrition of a share under 1 g when it is saved again', () => {
  const [item] = scaleItems([buildItem({ kcalPer100: 900 }, 2)], 1 / 10);

  expect(changeItemAmount(item, { grams: 1, portion: null }).kcal).toBe(1.8);
});

it('has no weight when an item has only totals', () => {
  expect(
    getMealGrams({ items: [buildItem(), QUICK_ITEM], servings: 1, cookedGrams: null }),
  ).toBeNull();
});

it('refuses a share that makes an item heavier than 5,000 g', () => {
  expect(scaleItems([buildItem({}, 3000)], 2).every(isItemWithinBounds)).toBe(false);
});
