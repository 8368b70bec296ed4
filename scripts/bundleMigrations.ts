// Metro cannot import .sql files, so the app reads its migrations from one JSON file.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/generated';

const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/migrations.json`,
  JSON.stringify(migrations.map((migration) => migration.sql)),
);
