import { getUsualAmount, type CatalogFood } from '@tanjir/food-core';
import { readCatalog } from '@tanjir/food-core/catalog';
import { createFoodItem } from '@/domain/foodItem';
import type { FoodItem } from '@/domain/records';

const { foods, products } = readCatalog('catalog');
const foodsBySlug = new Map([...foods, ...products].map((food) => [food.slug, food]));

/** The slug of a product is its barcode. */
export function getCatalogFood(slug: string): CatalogFood {
  const food = foodsBySlug.get(slug);
  if (!food) throw new Error(`The catalog has no food with slug "${slug}".`);
  return food;
}

/** Returns `quantity` usual portions of a catalog food. */
export function createCatalogItem(slug: string, quantity = 1): FoodItem {
  const food = getCatalogFood(slug);
  const { grams, portion } = getUsualAmount(food);
  return createFoodItem(food, { grams: grams * quantity, portion });
}
