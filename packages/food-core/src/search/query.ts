import { calculateEditDistances } from '../text/editDistance.ts';
import { simplifySpelling } from '../text/spelling.ts';
import { isLikelyTypo, removeFinalVowel } from '../text/typos.ts';
import { appendValue } from './multimap.ts';
import type { TypedWord } from './queryWords.ts';
import type { TermEntry } from './termKeys.ts';

/** How well a term matches a query word, from 0 to 1. */
export const MATCH_QUALITY = {
  exact: 1,
  inflected: 0.93,
  joined: 0.93,
  synonym: 0.88,
  shortestPrefix: 0.78,
  longestPrefix: 0.92,
  oneTypo: 0.75,
  inflectedWithTypo: 0.71,
  derived: 0.7,
  unlikelyTypo: 0.69,
  prefixWithTypo: 0.66,
  twoTypos: 0.62,
} as const;

export interface QueryWord extends Pick<
  TypedWord,
  'text' | 'isOptional' | 'isNegated' | 'isComplement' | 'isPrefixAllowed'
> {
  /** Match quality by term. Terms that only start with `text` are not listed. */
  termQualities: Map<string, number>;
}

export type Query = readonly QueryWord[];

type Dictionary = ReadonlyMap<string, string[]>;

const MIN_NUMBER_CLOSENESS = 0.85;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const MIN_LENGTH_FOR_PREFIX_TYPO = 5;
const MIN_DERIVATION_STEM_LENGTH = 5;
const MAX_DERIVATION_SUFFIX_LENGTH = 4;
const UNLIKELY_TYPO_PENALTY = MATCH_QUALITY.oneTypo - MATCH_QUALITY.unlikelyTypo;

function findTerms(dictionary: Dictionary, keys: readonly string[]): Set<string> {
  return new Set(keys.flatMap((key) => dictionary.get(key) ?? []));
}

function addTerms(word: QueryWord, terms: Iterable<string>, quality: number): void {
  for (const term of terms) {
    const termQuality = term === word.text ? MATCH_QUALITY.exact : quality;
    if (termQuality > (word.termQualities.get(term) ?? 0))
      word.termQualities.set(term, termQuality);
  }
}

function createQueryWord(typedWord: TypedWord, text: string): QueryWord {
  const { isOptional, isNegated, isComplement, isPrefixAllowed } = typedWord;
  return { text, isOptional, isNegated, isComplement, isPrefixAllowed, termQualities: new Map() };
}

/** A different final vowel is a case ending, not a second typo: jogrta and jogurt. */
function isTypoWithCaseEnding(spelling: string, termSpelling: string): boolean {
  return (
    calculateEditDistances(removeFinalVowel(spelling), removeFinalVowel(termSpelling)).toWord <= 1
  );
}

function calculateSpellingQuality(word: TypedWord, spelling: string, termSpelling: string): number {
  const { toWord, toPrefix } = calculateEditDistances(spelling, termSpelling);
  const penalty = isLikelyTypo(spelling, termSpelling) ? 0 : UNLIKELY_TYPO_PENALTY;
  if (word.isPrefixAllowed && toPrefix === 0) return MATCH_QUALITY.shortestPrefix;
  if (toWord <= 1) return MATCH_QUALITY.oneTypo - penalty;
  if (word.text.length < MIN_LENGTH_FOR_PREFIX_TYPO) return 0;
  if (toWord === 2 && isTypoWithCaseEnding(spelling, termSpelling)) {
    return MATCH_QUALITY.inflectedWithTypo - penalty;
  }
  if (word.isPrefixAllowed && toPrefix === 1) return MATCH_QUALITY.prefixWithTypo - penalty;
  return toWord === 2 && word.text.length >= MIN_LENGTH_FOR_TWO_TYPOS
    ? MATCH_QUALITY.twoTypos - penalty
    : 0;
}

function calculateTypoQuality(word: TypedWord, term: string): number {
  const quality = calculateSpellingQuality(word, word.text, term);
  const [spelling = '', termSpelling = ''] = [word.text, term].map(simplifySpelling);
  if (spelling === word.text && termSpelling === term) return quality;
  return Math.max(quality, calculateSpellingQuality(word, spelling, termSpelling));
}

