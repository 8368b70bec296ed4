import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import migrations from '../../assets/generated/migrations.json';
import { applyMigrations } from './migrate';
import type { SqlConnection, SqlValue } from './sqlConnection';
import { createStreakTriggers } from './streakTriggers';

export type Queries = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Who caused a commit: the user on this phone, or synchronization. */
export type WriteOrigin = 'user' | 'sync';

export interface UserDatabase {
  read: <Result>(operation: (queries: Queries) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction and then notifies the subscribers. */
  write: <Result>(
    operation: (queries: Queries) => Promise<Result>,
    origin?: WriteOrigin,
  ) => Promise<Result>;
  /** Like `write`, without the notification: for rows that no screen reads. */
  writeSilently: <Result>(operation: (queries: Queries) => Promise<Result>) => Promise<Result>;
  subscribe: (listener: (origin: WriteOrigin) => void) => () => void;
  close: () => Promise<void>;
}

export async function openUserDatabase(connection: SqlConnection): Promise<UserDatabase> {
  await connection.query('pragma journal_mode = wal', []);
  await applyMigrations(connection, migrations);
  await createStreakTriggers(connection);

  const queries = drizzle(async (sql, parameters: SqlValue[]) => ({
    rows: await connection.query(sql, parameters),
  }));
  // Transactions share one connection; without the mutex a read would see uncommitted rows.
  const mutex = new Mutex();
  const listeners = new Set<(origin: WriteOrigin) => void>();

  function runTransaction<Result>(
    operation: (queries: Queries) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() => queries.transaction(operation));
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(queries)),
    async write(operation, origin = 'user') {
      const result = await runTransaction(operation);
      listeners.forEach((listener) => listener(origin));
      return result;
    },
    writeSilently: runTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
