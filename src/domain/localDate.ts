import type { Slot } from '@tanjir/food-core';
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`, independent of any time zone. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function toStartOfDay(date: LocalDate): Date {
  return parseISO(date);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addCalendarDays(toStartOfDay(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toStartOfDay(endDate), toStartOfDay(startDate));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return getISODay(toStartOfDay(date)) - 1;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the meal usually eaten at `instant`; lunch in Serbia runs into the late afternoon. */
export function getSlotAt(instant: Date): Slot {
  const hour = instant.getHours();
  if (hour >= 4 && hour < 12) return 'breakfast';
  if (hour >= 12 && hour < 18) return 'lunch';
  if (hour >= 18 && hour < 23) return 'dinner';
  return 'snack';
}
