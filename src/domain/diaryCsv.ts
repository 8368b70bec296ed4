import { SLOTS, type Slot } from '@tanjir/food-core';
import { unparse } from 'papaparse';
import type { LogEntry } from './records';

const NUMBER_COLUMNS = ['grams', 'kcal', 'proteinG', 'carbsG', 'fatG'] as const;
const COLUMNS = ['date', 'slot', 'name', ...NUMBER_COLUMNS] as const;

/** A spreadsheet splits columns and reads numbers by its regional settings. */
export const CSV_DIALECTS = {
  sr: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
} as const;
export type CsvDialectName = keyof typeof CSV_DIALECTS;

export interface CsvLabels {
  getColumnTitle: (column: (typeof COLUMNS)[number]) => string;
  getSlotName: (slot: Slot) => string;
  getFoodName: (entry: LogEntry) => string;
}

/** Without it, Excel reads the file in a legacy code page and corrupts diacritics. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Matches names such as `3/4` and `007`, which would become a date or a number. */
const NUMERIC_PATTERN = /^[\d\s.,:/%-]+$/;

function escapeName(name: string): string {
  return FORMULA_PATTERN.test(name) || NUMERIC_PATTERN.test(name) ? `'${name}` : name;
}

function getSortKey({ date, slot, createdAt }: LogEntry): string {
  return `${date}/${SLOTS.indexOf(slot)}/${createdAt}`;
}

/** Returns one row for each entry, in the order of the diary. */
export function createDiaryCsv(
  entries: readonly LogEntry[],
  dialectName: CsvDialectName,
  labels: CsvLabels,
): string {
  const { delimiter, decimalSeparator } = CSV_DIALECTS[dialectName];
  const formatNumber = (value: number | null): string =>
    value === null ? '' : String(value).replace('.', decimalSeparator);
  const data = [...entries]
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .map((entry) => [
      entry.date,
      labels.getSlotName(entry.slot),
      escapeName(labels.getFoodName(entry)),
      ...NUMBER_COLUMNS.map((column) => formatNumber(entry[column])),
    ]);
  // Names are always quoted, so that a spreadsheet that splits on the other delimiter keeps them whole.
  const quotes = COLUMNS.map((column) => column === 'name');
  const fields = COLUMNS.map(labels.getColumnTitle);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter, quotes });
}
