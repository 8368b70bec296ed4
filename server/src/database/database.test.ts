import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../test/test-database.js';
import { users } from '../account/account.tables.js';
import { createDatabase, type Database } from './database.js';
import { MIGRATIONS_DIRECTORY, runMigrations } from './migrations.js';

let testDatabase: TestDatabase;
let database: Database;
beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({ DATABASE_URL: testDatabase.url, DATABASE_POOL_SIZE: 2 });
});
afterEach(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

const selectOne = async () => (await database.execute(sql`select 1 as value`)).rows;

describe('runMigrations', () => {
  it('applies each migration once when two deployments run concurrently', async () => {
    await Promise.all([runMigrations(testDatabase.url), runMigrations(testDatabase.url)]);

    const { rows } = await database.execute(sql`select id from drizzle.__drizzle_migrations`);
    expect(rows).toHaveLength(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length,
    );
  });

  it('keeps existing data when it runs again', async () => {
    await runMigrations(testDatabase.url);
    await database.insert(users).values({ email: 'a@example.com', passwordHash: 'hash' });

    await runMigrations(testDatabase.url);

    expect(await database.$count(users)).toBe(1);
  });
});

describe('connection pool', () => {
  it('recovers when PostgreSQL ends a connection inside a transaction', async () => {
    const result = database.transaction(async (transaction) => {
      const { rows } = await transaction.execute(sql`select pg_backend_pid() as pid`);
      await database.execute(sql`select pg_terminate_backend(${rows[0]?.pid}, 10000)`);
    });

    await expect(result).rejects.toThrow();
    expect(await selectOne()).toEqual([{ value: 1 }]);
  });

  it('recovers when PostgreSQL ends an idle connection', async () => {
    const [idleClient, activeClient] = [
      await database.$client.connect(),
      await database.$client.connect(),
    ];
    const { rows } = await idleClient.query('select pg_backend_pid() as pid');
    idleClient.release();

    await Promise.all([
      once(idleClient, 'error'),
      activeClient.query('select pg_terminate_backend($1)', [rows[0].pid]),
    ]);
    activeClient.release();

    expect(await selectOne()).toEqual([{ value: 1 }]);
  });

  it('releases the connection when `begin` fails', async () => {
    database.$client.once('acquire', (client) => {
      vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
    });

    await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

    expect(database.$client.idleCount).toBe(database.$client.totalCount);
  });
});
