import { calculateEditDistances } from '../text/editDistance.ts';
import type { Token } from '../text/tokenize.ts';
import { isFunctionWord } from '../text/wordClasses.ts';
import {
  type AmountSize,
  APPROXIMATION_WORDS,
  FRACTIONS,
  NUMBER_SUFFIXES,
  NUMBER_WORDS,
  NUMBERED_NAME_WORDS,
  RANGE_WORDS,
  SIZE_WORDS,
  TEASPOON_ADJECTIVES,
  UNIT_ADJECTIVES,
  UNIT_WORDS,
  type UnitMeaning,
  UNITS_NEEDING_QUANTITY,
} from './amountVocabulary.ts';

export interface ParsedAmount {
  /** Grams for `gram`, milliliters for `milliliter`, otherwise a count. A range is its midpoint. */
  quantity: number;
  /** Null for a bare count: "2 jaja". */
  unit: UnitMeaning['unit'] | null;
  /** The normalized Serbian portion label that the unit word implies: "soljica". */
  portionLabel: string | null;
  size: AmountSize | null;
}

export interface AmountReading {
  amount: ParsedAmount;
  /** False when only a unit was written: "kašika meda". */
  hasQuantity: boolean;
  /** Index of the first token after the amount. */
  endIndex: number;
}

interface Reading<Value> {
  value: Value;
  endIndex: number;
}

const MULTIPLICATION_SIGNS: ReadonlySet<string> = new Set(['x', '×', '*', 'puta']);
const HALF_SUFFIX_PATTERN = /^(?:i po|i pol|ipo|ipol|and a half)(?= |$)/;
const HALVED_UNIT_PATTERN =
  /^(?:kil[ae]|kilograma|litr[ae]|case|solje|kasike|kasicice|tanjira|porcije|vekne)$/;
/** Serbian writes one thousand as 1.000. */
const THOUSANDS_PATTERN = /^[1-9]\.\d00$/;
const MAX_UNIT_ADJECTIVE_COUNT = 2;
/** Unit words that no food name resembles, so that a typo in them is safe to correct. */
const LONG_UNIT_WORDS = ['kilograma', 'mililitara', 'decilitara', 'kasicica', 'kasicice'];
const MIN_MISSPELLED_UNIT_LENGTH = 7;

function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** "Po kile" is half a kilogram, but "po kilo" and "po 100 g" give the amount of each food. */
function isColloquialHalf(tokens: readonly Token[], index: number): boolean {
  return getText(tokens, index) === 'po' && HALVED_UNIT_PATTERN.test(getText(tokens, index + 1));
}

function readFraction(tokens: readonly Token[], index: number): Reading<number> | null {
  const value = FRACTIONS.get(getText(tokens, index));
  if (value !== undefined) return { value, endIndex: index + 1 };
  if (isColloquialHalf(tokens, index)) return { value: 0.5, endIndex: index + 1 };
  const [numerator, slash, denominator] = tokens.slice(index, index + 3);
  if (numerator?.kind !== 'number' || slash?.text !== '/' || denominator?.kind !== 'number') {
    return null;
  }
  return { value: Number(numerator.text) / Number(denominator.text), endIndex: index + 3 };
}

function readHalfSuffix(tokens: readonly Token[], index: number): Reading<number> {
  const nextText = tokens.slice(index, index + 3).map((token) => token.text);
  const suffix = HALF_SUFFIX_PATTERN.exec(nextText.join(' '))?.[0];
  if (suffix === undefined) return { value: 0, endIndex: index };
  return { value: 0.5, endIndex: index + suffix.split(' ').length };
}

/** Reads "2", "dva", "sto pedeset" or "a couple". */
function readWholeNumber(tokens: readonly Token[], index: number): Reading<number> | null {
  const token = tokens[index];
  if (token?.kind === 'number') {
    const suffixIndex = index + (getText(tokens, index + 1) === '-' ? 2 : 1);
    const hasSuffix = NUMBER_SUFFIXES.has(getText(tokens, suffixIndex));
    return { value: Number(token.text), endIndex: (hasSuffix ? suffixIndex : index) + 1 };
  }
  let value = NUMBER_WORDS.get(getText(tokens, index));
  if (value === undefined) return null;
  let endIndex = index + 1;
  for (;;) {
    const nextValue = NUMBER_WORDS.get(getText(tokens, endIndex));
    if (nextValue === undefined) break;
    if (value >= 20 && nextValue < value) value += nextValue;
    else if (nextValue === 100 || token?.text === 'a') value *= nextValue;
    else break;
    endIndex += 1;
  }
  return { value, endIndex };
}

