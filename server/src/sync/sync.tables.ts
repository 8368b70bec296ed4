import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.js';

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    type: text('type').notNull(),
    /** Increases with each of the user's writes. A cursor is the last version that a device read. */
    version: bigint('version', { mode: 'number' }).notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull(),
    deviceId: text('device_id').notNull(),
    /** Null in a tombstone. */
    data: jsonb('data'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    uniqueIndex('sync_records_version_index').on(table.userId, table.version),
    index('sync_records_food_index')
      .on(table.userId)
      .where(sql`${table.type} = 'food'`),
  ],
);
