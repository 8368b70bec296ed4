import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createEdit, createMutation, RECORD_DATA, TIMESTAMP } from '../../test/factories.js';
import { downloadChanges, uploadMutations } from '../../test/sync-requests.js';
import { createTestApp, type TestUser } from '../../test/test-app.js';
import { PAGE_SIZE } from './sync.repository.js';
import { MAX_MUTATION_COUNT, type SyncRecord } from './sync.schemas.js';
import { SyncService } from './sync.service.js';
import { syncRecords } from './sync.tables.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());

let user: TestUser;
beforeEach(async () => {
  user = await testApp.signUpUser();
});

const downloadData = async (caller = user) =>
  (await downloadChanges(caller)).changes.map((change) => change.data);
const createEntries = (count: number) =>
  Array.from({ length: count }, () => createMutation('logEntry'));

describe('upload', () => {
  it.each(Object.keys(RECORD_DATA) as SyncRecord['type'][])(
    'returns a %s record unchanged to another device',
    async (type) => {
      const { mutationId, ...record } = createMutation(type);

      const { acknowledged } = await uploadMutations(user, [{ mutationId, ...record }]);

      expect(acknowledged).toEqual([mutationId]);
      expect((await downloadChanges(user)).changes).toEqual([{ ...record, deviceId: 'phone' }]);
    },
  );

  it('adds no duplicate when an earlier entry is uploaded again with the next one', async () => {
    const [first, second] = [createMutation('logEntry'), createMutation('logEntry')];
    await uploadMutations(user, [first]);

    const { acknowledged, changes, cursor } = await uploadMutations(user, [first, second]);

    expect(acknowledged).toEqual([first.mutationId, second.mutationId]);
    expect(changes.map((change) => change.id)).toEqual([first.id, second.id]);
    expect(cursor).toBe(2);
  });

  it("keeps one device's weight when another uploads breakfast for the same day", async () => {
    await uploadMutations(user, [createMutation('weight')]);

    await uploadMutations(user, [createMutation('logEntry', { slot: 'breakfast' })], {
      deviceId: 'tablet',
    });

    expect(await downloadData()).toMatchObject([{ kg: 80.5 }, { slot: 'breakfast' }]);
  });

  it('applies several edits of one record in one request', async () => {
    const original = createMutation('weight');

    await uploadMutations(user, [
      original,
      createEdit(original, { kg: 82 }, 2),
      createEdit(original, { kg: 81 }, 1),
    ]);

    expect(await downloadData()).toMatchObject([{ kg: 82 }]);
  });

  it('treats an upper-case ID as the same record', async () => {
    const original = createMutation('weight');

    await uploadMutations(user, [
      original,
      { ...createEdit(original, { kg: 81 }), id: original.id.toUpperCase() },
    ]);

    expect(await downloadData()).toMatchObject([{ kg: 81 }]);
  });
});

