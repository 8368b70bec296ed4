import { calculateNutrition, getUsualAmount, roundTo, sumNutrition } from './nutrition.ts';

const ZERO_MACROS = { proteinPer100: 0, carbsPer100: 0, fatPer100: 0 };

it('scales per-100 g values to a serving', () => {
  expect(calculateNutrition({ ...ZERO_MACROS, kcalPer100: 500 }, 30).kcal).toBe(150);
});

it('rounds each value to one decimal', () => {
  const per100 = { kcalPer100: 262.4, proteinPer100: 22.83, carbsPer100: 0.07, fatPer100: 19 };

  expect(calculateNutrition(per100, 33)).toEqual({
    kcal: 86.6,
    proteinG: 7.5,
    carbsG: 0,
    fatG: 6.3,
  });
});

it('rounds a decimal half up despite its binary form', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});

it('sums without floating-point residue', () => {
  const items = [0.1, 0.2].map((kcal) => ({ kcal, proteinG: 0, carbsG: 0, fatG: 0 }));

  expect(sumNutrition(items).kcal).toBe(0.3);
});

it('uses 100 g for a food without portions', () => {
  expect(getUsualAmount({ portions: [] })).toEqual({ grams: 100, portion: null });
});
