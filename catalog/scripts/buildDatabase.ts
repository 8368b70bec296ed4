import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { readCatalog } from '@tanjir/food-core/catalog';
import {
  CATALOG_DIRECTORY,
  DATABASE_PATH,
  MANIFEST_PATH,
  OUTPUT_DIRECTORY,
} from './catalogPaths.ts';
import { createCatalogDatabase } from './createCatalogDatabase.ts';

const HASH_LENGTH = 16;

/** A running Metro server or search command never reads a half-written file. */
function writeFileAtomically(path: string, content: Buffer | string): void {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, path);
}

const { foods, products } = readCatalog(CATALOG_DIRECTORY);
const database = createCatalogDatabase([...foods, ...products]);
const hash = createHash('sha256').update(database).digest('hex').slice(0, HASH_LENGTH);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileAtomically(DATABASE_PATH, database);
writeFileAtomically(MANIFEST_PATH, `${JSON.stringify({ hash })}\n`);

const megabytes = (database.length / 1e6).toFixed(1);
console.log(
  `${DATABASE_PATH}: ${foods.length} foods, ${products.length} products, ${megabytes} MB`,
);
