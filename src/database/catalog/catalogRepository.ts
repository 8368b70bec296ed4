import type { Food } from '@tanjir/food-core';
import type { SqlConnection } from '@/database/sqlConnection';
import {
  type CatalogRecipe,
  getFoodByBarcode,
  getFoods,
  getPopularFoods,
  getRecipe,
} from './foodRecords';
import { searchFoods, type SearchRequest } from './foodSearch';

export interface CatalogRepository {
  /** Keeps the order of `ids` and omits unknown ones. */
  getFoods(ids: string[]): Promise<Food[]>;
  getFoodByBarcode(normalizedBarcode: string): Promise<Food | null>;
  /** Generic foods and dishes, most eaten first. */
  getPopularFoods(limit: number): Promise<Food[]>;
  getRecipe(foodId: string): Promise<CatalogRecipe | null>;
  /** Ranks the catalog and `ownFoods` together. An own food hides a product with its barcode. */
  searchFoods(request: SearchRequest): Promise<Food[]>;
}

export function createCatalogRepository(connection: SqlConnection): CatalogRepository {
  return {
    getFoods: (ids) => getFoods(connection, ids),
    getFoodByBarcode: (normalizedBarcode) => getFoodByBarcode(connection, normalizedBarcode),
    getPopularFoods: (limit) => getPopularFoods(connection, limit),
    getRecipe: (foodId) => getRecipe(connection, foodId),
    searchFoods: (request) => searchFoods(connection, request),
  };
}
