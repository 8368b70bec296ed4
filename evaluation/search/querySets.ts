import { readFileSync } from 'node:fs';
import type { Food } from '@tanjir/food-core';
import { parse } from 'csv-parse/sync';

export interface LabeledQuery {
  text: string;
  /** Serbian names in which `*` is any text. `product:name / brand` accepts a packaged product. */
  acceptableNames: string[];
}

export const QUERY_SET_NAMES = ['tuning', 'held-out', 'fresh', 'regional', 'everyday'] as const;

const PRODUCT_PREFIX = 'product:';

export function readQuerySet(setName: string): LabeledQuery[] {
  const rows = parse<Record<'queries' | 'acceptable', string>>(
    readFileSync(`evaluation/search/${setName}.psv`),
    { columns: true, delimiter: '|', quote: false },
  );
  return rows.flatMap(({ queries, acceptable }) =>
    queries.split('; ').map((text) => ({ text, acceptableNames: acceptable.split('; ') })),
  );
}

function matchesPattern(text: string, pattern: string): boolean {
  const source = pattern.replace(/[.+?()[\]]/g, '\\$&').replaceAll('*', '.*');
  return new RegExp(`^${source}$`, 'i').test(text);
}

export function isAcceptableFood(food: Food, query: LabeledQuery): boolean {
  return query.acceptableNames.some((pattern) => {
    if (pattern.startsWith(PRODUCT_PREFIX) !== (food.barcode !== null)) return false;
    const [namePattern = '', brandPattern = '*'] = pattern.replace(PRODUCT_PREFIX, '').split(' / ');
    return (
      matchesPattern(food.nameLocal, namePattern) && matchesPattern(food.brand ?? '', brandPattern)
    );
  });
}
