import { addDays, type LocalDate } from '@/domain/localDate';
import { summarizeIntake, type IntakeSummary } from '@/domain/progress';
import type { LogEntry } from '@/domain/records';
import { calculateTrend, type TrendPoint } from '@/domain/weightTrend';
import type { Repositories } from './repositories';

export interface Day {
  date: LocalDate;
  entries: LogEntry[];
  previousEntries: LogEntry[];
}

export interface Progress {
  intake: IntakeSummary;
  weightPoints: TrendPoint[];
  latestKg: number | undefined;
}

export async function loadDay({ diary }: Repositories, date: LocalDate): Promise<Day> {
  const entries = await diary.getEntries(date);
  return { date, entries, previousEntries: await diary.getEntries(addDays(date, -1)) };
}

/** Loads the `dayCount` days that end on `today`. */
export async function loadProgress(
  { diary, goals, weights }: Repositories,
  today: LocalDate,
  dayCount: number,
): Promise<Progress> {
  const startDate = addDays(today, 1 - dayCount);
  const dayTotals = await diary.getDayTotals(startDate, today);
  const periodWeights = (await weights.getWeights(startDate)).filter(({ date }) => date <= today);
  return {
    intake: summarizeIntake({ startDate, dayCount }, dayTotals, await goals.getTargets()),
    weightPoints: calculateTrend(periodWeights.reverse(), startDate),
    latestKg: (await goals.getBody()).weightKg,
  };
}
