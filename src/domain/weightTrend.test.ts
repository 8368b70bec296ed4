import { listDates } from './localDate';
import { calculateTrend, calculateWeeklyRate } from './weightTrend';

const START_DATE = '2027-01-01';

function createTrend(kgValues) {
  const weights = listDates(START_DATE, kgValues.length).map((date, index) => ({
    date,
    kg: kgValues[index],
  }));
  return calculateTrend(weights, START_DATE);
}

it('follows a steady loss without lag', () => {
  expect(createTrend([80, 79.9, 79.8, 79.7, 79.6]).at(-1).trendKg).toBeCloseTo(79.6);
});

it('damps a one-day spike', () => {
  expect(createTrend([80, 80, 80, 82, 80, 80, 80])[3].trendKg).toBeLessThan(80.5);
});

it('keeps weights that are months apart as they are', () => {
  const weights = [
    { date: '2027-01-01', kg: 90 },
    { date: '2027-03-30', kg: 80 },
  ];

  const trend = calculateTrend(weights, START_DATE).map((point) => Math.round(point.trendKg));

  expect(trend).toEqual([90, 80]);
});

it('gives the rate per week', () => {
  expect(calculateWeeklyRate(createTrend([80, 79.9, 79.8, 79.7, 79.6]))).toBeCloseTo(-0.7);
});

it('gives no rate for two adjacent days', () => {
  expect(calculateWeeklyRate(createTrend([80, 81]))).toBeNull();
});
