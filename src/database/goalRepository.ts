import { desc, sql } from 'drizzle-orm';
import type { Body, Target } from '@/domain/records';
import {
  deriveRecordId,
  saveRecords,
  selectRecords,
  type RecordWrite,
  type RepositoryContext,
} from './recordStore';
import { records } from './schema';
import { createWeightWrite } from './weightRepository';

export interface GoalRepository {
  /** Returns every target, sorted by `validFrom`. */
  getTargets: () => Promise<Target[]>;
  /** Returns the profile and the latest weight. */
  getBody: () => Promise<Partial<Body>>;
  /** Saves `target`, and the parts of `body` that are given; the weight is dated `validFrom`. */
  saveTarget: (target: Target, body?: Partial<Body>) => Promise<void>;
}

export function createGoalRepository(context: RepositoryContext): GoalRepository {
  const { database, userId } = context;

  return {
    getTargets: () =>
      database.read((queries) =>
        selectRecords(queries, 'target', { orderBy: [sql`${records.data} ->> 'validFrom'`] }),
      ),

    getBody: () =>
      database.read(async (queries) => {
        const [profile] = await selectRecords(queries, 'profile');
        const latestFirst = { orderBy: [desc(records.date)], limit: 1 };
        const [weight] = await selectRecords(queries, 'weight', latestFirst);
        return { profile, weightKg: weight?.kg };
      }),

    saveTarget(target, { profile, weightKg } = {}) {
      const date = target.validFrom;
      const writes: RecordWrite[] = [
        { type: 'target', id: deriveRecordId(userId, 'target', date), data: target },
      ];
      if (profile) {
        writes.push({ type: 'profile', id: deriveRecordId(userId, 'profile'), data: profile });
      }
      if (weightKg !== undefined) writes.push(createWeightWrite(userId, date, weightKg));
      return saveRecords(context, writes);
    },
  };
}
