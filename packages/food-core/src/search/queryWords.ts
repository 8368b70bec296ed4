import { getNormalizedWords, isNumberWord } from '../text/normalizeText.ts';
import { getDiminutiveBases, getPossibleStems, type Stemmer } from '../text/stemming.ts';
import { removeFinalVowel } from '../text/typos.ts';
import {
  CONJUNCTIONS,
  extendsNegation,
  isDescriptor,
  isFunctionWord,
  NEGATIONS,
  PREPOSITIONS,
} from '../text/wordClasses.ts';
import { getSynonymStems } from './synonyms.ts';
import { getTypoKeys } from './termKeys.ts';

/** A word of the query, with the dictionary keys that can lead to its terms. */
export interface TypedWord {
  text: string;
  /** A food that lacks an optional word still matches the whole query. */
  isOptional: boolean;
  isNegated: boolean;
  /** True after a preposition: sirom in "burek sa sirom". */
  isComplement: boolean;
  /** True when the word can be the beginning of a longer term. */
  isPrefixAllowed: boolean;
  stems: string[];
  synonymStems: string[];
  diminutiveBases: string[];
  typoKeys: string[];
  /** Stems of this word joined with the next one: "pom frit". */
  joinedStems: string[];
  /** Ways to read the word as two: "kokakola". */
  splits: [string, string][];
}

export interface QueryOptions {
  stemmer: Stemmer;
  /** True for type-ahead, false for finished text. */
  isPrefixAllowed: boolean;
}

const MAX_WORD_COUNT = 10;
const MAX_WORD_LENGTH = 30;
const MIN_SPLIT_PART_LENGTH = 3;

function getSplits(word: string): [string, string][] {
  const splits: [string, string][] = [];
  if (isNumberWord(word)) return splits;
  for (let index = MIN_SPLIT_PART_LENGTH; index <= word.length - MIN_SPLIT_PART_LENGTH; index++) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}

/** The typo keys of a short word include its case ending, so "mlkea" also needs those of "mlkeo". */
function getCaseVariants(word: string): string[] {
  const base = removeFinalVowel(word);
  return base === word ? [word] : [word, base, `${base}a`, `${base}o`];
}

/** Joined to "so" (salt), a word looks like its English plural: "biber so" and "bibers". */
function canJoin(nextWord: string): boolean {
  return !isFunctionWord(nextWord) && nextWord !== 'so';
}

function isOptionalWord(word: string, isUnfinished: boolean): boolean {
  const isInitial = word.length === 1 && !isUnfinished;
  return isInitial || isNumberWord(word) || isDescriptor(word) || isFunctionWord(word);
}

export function getTypedWords(foodText: string, options: QueryOptions): TypedWord[] {
  const { stemmer, isPrefixAllowed } = options;
  const words = getNormalizedWords(foodText)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
  const typedWords: TypedWord[] = [];
  let isNegated = false;
  let isComplement = false;

  words.forEach((text, index) => {
    const nextWord = words[index + 1];
    const isUnfinished = isPrefixAllowed && nextWord === undefined;
    // While the user types, a final "sa" can still become "salata".
    if (isFunctionWord(text) && !isUnfinished) {
      // "Bez šećera i mleka" negates both.
      const repeatsNegation =
        CONJUNCTIONS.has(text) && typedWords[typedWords.length - 1]?.isNegated === true;
      isNegated = NEGATIONS.has(text) || repeatsNegation;
      isComplement ||= PREPOSITIONS.has(text) && typedWords.length > 0;
      return;
    }
    const stems = getPossibleStems(text, stemmer);
    typedWords.push({
      text,
      isOptional: isNegated || isOptionalWord(text, isUnfinished),
      isNegated,
      isComplement,
      isPrefixAllowed: isNumberWord(text)
        ? isUnfinished && !foodText.includes('%')
        : isPrefixAllowed,
      stems,
      synonymStems: getSynonymStems(stems, stemmer),
      diminutiveBases: getDiminutiveBases(text),
      typoKeys: (isPrefixAllowed ? [text] : getCaseVariants(text)).flatMap(getTypoKeys),
      joinedStems:
        nextWord === undefined || !canJoin(nextWord)
          ? []
          : getPossibleStems(text + nextWord, stemmer),
      splits: getSplits(text),
    });
    isNegated &&= extendsNegation(text);
  });

  const hasRequiredWord = typedWords.some((word) => !word.isOptional);
  return hasRequiredWord ? typedWords : typedWords.map((word) => ({ ...word, isOptional: false }));
}

/** Returns the term dictionary keys that `createQuery` needs for `typedWords`. */
export function getLookupKeys(typedWords: readonly TypedWord[]): string[] {
  const keys = typedWords.flatMap((word) => [
    word.text,
    ...word.stems,
    ...word.synonymStems,
    ...word.diminutiveBases,
    ...word.typoKeys,
    ...word.joinedStems,
    ...word.splits.flat(),
  ]);
  return [...new Set(keys)];
}
