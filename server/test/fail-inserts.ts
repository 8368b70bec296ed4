import { onTestFinished } from 'vitest';
import type { Database } from '../src/database/database.js';

/** Makes each insert into `tableName` violate the constraint `failing_check` until the test ends. */
export async function failInserts(database: Database, tableName: string) {
  await database.execute(
    `alter table ${tableName} add constraint failing_check check (false) not valid`,
  );
  onTestFinished(async () => {
    await database.execute(`alter table ${tableName} drop constraint failing_check`);
  });
}
