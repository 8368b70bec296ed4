import type { Food } from '@tanjir/food-core';
import type { SqlConnection } from '@/database/sqlConnection';

export interface CatalogRecipe {
  ingredients: { food: Food; grams: number }[];
  cookedGrams: number;
}

const FOODS_SQL = `
  SELECT record FROM json_each(?) AS ids CROSS JOIN foods ON foods.id = ids.value ORDER BY ids.key`;
const FOOD_BY_BARCODE_SQL = 'SELECT record FROM foods WHERE barcode = ?';
const POPULAR_FOODS_SQL = `
  SELECT record FROM foods WHERE barcode IS NULL ORDER BY popularity DESC, food_key LIMIT ?`;
const RECIPE_SQL = `
  SELECT ingredient.record, grams, dish.cooked_grams
  FROM ingredients
  JOIN foods AS dish ON dish.id = food_id
  JOIN foods AS ingredient ON ingredient.id = ingredient_id
  WHERE food_id = ? ORDER BY position`;

/** The catalog build is the only writer of records, so they are not validated again. */
function parseFoodRow([record]: unknown[]): Food {
  return JSON.parse(String(record)) as Food;
}

export async function getFoods(connection: SqlConnection, ids: string[]): Promise<Food[]> {
  if (ids.length === 0) return [];
  return (await connection.query(FOODS_SQL, [JSON.stringify(ids)])).map(parseFoodRow);
}

export async function getFoodByBarcode(
  connection: SqlConnection,
  normalizedBarcode: string,
): Promise<Food | null> {
  const rows = await connection.query(FOOD_BY_BARCODE_SQL, [normalizedBarcode]);
  return rows.map(parseFoodRow)[0] ?? null;
}

export async function getPopularFoods(connection: SqlConnection, limit: number): Promise<Food[]> {
  return (await connection.query(POPULAR_FOODS_SQL, [limit])).map(parseFoodRow);
}

export async function getRecipe(
  connection: SqlConnection,
  foodId: string,
): Promise<CatalogRecipe | null> {
  const rows = await connection.query(RECIPE_SQL, [foodId]);
  if (rows[0] === undefined) return null;
  return {
    ingredients: rows.map((row) => ({ food: parseFoodRow(row), grams: Number(row[1]) })),
    cookedGrams: Number(rows[0][2]),
  };
}
