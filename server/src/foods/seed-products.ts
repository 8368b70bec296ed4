import { type CatalogFood, pickPer100 } from '@tanjir/food-core';
import type { Product } from './product.js';
import type { ProductsRepository } from './products.repository.js';

function createReviewedProduct(food: CatalogFood): Product {
  const { slug, name, nameLocal, brand, illustration, portions, provenance } = food;
  const year = provenance?.year ?? null;
  return {
    barcode: slug,
    name,
    nameLocal,
    brand,
    illustration,
    portions,
    ...pickPer100(food),
    isKcalCalculated: provenance?.isKcalCalculated ?? false,
    // Only the year is known, so only a later year counts as newer.
    modifiedAt: year === null ? null : new Date(Date.UTC(year + 1, 0) - 1),
    isReviewed: true,
    isRegional: true,
    scanCount: 0,
  };
}

/** Stores the starter set as reviewed rows. Returns the number of added or changed products. */
export async function seedProducts(
  catalogProducts: CatalogFood[],
  repository: ProductsRepository,
): Promise<number> {
  const writtenCount = await repository.upsertProducts(catalogProducts.map(createReviewedProduct));
  await repository.vacuumProducts();
  return writtenCount;
}
