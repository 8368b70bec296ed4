import { calculateNutrition, getUsualAmount, pickPer100 } from '@tanjir/food-core';
import { readCatalog } from '@tanjir/food-core/catalog';
import { afterAll, describe, expect, it } from 'vitest';
import { createEdit, createMutation, RECORD_DATA } from '../../test/factories.js';
import { postSync, uploadMutations } from '../../test/sync-requests.js';
import { createTestApp } from '../../test/test-app.js';
import { CATALOG_DIRECTORY } from '../config/catalog-directory.js';
import { customFoodSchema } from '../schemas/food.schemas.js';
import { logEntrySchema } from './record.schemas.js';
import { MAX_MUTATION_COUNT } from './sync.schemas.js';

const QUICK_ITEM = { foodId: null, grams: null, portion: null, per100: null };

const { foods, products } = readCatalog(CATALOG_DIRECTORY);
const catalogFoods = [...foods, ...products];
const testApp = await createTestApp();
const user = await testApp.signUpUser();
afterAll(() => testApp.close());

async function expectOnlyRejection(mutation: { mutationId: string }, expectedFields: object) {
  const valid = createMutation('logEntry');

  const response = await uploadMutations(user, [mutation, valid]);

  expect(response.rejected).toEqual([{ mutationId: mutation.mutationId, fields: expectedFields }]);
  expect(response.acknowledged).toEqual([valid.mutationId]);
}

describe('an invalid record is rejected without blocking the next one', () => {
  it.each([
    ['logEntry', { grams: 0.9 }, 'grams', 'too_small'],
    ['logEntry', { grams: 5001 }, 'grams', 'too_big'],
    ['logEntry', { grams: '200' }, 'grams', 'invalid'],
    ['logEntry', { grams: null }, 'grams', 'required'],
    ['logEntry', { per100: null }, 'per100', 'required'],
    ['logEntry', { kcal: -1 }, 'kcal', 'too_small'],
    ['logEntry', { ...QUICK_ITEM, kcal: 5001 }, 'kcal', 'too_big'],
    ['logEntry', { name: '   ' }, 'name', 'too_small'],
    ['logEntry', { name: 'a'.repeat(81) }, 'name', 'too_big'],
    ['logEntry', { name: 'sarma\0' }, 'name', 'invalid'],

    ['logEntry', { date: '2026-02-29' }, 'date', 'invalid'],
    ['logEntry', { date: '2026-13-01' }, 'date', 'invalid'],
    ['logEntry', { slot: 'brunch' }, 'slot', 'invalid'],
    ['food', { kcalPer100: 901 }, 'kcalPer100', 'too_big'],
    ['food', { proteinPer100: 40, carbsPer100: 40, fatPer100: 21 }, 'macroSum', 'too_big'],
    ['food', { barcode: '12345' }, 'barcode', 'invalid'],
    ['food', { brand: '\0' }, 'brand', 'invalid'],
    ['savedMeal', { servings: 0 }, 'servings', 'too_small'],
    ['savedMeal', { items: [] }, 'items', 'too_small'],
    ['savedMeal', { items: [{ ...RECORD_DATA.logEntry, grams: 0 }] }, 'items.0.grams', 'too_small'],
    ['target', { kcal: 999 }, 'kcal', 'too_small'],
    ['target', { fatG: -1 }, 'fatG', 'too_small'],
    ['profile', { heightCm: 251 }, 'heightCm', 'too_big'],
    ['weight', { kg: 24 }, 'kg', 'too_small'],
    ['favorite', { foodId: undefined }, 'foodId', 'required'],
    ['bestStreak', { dayCount: 1.5 }, 'dayCount', 'invalid'],
  ] as const)('%s with %j', async (...[type, data, field, code]) => {
    await expectOnlyRejection(createMutation(type, data), { [`data.${field}`]: code });
  });

  it.each([
    ['type', 'exercise'],
    ['id', 'not-a-uuid'],
    ['updatedAt', '2026-02-30T12:00:00.000Z'],
    ['updatedAt', '0000-01-01T00:00:00.000Z'],
    ['data', 'text'],
  ])('%s %j', async (field, value) => {
    await expectOnlyRejection(
      { ...createMutation('weight'), [field]: value },
      { [field]: 'invalid' },
    );
  });

  it('an ID that belongs to a record of another type', async () => {
    const weight = createMutation('weight');
    await uploadMutations(user, [weight]);

    await expectOnlyRejection(createEdit({ ...createMutation('favorite'), id: weight.id }, {}), {
      type: 'invalid',
    });
  });
});

describe('a valid record is stored', () => {
  it.each([
    ['a quick entry at its limit', { ...QUICK_ITEM, kcal: 5000 }],
    ['the largest weighed entry', { grams: 5000, kcal: 45_000, fatG: 5000 }],
    ['a leap day', { date: '2028-02-29' }],
    ['Cyrillic, emoji and SQL in a name', { name: `Сарма 🥬'); drop table users; -- \\u0000` }],
  ])('%s', async (_title, data) => {
    const mutation = createMutation('logEntry', data);

    const { changes } = await uploadMutations(user, [mutation]);

    expect(changes.at(-1)?.data).toEqual(mutation.data);
  });

  it.each(['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
    'from a clock at %s',
    async (updatedAt) => {
      const { changes } = await uploadMutations(user, [{ ...createMutation('weight'), updatedAt }]);

      expect(changes.at(-1)?.updatedAt).toBe(updatedAt);
    },
  );

  it('with its time truncated to milliseconds', async () => {
    const mutation = { ...createMutation('weight'), updatedAt: '9999-12-31T23:59:59.9999Z' };

    const { changes } = await uploadMutations(user, [mutation]);

    expect(changes.at(-1)?.updatedAt).toBe('9999-12-31T23:59:59.999Z');
  });

  it('without the half of an emoji that a length limit left in its name', async () => {
    const { changes } = await uploadMutations(user, [
      createMutation('savedMeal', { name: 'Sarma 🥬'.slice(0, -1) }),
    ]);

    expect(changes.at(-1)?.data).toMatchObject({ name: 'Sarma' });
  });

  it('as a custom copy of every catalog food', () => {
    const rejectedFoods = catalogFoods.filter((food) => !customFoodSchema.safeParse(food).success);

    expect(rejectedFoods.map((food) => food.slug)).toEqual([]);
  });

  it('for the usual amount of every catalog food', () => {
    const rejectedFoods = catalogFoods.filter((food) => {
      const { grams, portion } = getUsualAmount(food);
      const entry = {
        ...RECORD_DATA.logEntry,
        ...food,
        ...calculateNutrition(food, grams),
        foodId: food.id,
        grams,
        portion,
        per100: pickPer100(food),
      };
      return !logEntrySchema.safeParse(entry).success;
    });

    expect(rejectedFoods.map((food) => food.slug)).toEqual([]);
  });
});

describe('an invalid request is refused', () => {
  it.each([
    ['a negative cursor', { cursor: -1 }, { cursor: 'too_small' }],
    ['a device ID with NUL', { deviceId: 'a\0' }, { deviceId: 'invalid' }],
    ['a mutation without an ID', { mutations: [{}] }, { 'mutations.0.mutationId': 'required' }],
    [
      'too many mutations',
      { mutations: Array(MAX_MUTATION_COUNT + 1).fill({}) },
      { mutations: 'too_big' },
    ],
  ])('%s', async (_title, body, expectedFields) => {
    expect((await postSync(user, body)).body.fields).toEqual(expectedFields);
  });
});
