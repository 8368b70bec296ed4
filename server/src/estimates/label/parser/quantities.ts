import type { LabelBasis } from '../label-reading.js';

type Unit = 'g' | 'ml' | 'kcal' | 'kJ' | 'percent' | 'micro' | 'none';

export interface QuantityMatch {
  /** Digits with a decimal point, as recognized: "12.5", "039". */
  digits: string;
  unit: Unit;
  /** Character indexes in the text; `end` is exclusive. */
  start: number;
  end: number;
}

/** Each pattern includes the usual misreadings: "г" as "r" or "!", "g" as "q", "kJ" as "kl". */
const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['percent', /^ ?%/],
  ['kcal', /^ {0,2}(k ?[ck][a-z]{0,2}|ka[l1]?|[a-z]?cal|ккал)/i],
  ['kJ', /^ {0,2}(k[jl1i\])]?|j|кј)/i],
  ['micro', /^ ?(m[gqr]|[uμ]g|mcg)/i],
  ['ml', /^ ?(m[l1in]?|мл)/i],
  ['g', /^ {0,2}(gr?|[qrг])(?![a-z]{2})|^[g#!]/i],
];
const UNIT_PREFIX = /(?<![\d/] ?)\b(kcal|kj)[ :)]*$/i;
const NUMBER = /\d+(?: ?[.,] ?\d{1,3}(?!\d))?/g;
const ZERO_WORD = /\b(traces?|tragovi|u ?tragovima|spuren|nil)\b/gi;

/** Replaces letters that stand where only a digit can. The length of `text` does not change. */
function repairDigits(text: string): string {
  return text
    .replace(ZERO_WORD, (word) => '0g'.padEnd(word.length))
    .replace(/(?<=1)[o0]{2}(?= ?[gmr])|(?<=\b)[tl][o0]{2}(?= ?[gm])/gi, (digits) =>
      '100'.slice(-digits.length),
    )
    .replace(
      /(?<![a-z])[oq](?=[.,]\d| ?g(?![a-z]{2})| ?r(?:$|[;,.]))|(?<=\d[.,]?)o(?= ?[\dg.,]|$)/gi,
      '0',
    )
    .replace(/(?<![A-Za-z\d])[lI](?=[.,]\d|g\b)|(?<=\d[.,])[lI]/g, '1');
}

export function findQuantities(recognizedText: string): QuantityMatch[] {
  const text = repairDigits(recognizedText);
  const quantities: QuantityMatch[] = [];
  for (const { 0: number, index: start } of text.matchAll(NUMBER)) {
    if (start < (quantities.at(-1)?.end ?? 0)) continue;
    const digits = number.replace(/ /g, '').replace(',', '.');
    const quantity: QuantityMatch = { digits, unit: 'none', start, end: start + number.length };
    const suffix = text.slice(quantity.end);
    const unitPattern = UNIT_PATTERNS.find(([, pattern]) => pattern.test(suffix));
    const prefix = UNIT_PREFIX.exec(text.slice(0, start))?.[1];
    if (prefix) {
      quantity.unit = prefix.toLowerCase() === 'kj' ? 'kJ' : 'kcal';
    } else if (unitPattern) {
      quantity.unit = unitPattern[0];
      quantity.end += unitPattern[1].exec(suffix)?.[0].length ?? 0;
    }
    quantities.push(quantity);
  }
  return quantities;
}

/** Returns the basis when `quantity` is "100 g" or "100 ml", also with the unit read as a digit. */
export function readBasis({ digits, unit }: QuantityMatch): LabelBasis | null {
  if (unit === 'ml') return digits.endsWith('100') ? '100ml' : null;
  if (unit === 'g') return digits.endsWith('100') ? '100g' : null;
  return unit === 'none' && /^100[0179]?$/.test(digits) ? '100g' : null;
}

export function canBeEnergy({ unit }: QuantityMatch): boolean {
  return unit === 'kcal' || unit === 'kJ' || unit === 'none';
}

export function canBeGrams({ unit }: QuantityMatch): boolean {
  return unit === 'g' || unit === 'none';
}
