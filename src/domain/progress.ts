import { KCAL_PER_GRAM, sumNutrition, type Nutrition } from '@tanjir/food-core';
import { listDates, type LocalDate } from './localDate';
import type { DayTotals, Target } from './records';
import { scaleNutrition } from './savedMeal';
import { findTargetOn } from './targets';

/** Charts need at least this many days of data. */
export const MIN_CHART_DAY_COUNT = 2;

export interface ProgressDay {
  date: LocalDate;
  /** Null on a day without entries, which is not the same as 0 kcal. */
  kcal: number | null;
  targetKcal: number | null;
}

export type MacroPercents = Record<'protein' | 'carbs' | 'fat', number>;

export interface IntakeSummary {
  days: ProgressDay[];
  loggedDayCount: number;
  /** Over the logged days. */
  average: Nutrition;
  /** The average target of the logged days. */
  averageTargetKcal: number | null;
  macroPercents: MacroPercents;
}

/** Returns each macro's share of the energy from macros; the shares add up to 100, or are all 0. */
export function calculateMacroPercents({ proteinG, carbsG, fatG }: Nutrition): MacroPercents {
  const proteinKcal = proteinG * KCAL_PER_GRAM.protein;
  const carbsKcal = carbsG * KCAL_PER_GRAM.carbs;
  const totalKcal = proteinKcal + carbsKcal + fatG * KCAL_PER_GRAM.fat;
  if (totalKcal === 0) return { protein: 0, carbs: 0, fat: 0 };
  const protein = Math.round((100 * proteinKcal) / totalKcal);
  const proteinAndCarbs = Math.round((100 * (proteinKcal + carbsKcal)) / totalKcal);
  return { protein, carbs: proteinAndCarbs - protein, fat: 100 - proteinAndCarbs };
}

/** Summarizes `dayTotals`, the logged days of the period that starts on `startDate`. */
export function summarizeIntake(
  { startDate, dayCount }: { startDate: LocalDate; dayCount: number },
  dayTotals: readonly DayTotals[],
  targets: readonly Target[],
): IntakeSummary {
  const kcalByDate = new Map(dayTotals.map((totals) => [totals.date, totals.kcal]));
  const dayShare = 1 / Math.max(1, dayTotals.length);
  const totals = sumNutrition(dayTotals);
  const loggedDayTargets = dayTotals.flatMap(({ date }) => findTargetOn(targets, date) ?? []);

  return {
    days: listDates(startDate, dayCount).map((date) => ({
      date,
      kcal: kcalByDate.get(date) ?? null,
      targetKcal: findTargetOn(targets, date)?.kcal ?? null,
    })),
    loggedDayCount: dayTotals.length,
    average: scaleNutrition(totals, dayShare),
    averageTargetKcal:
      loggedDayTargets.length > 0 ? sumNutrition(loggedDayTargets).kcal * dayShare : null,
    macroPercents: calculateMacroPercents(totals),
  };
}
