import { resolve } from 'node:path';
import { loadConfig } from '../config/config.js';
import { createDatabase } from '../database/database.js';
import { ExportFileError } from '../foods/import/export-file.js';
import { type ImportCounts, importProducts } from '../foods/import/import-products.js';
import { ProductsRepository } from '../foods/products.repository.js';

const PROGRESS_INTERVAL_ROWS = 50_000;

function formatCounts(counts: ImportCounts): string {
  const { readCount, writtenCount, unchangedCount } = counts;
  const skippedCount = readCount - writtenCount - unchangedCount;
  return `${readCount} rows read: ${writtenCount} written, ${unchangedCount} unchanged, ${skippedCount} skipped`;
}

function reportProgress(counts: ImportCounts): void {
  if (counts.readCount % PROGRESS_INTERVAL_ROWS === 0) console.error(formatCounts(counts));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function runImport(filePath: string): Promise<void> {
  const database = createDatabase(loadConfig());
  try {
    const counts = await importProducts(filePath, new ProductsRepository(database), reportProgress);
    console.log(formatCounts(counts));
    for (const [reason, count] of Object.entries(counts.skippedCounts)) {
      console.log(`  ${reason}: ${count}`);
    }
    if (counts.writtenCount + counts.unchangedCount === 0) {
      reportFailure(`${filePath} has no usable product.`);
    }
  } catch (error) {
    if (error instanceof ExportFileError) reportFailure(error.message);
    // Drizzle's own message repeats the statement with a whole batch of rows.
    else throw error instanceof Error && error.cause instanceof Error ? error.cause : error;
  } finally {
    await database.$client.end();
  }
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  reportFailure('Usage: npm run import:products -- <export.csv | export.csv.gz>');
} else {
  // npm runs scripts in the package directory; INIT_CWD is where the operator typed the path.
  await runImport(resolve(process.env.INIT_CWD ?? '', filePath));
}
