import { Module } from '@nestjs/common';
import { type Catalog, readCatalog } from '@tanjir/food-core/catalog';
import { CATALOG_DIRECTORY } from '../config/catalog-directory.js';

export const CATALOG = Symbol('CATALOG');

/** Holds the catalog in memory, read from the same sources as the app's copy. */
@Module({
  providers: [{ provide: CATALOG, useFactory: (): Catalog => readCatalog(CATALOG_DIRECTORY) }],
  exports: [CATALOG],
})
export class CatalogModule {}
