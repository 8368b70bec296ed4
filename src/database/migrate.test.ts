import { randomUUID } from 'node:crypto';
import { createFoodItem } from '@/domain/foodItem';
import { listDates } from '@/domain/localDate';
import migrations from '../../assets/generated/migrations.json';
import { createCatalogDatabase } from '../../catalog/scripts/createCatalogDatabase';
import { getCatalogFood } from '../../dev/sample/sampleCatalog';
import { openNodeConnection } from '../../dev/sqlite/openNodeConnection';
import { createCatalogRepository } from './catalog/catalogRepository';
import { applyMigrations } from './migrate';
import { createRepositories } from './repositories';
import { openUserDatabase } from './userDatabase';

const DATES = listDates('2025-12-01', 400);
const CEVAPI = getCatalogFood('cevapi');
/** The steps in which SQLite changes a column: copy the table, drop it, rename the copy. */
const TABLE_REBUILD = [
  'create table new_records as select *, null as note from records',
  'drop table records',
  'alter table new_records rename to records',
];

let connection;

async function openRepositories(catalogFoods) {
  const database = await openUserDatabase(connection);
  const context = {
    database,
    userId: 'user',
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
  const catalog = createCatalogRepository(openNodeConnection(createCatalogDatabase(catalogFoods)));
  return createRepositories(context, catalog);
}

async function readUserData({ diary, foods }) {
  return {
    entries: await diary.getRecentEntries(1000),
    totals: await diary.getDayTotals(DATES[0], DATES.at(-1)),
    ownFoods: await foods.getOwnFoods(),
    outbox: await connection.query('select * from outbox', []),
  };
}

describe('an upgrade with 400 days of entries', () => {
  let expectedData;

  beforeEach(async () => {
    connection = openNodeConnection(':memory:');
    const repositories = await openRepositories([CEVAPI]);
    const item = {
      ...createFoodItem(CEVAPI, { grams: 200, portion: null }),
      inputMethod: 'search',
    };
    for (const date of DATES) {
      await repositories.diary.addEntries({ date, slot: 'lunch', items: [item] });
    }
    await repositories.foods.saveCustomFood({ ...CEVAPI, nameLocal: 'Bakini ćevapi' });
    expectedData = await readUserData(repositories);
    expect(expectedData.totals).toHaveLength(400);
  });

  it('keeps entries, totals and custom foods through a migration and a new catalog', async () => {
    await applyMigrations(connection, [...migrations, TABLE_REBUILD]);
    const repositories = await openRepositories([{ ...CEVAPI, kcalPer100: 1 }]);
    expect(await readUserData(repositories)).toEqual(expectedData);
  });

  it('rolls back an interrupted migration', async () => {
    const interruptedRebuild = [...TABLE_REBUILD.slice(0, 2), 'select * from missing_table'];
    await expect(
      applyMigrations(connection, [...migrations, interruptedRebuild]),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await connection.query('pragma user_version', [])).toEqual([[migrations.length]]);
    expect(await readUserData(await openRepositories([CEVAPI]))).toEqual(expectedData);
  });
});
