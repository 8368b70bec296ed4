import { stemmer } from '@orama/stemmers/serbian';
import {
  type CatalogFood,
  calculatePostingPoints,
  createSearchDocument,
  getDocumentTerms,
  getTermKeys,
} from '@tanjir/food-core';
import Database from 'better-sqlite3';
import { CATALOG_SCHEMA } from './catalogSchema.ts';

function insertFoods(database: Database.Database, foods: readonly CatalogFood[]): void {
  const insertFood = database.prepare('INSERT INTO foods VALUES (?, ?, ?, ?, ?, ?)');
  const insertIngredient = database.prepare('INSERT INTO ingredients VALUES (?, ?, ?, ?)');
  foods.forEach((catalogFood, foodKey) => {
    const { slug: _slug, aliases: _aliases, popularity, recipe, ...food } = catalogFood;
    const cookedGrams = recipe?.cookedGrams ?? null;
    insertFood.run(foodKey, food.id, food.barcode, popularity, JSON.stringify(food), cookedGrams);
    recipe?.ingredients.forEach(({ foodId, grams }, position) => {
      insertIngredient.run(food.id, position, foodId, grams);
    });
  });
}

function insertSearchIndex(database: Database.Database, foods: readonly CatalogFood[]): void {
  const insertDocument = database.prepare('INSERT INTO documents VALUES (?, ?)');
  const insertPosting = database.prepare('INSERT INTO postings VALUES (?, ?, ?)');
  const insertTermKey = database.prepare('INSERT INTO term_keys VALUES (?, ?)');
  const terms = new Set<string>();
  foods.map(createSearchDocument).forEach((document, foodKey) => {
    insertDocument.run(foodKey, JSON.stringify(document));
    for (const term of getDocumentTerms(document)) {
      insertPosting.run(term, foodKey, calculatePostingPoints(document, term));
      terms.add(term);
    }
  });
  for (const term of terms) {
    for (const key of getTermKeys(term, stemmer)) insertTermKey.run(key, term);
  }
}

/** Returns the bytes of the catalog's SQLite file. The same `foods` always give the same bytes. */
export function createCatalogDatabase(foods: readonly CatalogFood[]): Buffer {
  const database = new Database(':memory:');
  try {
    database.exec(CATALOG_SCHEMA);
    database.transaction(() => {
      insertFoods(database, foods);
      insertSearchIndex(database, foods);
    })();
    database.exec('VACUUM');
    return database.serialize();
  } finally {
    database.close();
  }
}
