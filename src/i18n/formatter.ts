import { roundTo, type Amount, type Nutrition, type Portion } from '@tanjir/food-core';
import { countDaysBetween, getWeekdayIndex, type LocalDate } from '@/domain/localDate';
import type { FoodItem } from '@/domain/records';
import { i18n } from './index';
import { LANGUAGE_LOCALES, type Language } from './languages';

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export interface Formatter {
  /** "1.234,5", with at most `decimalCount` decimals (default 0). */
  formatNumber: (value: number, decimalCount?: number) => string;
  /** "1234,5", as a user would type it into a field. */
  formatInput: (value: number) => string;
  formatKcal: (kcal: number) => string;
  formatGrams: (grams: number) => string;
  /** "P 12,6 · UH 0,7 · M 9,5" */
  formatMacros: (nutrition: Nutrition) => string;
  /** "kriške" for a `quantity` of 2. */
  formatPortionLabel: (portion: Portion, quantity?: number) => string;
  /** "kriška · 30 g" */
  formatPortion: (portion: Portion) => string;
  /** "2 kriške" for a weight of two portions. */
  formatPortionCount: (portion: Portion, grams: number) => string;
  /** "2 kriške · 60 g" */
  formatAmount: (amount: Amount) => string;
  /** The item's amount, or its macros when it has no weight. */
  formatItemAmount: (item: FoodItem) => string;
  formatName: (food: { name: string; nameLocal: string }) => string;
  formatWeekday: (date: LocalDate) => string;
  /** "13. januar", with the year when it differs from that of `today`. */
  formatDate: (date: LocalDate, today?: LocalDate) => string;
  /** "13. jan" */
  formatShortDate: (date: LocalDate) => string;
  /** "Danas", "Juče", "Sutra" or the date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
}

type DateFormatter = Pick<
  Formatter,
  'formatWeekday' | 'formatDate' | 'formatShortDate' | 'formatRelativeDate'
>;

/** Month and weekday names come from the translations, since a phone may lack the locale's data. */
function createDateFormatter(language: Language): DateFormatter {
  const t = i18n.getFixedT(language);
  const weekdays = t('common.weekdays', { returnObjects: true });
  const months = t('common.months', { returnObjects: true });
  const getMonthName = (date: LocalDate): string => months[Number(date.slice(5, 7)) - 1] ?? '';
  const getDay = (date: LocalDate): number => Number(date.slice(8));

  function formatDate(date: LocalDate, today = date): string {
    const year = date.slice(0, 4);
    const key = today.startsWith(year) ? 'common.dayMonth' : 'common.dayMonthYear';
    return t(key, { day: getDay(date), month: getMonthName(date), year });
  }

  return {
    formatDate,
    formatWeekday: (date) => weekdays[getWeekdayIndex(date)] ?? '',
    formatShortDate: (date) =>
      t('common.dayMonth', { day: getDay(date), month: getMonthName(date).slice(0, 3) }),
    formatRelativeDate(date, today) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
      return key ? t(key) : formatDate(date, today);
    },
  };
}

/** An imported product without a known serving has the portion "100 g". */
function isPlainWeight(portion: Portion): boolean {
  return portion.label === `${portion.grams} g`;
}

export function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);
  const locale = LANGUAGE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const inputFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const pluralRules = new Intl.PluralRules(language);

  const formatNumber = (value: number, decimalCount = 0): string =>
    numberFormat.format(roundTo(value, decimalCount));
  const formatGrams = (grams: number): string => `${formatNumber(grams, 1)}\u00a0g`;

  function formatPortionLabel({ label, labelLocal, plurals }: Portion, quantity = 1): string {
    // A Serbian fraction takes the form that follows 2: "0,5 kriške".
    const category = Number.isInteger(quantity) ? pluralRules.select(quantity) : 'few';
    if (!plurals || category === 'one') return language === 'sr' ? labelLocal : label;
    if (language === 'en') return plurals.other;
    return category === 'few' ? plurals.fewLocal : plurals.otherLocal;
  }

  function formatPortionCount(portion: Portion, grams: number): string {
    const quantity = roundTo(grams / portion.grams, 2);
    const label = formatPortionLabel(portion, quantity);
    const count = formatNumber(quantity, 2);
    const multiplier = quantity === 1 ? '' : `${count} × `;
    return `${portion.plurals ? `${count} ` : multiplier}${label}`;
  }

  function formatPortion(portion: Portion): string {
    const weight = formatGrams(portion.grams);
    return isPlainWeight(portion) ? weight : `${formatPortionLabel(portion)} · ${weight}`;
  }

  function formatAmount({ grams, portion }: Amount): string {
    if (!portion || isPlainWeight(portion)) return formatGrams(grams);
    return `${formatPortionCount(portion, grams)} · ${formatGrams(grams)}`;
  }

  function formatMacros({ proteinG, carbsG, fatG }: Nutrition): string {
    return t('common.macroLine', {
      protein: formatNumber(proteinG, 1),
      carbs: formatNumber(carbsG, 1),
      fat: formatNumber(fatG, 1),
    });
  }

  function formatItemAmount(item: FoodItem): string {
    if (item.grams !== null) return formatAmount({ ...item, grams: item.grams });
    const hasMacros = item.proteinG + item.carbsG + item.fatG > 0;
    return hasMacros ? formatMacros(item) : t('common.caloriesOnly');
  }

  return {
    ...createDateFormatter(language),
    formatNumber,
    formatGrams,
    formatPortion,
    formatPortionLabel,
    formatPortionCount,
    formatAmount,
    formatInput: (value) => inputFormat.format(value),
    formatKcal: (kcal) => `${formatNumber(kcal)}\u00a0kcal`,
    formatMacros,
    formatItemAmount,
    formatName: (food) => (language === 'sr' ? food.nameLocal : food.name),
  };
}
