import { readCatalog } from '@tanjir/food-core/catalog';
import { CATALOG_DIRECTORY } from '../config/catalog-directory.js';
import { loadConfig } from '../config/config.js';
import { createDatabase } from '../database/database.js';

const catalog = readCatalog(CATALOG_DIRECTORY);
const database = createDatabase(loadConfig());
try {
  console.log(
    `The catalog has ${catalog.foods.length} foods and ${catalog.products.length} products.`,
  );
} finally {
  await database.$client.end();
}
