import { Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Config } from '../config/config.js';

export const DATABASE = Symbol('DATABASE');

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Drizzle 0.45 never releases the connection when `begin` fails, so each PostgreSQL restart would
 * shrink the pool. Acquiring the connection here guarantees its release. `client` lets a library
 * that does not use Drizzle, such as pg-boss, join the transaction.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  runStatements: (transaction: Transaction, client: pg.PoolClient) => Promise<Result>,
  transactionConfig?: PgTransactionConfig,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await drizzle(client).transaction(
      (transaction) => runStatements(transaction, client),
      transactionConfig,
    );
  } finally {
    client.release();
  }
}

export function createDatabase(
  config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
): Database {
  const logger = new Logger('Database');
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool's event only repeats those of idle
  // connections, so a connection that is inside a transaction needs its own listener.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => logger.warn('Connection lost')));

  const database = drizzle(pool);
  database.transaction = <Result>(
    runStatements: (transaction: Transaction) => Promise<Result>,
    transactionConfig?: PgTransactionConfig,
  ): Promise<Result> => runTransaction(pool, runStatements, transactionConfig);
  return database;
}
