import { Readable } from 'node:stream';
import type { Product } from '../product.js';
import type { ProductsRepository } from '../products.repository.js';
import { readExportRows } from './export-file.js';
import { parseExportProduct, type SkipReason } from './export-product.js';

const BATCH_SIZE = 1000;

export interface ImportCounts {
  readCount: number;
  /** Rows that added or changed a product. */
  writtenCount: number;
  /** Valid rows whose stored product is the same or newer. */
  unchangedCount: number;
  skippedCounts: Partial<Record<SkipReason, number>>;
}

type RowResult = Product | SkipReason;

async function* readBatches(filePath: string): AsyncGenerator<RowResult[]> {
  let batch: RowResult[] = [];
  for await (const row of readExportRows(filePath)) {
    batch.push(row === null ? 'wrong_cell_count' : parseExportProduct(row));
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/**
 * Streams the Open Food Facts export at `filePath` into `repository`. Each batch is one atomic,
 * idempotent statement, so an interrupted import is completed by running it again.
 */
export async function importProducts(
  filePath: string,
  repository: ProductsRepository,
  onProgress?: (counts: ImportCounts) => void,
): Promise<ImportCounts> {
  const counts: ImportCounts = {
    readCount: 0,
    writtenCount: 0,
    unchangedCount: 0,
    skippedCounts: {},
  };
  // The stream parses the next batch while PostgreSQL writes the current one.
  const batches: AsyncIterable<RowResult[]> = Readable.from(readBatches(filePath), {
    highWaterMark: 1,
  });
  for await (const results of batches) {
    const products = results.filter((result) => typeof result !== 'string');
    const writtenCount = await repository.upsertProducts(products);
    counts.readCount += results.length;
    counts.writtenCount += writtenCount;
    counts.unchangedCount += products.length - writtenCount;
    for (const reason of results.filter((result) => typeof result === 'string')) {
      counts.skippedCounts[reason] = (counts.skippedCounts[reason] ?? 0) + 1;
    }
    onProgress?.(counts);
  }
  await repository.vacuumProducts();
  return counts;
}
