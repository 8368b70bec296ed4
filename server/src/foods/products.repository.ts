import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { DATABASE, type Database } from '../database/database.js';
import { getSearchTier, type Product, type SearchTier } from './product.js';
import { type ProductRow, products, type StoredProduct } from './products.tables.js';
import { createSearchVector, type SearchQuery } from './search-terms.js';

/** Bounds the time of a search: a tier with more matches is ranked on this many of them. */
const MAX_CANDIDATE_COUNT = 1000;

const { searchVector, ...STORED_COLUMNS } = getTableColumns(products);

const DESCRIPTION_FIELDS = [
  'name',
  'nameLocal',
  'brand',
  'illustration',
  'portions',
  'isReviewed',
  'searchTier',
  'searchVector',
] as const;
const VALUE_FIELDS = [
  'kcalPer100',
  'proteinPer100',
  'carbsPer100',
  'fatPer100',
  'isKcalCalculated',
  'modifiedAt',
  'scanCount',
] as const;

function getIncomingValue(column: PgColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}

/**
 * Values come from the newer row; without both dates, a reviewed row wins. A reviewed description
 * is replaced only by another reviewed one. Seeding and importing therefore work in either order.
 */
function createConflictUpdate(): { set: Record<string, SQL>; setWhere: SQL } {
  const isReviewed = getIncomingValue(products.isReviewed);
  const replacesValues = sql`coalesce(
    ${getIncomingValue(products.modifiedAt)} >= ${products.modifiedAt},
    ${isReviewed} or not ${products.isReviewed})`;
  const replacesDescription = sql`${isReviewed} or (not ${products.isReviewed} and ${replacesValues})`;
  const updates = [
    ...DESCRIPTION_FIELDS.map((field) => ({ field, condition: replacesDescription })),
    ...VALUE_FIELDS.map((field) => ({ field, condition: replacesValues })),
  ].map(({ field, condition }) => ({
    field,
    value: sql`case when ${condition} then ${getIncomingValue(products[field])} else ${products[field]} end`,
  }));
  return {
    set: Object.fromEntries(updates.map(({ field, value }) => [field, value])),
    // Leaving an unchanged row alone keeps a repeated import from rewriting the table and indexes.
    setWhere: sql.join(
      updates.map(({ field, value }) => sql`${value} is distinct from ${products[field]}`),
      sql` or `,
    ),
  };
}

/** Selects `rows` from one JSON parameter, which is several times faster than a VALUES list. */
function createRowsSelection(rows: ProductRow[]): SQL {
  const columnDefinitions = Object.entries(getTableColumns(products)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    select distinct on (barcode) *
    from json_to_recordset(${JSON.stringify(rows)}) as incoming(${sql.join(columnDefinitions, sql`, `)})
    order by barcode, "modifiedAt" desc nulls last`;
}

@Injectable()
export class ProductsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findProduct(barcode: string): Promise<StoredProduct | undefined> {
    const [product] = await this.database
      .select(STORED_COLUMNS)
      .from(products)
      .where(eq(products.barcode, barcode));
    return product;
  }

  searchProducts(query: SearchQuery, tier: SearchTier, limit: number): Promise<StoredProduct[]> {
    // The subquery hides the words from the planner. It would otherwise scan the table for frequent
    // words, which reads every row when those words never occur together.
    const matchesWords = sql`${searchVector} @@ (select ${query.prefixQuery}::tsquery)`;
    const candidates = this.database
      .select({
        product: STORED_COLUMNS,
        hasWholeWords: sql`${searchVector} @@ ${query.stemQuery}::tsquery`.as('has_whole_words'),
      })
      .from(products)
      .where(and(eq(products.searchTier, tier), matchesWords))
      .limit(MAX_CANDIDATE_COUNT)
      .as('candidates');
    const { product, hasWholeWords } = candidates;
    return this.database
      .select({ ...product })
      .from(candidates)
      .orderBy(
        desc(hasWholeWords),
        desc(product.scanCount),
        sql`length(${product.nameLocal})`,
        product.barcode,
      )
      .limit(limit);
  }

  /** Writes `batch` in one statement. Returns the number of products that it added or changed. */
  async upsertProducts(batch: Product[]): Promise<number> {
    const rows = batch.map((product) => ({
      ...product,
      searchTier: getSearchTier(product),
      searchVector: createSearchVector(product),
    }));
    const result = await this.database
      .insert(products)
      .select(createRowsSelection(rows))
      .onConflictDoUpdate({ target: products.barcode, ...createConflictUpdate() });
    return result.rowCount ?? 0;
  }

  /** Merges the GIN pending lists, which every search would otherwise scan, and updates statistics. */
  async vacuumProducts(): Promise<void> {
    await this.database.execute(sql`vacuum (analyze) ${products}`);
  }
}
