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
  let batch: Product[] = [];

  async function writeBatch(): Promise<void> {
    const writtenCount = await repository.upsertProducts(batch);
    counts.writtenCount += writtenCount;
    counts.unchangedCount += batch.length - writtenCount;
    batch = [];
    onProgress?.(counts);
  }

  for await (const row of readExportRows(filePath)) {
    counts.readCount += 1;
    const result = row === null ? 'wrong_cell_count' : parseExportProduct(row);
    if (typeof result === 'string') {
      counts.skippedCounts[result] = (counts.skippedCounts[result] ?? 0) + 1;
    } else {
      batch.push(result);
    }
    if (counts.readCount % BATCH_SIZE === 0) await writeBatch();
  }
  await writeBatch();
  await repository.vacuumProducts();
  return counts;
}