function readNumber(tokens: readonly Token[], index: number): Reading<number> | null {
  const fraction = readFraction(tokens, index);
  const whole = readWholeNumber(tokens, index);
  if (fraction !== null || whole === null) return fraction;
  // "1 i 1/2" is one number, but "jedan i pola hleba" starts another food.
  const hasConjunction =
    getText(tokens, whole.endIndex) === 'i' && tokens[whole.endIndex + 1]?.kind !== 'word';
  const fractionIndex = whole.endIndex + Number(hasConjunction);
  const nextFraction = readFraction(tokens, fractionIndex);
  if (nextFraction === null) {
    const half = readHalfSuffix(tokens, whole.endIndex);
    return { value: whole.value + half.value, endIndex: half.endIndex };
  }
  // "tri četvrtine" multiplies, "2 ½" adds.
  const isWord = tokens[fractionIndex]?.kind === 'word';
  const value = isWord ? whole.value * nextFraction.value : whole.value + nextFraction.value;
  return { value, endIndex: nextFraction.endIndex };
}

/** Reads a number or a range: "2-3", "2 do 3", "dva tri". */
function readQuantity(tokens: readonly Token[], index: number): Reading<number> | null {
  const low = readNumber(tokens, index);
  if (low === null) return null;
  const hasRangeWord = RANGE_WORDS.has(getText(tokens, low.endIndex));
  const high = readNumber(tokens, low.endIndex + Number(hasRangeWord));
  if (high === null || high.value <= low.value) return low;
  const isSpokenRange = tokens[low.endIndex]?.kind === 'word' && high.value === low.value + 1;
  if (!hasRangeWord && !isSpokenRange) return low;
  return { value: (low.value + high.value) / 2, endIndex: high.endIndex };
}

function findUnitMeaning(word: string): UnitMeaning | undefined {
  const meaning = UNIT_WORDS.get(word);
  if (meaning !== undefined || word.length < MIN_MISSPELLED_UNIT_LENGTH) return meaning;
  const intendedWord = LONG_UNIT_WORDS.find(
    (unitWord) => unitWord[0] === word[0] && calculateEditDistances(word, unitWord).toWord === 1,
  );
  return UNIT_WORDS.get(intendedWord ?? word);
}

export function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(word);
}

/** "Red" is a row only of chocolate, and "feta" is a slice only before another food. */
function isUnitHomonym(word: string, nextTokens: readonly Token[]): boolean {
  if (word === 'red') return !nextTokens.some(({ text }) => /^(?:cok|milk)/.test(text));
  if (!/^fet[aeiu]$/.test(word)) return false;
  const [nextToken] = nextTokens;
  return (
    nextToken?.kind !== 'word' ||
    isFunctionWord(nextToken.text) ||
    /^(?:sir|cheese$)/.test(nextToken.text)
  );
}

type SizedUnit = UnitMeaning & { size: AmountSize | null };

/** Reads a unit with the adjectives before it: "velike pune kašike". */
function readUnit(tokens: readonly Token[], index: number): Reading<SizedUnit> | null {
  let size: AmountSize | null = null;
  let isTeaspoon = false;
  for (let offset = 0; offset <= MAX_UNIT_ADJECTIVE_COUNT; offset++) {
    const word = getText(tokens, index + offset);
    const meaning = findUnitMeaning(word);
    if (meaning !== undefined) {
      const endIndex = index + offset + 1;
      if (isUnitHomonym(word, tokens.slice(endIndex, endIndex + 2))) return null;
      if (meaning.unit !== 'tablespoon') return { value: { ...meaning, size }, endIndex };
      const unit = isTeaspoon || size === 'small' ? 'teaspoon' : 'tablespoon';
      return { value: { unit, size: null }, endIndex };
    }
    if (SIZE_WORDS.has(word)) size = SIZE_WORDS.get(word) ?? null;
    else if (TEASPOON_ADJECTIVES.has(word)) isTeaspoon = true;
    else if (!UNIT_ADJECTIVES.has(word)) return null;
  }
  return null;
}

