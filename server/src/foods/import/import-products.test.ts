import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createExportRow, createProduct, formatExport } from '../../../test/product-factories.js';
import { createTestApp } from '../../../test/test-app.js';
import { ProductsRepository } from '../products.repository.js';
import { products } from '../products.tables.js';
import { importProducts } from './import-products.js';

const testApp = await createTestApp();
const repository = new ProductsRepository(testApp.database);
const directory = await mkdtemp(join(tmpdir(), 'tanjir-import-'));
beforeEach(async () => {
  await testApp.database.delete(products);
});
afterAll(() => Promise.all([testApp.close(), rm(directory, { recursive: true })]));

async function importContent(content: string | Buffer) {
  const filePath = join(directory, randomUUID());
  await writeFile(filePath, content);
  return importProducts(filePath, repository);
}

function importRows(...rows: Record<string, string>[]) {
  return importContent(formatExport(rows));
}

describe('importProducts', () => {
  const row = createExportRow({ product_name: '"Ćuftice u sosu' });
  const text = formatExport([row]);
  const olderRow = { ...row, product_name: 'Older', last_modified_t: '1600000000' };

  it.each([
    ['plain text', text],
    ['gzip', gzipSync(text)],
    ['a BOM, CRLF and blank lines', `\ufeff${text.replaceAll('\n', '\r\n\r\n')}`],
    ['reordered columns', formatExport([Object.fromEntries(Object.entries(row).reverse())])],
    ['unknown columns', formatExport([{ url: 'x', ...row }])],
  ])('reads a file with %s', async (_description, content) => {
    await importContent(content);

    expect(await repository.findProduct(row.code)).toMatchObject({
      nameLocal: '"Ćuftice u sosu',
      kcalPer100: 165,
      modifiedAt: new Date('2023-11-14T22:13:20Z'),
    });
  });

  it('counts skipped rows by reason', async () => {
    const invalidRow = createExportRow({ fat_100g: '' });

    expect(await importRows(row, invalidRow, invalidRow, { code: '1' })).toEqual({
      readCount: 4,
      writtenCount: 1,
      unchangedCount: 0,
      skippedCounts: { missing_nutrients: 2, wrong_cell_count: 1 },
    });
  });

  it('writes nothing when it is repeated', async () => {
    await importRows(row);

    expect(await importRows(row)).toMatchObject({ writtenCount: 0, unchangedCount: 1 });
  });

  it.each([
    ['one file', [[olderRow, row, olderRow]]],
    ['an older file first', [[olderRow], [row]]],
    ['an older file last', [[row], [olderRow]]],
  ])('keeps the newer row of a barcode from %s', async (_description, files) => {
    for (const rows of files) await importRows(...rows);

    expect(await repository.findProduct(row.code)).toMatchObject({ name: row.product_name });
  });

  it('completes an import that a truncated file interrupted', async () => {
    const rows = Array.from({ length: 2500 }, () => createExportRow({ brands: randomUUID() }));
    const content = gzipSync(formatExport(rows));
    await expect(importContent(content.subarray(0, -2000))).rejects.toThrow('unexpected end');
    const keptCount = await testApp.database.$count(products);

    const counts = await importContent(content);

    expect(keptCount).toBeGreaterThan(0);
    expect(counts).toMatchObject({ unchangedCount: keptCount, writtenCount: 2500 - keptCount });
  });

  it.each([
    ['comma-separated text', text.replaceAll('\t', ','), 'tab-separated'],
    ['a missing column', text.replace('fat_100g', 'fat'), 'lacks these columns: fat_100g.'],
    ['no energy column', text.replaceAll('energy', 'x'), 'energy-kcal_100g or'],
    ['an empty file', '', 'is empty'],
    ['an endless line', 'x'.repeat(5_000_000), 'Max Record Size'],
  ])('refuses %s', async (_description, content, expectedMessage) => {
    await expect(importContent(content)).rejects.toThrow(expectedMessage);
  });

  it('names a file that does not exist', async () => {
    await expect(importProducts(join(directory, 'absent.csv'), repository)).rejects.toThrow(
      /Cannot read .*absent\.csv/,
    );
  });

  describe.each(['before', 'after'])('with a reviewed row stored %s the import', (order) => {
    it.each([
      { title: 'keeps it over an older row', reviewedDate: '2024-12-31', kcalPer100: 170 },
      {
        title: 'keeps it over an undated row',
        reviewedDate: '2019-12-31',
        exportTime: '',
        kcalPer100: 170,
      },
      { title: 'keeps it when it is undated', reviewedDate: null, kcalPer100: 170 },
      {
        title: 'takes only the values of a newer row',
        reviewedDate: '2019-12-31',
        kcalPer100: 165,
      },
    ])('$title', async ({ reviewedDate, exportTime = row.last_modified_t, kcalPer100 }) => {
      const reviewedProduct = createProduct('Reviewed', {
        barcode: row.code,
        kcalPer100: 170,
        isReviewed: true,
        modifiedAt: reviewedDate === null ? null : new Date(reviewedDate),
      });

      if (order === 'before') await repository.upsertProducts([reviewedProduct]);
      await importRows({ ...row, last_modified_t: exportTime });
      if (order === 'after') await repository.upsertProducts([reviewedProduct]);

      expect(await repository.findProduct(row.code)).toMatchObject({
        nameLocal: 'Reviewed',
        isReviewed: true,
        kcalPer100,
      });
    });
  });
});
