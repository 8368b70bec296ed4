import type { CatalogRepository } from './catalog/catalogRepository';
import { createDiaryRepository, type DiaryRepository } from './diaryRepository';
import { createFoodRepository, type FoodRepository } from './foodRepository';
import { createGoalRepository, type GoalRepository } from './goalRepository';
import { createMealRepository, type MealRepository } from './mealRepository';
import {
  createDeletionRepository,
  type DeletionRepository,
  type RepositoryContext,
} from './recordStore';
import { createStreakRepository, type StreakRepository } from './streakRepository';
import { createSyncRepository, type SyncRepository } from './syncRepository';
import { createWeightRepository, type WeightRepository } from './weightRepository';

export interface Repositories {
  catalog: CatalogRepository;
  deletions: DeletionRepository;
  diary: DiaryRepository;
  foods: FoodRepository;
  goals: GoalRepository;
  meals: MealRepository;
  streaks: StreakRepository;
  sync: SyncRepository;
  weights: WeightRepository;
}

export function createRepositories(
  context: RepositoryContext,
  catalog: CatalogRepository,
): Repositories {
  return {
    catalog,
    deletions: createDeletionRepository(context),
    diary: createDiaryRepository(context),
    foods: createFoodRepository(context, catalog),
    goals: createGoalRepository(context),
    meals: createMealRepository(context),
    streaks: createStreakRepository(context),
    sync: createSyncRepository(context),
    weights: createWeightRepository(context),
  };
}
