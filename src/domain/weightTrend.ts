import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from './localDate';
import type { WeightData } from './records';

/** The standard deviation of the smoothing window; it evens out day-to-day water weight. */
const SMOOTHING_DAY_COUNT = 5;
/** Over a shorter span, a weekly rate would mostly multiply noise. */
const MIN_RATE_DAY_COUNT = 4;

export interface TrendPoint extends WeightData {
  /** Days since the start of the period. */
  dayIndex: number;
  trendKg: number;
}

interface Sample {
  dayIndex: number;
  kg: number;
}

/** Fits kg = meanKg + slope × (day − meanDay) by weighted least squares. */
function fitLine(
  samples: readonly Sample[],
  getWeight: (sample: Sample) => number,
): { meanDay: number; meanKg: number; slope: number } {
  const sumWeighted = (getValue: (sample: Sample) => number): number =>
    samples.reduce((sum, sample) => sum + getWeight(sample) * getValue(sample), 0);
  const totalWeight = sumWeighted(() => 1);
  const meanDay = sumWeighted((sample) => sample.dayIndex) / totalWeight;
  const meanKg = sumWeighted((sample) => sample.kg) / totalWeight;
  const variance = sumWeighted((sample) => (sample.dayIndex - meanDay) ** 2);
  const covariance = sumWeighted((sample) => (sample.dayIndex - meanDay) * (sample.kg - meanKg));
  return { meanDay, meanKg, slope: variance > 0 ? covariance / variance : 0 };
}

/** Smooths `weights` by local linear regression, which does not lag behind a steady change. */
export function calculateTrend(weights: readonly WeightData[], startDate: LocalDate): TrendPoint[] {
  const samples = weights.map(({ date, kg }) => ({
    date,
    kg,
    dayIndex: countDaysBetween(startDate, date),
  }));
  return samples.map((point) => {
    const { meanDay, meanKg, slope } = fitLine(samples, (sample) =>
      Math.exp(-0.5 * ((sample.dayIndex - point.dayIndex) / SMOOTHING_DAY_COUNT) ** 2),
    );
    return { ...point, trendKg: meanKg + slope * (point.dayIndex - meanDay) };
  });
}

/** Returns the change in kg a week over `points`, which are in date order. */
export function calculateWeeklyRate(points: readonly Sample[]): number | null {
  const dayCount = (points.at(-1)?.dayIndex ?? 0) - (points[0]?.dayIndex ?? 0);
  return dayCount < MIN_RATE_DAY_COUNT ? null : fitLine(points, () => 1).slope * DAYS_PER_WEEK;
}