describe('conflict', () => {
  it('acknowledges an older edit and returns the winner from before the cursor', async () => {
    const winner = createMutation('weight', { kg: 70 });
    const { cursor } = await uploadMutations(user, [winner]);
    const loser = createEdit(winner, { kg: 90 }, -1);

    const response = await uploadMutations(user, [loser], { cursor, deviceId: 'tablet' });

    expect(response).toMatchObject({
      acknowledged: [loser.mutationId],
      changes: [{ deviceId: 'phone', data: { kg: 70 } }],
      cursor,
    });
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('goes to the greater device ID at equal times, in the order %s, %s', async (...deviceIds) => {
    const mutation = createMutation('weight');

    for (const deviceId of deviceIds) await uploadMutations(user, [mutation], { deviceId });

    expect((await downloadChanges(user)).changes).toMatchObject([{ deviceId: 'b' }]);
  });

  it('keeps the longer best streak against a later, shorter one', async () => {
    const longer = createMutation('bestStreak', { dayCount: 30 });
    const { cursor } = await uploadMutations(user, [longer]);

    const { changes } = await uploadMutations(user, [createEdit(longer, { dayCount: 3 })], {
      cursor,
    });

    expect(changes).toMatchObject([{ data: { dayCount: 30 } }]);
  });

  it('distributes an earlier, longer best streak to other devices', async () => {
    const shorter = createMutation('bestStreak', { dayCount: 3 });
    const { cursor } = await uploadMutations(user, [shorter]);

    await uploadMutations(user, [createEdit(shorter, { dayCount: 30 }, -1)], {
      deviceId: 'tablet',
    });

    expect((await downloadChanges(user, cursor)).changes).toMatchObject([
      { data: { dayCount: 30 } },
    ]);
  });
});

describe('deletion', () => {
  it('leaves a tombstone without food data', async () => {
    const entry = createMutation('logEntry');
    await uploadMutations(user, [entry]);

    await uploadMutations(user, [createEdit(entry, null)]);

    expect(
      await testApp.database.select().from(syncRecords).where(eq(syncRecords.userId, user.id)),
    ).toMatchObject([{ id: entry.id, data: null }]);
  });

  it('is not undone by a delayed upload of the original', async () => {
    const entry = createMutation('logEntry');
    await uploadMutations(user, [createEdit(entry, null)]);

    await uploadMutations(user, [entry]);

    expect(await downloadData()).toEqual([null]);
  });

  it('is undone by a later edit', async () => {
    const favorite = createMutation('favorite');
    await uploadMutations(user, [favorite, createEdit(favorite, null, 1)]);

    await uploadMutations(user, [createEdit(favorite, {}, 2)]);

    expect(await downloadData()).toEqual([favorite.data]);
  });
});

describe('cursor', () => {
  it('stays in place when nothing changed', async () => {
    const { cursor } = await uploadMutations(user, createEntries(2));

    expect(await downloadChanges(user, cursor)).toMatchObject({
      changes: [],
      cursor,
      hasMore: false,
    });
  });

  it('restarts from the beginning when it is ahead of a restored database', async () => {
    await uploadMutations(user, createEntries(2));

    expect(await downloadChanges(user, 50)).toMatchObject({ changes: { length: 2 }, cursor: 2 });
  });

  it('splits a long history into pages', async () => {
    for (let count = 0; count <= PAGE_SIZE; count += MAX_MUTATION_COUNT) {
      await uploadMutations(user, createEntries(MAX_MUTATION_COUNT), { cursor: count });
    }

    const firstPage = await downloadChanges(user);
    const lastPage = await downloadChanges(user, firstPage.cursor);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([PAGE_SIZE, true]);
    expect([lastPage.changes.length, lastPage.hasMore]).toEqual([MAX_MUTATION_COUNT, false]);
  });

  it('skips no record while uploads of different sizes run concurrently', async () => {
    const batches = [150, 1, 80, 2, 120, 1, 3, 60].map(createEntries);
    let isUploading = true;
    const uploads = Promise.all(batches.map((batch) => uploadMutations(user, batch))).finally(
      () => (isUploading = false),
    );

    const receivedIds: string[] = [];
    let cursor = 0;
    const readPage = async () => {
      const page = await downloadChanges(user, cursor);
      receivedIds.push(...page.changes.map((change) => change.id));
      cursor = page.cursor;
    };
    while (isUploading) await readPage();
    await uploads;
    await readPage();

    expect(receivedIds.sort()).toEqual(
      batches
        .flat()
        .map((mutation) => mutation.id)
        .sort(),
    );
  });
});

describe("another user's record ID", () => {
  it('does not return that record as a conflict winner', async () => {
    const owned = createMutation('weight', { kg: 70 });
    await uploadMutations(user, [owned]);

    const { changes } = await uploadMutations(await testApp.signUpUser(), [
      createEdit(owned, { kg: 90 }, -1),
    ]);

    expect(changes).toMatchObject([{ data: { kg: 90 } }]);
  });

  it.each([
    ['overwrite', { kg: 90 }],
    ['delete', null],
  ])('cannot %s that record', async (_action, data) => {
    const owned = createMutation('weight', { kg: 70 });
    await uploadMutations(user, [owned]);

    await uploadMutations(await testApp.signUpUser(), [
      { ...createEdit(owned, data), userId: user.id },
    ]);

    expect(await downloadData()).toEqual([owned.data]);
  });
});

describe('getCustomFoods', () => {
  it("returns the user's own foods that are not deleted", async () => {
    const [kept, deleted] = [createMutation('food'), createMutation('food')];
    await uploadMutations(user, [
      kept,
      deleted,
      createEdit(deleted, null),
      createMutation('logEntry'),
    ]);
    await uploadMutations(await testApp.signUpUser(), [createMutation('food')]);

    const foods = await testApp.app.get(SyncService).getCustomFoods(user.id);

    expect(foods).toEqual([
      { ...kept.data, id: kept.id, source: 'custom', remoteId: null, updatedAt: TIMESTAMP },
    ]);
  });
});
