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

/** A null `kg` deletes the weight of `date`. */
export function createWeightWrite(userId: string, date: LocalDate, kg: number | null): RecordWrite {
  const id = deriveRecordId(userId, 'weight', date);
  return { type: 'weight', id, data: kg === null ? null : { date, kg } };
}

export function createWeightRepository(context: RepositoryContext): WeightRepository {
  return {
    getWeights: (startDate = '') =>
      context.database.read((queries) =>
        selectRecords(queries, 'weight', {
          where: gte(records.date, startDate),
          orderBy: [desc(records.date)],
        }),
      ),

    saveWeight({ date, kg }, previousDate = date) {
      const { userId } = context;
      const removals = previousDate === date ? [] : [createWeightWrite(userId, previousDate, null)];
      return saveRecords(context, [...removals, createWeightWrite(userId, date, kg)]);
    },
  };
}
