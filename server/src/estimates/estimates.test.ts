import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  ageEstimate,
  countImages,
  createImage,
  getEstimate,
  postImage,
  postText,
} from '../../test/estimate-requests.js';
import { createMutation } from '../../test/factories.js';
import { failInserts } from '../../test/fail-inserts.js';
import { uploadMutations } from '../../test/sync-requests.js';
import { createTestApp, type TestApp, type TestUser } from '../../test/test-app.js';
import { estimateSchema } from './estimates.schemas.js';
import { estimates } from './estimates.tables.js';

// No worker runs in this file, so an image estimate stays pending.
let testApp: TestApp;
let user: TestUser;
let image: Buffer;

beforeAll(async () => {
  image = await createImage();
  testApp = await createTestApp({
    environment: {
      ESTIMATE_MAX_IMAGE_BYTES: '100000',
      ESTIMATE_MAX_IMAGE_PIXELS: '1000000',
      ESTIMATE_MAX_TEXT_LENGTH: '200',
      ESTIMATE_MAX_PENDING: '3',
      ESTIMATE_MAX_PENDING_PER_USER: '2',
      RATE_LIMIT_TEXT_ESTIMATES_PER_HOUR: '3',
      RATE_LIMIT_IMAGE_ESTIMATES_PER_HOUR: '4',
    },
  });
});
beforeEach(async () => {
  await testApp.database.delete(estimates);
  user = await testApp.signUpUser();
});
afterAll(() => testApp.close());

async function estimateText(text: string) {
  const { body } = await postText(user, text).expect(201);
  return getEstimate(user, body.id);
}

describe('text estimate', () => {
  it('is ready when the request returns, with one item for each food', async () => {
    const estimate = await estimateText('2 eggs, 30 g cheese, 1 slice bread');
    expect(estimate).toMatchObject({ kind: 'text', status: 'ready', error: null });
    expect(estimate.items.map((item) => item.sourceText)).toEqual([
      '2 eggs',
      '30 g cheese',
      '1 slice bread',
    ]);
  });

  it('has exactly the documented fields', async () => {
    const estimate = await estimateText('2 jaja, 50g kajmaka');
    expect(estimateSchema.parse(estimate)).toEqual(estimate);
  });

  it("scales the values of the user's custom food to the amount", async () => {
    const food = createMutation('food');
    await uploadMutations(user, [food]);
    const { items } = await estimateText('50 g bakine pite');
    expect(items).toMatchObject([{ matchedFoodId: food.id, grams: 50, kcal: 125, fatG: 9 }]);
  });

  it('keeps an unknown food with null values', async () => {
    const { items } = await estimateText('40 g zxqwvy');
    expect(items).toMatchObject([
      { nameLocal: 'zxqwvy', grams: 40, kcal: null, fatG: null, food: null, confidence: 'low' },
    ]);
  });

  it('shortens the name of an unknown food to the longest valid name', async () => {
    const { items } = await estimateText('zxqwvy'.repeat(30));
    expect(items[0]?.name).toHaveLength(80);
  });

  it('counts a CRLF line break as one character', async () => {
    const { inputText } = await estimateText(Array(40).fill('jaje').join('\r\n'));

    expect(inputText).toHaveLength(199);
  });

  it('fails when the text names no food', async () => {
    expect(await estimateText('?!')).toMatchObject({ status: 'failed', error: 'no_food' });
  });

  it.each([
    ['blank text', ' \n ', 'too_small'],
    ['text over the limit', 'a'.repeat(201), 'too_big'],
    ['a NUL character', 'jaje\0', 'invalid'],
  ])('refuses %s', async (_title, text, code) => {
    const { body } = await postText(user, text).expect(422);
    expect(body.fields).toEqual({ text: code });
  });

  it('is refused after the hourly limit', async () => {
    for (let count = 0; count < 3; count++) await postText(user, 'jaje').expect(201);
    expect((await postText(user, 'jaje').expect(429)).body.code).toBe('rate_limited');
  });
});

