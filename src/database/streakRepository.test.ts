import * as fc from 'fast-check';
import { addDays } from '@/domain/localDate';
import { openNodeRepositories } from '../../dev/sqlite/openNodeRepositories';
import { buildItem } from '../../dev/testing/itemFactories';

const TODAY = '2027-01-10';

async function openDiary(dayOffsets, item = buildItem()) {
  const repositories = await openNodeRepositories(() => new Date(2027, 0, 10, 12));
  const ids = [];
  for (const offset of dayOffsets) {
    const location = { date: addDays(TODAY, offset), slot: 'lunch' };
    ids.push(...(await repositories.diary.addEntries({ ...location, items: [item] })));
  }
  return { ...repositories, ids, getStreak: () => repositories.streaks.getStreak(TODAY) };
}

it.each([
  ['no entries', [], 0],
  ['three days through yesterday', [-3, -2, -1], 3],
  ['four days through today', [-3, -2, -1, 0], 4],
  ['a gap two days ago', [-4, -3, -1, 0], 2],
  ['nothing since two days ago', [-3, -2], 0],
  ['a gap that was filled later', [-2, 0, -1], 3],
  ['an entry planned for tomorrow', [0, 1], 1],
])('counts the streak with %s', async (_, dayOffsets, expectedDayCount) => {
  const { getStreak } = await openDiary(dayOffsets);

  expect((await getStreak()).currentDayCount).toBe(expectedDayCount);
});

it('counts a day with only water', async () => {
  const { getStreak } = await openDiary([0], buildItem({ kcalPer100: 0 }, 250));

  expect((await getStreak()).currentDayCount).toBe(1);
});

it('keeps the best streak when a deletion breaks the current one', async () => {
  const { deletions, ids, getStreak } = await openDiary([-2, -1, 0]);

  await deletions.softDelete([ids[1]]);

  expect(await getStreak()).toEqual({ currentDayCount: 1, bestDayCount: 3 });
});

it('agrees with counting day by day after any deletions and a move', async () => {
  const dayOffset = fc.integer({ min: -6, max: 1 });
  const entries = fc.array(fc.record({ dayOffset, isDeleted: fc.boolean() }), { maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(entries, dayOffset, async (generatedEntries, movedOffset) => {
      const { diary, deletions, ids, getStreak } = await openDiary(
        generatedEntries.map((entry) => entry.dayOffset),
      );
      await deletions.softDelete(ids.filter((_, index) => generatedEntries[index].isDeleted));
      const [newestEntry] = await diary.getRecentEntries(1);
      if (newestEntry)
        await diary.updateEntry({ ...newestEntry, date: addDays(TODAY, movedOffset) });

      const loggedDates = (await diary.getRecentEntries(100)).map((entry) => entry.date);
      const lastDate = loggedDates.includes(TODAY) ? TODAY : addDays(TODAY, -1);
      let expectedDayCount = 0;
      while (loggedDates.includes(addDays(lastDate, -expectedDayCount))) expectedDayCount += 1;
      expect((await getStreak()).currentDayCount).toBe(expectedDayCount);
    }),
    { seed: 1, numRuns: 60 },
  );
});
