import { BOUNDS, isInRange, type Range } from '../bounds.ts';
import { parseDecimal } from '../decimal.ts';
import { RowError } from './rowProblems.ts';

const YEAR_RANGE = { min: 1900, max: 2100 };

export interface WeightEntry {
  key: string;
  grams: number;
}

export function parseNumberCell(text: string, column: string, range: Range): number {
  const value = parseDecimal(text);
  if (value === null || !isInRange(value, range)) {
    throw new RowError(`${column} "${text}" must be a number from ${range.min} to ${range.max}`);
  }
  return value;
}

export function parseIntegerCell(text: string, column: string, range: Range): number {
  const value = parseNumberCell(text, column, range);
  if (!Number.isInteger(value)) throw new RowError(`${column} "${text}" must be an integer`);
  return value;
}

export function parseYearCell(text: string): number | null {
  return text === '' ? null : parseIntegerCell(text, 'year', YEAR_RANGE);
}

export function parseNameCell(text: string, column: string): string {
  const { min, max } = BOUNDS.nameLength;
  if (!isInRange(text.length, BOUNDS.nameLength)) {
    throw new RowError(`${column} has ${text.length} characters, expected ${min} to ${max}`);
  }
  return text;
}

export function parseListCell(text: string): string[] {
  return text
    .split(';')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

/** Parses `key:grams; key:grams`. */
export function parseWeightsCell(text: string, column: string): WeightEntry[] {
  const keys = new Set<string>();
  return parseListCell(text).map((item) => {
    const [, key, grams] = /^([^:\s]+)\s*:(.*)$/.exec(item) ?? [];
    if (key === undefined || grams === undefined) {
      throw new RowError(`${column} entry "${item}" must have the form key:grams`);
    }
    if (keys.has(key)) throw new RowError(`${column} lists "${key}" twice`);
    keys.add(key);
    return { key, grams: parseNumberCell(grams, `${column} weight of ${key}`, BOUNDS.grams) };
  });
}
