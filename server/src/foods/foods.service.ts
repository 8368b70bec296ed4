import { Injectable } from '@nestjs/common';
import { type Food, normalizeBarcode, normalizeText, pickPer100 } from '@tanjir/food-core';
import { createProductId } from '@tanjir/food-core/catalog';
import { NotFoundError, ValidationError } from '../http/api-error.js';
import { SEARCH_TIERS } from './product.js';
import { ProductsRepository } from './products.repository.js';
import type { StoredProduct } from './products.tables.js';
import { createSearchQuery } from './search-terms.js';

export const MAX_RESULT_COUNT = 20;
/** Leaves enough rows after the package sizes of each product are merged. */
const ROW_COUNT_PER_TIER = 3 * MAX_RESULT_COUNT;

function createFood(product: StoredProduct): Food {
  const { barcode, name, nameLocal, brand, portions, illustration, modifiedAt } = product;
  return {
    id: createProductId(barcode),
    source: 'remote',
    name,
    nameLocal,
    brand,
    barcode,
    ...pickPer100(product),
    isRecipe: false,
    portions,
    illustration,
    provenance: {
      kind: 'openFoodFacts',
      reference: `Open Food Facts, ${barcode}`,
      year: modifiedAt?.getUTCFullYear() ?? null,
      isKcalCalculated: product.isKcalCalculated,
    },
    remoteId: barcode,
    updatedAt: (modifiedAt ?? new Date(0)).toISOString(),
  };
}

/** Package sizes of one product share a key. Without a brand, kcal tells products apart. */
function getProductKey({ nameLocal, brand, kcalPer100 }: StoredProduct): string {
  return `${normalizeText(nameLocal)}|${brand === null ? kcalPer100 : normalizeText(brand)}`;
}

@Injectable()
export class FoodsService {
  constructor(private readonly productsRepository: ProductsRepository) {}

  async getFoodByBarcode(code: string): Promise<Food> {
    const barcode = normalizeBarcode(code);
    if (barcode === null) throw new ValidationError({ code: 'invalid' });
    const product = await this.productsRepository.findProduct(barcode);
    if (!product) throw new NotFoundError(`No product has the barcode ${barcode}.`);
    return createFood(product);
  }

  async searchFoods(text: string): Promise<Food[]> {
    const barcode = normalizeBarcode(text);
    const product =
      barcode === null ? undefined : await this.productsRepository.findProduct(barcode);
    return (product ? [product] : await this.searchProducts(text)).map(createFood);
  }

  private async searchProducts(text: string): Promise<StoredProduct[]> {
    const query = createSearchQuery(text);
    if (query === null) return [];
    const productsByKey = new Map<string, StoredProduct>();
    for (const tier of Object.values(SEARCH_TIERS)) {
      const rows = await this.productsRepository.searchProducts(query, tier, ROW_COUNT_PER_TIER);
      for (const row of rows) {
        const key = getProductKey(row);
        if (!productsByKey.has(key)) productsByKey.set(key, row);
        if (productsByKey.size === MAX_RESULT_COUNT) return [...productsByKey.values()];
      }
    }
    return [...productsByKey.values()];
  }
}
