import { normalizeText, type Food } from '@tanjir/food-core';

function getProductName(food: Food): string {
  return `${normalizeText(food.nameLocal)}|${normalizeText(food.brand ?? '')}`;
}

/**
 * Drops the `products` that repeat a listed food or an earlier product, also in another package
 * size, and those that the user has corrected.
 */
export function removeListedProducts(
  products: readonly Food[],
  listedFoods: readonly Food[],
  customFoods: readonly Food[],
): Food[] {
  const knownKeys = new Set(
    [...listedFoods, ...customFoods].flatMap((food) => [food.id, food.barcode ?? food.id]),
  );
  const listedNames = new Set(listedFoods.map(getProductName));
  return products.filter((product) => {
    const name = getProductName(product);
    const isKnown = knownKeys.has(product.id) || knownKeys.has(product.barcode ?? product.id);
    if (isKnown || listedNames.has(name)) return false;
    listedNames.add(name);
    return true;
  });
}
