import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import drizzleConfig from '../drizzle.config.js';

// drizzle-kit accepts only a relative output path.
const outputDirectory = mkdtempSync('node_modules/.migrations-');
try {
  cpSync('migrations', outputDirectory, { recursive: true });
  const output = execFileSync(
    'drizzle-kit',
    [
      'generate',
      '--dialect=postgresql',
      `--schema=${String(drizzleConfig.schema)}`,
      `--out=${outputDirectory}`,
    ],
    { encoding: 'utf8' },
  );
  // drizzle-kit exits with status 0 after a failure too, so only this message proves a match.
  if (output.includes('No schema changes')) {
    console.log('The migrations match the table definitions.');
  } else {
    console.error('The migrations are stale. Run `npm run db:generate` and commit the result.');
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
