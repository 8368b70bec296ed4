import { readCatalog } from '@tanjir/food-core/catalog';
import { CATALOG_DIRECTORY } from '../config/catalog-directory.js';
import { loadConfig } from '../config/config.js';
import { createDatabase } from '../database/database.js';
import { ProductsRepository } from '../foods/products.repository.js';
import { seedProducts } from '../foods/seed-products.js';

const catalog = readCatalog(CATALOG_DIRECTORY);
const database = createDatabase(loadConfig());
try {
  await seedProducts(catalog.products, new ProductsRepository(database));
  console.log(
    `The catalog has ${catalog.foods.length} foods and ${catalog.products.length} products.`,
  );
} finally {
  await database.$client.end();
}
