import { roundTo, SLOTS } from '@tanjir/food-core';
import { deriveRecordId, type RecordWrite } from '@/database/recordStore';
import { createWeightWrite } from '@/database/weightRepository';
import { addDays, countDaysBetween, listDates, type LocalDate } from '@/domain/localDate';
import type { DiaryLocation, FoodItem, Profile } from '@/domain/records';
import { suggestTarget } from '@/domain/targets';
import { createCatalogItem } from './sampleCatalog';
import { createSampleMeals } from './sampleMeals';
import { SAMPLE_MENUS } from './sampleMenus';

const DIARY_DAY_COUNT = 90;
/** Days without entries, counted back from today. */
const UNLOGGED_DAY_OFFSETS = [12, 44, 45, 71];
const START_WEIGHT_KG = 84;
const DAILY_LOSS_KG = 0.05;
const PROFILE: Profile = {
  sex: 'm',
  birthYear: 1990,
  heightCm: 182,
  goal: 'lose',
  activity: 'moderate',
};

export function createTargetRecord(userId: string, validFrom: LocalDate): RecordWrite {
  const target = suggestTarget(PROFILE, START_WEIGHT_KG, Number(validFrom.slice(0, 4)));
  const id = deriveRecordId(userId, 'target', validFrom);
  return { type: 'target', id, data: { ...target, validFrom } };
}

export function createEntryRecords(
  userId: string,
  { date, slot }: DiaryLocation,
  items: readonly FoodItem[],
): RecordWrite[] {
  return items.map((item, index) => {
    const createdAt = new Date(Date.parse(date) + index).toISOString();
    return {
      type: 'logEntry',
      id: deriveRecordId(userId, 'logEntry', `${date}/${slot}/${index}`),
      data: { ...item, date, slot, inputMethod: 'search', estimateId: null, createdAt },
    };
  });
}

/** The menus depend on the date alone, so a later run only adds the days since the last one. */
function createDayRecords(userId: string, date: LocalDate, isToday: boolean): RecordWrite[] {
  const dayNumber = countDaysBetween('2000-01-01', date);
  return (isToday ? SLOTS.slice(0, 2) : SLOTS).flatMap((slot) => {
    const menus = SAMPLE_MENUS[slot];
    const menu = Object.entries(menus[dayNumber % menus.length] ?? {});
    const items = menu.map(([slug, quantity]) => createCatalogItem(slug, quantity));
    return createEntryRecords(userId, { date, slot }, items);
  });
}

/** A slow loss with daily swings of water weight, weighed on two days out of three. */
function createWeightRecords(userId: string, dates: LocalDate[]): RecordWrite[] {
  return dates.flatMap((date, index) => {
    if (index % 3 === 0) return [];
    const kg = roundTo(START_WEIGHT_KG - index * DAILY_LOSS_KG + 0.3 * Math.sin(index * 1.7), 1);
    return createWeightWrite(userId, date, kg);
  });
}

/** Returns the subscriber's profile, target, meals, weights and 90 days of diary that end on `today`. */
export function createSampleRecords(userId: string, today: LocalDate): RecordWrite[] {
  const firstDate = addDays(today, 1 - DIARY_DAY_COUNT);
  const loggedDates = listDates(firstDate, DIARY_DAY_COUNT).filter(
    (date) => !UNLOGGED_DAY_OFFSETS.includes(countDaysBetween(date, today)),
  );
  return [
    { type: 'profile', id: deriveRecordId(userId, 'profile'), data: PROFILE },
    { type: 'bestStreak', id: deriveRecordId(userId, 'bestStreak'), data: { dayCount: 31 } },
    createTargetRecord(userId, firstDate),
    ...createSampleMeals(userId),
    ...createWeightRecords(userId, listDates(firstDate, DIARY_DAY_COUNT)),
    ...loggedDates.flatMap((date) => createDayRecords(userId, date, date === today)),
  ];
}
