import type { DiaryLocation, LogEntry } from '@/domain/records';
import { useAdditionToast, useLogItems } from '@/hooks/useLogItems';
import { selectDate } from '@/store/dayStore';

/** Logs copies of entries at another location and shows that day. Resolves to whether it did. */
export function useCopyEntries(): (
  entries: readonly LogEntry[],
  location: DiaryLocation,
) => Promise<boolean> {
  const logItems = useLogItems();
  const showAdditionToast = useAdditionToast();

  return async (entries, location) => {
    const addition = await logItems({ ...location, items: entries });
    if (addition) selectDate(location.date);
    showAdditionToast(addition);
    return addition !== null;
  };
}
