import { desc, sql } from 'drizzle-orm';
import { pickFoodItem } from '@/domain/foodItem';
import type { SavedMeal, SavedMealData } from '@/domain/records';
import {
  saveRecords,
  selectRecords,
  type RecordWrite,
  type RepositoryContext,
} from './recordStore';
import { records } from './schema';

/** A meal without `id` is new. */
export type MealInput = Omit<SavedMealData, 'createdAt'> &
  Partial<Pick<SavedMeal, 'id' | 'createdAt'>>;

export interface MealRepository {
  /** Returns every saved meal, newest first. */
  getMeals: () => Promise<SavedMeal[]>;
  saveMeal: (meal: MealInput) => Promise<void>;
  /** Returns the write that `saveMeal` would make, for saving it together with other records. */
  createMealWrite: (meal: MealInput) => RecordWrite;
}

export function createMealRepository(context: RepositoryContext): MealRepository {
  function createMealWrite(meal: MealInput): RecordWrite {
    const { id = context.createId(), name, servings, cookedGrams } = meal;
    const createdAt = meal.createdAt ?? context.getCurrentTime().toISOString();
    const items = meal.items.map(pickFoodItem);
    return { type: 'savedMeal', id, data: { name, servings, cookedGrams, items, createdAt } };
  }

  return {
    getMeals: () =>
      context.database.read((queries) =>
        selectRecords(queries, 'savedMeal', {
          orderBy: [desc(sql`${records.data} ->> 'createdAt'`)],
        }),
      ),
    saveMeal: (meal) => saveRecords(context, [createMealWrite(meal)]),
    createMealWrite,
  };
}
