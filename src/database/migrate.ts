import type { SqlConnection } from './sqlConnection';

/** Applies each pending migration, a list of statements, in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[][],
): Promise<void> {
  const [versionRow] = await connection.query('pragma user_version', []);
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await connection.query('begin', []);
    try {
      for (const statement of statements) await connection.query(statement, []);
      await connection.query(`pragma user_version = ${index + 1}`, []);
      await connection.query('commit', []);
    } catch (error) {
      await connection.query('rollback', []);
      throw error;
    }
  }
}
