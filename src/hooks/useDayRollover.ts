import { useCallback, useEffect } from 'react';
import { toLocalDate } from '@/domain/localDate';
import { resetDay, useDayStore } from '@/store/dayStore';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

/** Polling also catches a changed clock or time zone, which a timer set for midnight would miss. */
const CHECK_INTERVAL_MS = 1000;

export function useDayRollover(): void {
  const { getCurrentTime } = useRuntime();

  const updateToday = useCallback(() => {
    const today = toLocalDate(getCurrentTime());
    if (today !== useDayStore.getState().today) resetDay(today);
  }, [getCurrentTime]);

  useForeground(updateToday);
  useEffect(() => {
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [updateToday]);
}
