import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A table with user data references `id` with `onDelete: 'cascade'`; account deletion relies on it. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

/**
 * Phones erase their data on `account_deleted`, so that code needs this positive record. A user
 * who is merely absent, for example after a restored backup, gets `unauthorized`.
 */
export const deletedAccounts = pgTable('deleted_accounts', {
  userId: uuid('user_id').primaryKey(),
});

export type User = typeof users.$inferSelect;
