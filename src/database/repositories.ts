import type { CatalogRepository } from './catalog/catalogRepository';
import { createDiaryRepository, type DiaryRepository } from './diaryRepository';
import { createFoodRepository, type FoodRepository } from './foodRepository';
import { createGoalRepository, type GoalRepository } from './goalRepository';
import {
  createDeletionRepository,
  type DeletionRepository,
  type RepositoryContext,
} from './recordStore';
import { createStreakRepository, type StreakRepository } from './streakRepository';
import { createSyncRepository, type SyncRepository } from './syncRepository';

export interface Repositories {
  catalog: CatalogRepository;
  deletions: DeletionRepository;
  diary: DiaryRepository;
  foods: FoodRepository;
  goals: GoalRepository;
  streaks: StreakRepository;
  sync: SyncRepository;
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
    streaks: createStreakRepository(context),
    sync: createSyncRepository(context),
  };
}
