import type { Food, Portion } from '@tanjir/food-core';
import { createFoodItem } from '@/domain/foodItem';
import type { LoggedItem } from '@/domain/records';

export function buildPortion(grams: number, overrides: Partial<Portion> = {}): Portion {
  return {
    unit: 'serving',
    grams,
    label: 'serving',
    labelLocal: 'porcija',
    plurals: null,
    ...overrides,
  };
}

/** A food with fixture values, which describe no real food. */
export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    source: 'custom',
    name: 'Test food',
    nameLocal: 'Probna hrana',
    brand: null,
    barcode: null,
    kcalPer100: 100,
    proteinPer100: 0,
    carbsPer100: 0,
    fatPer100: 0,
    isRecipe: false,
    portions: [],
    illustration: 'plate',
    provenance: null,
    remoteId: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildItem(food: Partial<Food> = {}, grams = 100): LoggedItem {
  return { ...createFoodItem(buildFood(food), { grams, portion: null }), inputMethod: 'search' };
}
