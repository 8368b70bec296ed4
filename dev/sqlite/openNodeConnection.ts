import Database from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

/** Opens SQLite in Node, for tests and scripts. A Buffer `source` is a serialized database. */
export function openNodeConnection(source: string | Buffer): SqlConnection {
  const database = new Database(source);

  function runStatement(sql: string, parameters: SqlValue[]): unknown[][] {
    const statement = database.prepare<SqlValue[], unknown[]>(sql);
    if (statement.reader) return statement.raw().all(...parameters);
    statement.run(...parameters);
    return [];
  }

  return {
    query: (sql, parameters) => Promise.resolve().then(() => runStatement(sql, parameters)),
    close: () => Promise.resolve().then(() => void database.close()),
  };
}
