import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export interface DatabaseSetting {
  /** The environment variable that sets `url`, for the error message. */
  variableName: string;
  url: string;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runOnDatabaseName(url: string, createStatement: (name: string) => string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  const maintenanceUrl = Object.assign(new URL(url), { pathname: 'postgres' });
  return runStatement(maintenanceUrl.href, createStatement(name));
}

function describeFailure({ variableName, url }: DatabaseSetting, error: unknown): Error {
  const address = url.replace(/(:\/\/[^:/@]*:).*@/, '$1***@');
  const { message, code } = error as NodeJS.ErrnoException;
  return new Error(
    `Cannot use PostgreSQL at ${address}: ${message || code}\n` +
      `Start PostgreSQL, or set ${variableName}=postgres://USER:PASSWORD@HOST:PORT/DATABASE ` +
      'to a user that may create databases.',
  );
}

export async function createDatabaseIfMissing(setting: DatabaseSetting): Promise<void> {
  try {
    await runStatement(setting.url, 'select 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      return runOnDatabaseName(setting.url, (name) => `create database ${name}`);
    });
  } catch (error) {
    throw describeFailure(setting, error);
  }
}

export async function dropDatabase(setting: DatabaseSetting): Promise<void> {
  try {
    await runOnDatabaseName(setting.url, (name) => `drop database if exists ${name} with (force)`);
  } catch (error) {
    throw describeFailure(setting, error);
  }
}
