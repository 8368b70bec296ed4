import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import {
  formatProblem,
  PUBLICATION_COLUMNS,
  readPsvFile,
  RowProblems,
} from '@tanjir/food-core/catalog';

import { fillFoodFile } from './fillFoodFile';
import { createNutrientLookup } from './sourceTables';

const FOODS_DIRECTORY = 'catalog/foods';

function listFoodFiles(): string[] {
  return readdirSync(FOODS_DIRECTORY)
    .filter((name) => name.endsWith('.psv'))
    .map((name) => join(FOODS_DIRECTORY, name));
}

const { values, positionals } = parseArgs({
  options: { verify: { type: 'boolean', default: false } },
  allowPositionals: true,
});
const [nutritionDirectory, ...files] = positionals;
if (nutritionDirectory === undefined) {
  console.error('Usage: npm run catalog:fill -- <nutrition directory> [--verify] [files]');
  process.exit(2);
}

const problems = new RowProblems();
const publications = readPsvFile('catalog/publications.psv', PUBLICATION_COLUMNS, problems);
const getNutrientCells = createNutrientLookup(
  nutritionDirectory,
  new Map(publications.map(({ cells }) => [cells.key, cells.food])),
);
let rowCount = 0;
for (const file of files.length > 0 ? files : listFoodFiles()) {
  rowCount += fillFoodFile(file, { getNutrientCells, problems, isVerifyOnly: values.verify });
}

const sortedProblems = problems.getSortedProblems();
for (const problem of sortedProblems) console.error(formatProblem(problem));
console.log(`${rowCount} rows match their source, ${sortedProblems.length} problems`);
process.exitCode = sortedProblems.length === 0 ? 0 : 1;
