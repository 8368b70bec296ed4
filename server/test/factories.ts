import { randomUUID } from 'node:crypto';
import type { Mutation, SyncRecord } from '../src/sync/sync.schemas.js';

type RecordType = SyncRecord['type'];
type RecordData<Type extends RecordType> = NonNullable<Extract<SyncRecord, { type: Type }>['data']>;

export const TIMESTAMP = '2026-03-01T12:00:00.000Z';

export const PER_100 = { kcalPer100: 250, proteinPer100: 20, carbsPer100: 2, fatPer100: 18 };
const PORTION = {
  unit: 'piece',
  grams: 25,
  label: 'piece',
  labelLocal: 'komad',
  plurals: { other: 'pieces', fewLocal: 'komada', otherLocal: 'komada' },
} as const;
const FOOD_ITEM = {
  foodId: randomUUID(),
  name: 'Cevapi',
  nameLocal: 'Ćevapi',
  illustration: 'cevapi',
  grams: 200,
  portion: PORTION,
  per100: PER_100,
  kcal: 500,
  proteinG: 40,
  carbsG: 4,
  fatG: 36,
};

export const RECORD_DATA: { [Type in RecordType]: RecordData<Type> } = {
  profile: { sex: 'm', birthYear: 1990, heightCm: 180, goal: 'keep', activity: 'moderate' },
  target: { kcal: 2700, proteinG: 144, carbsG: 360, fatG: 75, validFrom: '2026-03-01' },
  weight: { date: '2026-03-01', kg: 80.5 },
  favorite: { foodId: FOOD_ITEM.foodId },
  bestStreak: { dayCount: 7 },
  logEntry: {
    ...FOOD_ITEM,
    date: '2026-03-01',
    slot: 'lunch',
    inputMethod: 'search',
    estimateId: null,
    createdAt: TIMESTAMP,
  },
  savedMeal: {
    name: 'Ručak',
    servings: 2,
    cookedGrams: null,
    items: [FOOD_ITEM],
    createdAt: TIMESTAMP,
  },
  food: {
    name: 'Bakina pita',
    nameLocal: 'Bakina pita',
    brand: null,
    barcode: null,
    ...PER_100,
    isRecipe: false,
    portions: [PORTION],
    illustration: 'plate',
    provenance: null,
  },
};

/** Returns a mutation that creates a valid record, unless `dataOverrides` make it invalid. */
export function createMutation(type: RecordType, dataOverrides: object = {}): Mutation {
  const data = { ...RECORD_DATA[type], ...dataOverrides };
  return {
    mutationId: randomUUID(),
    type,
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    data,
  } as Mutation;
}

/** Returns an edit that is made `delayMs` after `original`; null `dataOverrides` is a deletion. */
export function createEdit(
  original: Mutation,
  dataOverrides: object | null,
  delayMs = 1,
): Mutation {
  return {
    ...original,
    mutationId: randomUUID(),
    updatedAt: new Date(Date.parse(original.updatedAt) + delayMs).toISOString(),
    data: dataOverrides && { ...original.data, ...dataOverrides },
  } as Mutation;
}
