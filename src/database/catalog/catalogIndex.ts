import {
  calculateHistoryPoints,
  type CandidateRequest,
  type SearchDocument,
  type TermEntry,
} from '@tanjir/food-core';
import type { SqlConnection } from '@/database/sqlConnection';

// Lists are bound as one JSON array, so each statement has constant text and few parameters.
const TERM_ENTRIES_SQL = `
  SELECT key, term FROM term_keys WHERE key IN (SELECT value FROM json_each(?))`;

const CANDIDATES_SQL = `
  WITH probes AS MATERIALIZED (
    SELECT value ->> 'wordIndex' AS word_index, value ->> 'firstTerm' AS first_term,
      value ->> 'lastTerm' AS last_term, value ->> 'points' AS points, value ->> 'weight' AS weight
    FROM json_each(?)
  ),
  history AS MATERIALIZED (
    SELECT food_key, uses.value AS points FROM json_each(?) AS uses CROSS JOIN foods ON foods.id = uses.key
  ),
  word_matches AS (
    SELECT food_key, max(probes.points + weight * postings.points) AS points
    FROM probes CROSS JOIN postings ON term BETWEEN first_term AND last_term
    GROUP BY food_key, word_index
  ),
  food_matches AS (SELECT food_key, sum(points) AS points FROM word_matches GROUP BY food_key),
  candidates AS (
    SELECT food_key, food_matches.points + coalesce(history.points, 0) AS points
    FROM food_matches LEFT JOIN history USING (food_key)
    ORDER BY 2 DESC, food_key LIMIT ?
  )
  SELECT document FROM candidates CROSS JOIN documents USING (food_key)
  ORDER BY points DESC, food_key`;

const historyJsonByUseCounts = new WeakMap<ReadonlyMap<string, number>, string>();

function getHistoryJson(useCounts: ReadonlyMap<string, number>): string {
  const cachedJson = historyJsonByUseCounts.get(useCounts);
  if (cachedJson !== undefined) return cachedJson;
  const points = [...useCounts].map(([id, count]) => [
    id,
    Math.round(calculateHistoryPoints(count)),
  ]);
  const json = JSON.stringify(Object.fromEntries(points));
  historyJsonByUseCounts.set(useCounts, json);
  return json;
}

export async function findTermEntries(
  connection: SqlConnection,
  keys: readonly string[],
): Promise<TermEntry[]> {
  const rows = await connection.query(TERM_ENTRIES_SQL, [JSON.stringify(keys)]);
  return rows.map(([key, term]) => ({ key: String(key), term: String(term) }));
}

/** Preselects in SQL, so that only `limit` documents reach JavaScript whatever the catalog's size. */
export async function findCandidates(
  connection: SqlConnection,
  { probes, useCounts, limit }: CandidateRequest,
): Promise<SearchDocument[]> {
  const parameters = [JSON.stringify(probes), getHistoryJson(useCounts), limit];
  const rows = await connection.query(CANDIDATES_SQL, parameters);
  return rows.map(([document]) => JSON.parse(String(document)) as SearchDocument);
}
