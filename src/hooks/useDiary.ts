import type { Slot } from '@tanjir/food-core';
import { loadDay, loadProgress, type Day, type Progress } from '@/database/screenData';
import type { Streak } from '@/database/streakRepository';
import { summarizeHistory, type FoodHistory } from '@/domain/foodHistory';
import type { LocalDate } from '@/domain/localDate';
import type { DayTotals, Target } from '@/domain/records';
import { findTargetOn } from '@/domain/targets';
import { useDayStore } from '@/store/dayStore';
import { useLocalQuery } from './useLocalData';

/** About two months of an ordinary diary. */
const HISTORY_ENTRY_COUNT = 600;

export function useDay(date: LocalDate): Day | undefined {
  return useLocalQuery(['day', date], (repositories) => loadDay(repositories, date), {
    keepsPreviousData: true,
  });
}

export function useProgress(dayCount: number): Progress | undefined {
  const today = useDayStore((state) => state.today);
  return useLocalQuery(
    ['progress', today, dayCount],
    (repositories) => loadProgress(repositories, today, dayCount),
    { keepsPreviousData: true },
  );
}

export function useDayTotals(startDate: LocalDate, endDate: LocalDate): DayTotals[] | undefined {
  return useLocalQuery(['dayTotals', startDate, endDate], ({ diary }) =>
    diary.getDayTotals(startDate, endDate),
  );
}

export function useTargets(): Target[] | undefined {
  return useLocalQuery(['targets'], ({ goals }) => goals.getTargets());
}

export function useCurrentTarget(): Target | null {
  const today = useDayStore((state) => state.today);
  return findTargetOn(useTargets() ?? [], today);
}

export function useStreak(): Streak | undefined {
  const today = useDayStore((state) => state.today);
  return useLocalQuery(['streak', today], ({ streaks }) => streaks.getStreak(today));
}

/** Returns what the user had logged when the calling screen opened. */
export function useFoodHistory(slot?: Slot): FoodHistory | undefined {
  return useLocalQuery(
    ['foodHistory', slot],
    async ({ diary }) => summarizeHistory(await diary.getRecentEntries(HISTORY_ENTRY_COUNT), slot),
    { isSnapshot: true, keepsPreviousData: true },
  );
}
