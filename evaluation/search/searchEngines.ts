import { type CatalogFood, type Food, parseFoodQuery } from '@tanjir/food-core';
import Database from 'better-sqlite3';
import Fuse from 'fuse.js';
import { createCatalogRepository } from '@/database/catalog/catalogRepository';
import { createCatalogDatabase } from '../../catalog/scripts/createCatalogDatabase.ts';
import { openNodeConnection } from '../../dev/sqlite/openNodeConnection.ts';

export type SearchEngine = (text: string) => Food[] | Promise<Food[]>;

/** The number of rows that the search screen requests. */
export const RESULT_LIMIT = 30;

export function createAppEngine(foods: CatalogFood[]): SearchEngine {
  const repository = createCatalogRepository(openNodeConnection(createCatalogDatabase(foods)));
  const request = { ownFoods: [], useCounts: new Map<string, number>(), limit: RESULT_LIMIT };
  return (text) => repository.searchFoods({ ...request, text });
}

// Both baselines index the same names, aliases and brands, and receive the query without its amount.

export function createFtsEngine(foods: CatalogFood[]): SearchEngine {
  const database = new Database(':memory:');
  database.exec(`CREATE VIRTUAL TABLE foods USING fts5(
    name_local, name, aliases, brand, popularity UNINDEXED, tokenize = 'unicode61 remove_diacritics 2')`);
  const insertFood = database.prepare(
    'INSERT INTO foods (rowid, name_local, name, aliases, brand, popularity) VALUES (?, ?, ?, ?, ?, ?)',
  );
  foods.forEach(({ nameLocal, name, aliases, brand, popularity }, index) => {
    insertFood.run(index, nameLocal, name, aliases.join(' '), brand, popularity);
  });
  const selectRows = database.prepare<[string], number>(`
    SELECT rowid FROM foods WHERE foods MATCH ?
    ORDER BY bm25(foods, 3, 1, 1, 1), popularity DESC LIMIT ${RESULT_LIMIT}`);

  return (text) => {
    const words = parseFoodQuery(text).foodText.match(/[\p{L}\d]+/gu) ?? [];
    if (words.length === 0) return [];
    const rowIds = selectRows.pluck().all(words.map((word) => `"${word}"*`).join(' '));
    return rowIds.flatMap((rowId) => foods[rowId] ?? []);
  };
}

export function createFuseEngine(foods: CatalogFood[]): SearchEngine {
  // Fuse.js breaks ties by position, so popular foods go first.
  const sortedFoods = [...foods].sort((first, second) => second.popularity - first.popularity);
  const fuse = new Fuse(sortedFoods, {
    keys: [{ name: 'nameLocal', weight: 3 }, 'name', 'aliases', 'brand'],
    ignoreDiacritics: true,
    threshold: 0.4,
  });
  return (text) =>
    fuse.search(parseFoodQuery(text).foodText, { limit: RESULT_LIMIT }).map(({ item }) => item);
}
