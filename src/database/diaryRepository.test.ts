import { openNodeRepositories } from '../../dev/sqlite/openNodeRepositories';
import { buildItem } from '../../dev/testing/itemFactories';
import { outbox, records } from './schema';

const TODAY = '2027-01-10';
const LUNCH = { date: TODAY, slot: 'lunch' };

let repositories;

beforeEach(async () => {
  repositories = await openNodeRepositories(() => new Date(2027, 0, 10, 12));
});

function selectRows(table) {
  return repositories.context.database.read((queries) => queries.select().from(table));
}

async function getKcalOfToday() {
  const [totals] = await repositories.diary.getDayTotals(TODAY, TODAY);
  return totals.kcal;
}

it('returns the entries of a day in the order in which they were added', async () => {
  const names = ['Supa', 'Sarma', 'Baklava', 'Kafa'];

  await repositories.diary.addEntries({
    ...LUNCH,
    items: names.map((name) => buildItem({ name })),
  });

  const entries = await repositories.diary.getEntries(TODAY);
  expect(entries.map((entry) => entry.name)).toEqual(names);
});

it('writes an outbox record with each entry', async () => {
  const [id] = await repositories.diary.addEntries({ ...LUNCH, items: [buildItem()] });

  expect(await selectRows(outbox)).toContainEqual(expect.objectContaining({ recordId: id }));
});

it('saves nothing when one write of several fails', async () => {
  const invalidWrite = { type: null, id: 'invalid', data: null };

  const saving = repositories.diary.addEntries({ ...LUNCH, items: [buildItem()] }, [invalidWrite]);

  await expect(saving).rejects.toBeDefined();
  expect([await selectRows(records), await selectRows(outbox)]).toEqual([[], []]);
});

it('keeps the total equal to its rows through a deletion and its undo', async () => {
  const items = [buildItem({ kcalPer100: 448 }), buildItem({ kcalPer100: 448 })];
  const [id] = await repositories.diary.addEntries({ ...LUNCH, items });
  const totals = [await getKcalOfToday()];

  await repositories.deletions.softDelete([id]);
  totals.push(await getKcalOfToday());
  await repositories.deletions.restore([id]);
  totals.push(await getKcalOfToday());

  expect(totals).toEqual([896, 448, 896]);
});

it('leaves no food data after a purge', async () => {
  const [id] = await repositories.diary.addEntries({ ...LUNCH, items: [buildItem()] });

  await repositories.deletions.softDelete([id]);
  await repositories.deletions.purge();

  expect(await selectRows(records)).toContainEqual(expect.objectContaining({ id, data: null }));
});

it('does not purge an entry that was restored', async () => {
  const ids = await repositories.diary.addEntries({ ...LUNCH, items: [buildItem()] });
  await repositories.deletions.softDelete(ids);
  await repositories.deletions.restore(ids);

  await repositories.deletions.purge(ids);

  expect(await repositories.diary.getEntries(TODAY)).toHaveLength(1);
});

it('gives an edit a later timestamp on a clock that has not moved', async () => {
  await repositories.diary.addEntries({ ...LUNCH, items: [buildItem()] });
  const [entry] = await repositories.diary.getEntries(TODAY);

  await repositories.diary.updateEntry({ ...entry, slot: 'dinner' });

  const [editedEntry] = await repositories.diary.getEntries(TODAY);
  expect(Date.parse(editedEntry.updatedAt)).toBe(Date.parse(entry.updatedAt) + 1);
});
