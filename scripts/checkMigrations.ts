// Fails when src/database/schema.ts has changes that no migration covers.
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { readdirSync, readFileSync } from 'node:fs';
import * as schema from '../src/database/schema';

const SNAPSHOT_DIRECTORY = 'src/database/migrations/meta';

async function checkMigrations(): Promise<void> {
  const latestFileName = readdirSync(SNAPSHOT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const snapshot: unknown = JSON.parse(
    readFileSync(`${SNAPSHOT_DIRECTORY}/${latestFileName}`, 'utf8'),
  );
  const statements = await generateSQLiteMigration(
    snapshot,
    await generateSQLiteDrizzleJson(schema),
  );
  if (statements.length > 0) {
    throw new Error(
      `Run npm run migrations:generate. Missing statements:\n${statements.join('\n')}`,
    );
  }
}

void checkMigrations();
