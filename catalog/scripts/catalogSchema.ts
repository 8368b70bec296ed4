/**
 * `foods.record` is a Food and `documents.document` a SearchDocument, both as JSON. Documents have
 * their own table so that ranking reads few pages. `term_keys` maps words, stems and typo keys to
 * terms, and `postings` maps terms to foods.
 */
export const CATALOG_SCHEMA = `
  CREATE TABLE foods (
    food_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    barcode TEXT,
    popularity INTEGER NOT NULL,
    record TEXT NOT NULL,
    cooked_grams REAL
  );
  CREATE INDEX foods_by_barcode ON foods (barcode, popularity DESC);

  CREATE TABLE ingredients (
    food_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    ingredient_id TEXT NOT NULL,
    grams REAL NOT NULL,
    PRIMARY KEY (food_id, position)
  ) WITHOUT ROWID;

  CREATE TABLE documents (food_key INTEGER PRIMARY KEY, document TEXT NOT NULL);

  CREATE TABLE term_keys (
    key TEXT NOT NULL,
    term TEXT NOT NULL,
    PRIMARY KEY (key, term)
  ) WITHOUT ROWID;

  CREATE TABLE postings (
    term TEXT NOT NULL,
    food_key INTEGER NOT NULL,
    points INTEGER NOT NULL,
    PRIMARY KEY (term, food_key)
  ) WITHOUT ROWID;
`;
