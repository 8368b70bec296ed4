import {
  createWordSet,
  isFunctionWord,
  isUnitWord,
  PREPOSITIONS,
  readAmount,
  type Token,
  tokenize,
  trimSymbols,
} from '@tanjir/food-core';
import {
  FILLER_WORDS,
  isModifier,
  OCCASION_NAME_PATTERN,
  OCCASION_WORDS,
  TIME_WORDS,
  VAGUE_AMOUNT_WORDS,
} from './text-vocabulary.js';

/** The tokens between two separators. */
export interface Segment {
  tokens: Token[];
  /** True for text in parentheses. */
  isNote: boolean;
  startsLine: boolean;
}

const SEPARATORS: ReadonlySet<string> = new Set([...',;+:=|!?•·/\n.']);
const ALTERNATIVE_WORDS = createWordSet('ili or');
const COMPARATIVE_WORDS = createWordSet('malo više manje ako treba so more less');
const ARTICLES = createWordSet('a an the');
/** Beside one of these, "so" is salt. */
const SALT_CONTEXT_PATTERN = /^(?:biber|papar|ulje|morska|kuhinjska|himalajska|zacinska)$/;
const MAX_ABBREVIATION_LENGTH = 3;

function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Returns the token count of a time of day ("8:30", "14h") or of a list number ("1."). */
function measureNumericFiller(tokens: readonly Token[], index: number): number {
  if (tokens[index]?.kind !== 'number') return 0;
  const nextText = getText(tokens, index + 1);
  const hasMinutes = nextText === ':' && tokens[index + 2]?.start === tokens[index + 1]?.end;
  const length = hasMinutes && /^\d\d$/.test(getText(tokens, index + 2)) ? 3 : 1;
  if (TIME_WORDS.has(getText(tokens, index + length))) return length + 1;
  if (length > 1) return length;
  const startsLine = index === 0 || getText(tokens, index - 1) === '\n';
  return startsLine && (nextText === '.' || nextText === ')') ? 2 : 0;
}

function measureVagueAmount(tokens: readonly Token[], index: number): number {
  if (!VAGUE_AMOUNT_WORDS.has(getText(tokens, index))) return 0;
  const length = isUnitWord(getText(tokens, index + 1)) ? 2 : 1;
  return length + Number(getText(tokens, index + length) === 'of');
}

/** Returns how many tokens from `index` are filler, or 0. */
function measureFiller(tokens: readonly Token[], index: number): number {
  const word = getText(tokens, index);
  if (FILLER_WORDS.has(word)) return 1;
  if (OCCASION_WORDS.has(word)) {
    const pairs = [
      `${getText(tokens, index - 1)} ${word}`,
      `${word} ${getText(tokens, index + 1)}`,
    ];
    return pairs.some((pair) => OCCASION_NAME_PATTERN.test(pair)) ? 0 : 1;
  }
  // "Na kocke" and "na listiće" say how a food is cut.
  if (word === 'na' && isUnitWord(getText(tokens, index + 1))) return 2;
  if (PREPOSITIONS.has(word) || ARTICLES.has(word) || word === 'at' || word === 'oko') {
    const length =
      word === 'oko' ? measureNumericFiller(tokens, index + 1) : measureFiller(tokens, index + 1);
    return length > 0 ? length + 1 : 0;
  }
  return measureNumericFiller(tokens, index) || measureVagueAmount(tokens, index);
}

function isSeparator(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  if (text !== '.') return SEPARATORS.has(text);
  // "200 gr. sira" and "2,8% m.m." continue after the point.
  const previousWord = getText(tokens, index - 1);
  return previousWord.length > (isUnitWord(previousWord) ? MAX_ABBREVIATION_LENGTH : 1);
}

