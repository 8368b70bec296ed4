import { calculateMacroPercents, summarizeIntake } from './progress';

const PERIOD = { startDate: '2027-01-08', dayCount: 3 };
const ZERO = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

it('averages over logged days, including one with a zero value', () => {
  const dayTotals = [
    { ...ZERO, date: '2027-01-08', fatG: 60 },
    { ...ZERO, date: '2027-01-09' },
  ];

  expect(summarizeIntake(PERIOD, dayTotals, []).average.fatG).toBe(30);
});

it('distinguishes an unlogged day from a day of 0 kcal', () => {
  const { days } = summarizeIntake(PERIOD, [{ ...ZERO, date: '2027-01-09' }], []);

  expect(days.map((day) => day.kcal)).toEqual([null, 0, null]);
});

it('keeps the earlier target on the days before a change', () => {
  const targets = [
    { ...ZERO, kcal: 2200, validFrom: '2027-01-01' },
    { ...ZERO, kcal: 1900, validFrom: '2027-01-10' },
  ];

  const { days } = summarizeIntake(PERIOD, [], targets);

  expect(days.map((day) => day.targetKcal)).toEqual([2200, 2200, 1900]);
});

it('splits the macros by energy into percentages that add up to 100', () => {
  expect(calculateMacroPercents({ kcal: 0, proteinG: 9, carbsG: 9, fatG: 4 })).toEqual({
    protein: 33,
    carbs: 34,
    fat: 33,
  });
});

it('has no split for days of quick entries alone', () => {
  expect(calculateMacroPercents({ ...ZERO, kcal: 500 })).toEqual({ protein: 0, carbs: 0, fat: 0 });
});
