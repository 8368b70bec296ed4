import { DEFAULT_ILLUSTRATION, type Food } from '@tanjir/food-core';
import { desc } from 'drizzle-orm';
import { findFoodByBarcode } from '@/domain/customFood';
import { matchesName } from '@/domain/nameMatching';
import type { CustomFoodData, StoredRecord } from '@/domain/records';
import type { CatalogRepository } from './catalog/catalogRepository';
import { deriveRecordId, saveRecords, selectRecords, type RepositoryContext } from './recordStore';
import { cachedFoods, records } from './schema';

const PRODUCT_ILLUSTRATION = 'package';

export interface FoodRepository {
  /** Returns the user's custom foods, newest first, and then the uncorrected cached products. */
  getOwnFoods: () => Promise<Food[]>;
  /** Returns the foods of any source in the order of `ids`, omitting unknown ones. */
  getFoods: (ids: string[]) => Promise<Food[]>;
  /** Looks up a normalized `barcode` in the custom foods, the catalog and then the cache. */
  getFoodByBarcode: (barcode: string) => Promise<Food | null>;
  /**
   * Creates a custom food, or replaces the one with `id`. With the `id` of a product it saves a
   * corrected copy, which takes over the product's history and favourite until it is deleted.
   */
  saveCustomFood: (data: CustomFoodData, id?: string) => Promise<Food>;
  /** Creates a custom food, as a corrected copy when its barcode is that of a known product. */
  addCustomFood: (data: CustomFoodData) => Promise<Food>;
  /** Returns the illustration of a catalog food with the same name or first word. */
  suggestIllustration: (data: CustomFoodData) => Promise<string>;
  cacheFood: (food: Food) => Promise<void>;
  getFavoriteIds: () => Promise<string[]>;
  setFavorite: (foodId: string, isFavorite: boolean) => Promise<void>;
}

function toCustomFood(record: StoredRecord<'food'>): Food {
  return { ...record, source: 'custom', remoteId: null };
}

export function createFoodRepository(
  context: RepositoryContext,
  catalog: CatalogRepository,
): FoodRepository {
  const { database } = context;
  const newestFirst = { orderBy: [desc(records.updatedAt)] };

  function getOwnFoods(): Promise<Food[]> {
    return database.read(async (queries) => {
      const customFoods = await selectRecords(queries, 'food', newestFirst);
      const cachedRows = await queries.select().from(cachedFoods);
      const customKeys = new Set(customFoods.flatMap(({ id, barcode }) => [id, barcode ?? id]));
      const products = cachedRows
        .map((row) => row.food)
        .filter(({ id, barcode }) => !customKeys.has(id) && !customKeys.has(barcode ?? id));
      return [...customFoods.map(toCustomFood), ...products];
    });
  }

  async function getFoodByBarcode(barcode: string): Promise<Food | null> {
    const ownFood = findFoodByBarcode(await getOwnFoods(), barcode);
    if (ownFood?.source === 'custom') return ownFood;
    return (await catalog.getFoodByBarcode(barcode)) ?? ownFood ?? null;
  }

  async function saveCustomFood(data: CustomFoodData, id = context.createId()): Promise<Food> {
    await saveRecords(context, [{ type: 'food', id, data }]);
    return toCustomFood({ ...data, id, updatedAt: context.getCurrentTime().toISOString() });
  }

  async function findIllustration(text: string): Promise<string | undefined> {
    const request = { text, ownFoods: [], useCounts: new Map<string, number>(), limit: 1 };
    const [food] = await catalog.searchFoods(request);
    const isMatch = food && matchesName(`${food.nameLocal} ${food.name}`, text);
    return isMatch ? food.illustration : undefined;
  }

  return {
    getOwnFoods,
    getFoodByBarcode,
    saveCustomFood,

    async getFoods(ids) {
      const ownFoods = await getOwnFoods();
      const customFoods = ownFoods.filter((food) => food.source === 'custom');
      // Of the foods with one ID the last is kept, which gives the order of the barcode look-up.
      const foods = [...ownFoods, ...(await catalog.getFoods(ids)), ...customFoods];
      const foodsById = new Map(foods.map((food) => [food.id, food]));
      return ids.flatMap((id) => foodsById.get(id) ?? []);
    },

    async addCustomFood(data) {
      const knownFood = data.barcode ? await getFoodByBarcode(data.barcode) : null;
      return saveCustomFood(data, knownFood?.source === 'custom' ? undefined : knownFood?.id);
    },

    async suggestIllustration({ nameLocal, barcode }) {
      const [firstWord = nameLocal] = nameLocal.split(/[\s,]/);
      return (
        (await findIllustration(nameLocal)) ??
        (await findIllustration(firstWord)) ??
        (barcode ? PRODUCT_ILLUSTRATION : DEFAULT_ILLUSTRATION)
      );
    },

    cacheFood: (food) =>
      database.write(async (queries) => {
        await queries
          .insert(cachedFoods)
          .values({ id: food.id, food })
          .onConflictDoUpdate({ target: cachedFoods.id, set: { food } });
      }),

    getFavoriteIds: () =>
      database.read(async (queries) => {
        const favorites = await selectRecords(queries, 'favorite', newestFirst);
        return favorites.map((favorite) => favorite.foodId);
      }),

    setFavorite(foodId, isFavorite) {
      const id = deriveRecordId(context.userId, 'favorite', foodId);
      return saveRecords(context, [{ type: 'favorite', id, data: isFavorite ? { foodId } : null }]);
    },
  };
}