/** Returns the token count of "ili više", or of an alternative up to the end of its segment. */
function measureAlternative(tokens: readonly Token[], index: number): number {
  if (!ALTERNATIVE_WORDS.has(getText(tokens, index))) return 0;
  const isComparative = COMPARATIVE_WORDS.has(getText(tokens, index + 1));
  const length = tokens.slice(index + 1).findIndex(({ text }, offset) => {
    if (isComparative) return !COMPARATIVE_WORDS.has(text);
    return /^(?:[()]|i|and)$/.test(text) || isSeparator(tokens, index + 1 + offset);
  });
  return length === -1 ? tokens.length - index : length + 1;
}

/** Makes "3 u 1" one word, since it names a food without any letters but a preposition. */
function joinInstantCoffeeName(tokens: Token[]): Token[] {
  const getTriple = (index: number): string =>
    [0, 1, 2].map((offset) => getText(tokens, index + offset)).join(' ');
  const startsName = (index: number): boolean => /^[23] (?:u|in) 1$/.test(getTriple(index));
  return tokens.flatMap((token, index): Token[] => {
    if (startsName(index - 1) || startsName(index - 2)) return [];
    if (!startsName(index)) return [token];
    return [
      { ...token, kind: 'word', text: getTriple(index), end: tokens[index + 2]?.end ?? token.end },
    ];
  });
}

/** Reads the Macedonian "kafe so mleko" and "kafa sa malo mleka" as "kafa sa mlekom". */
function normalizeWithPhrases(tokens: Token[]): Token[] {
  const isNoun = (index: number): boolean => {
    const word = getText(tokens, index);
    return (
      tokens[index]?.kind === 'word' &&
      !isFunctionWord(word) &&
      !isModifier(word) &&
      !isUnitWord(word) &&
      !SALT_CONTEXT_PATTERN.test(word)
    );
  };
  return tokens.flatMap((token, index): Token[] => {
    if (token.text === 'so' && isNoun(index - 1) && isNoun(index + 1))
      return [{ ...token, text: 'sa' }];
    const isSmallAddition = /^sa? malo$/.test(`${getText(tokens, index - 1)} ${token.text}`);
    return isSmallAddition ? [] : [token];
  });
}

/** Splits `text` at punctuation, parentheses and filler, and removes the filler. */
export function splitSegments(text: string): Segment[] {
  const tokens = normalizeWithPhrases(joinInstantCoffeeName(tokenize(text)));
  let segment: Segment = { tokens: [], isNote: false, startsLine: true };
  const segments = [segment];
  const startSegment = (isNote: boolean, startsLine: boolean): void => {
    segment = { tokens: [], isNote, startsLine };
    segments.push(segment);
  };

  for (let index = 0; index < tokens.length;) {
    const symbol = getText(tokens, index);
    const fillerLength = measureFiller(tokens, index);
    const amount = fillerLength === 0 ? readAmount(tokens, index) : null;
    const alternativeLength = measureAlternative(tokens, index);
    let length = 1;
    if (amount !== null) {
      // An amount keeps its slash, its "ili" and a size word after it: "1/2", "jedno malo jaje".
      length =
        amount.endIndex - index + Number(amount.amount.unit === null && !!amount.amount.size);
      segment.tokens.push(...tokens.slice(index, index + length));
    } else if (alternativeLength > 0) {
      length = alternativeLength;
    } else if (symbol === '(' || symbol === ')' || symbol === '\n') {
      startSegment(symbol === '(', symbol === '\n');
    } else if (fillerLength > 0 || (isSeparator(tokens, index) && !segment.isNote)) {
      length = Math.max(1, fillerLength);
      if (!segment.isNote) startSegment(false, segment.startsLine && segment.tokens.length === 0);
    } else if (symbol !== '.') {
      segment.tokens.push(...tokens.slice(index, index + 1));
    }
    index += length;
  }
  return segments.filter((candidate) => hasContent(candidate.tokens));
}

function hasContent(tokens: readonly Token[]): boolean {
  return trimSymbols(tokens).some((token) => token.kind !== 'symbol');
}
