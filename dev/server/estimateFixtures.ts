import { calculateNutrition, type Food } from '@tanjir/food-core';
import { v5 as createNameBasedId } from 'uuid';
import type { Schemas } from '@/services/api/types';
import { buildFood } from '../testing/itemFactories';

type EstimateItem = Schemas['EstimateItem'];
type Per100Values = [kcal: number, protein: number, carbs: number, fat: number];

/** The values are test fixtures, and no catalog has a food with one of these IDs. */
function createFood(name: string, nameLocal: string, values: Per100Values): Food {
  const [kcalPer100, proteinPer100, carbsPer100, fatPer100] = values;
  const id = createNameBasedId(name, createNameBasedId.URL);
  const per100 = { kcalPer100, proteinPer100, carbsPer100, fatPer100 };
  return buildFood({ id, source: 'catalog', name, nameLocal, ...per100 });
}

export function createUnknownItem(name: string, grams = 100): EstimateItem {
  return {
    name,
    nameLocal: name,
    grams,
    kcal: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    matchedFoodId: null,
    confidence: 'low',
    food: null,
    portion: null,
    sourceText: null,
    isAmountSpecified: false,
    alternatives: [],
    sideFoods: [],
    label: null,
  };
}

export function createMatchedItem(food: Food, grams: number): EstimateItem {
  return {
    ...createUnknownItem(food.name, grams),
    ...calculateNutrition(food, grams),
    nameLocal: food.nameLocal,
    matchedFoodId: food.id,
    food,
    confidence: 'high',
    isAmountSpecified: true,
  };
}

const MEAL_ITEMS: EstimateItem[] = [
  {
    ...createMatchedItem(createFood('Chicken', 'Piletina', [160, 31, 0, 4]), 150),
    alternatives: [createFood('Turkey', 'Ćuretina', [140, 30, 0, 2])],
    sideFoods: [createFood('Salad', 'Salata', [20, 1, 4, 0])],
  },
  {
    ...createMatchedItem(createFood('Rice', 'Pirinač', [125, 3, 28, 0]), 160),
    confidence: 'medium',
  },
  { ...createMatchedItem(createFood('Sauce', 'Sos', [300, 1, 6, 30]), 30), confidence: 'low' },
];

export const FIXED_ITEMS: Record<Schemas['EstimateKind'], EstimateItem[]> = {
  text: MEAL_ITEMS,
  photo: MEAL_ITEMS,
  label: [
    {
      ...createUnknownItem('Packaged food'),
      kcal: 398,
      proteinG: 7.4,
      carbsG: 63,
      confidence: 'medium',
      label: { basis: '100g', doubtfulFields: ['carbsG'] },
    },
  ],
};
