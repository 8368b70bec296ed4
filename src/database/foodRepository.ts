import type { Food } from '@tanjir/food-core';
import { desc } from 'drizzle-orm';
import type { CustomFoodData, StoredRecord } from '@/domain/records';
import type { CatalogRepository } from './catalog/catalogRepository';
import { deriveRecordId, saveRecords, selectRecords, type RepositoryContext } from './recordStore';
import { cachedFoods, records } from './schema';

export interface FoodRepository {
  /** Returns the user's custom foods, newest first, and then the cached products. */
  getOwnFoods: () => Promise<Food[]>;
  /** Returns the foods of any source in the order of `ids`, omitting unknown ones. */
  getFoods: (ids: string[]) => Promise<Food[]>;
  /** Creates a custom food, or replaces the one with `id`. */
  saveCustomFood: (data: CustomFoodData, id?: string) => Promise<Food>;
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
      return [...customFoods.map(toCustomFood), ...cachedRows.map((row) => row.food)];
    });
  }

  return {
    getOwnFoods,

    async getFoods(ids) {
      const foods = [...(await getOwnFoods()), ...(await catalog.getFoods(ids))];
      const foodsById = new Map(foods.map((food) => [food.id, food]));
      return ids.flatMap((id) => foodsById.get(id) ?? []);
    },

    async saveCustomFood(data, id = context.createId()) {
      await saveRecords(context, [{ type: 'food', id, data }]);
      return toCustomFood({ ...data, id, updatedAt: context.getCurrentTime().toISOString() });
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