/** True for an adjective made from the word: čokolada and čokoladni. */
function isDerivedTerm(word: TypedWord, term: string): boolean {
  const stem = word.stems[0] ?? word.text;
  return (
    stem.length >= MIN_DERIVATION_STEM_LENGTH &&
    term.startsWith(stem) &&
    term.length - stem.length <= MAX_DERIVATION_SUFFIX_LENGTH &&
    /^(?:n|sk|in|ov|ev)/.test(term.slice(stem.length))
  );
}

function splitWord(typedWord: TypedWord, dictionary: Dictionary): QueryWord[] | null {
  const parts = typedWord.splits.find(
    ([left, right]) => dictionary.get(left)?.includes(left) === true && dictionary.has(right),
  );
  if (parts === undefined) return null;
  return parts.map((part) => {
    const word = createQueryWord(typedWord, part);
    addTerms(word, findTerms(dictionary, [part]), MATCH_QUALITY.inflected);
    return word;
  });
}

function matchWord(typedWord: TypedWord, joinedTerms: Set<string>, dictionary: Dictionary): Query {
  const word = createQueryWord(typedWord, typedWord.text);
  const ownKeys = [typedWord.text, ...typedWord.stems];
  addTerms(word, findTerms(dictionary, ownKeys), MATCH_QUALITY.inflected);
  addTerms(word, findTerms(dictionary, typedWord.synonymStems), MATCH_QUALITY.synonym);
  addTerms(word, joinedTerms, MATCH_QUALITY.joined);
  // Vanilice and pečenica are foods of their own, so only an unknown word is a diminutive.
  if (word.termQualities.size === 0 && !typedWord.isOptional) {
    addTerms(word, findTerms(dictionary, typedWord.diminutiveBases), MATCH_QUALITY.synonym);
  }
  const isDescriptiveWord = typedWord.isOptional && !typedWord.isNegated;
  const isKnownWord = word.termQualities.size > 0 || isDescriptiveWord;
  const isTerm = word.termQualities.has(word.text);

  for (const term of findTerms(dictionary, typedWord.typoKeys)) {
    if (isDerivedTerm(typedWord, term)) addTerms(word, [term], MATCH_QUALITY.derived);
    if (isDescriptiveWord || isTerm) continue;
    // A typo can look like a form of another word: "grčka salta" has the stem of salt.
    const maxQuality = isKnownWord ? MATCH_QUALITY.twoTypos : 1;
    addTerms(word, [term], Math.min(maxQuality, calculateTypoQuality(typedWord, term)));
  }
  const hasCloseTerm = Math.max(...word.termQualities.values()) >= MATCH_QUALITY.prefixWithTypo;
  return isKnownWord || hasCloseTerm ? [word] : (splitWord(typedWord, dictionary) ?? [word]);
}

/** Matches `typedWords` to terms. `entries` are the dictionary rows for their lookup keys. */
export function createQuery(
  typedWords: readonly TypedWord[],
  entries: readonly TermEntry[],
): Query {
  const dictionary = new Map<string, string[]>();
  for (const { key, term } of entries) appendValue(dictionary, key, term);

  return typedWords.flatMap((typedWord, index) => {
    const joinedStems = [...typedWord.joinedStems, ...(typedWords[index - 1]?.joinedStems ?? [])];
    const joinedTerms = findTerms(dictionary, joinedStems);
    return matchWord(typedWord, joinedTerms, dictionary);
  });
}

/** "Mleko 1,6" is closer to 1,5% than to 2%. */
function calculateNumberQuality(word: QueryWord, term: string): number {
  if (!word.text.includes('.')) return 0;
  const ratio = Number(word.text) / Number(term);
  const closeness = Math.min(ratio, 1 / ratio);
  return closeness >= MIN_NUMBER_CLOSENESS ? MATCH_QUALITY.shortestPrefix * closeness ** 4 : 0;
}

/** Returns 0 when `term` does not match `word`. */
export function getMatchQuality(word: QueryWord, term: string): number {
  const quality =
    word.termQualities.get(term) ?? (word.isOptional ? calculateNumberQuality(word, term) : 0);
  if (!word.isPrefixAllowed || !term.startsWith(word.text)) return quality;
  const { shortestPrefix, longestPrefix } = MATCH_QUALITY;
  const typedShare = word.text.length / term.length;
  return Math.max(quality, shortestPrefix + (longestPrefix - shortestPrefix) * typedShare ** 2);
}
