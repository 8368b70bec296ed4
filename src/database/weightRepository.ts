import { desc, gte } from 'drizzle-orm';
import type { LocalDate } from '@/domain/localDate';
import type { WeightData, WeightEntry } from '@/domain/records';
import {
  deriveRecordId,
  saveRecords,
  selectRecords,
  type RecordWrite,
  type RepositoryContext,
} from './recordStore';
import { records } from './schema';

export interface WeightRepository {
  /** Returns the weights from `startDate` on, or all of them, newest first. */
  getWeights: (startDate?: LocalDate) => Promise<WeightEntry[]>;
  /** Replaces the weight of that day, and removes the one on `previousDate` when the day changed. */
  saveWeight: (weight: WeightData, previousDate?: LocalDate) => Promise<void>;
}

export function createWeightRepository(context: RepositoryContext): WeightRepository {
  function createWrite(date: LocalDate, data: WeightData | null): RecordWrite {
    return { type: 'weight', id: deriveRecordId(context.userId, 'weight', date), data };
  }

  return {
    getWeights: (startDate = '') =>
      context.database.read((queries) =>
        selectRecords(queries, 'weight', {
          where: gte(records.date, startDate),
          orderBy: [desc(records.date)],
        }),
      ),

    saveWeight(weight, previousDate = weight.date) {
      const removal = previousDate === weight.date ? [] : [createWrite(previousDate, null)];
      return saveRecords(context, [...removal, createWrite(weight.date, weight)]);
    },
  };
}
