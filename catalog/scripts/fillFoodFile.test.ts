import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FOOD_COLUMNS, RowProblems } from '@tanjir/food-core/catalog';

import { fillFoodFile } from './fillFoodFile';
import { createNutrientLookup } from './sourceTables';

const DESCRIPTION = 'meso|Meso|Meat||plate|50|komad:100';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'catalog-fill-'));
  writeFileSync(
    join(directory, 'bls4_foods.csv'),
    'source_id,name,kcal,protein_g,carbs_g,fat_g,fibre_g,alcohol_g\nU1,"Meat, raw",125,20,0,5,0,0\n',
  );
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function fillRow(row, isVerifyOnly = false) {
  const file = join(directory, 'foods.psv');
  writeFileSync(file, `${FOOD_COLUMNS.join('|')}\n${DESCRIPTION}|${row}\n`);
  const problems = new RowProblems();
  const getNutrientCells = createNutrientLookup(directory, new Map());
  fillFoodFile(file, { getNutrientCells, problems, isVerifyOnly });
  return {
    row: readFileSync(file, 'utf8').split('\n')[1].replace(`${DESCRIPTION}|`, ''),
    messages: problems.getSortedProblems().map((problem) => problem.message),
  };
}

test.each(['bls:U1', 'bls:U1|999|1|1|1||'])('copies the cited values into %s', (row) => {
  expect(fillRow(row)).toEqual({ row: 'bls:U1|125|20|0|5|0|0', messages: [] });
});

test('reports an unknown row ID and keeps the row', () => {
  expect(fillRow('bls:U2')).toEqual({
    row: 'bls:U2',
    messages: ['bls4_foods.csv has no row "U2"'],
  });
});

test('reports a differing row without changing it in verify mode', () => {
  expect(fillRow('bls:U1|120|20|0|5|0|0', true)).toEqual({
    row: 'bls:U1|120|20|0|5|0|0',
    messages: ['values 120|20|0|5|0|0 differ from 125|20|0|5|0|0 in bls:U1'],
  });
});