function readCount(tokens: readonly Token[], count: Reading<number>): AmountReading | null {
  const nextWord = getText(tokens, count.endIndex);
  // A decimal such as 2,8 is a fat content, unless it is a number of halves or quarters.
  const isDecimal = getText(tokens, count.endIndex - 1).includes('.');
  if (isDecimal && !Number.isInteger(count.value * 4)) return null;
  if (nextWord === '%' || NUMBERED_NAME_WORDS.has(nextWord)) return null;
  const size = SIZE_WORDS.get(nextWord) ?? null;
  return {
    amount: { quantity: count.value, unit: null, portionLabel: null, size },
    hasQuantity: true,
    endIndex: count.endIndex,
  };
}

function readMeasure(tokens: readonly Token[], index: number): AmountReading | null {
  const quantity = readQuantity(tokens, index);
  // In "half a cup", the article is not a second quantity.
  const hasArticle = quantity !== null && /^an?$/.test(getText(tokens, quantity.endIndex));
  const unitIndex = (quantity?.endIndex ?? index) + Number(hasArticle);
  const unit = readUnit(tokens, unitIndex);
  if (unit === null) return quantity && readCount(tokens, { ...quantity, endIndex: unitIndex });

  const isPartOfName =
    UNITS_NEEDING_QUANTITY.has(getText(tokens, unit.endIndex - 1)) ||
    /^(?:za|od)$/.test(getText(tokens, unit.endIndex));
  if (quantity === null && isPartOfName) return null;

  const { factor = 1, label = null, size } = unit.value;
  const hasThousands =
    isMetricAmount(unit.value) && factor === 1 && THOUSANDS_PATTERN.test(getText(tokens, index));
  const half = readHalfSuffix(tokens, unit.endIndex);
  const count = (quantity?.value ?? 1) * (hasThousands ? 1000 : 1) + half.value;
  return {
    amount: { quantity: count * factor, unit: unit.value.unit, portionLabel: label, size },
    hasQuantity: quantity !== null,
    endIndex: half.endIndex,
  };
}

function readMultipliedMeasure(tokens: readonly Token[], index: number): AmountReading | null {
  const hasLeadingSign = MULTIPLICATION_SIGNS.has(getText(tokens, index));
  if (hasLeadingSign && tokens[index + 1]?.kind !== 'number') return null;
  const first = readMeasure(tokens, index + Number(hasLeadingSign));
  if (first?.amount.unit !== null || !MULTIPLICATION_SIGNS.has(getText(tokens, first.endIndex))) {
    return first;
  }
  const second = readMeasure(tokens, first.endIndex + 1);
  if (second === null || second.amount.unit === null) {
    return { ...first, endIndex: first.endIndex + 1 };
  }
  const quantity = first.amount.quantity * second.amount.quantity;
  return { ...second, hasQuantity: true, amount: { ...second.amount, quantity } };
}

/** Reads the amount that starts at `tokens[index]`, such as "oko 200 g", "2 x 30g" or "pola čaše". */
export function readAmount(tokens: readonly Token[], index: number): AmountReading | null {
  const firstWord = getText(tokens, index);
  // "Jaje na oko 2 komada" does not contain the approximation "oko".
  const isApproximation =
    firstWord === '~' ||
    (APPROXIMATION_WORDS.has(firstWord) &&
      getText(tokens, index - 1) !== 'na' &&
      !isColloquialHalf(tokens, index));
  const reading = readMultipliedMeasure(tokens, index + Number(isApproximation));
  if (reading === null || !Number.isFinite(reading.amount.quantity)) return null;
  const hasOf = getText(tokens, reading.endIndex) === 'of';
  return { ...reading, endIndex: reading.endIndex + Number(hasOf) };
}

/** True when the tokens of a bare count include a multiplication sign: "x2" or "2x". */
export function hasMultiplicationSign(tokens: readonly Token[]): boolean {
  return tokens.some((token) => MULTIPLICATION_SIGNS.has(token.text));
}

export function isMetricAmount(amount: Pick<ParsedAmount, 'unit'>): boolean {
  return amount.unit === 'gram' || amount.unit === 'milliliter';
}
