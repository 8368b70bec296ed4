import { existsSync } from 'node:fs';
import { createCatalogRepository } from '@/database/catalog/catalogRepository';
import { openNodeConnection } from '../../dev/sqlite/openNodeConnection.ts';
import { DATABASE_PATH } from './catalogPaths.ts';

const RESULT_LIMIT = 10;

async function printResults(queries: string[]): Promise<void> {
  const connection = openNodeConnection(DATABASE_PATH);
  const repository = createCatalogRepository(connection);
  const request = { ownFoods: [], useCounts: new Map<string, number>(), limit: RESULT_LIMIT };
  for (const query of queries) {
    const results = await repository.searchFoods({ ...request, text: query });
    console.log(JSON.stringify({ query, results }));
  }
  await connection.close();
}

const queries = process.argv.slice(2);
if (queries.length === 0) {
  console.error('Usage: npm run -s catalog:search -- "query" ...');
  process.exitCode = 1;
} else if (!existsSync(DATABASE_PATH)) {
  console.error(`${DATABASE_PATH} does not exist. Run "npm run catalog:build" first.`);
  process.exitCode = 1;
} else {
  void printResults(queries);
}
