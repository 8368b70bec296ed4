import type { Food } from '@tanjir/food-core';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordData, RecordType } from '../domain/records';

/** Every synchronized record, in the form in which the server exchanges it. */
export const records = sqliteTable(
  'records',
  {
    id: text('id').primaryKey(),
    type: text('type').$type<RecordType>().notNull(),
    /** Null in a tombstone, which keeps `updatedAt` so that a reused ID gets a later one. */
    data: text('data', { mode: 'json' }).$type<RecordData[RecordType]>(),
    updatedAt: text('updated_at').notNull(),
    /** True while a deletion can still be undone. */
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
    /** The day of a log entry or weight; null once it is deleted, which keeps it out of the index. */
    date: text('date').generatedAlwaysAs(sql`iif(deleted, null, data ->> 'date')`, {
      mode: 'stored',
    }),
  },
  (table) => [
    index('records_type_date').on(table.type, table.date),
    index('records_deleted')
      .on(table.id)
      .where(sql`deleted = 1`),
  ],
);

/** The records whose latest local version the server has not acknowledged. */
export const outbox = sqliteTable('outbox', {
  recordId: text('record_id').primaryKey(),
  mutationId: text('mutation_id').notNull(),
  isRejected: integer('is_rejected', { mode: 'boolean' }).notNull().default(false),
});

/** One row. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text('device_id').primaryKey(),
  cursor: integer('cursor').notNull().default(0),
  /** True once every page of the account's existing records has been downloaded. */
  isRestored: integer('is_restored', { mode: 'boolean' }).notNull().default(false),
});

/** Products from the server, kept for offline use. */
export const cachedFoods = sqliteTable('cached_foods', {
  id: text('id').primaryKey(),
  food: text('food', { mode: 'json' }).$type<Food>().notNull(),
});

/**
 * The logged days that follow an unlogged day, so that a streak of any length is one look-up.
 * The triggers of streakTriggers.ts keep it current.
 */
export const streakStarts = sqliteTable('streak_starts', { date: text('date').primaryKey() });
