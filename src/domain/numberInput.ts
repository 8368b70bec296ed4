import { parseDecimal } from '@tanjir/food-core';

/** No field takes three decimals, so "2.200" and "2,200" are thousands, as the app displays them. */
const THOUSANDS_PATTERN = /^([1-9]\d?)[., ](\d{3})$/;
const KCAL_SUFFIX_PATTERN = /\s*(kcal|kalorij[ae]|kal|cal|ккал|калориј[ае])\s*$/i;

/** Parses the text of a numeric field. Returns null when it is not a number. */
export function parseNumberInput(text: string): number | null {
  return parseDecimal(text.trim().replace(THOUSANDS_PATTERN, '$1$2'));
}

/** Parses search text that is only an energy value, such as "350" or "350 kcal". */
export function parseKcalInput(text: string): number | null {
  return parseNumberInput(text.replace(KCAL_SUFFIX_PATTERN, ''));
}
