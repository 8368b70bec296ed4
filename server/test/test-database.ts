import { randomBytes } from 'node:crypto';
import pg from 'pg';

const BASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/tanjir_test';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(BASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database with a unique name on the server of TEST_DATABASE_URL. */
export async function createTestDatabase(templateName = 'template1'): Promise<TestDatabase> {
  const name = `${new URL(BASE_URL).pathname.slice(1)}_${randomBytes(6).toString('hex')}`;
  const identifier = pg.escapeIdentifier(name);
  await runAdminStatement(
    `create database ${identifier} template ${pg.escapeIdentifier(templateName)}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database if exists ${identifier} with (force)`),
  };
}
