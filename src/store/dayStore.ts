import { create } from 'zustand';
import type { LocalDate } from '@/domain/localDate';

interface DayState {
  today: LocalDate;
  /** The day that Today shows and that new entries go to. */
  selectedDate: LocalDate;
}

/** `resetDay` fills the store before the first screen renders. */
export const useDayStore = create<DayState>(() => ({ today: '', selectedDate: '' }));

export function resetDay(today: LocalDate): void {
  useDayStore.setState({ today, selectedDate: today });
}

export function selectDate(selectedDate: LocalDate): void {
  useDayStore.setState({ selectedDate });
}
