import { sql } from 'drizzle-orm';
import { customType, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.js';
import type { Estimate, EstimateError, EstimateItem, EstimateKind } from './estimates.schemas.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const estimates = pgTable(
  'estimates',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<EstimateKind>().notNull(),
    status: text('status').$type<Estimate['status']>().notNull(),
    inputText: text('input_text'),
    items: jsonb('items').$type<EstimateItem[]>().notNull().default([]),
    error: text('error').$type<EstimateError>(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('estimates_user_id_index').on(table.userId),
    index('estimates_created_at_index').on(table.createdAt),
    index('estimates_pending_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

/** A row exists only while its estimate is pending. */
export const estimateImages = pgTable('estimate_images', {
  estimateId: uuid('estimate_id')
    .primaryKey()
    .references(() => estimates.id, { onDelete: 'cascade' }),
  content: bytea('content').notNull(),
});

export type EstimateRow = typeof estimates.$inferSelect;
