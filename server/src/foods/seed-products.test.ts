import { join } from 'node:path';
import { readCatalog, readPsvFile, RowProblems } from '@tanjir/food-core/catalog';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestApp } from '../../test/test-app.js';
import { CATALOG_DIRECTORY } from '../config/catalog-directory.js';
import { foodSchema } from '../schemas/food.schemas.js';
import { FoodsService } from './foods.service.js';
import { ILLUSTRATION_CATEGORIES } from './import/category-illustrations.js';
import { ProductsRepository } from './products.repository.js';
import { seedProducts } from './seed-products.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());
const repository = testApp.app.get(ProductsRepository);
const foodsService = testApp.app.get(FoodsService);
const { products } = readCatalog(CATALOG_DIRECTORY);
await seedProducts(products, repository);

describe('seedProducts', () => {
  it('serves every bundled product with the same ID, values and provenance', async () => {
    const remoteFoods = await Promise.all(
      products.map((product) => foodsService.getFoodByBarcode(product.slug)),
    );

    const sharedFieldsSchema = foodSchema.omit({ source: true, remoteId: true, updatedAt: true });
    expect(sharedFieldsSchema.array().parse(remoteFoods)).toEqual(
      sharedFieldsSchema.array().parse(products),
    );
  });

  it('stores reviewed rows', async () => {
    expect(await repository.findProduct('8601500115717')).toMatchObject({ isReviewed: true });
  });

  it('makes the products searchable', async () => {
    const [food] = await foodsService.searchFoods('млевене плазме');

    expect(food).toMatchObject({ nameLocal: 'Mlevena Plazma', brand: 'Bambi' });
  });

  it('writes nothing when it is repeated', async () => {
    expect(await seedProducts(products, repository)).toBe(0);
  });
});

describe('ILLUSTRATION_CATEGORIES', () => {
  it('names only illustrations of the catalog', () => {
    const filePath = join(CATALOG_DIRECTORY, 'illustrations.psv');
    const rows = readPsvFile(filePath, ['key', 'source'], new RowProblems());

    expect(rows.map((row) => row.cells.key)).toEqual(
      expect.arrayContaining(Object.keys(ILLUSTRATION_CATEGORIES)),
    );
  });
});
