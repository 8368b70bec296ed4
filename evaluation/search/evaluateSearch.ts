import { parseArgs } from 'node:util';
import { readCatalog } from '@tanjir/food-core/catalog';
import { CATALOG_DIRECTORY } from '../../catalog/scripts/catalogPaths.ts';
import { isAcceptableFood, type LabeledQuery, QUERY_SET_NAMES, readQuerySet } from './querySets.ts';
import {
  createAppEngine,
  createFtsEngine,
  createFuseEngine,
  type SearchEngine,
} from './searchEngines.ts';

interface Outcome {
  query: LabeledQuery;
  /** Position of the first acceptable food, from 1; Infinity when there is none. */
  rank: number;
  topNames: string[];
}

async function runQueries(search: SearchEngine, queries: LabeledQuery[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const query of queries) {
    const results = await search(query.text);
    const rank = results.findIndex((food) => isAcceptableFood(food, query)) + 1 || Infinity;
    const topNames = results
      .slice(0, 3)
      .map(({ nameLocal, barcode }) => (barcode === null ? nameLocal : `product:${nameLocal}`));
    outcomes.push({ query, rank, topNames });
  }
  return outcomes;
}

function formatShare(outcomes: Outcome[], maxRank: number): string {
  const hitCount = outcomes.filter(({ rank }) => rank <= maxRank).length;
  return `${((100 * hitCount) / outcomes.length).toFixed(1)}%`;
}

async function evaluateSearch(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean' } },
    allowPositionals: true,
  });
  const { foods, products } = readCatalog(CATALOG_DIRECTORY);
  const catalog = [...foods, ...products];
  const appEngine = createAppEngine(catalog);
  const baselines: Record<string, SearchEngine> = values.misses
    ? {}
    : { 'SQLite FTS5 prefix': createFtsEngine(catalog), 'Fuse.js': createFuseEngine(catalog) };
  const tableRows = [];

  for (const set of positionals.length > 0 ? positionals : QUERY_SET_NAMES) {
    const queries = readQuerySet(set);
    for (const [engine, search] of Object.entries({ Tanjir: appEngine, ...baselines })) {
      const outcomes = await runQueries(search, queries);
      const shares = { top1: formatShare(outcomes, 1), top3: formatShare(outcomes, 3) };
      tableRows.push({ set, queries: queries.length, engine, ...shares });
      for (const { query, rank, topNames } of values.misses ? outcomes : []) {
        if (rank > 1) console.log(`${query.text} (rank ${rank}): ${topNames.join(' | ')}`);
      }
    }
  }
  console.table(tableRows);
}

void evaluateSearch();
