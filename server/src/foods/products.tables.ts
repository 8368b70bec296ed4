import type { Portion } from '@tanjir/food-core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { SEARCH_TIERS } from './product.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** An adapted Open Food Facts database (ODbL): it must hold no generic or custom foods. */
export const products = pgTable(
  'products',
  {
    barcode: text('barcode').primaryKey(),
    name: text('name').notNull(),
    nameLocal: text('name_local').notNull(),
    brand: text('brand'),
    illustration: text('illustration').notNull(),
    portions: jsonb('portions').$type<Portion[]>().notNull(),
    kcalPer100: doublePrecision('kcal_per_100').notNull(),
    proteinPer100: doublePrecision('protein_per_100').notNull(),
    carbsPer100: doublePrecision('carbs_per_100').notNull(),
    fatPer100: doublePrecision('fat_per_100').notNull(),
    isKcalCalculated: boolean('is_kcal_calculated').notNull(),
    modifiedAt: timestamp('modified_at', { withTimezone: true }),
    isReviewed: boolean('is_reviewed').notNull(),
    scanCount: integer('scan_count').notNull(),
    searchTier: smallint('search_tier').notNull(),
    searchVector: tsvector('search_vector').notNull(),
  },
  (table) =>
    Object.entries(SEARCH_TIERS).map(([tierName, tier]) =>
      index(`products_${tierName}_search_index`)
        .using('gin', table.searchVector)
        .where(sql`${table.searchTier} = ${tier}`.inlineParams()),
    ),
);

export type ProductRow = typeof products.$inferSelect;
export type StoredProduct = Omit<ProductRow, 'searchVector'>;
