import type { Nutrition } from '@tanjir/food-core';
import { and, asc, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { pickFoodItem } from '@/domain/foodItem';
import type { LocalDate } from '@/domain/localDate';
import type { DayTotals, LogEntry, NewEntries } from '@/domain/records';
import {
  selectRecords,
  writeRecords,
  type RecordWrite,
  type RepositoryContext,
} from './recordStore';
import { records } from './schema';
import { updateBestStreak } from './streakRepository';

export interface DiaryRepository {
  getEntries: (date: LocalDate) => Promise<LogEntry[]>;
  /** Returns at most `limit` entries, newest first. */
  getRecentEntries: (limit: number) => Promise<LogEntry[]>;
  /** Returns one row for each day of the inclusive range that has an entry, in date order. */
  getDayTotals: (startDate: LocalDate, endDate: LocalDate) => Promise<DayTotals[]>;
  /** Saves all entries, and `relatedWrites`, or nothing. Returns the new entries' IDs. */
  addEntries: (newEntries: NewEntries, relatedWrites?: RecordWrite[]) => Promise<string[]>;
  updateEntry: (entry: LogEntry) => Promise<void>;
}

const createdAt = sql`${records.data} ->> 'createdAt'`;

function sumField(field: keyof Nutrition): SQL<number> {
  return sql<number>`round(sum(${records.data} ->> ${field}), 1)`;
}

export function createDiaryRepository(context: RepositoryContext): DiaryRepository {
  const { database } = context;

  function saveEntryWrites(writes: RecordWrite[]): Promise<void> {
    return database.write(async (queries) => {
      await writeRecords(context, queries, writes);
      await updateBestStreak(context, queries);
    });
  }

  return {
    getEntries: (date) =>
      database.read((queries) =>
        selectRecords(queries, 'logEntry', {
          where: eq(records.date, date),
          orderBy: [asc(createdAt), asc(records.id)],
        }),
      ),

    getRecentEntries: (limit) =>
      database.read((queries) =>
        selectRecords(queries, 'logEntry', {
          where: isNotNull(records.date),
          orderBy: [desc(records.date), desc(createdAt)],
          limit,
        }),
      ),

    getDayTotals: (startDate, endDate) =>
      database.read((queries) =>
        queries
          .select({
            date: sql<LocalDate>`${records.date}`,
            kcal: sumField('kcal'),
            proteinG: sumField('proteinG'),
            carbsG: sumField('carbsG'),
            fatG: sumField('fatG'),
          })
          .from(records)
          .where(and(eq(records.type, 'logEntry'), between(records.date, startDate, endDate)))
          .groupBy(records.date)
          .orderBy(records.date),
      ),

    async addEntries({ items, date, slot }, relatedWrites = []) {
      const now = context.getCurrentTime().getTime();
      const writes = items.map((item, index): RecordWrite => {
        const origin = { inputMethod: item.inputMethod, estimateId: item.estimateId ?? null };
        // The index keeps the items in order, since entries are sorted by createdAt.
        const entryCreatedAt = new Date(now + index).toISOString();
        const data = { ...pickFoodItem(item), date, slot, ...origin, createdAt: entryCreatedAt };
        return { type: 'logEntry', id: context.createId(), data };
      });
      await saveEntryWrites([...writes, ...relatedWrites]);
      return writes.map((write) => write.id);
    },

    updateEntry({ id, date, slot, inputMethod, estimateId, ...entry }) {
      const data = { ...pickFoodItem(entry), date, slot, inputMethod, estimateId };
      return saveEntryWrites([
        { type: 'logEntry', id, data: { ...data, createdAt: entry.createdAt } },
      ]);
    },
  };
}