describe('upload', () => {
  it.each([
    ['text', { text: 'required' }],
    ['label', { image: 'required' }],
    ['video', { kind: 'invalid' }],
  ])('of kind %s with no input names the field', async (kind, fields) => {
    const { body } = await user.client.post('/estimates').field('kind', kind).expect(422);
    expect(body.fields).toEqual(fields);
  });

  it.each(['jpeg', 'png', 'webp'] as const)('accepts %s', async (format) => {
    const encodedImage = await sharp(image).toFormat(format).toBuffer();
    const { body } = await postImage(user, 'label', encodedImage).expect(201);
    expect(await getEstimate(user, body.id)).toMatchObject({ status: 'pending', items: [] });
  });

  it.each([
    ['a text file', () => Buffer.from('not an image')],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', () => image.subarray(0, image.length - 100)],
  ])('refuses %s', async (_title, createFile) => {
    const { body } = await postImage(user, 'photo', createFile()).expect(422);
    expect(body.fields).toEqual({ image: 'invalid' });
  });

  it('refuses too many pixels', async () => {
    const { body } = await postImage(user, 'photo', await createImage(1001)).expect(422);
    expect(body.fields).toEqual({ image: 'too_big' });
  });

  it('refuses too many bytes', async () => {
    const { body } = await postImage(user, 'photo', Buffer.alloc(100_001)).expect(413);
    expect(body.code).toBe('payload_too_large');
  });

  it('is refused after the hourly limit', async () => {
    for (let count = 0; count < 4; count++) await postImage(user, 'photo', Buffer.from('x'));
    expect((await postImage(user, 'photo', image).expect(429)).body.code).toBe('rate_limited');
  });
});

describe('queue', () => {
  it('limits the pending estimates of one user', async () => {
    await postImage(user, 'photo', image).expect(201);
    await postImage(user, 'label', image).expect(201);
    const { body } = await postImage(user, 'photo', image).expect(429);
    expect(body.code).toBe('too_many_pending_estimates');
  });

  it('admits exactly the global limit of concurrent uploads', async () => {
    const users = await Promise.all([1, 2, 3, 4, 5].map(() => testApp.signUpUser()));
    const responses = await Promise.all(users.map((other) => postImage(other, 'photo', image)));
    const results = responses.map(({ status, body }) => body.code ?? status);
    expect(results.sort()).toEqual([201, 201, 201, 'queue_full', 'queue_full']);
    expect(await countImages(testApp)).toBe(3);
  });

  it('does not count an estimate past its deadline', async () => {
    const { body } = await postImage(user, 'photo', image);
    await postImage(user, 'photo', image);
    await ageEstimate(testApp, body.id, 61);
    await postImage(user, 'photo', image).expect(201);
  });

  it('stores no estimate when the job cannot be stored', async () => {
    await failInserts(testApp.database, 'pgboss.job');

    await postImage(user, 'photo', image).expect(500);

    expect(await testApp.database.$count(estimates)).toBe(0);
  });

  it('fails an estimate past its deadline and deletes its image', async () => {
    const { body } = await postImage(user, 'photo', image);
    await ageEstimate(testApp, body.id, 61);
    expect(await getEstimate(user, body.id)).toMatchObject({ status: 'failed', error: 'timeout' });
    expect(await countImages(testApp)).toBe(0);
  });
});

describe('status', () => {
  const patchStatus = (id: string, status: string) =>
    user.client.patch(`/estimates/${id}`).send({ status });

  it.each(['saved', 'discarded'])(
    'changes from ready to %s, also when repeated',
    async (status) => {
      const { id } = await estimateText('jaje');
      await patchStatus(id, status).expect(200);
      expect((await patchStatus(id, status).expect(200)).body.status).toBe(status);
    },
  );

  it('does not change from saved to discarded', async () => {
    const { id } = await estimateText('jaje');
    await patchStatus(id, 'saved');
    expect((await patchStatus(id, 'discarded').expect(409)).body.code).toBe('invalid_transition');
  });

  it('does not change from pending to saved', async () => {
    const { body } = await postImage(user, 'photo', image);
    await patchStatus(body.id, 'saved').expect(409);
  });

  it('does not change from failed to saved', async () => {
    await patchStatus((await estimateText('?!')).id, 'saved').expect(409);
  });
});

describe('access', () => {
  it("hides another user's estimate", async () => {
    const { id } = await estimateText('jaje');
    await (await testApp.signUpUser()).client.get(`/estimates/${id}`).expect(404);
  });

  it("does not change another user's estimate", async () => {
    const { id } = await estimateText('jaje');
    const otherUser = await testApp.signUpUser();
    await otherUser.client.patch(`/estimates/${id}`).send({ status: 'discarded' }).expect(404);
    expect((await getEstimate(user, id)).status).toBe('ready');
  });

  it('answers 404 for an unknown ID', async () => {
    await user.client.get(`/estimates/${randomUUID()}`).expect(404);
  });

  it('deletes estimates and images with the account', async () => {
    await postImage(user, 'photo', image).expect(201);
    await user.client.delete('/account').expect(204);
    expect([await testApp.database.$count(estimates), await countImages(testApp)]).toEqual([0, 0]);
  });
});
