import { stemmer } from '@orama/stemmers/serbian';
import {
  CONJUNCTIONS,
  getNormalizedWords,
  getPossibleStems,
  PREPOSITIONS,
} from '@tanjir/food-core';

import type { Product } from './product.js';

/**
 * Each prefix of a word, up to this length, is a lexeme of its own. A `:*` query would read every
 * match of each word before it intersects them, which is 3 to 4 times slower for frequent words.
 */
const MAX_PREFIX_LENGTH = 12;

const MAX_CACHED_WORD_COUNT = 50_000;
/** Product names repeat few words, so an import stems most of them only once. */
const lexemesByWord = new Map<string, string>();

export interface SearchQuery {
  /** A tsquery: every word matches as a prefix or by its stem. */
  prefixQuery: string;
  /** A tsquery: every word matches as a whole word, in any inflected form. */
  stemQuery: string;
}

// Normalized words hold only letters, digits and '.', so a lexeme needs no escaping.
function formatPrefixLexeme(prefix: string): string {
  return `'<${prefix}'`;
}

function getStemLexemes(word: string): string[] {
  return getPossibleStems(word, stemmer).map((stem) => `'=${stem}'`);
}

function formatWordLexemes(word: string): string {
  let lexemes = lexemesByWord.get(word);
  if (lexemes === undefined) {
    const prefixLexemes = Array.from(
      { length: Math.min(word.length, MAX_PREFIX_LENGTH) },
      (_, index) => formatPrefixLexeme(word.slice(0, index + 1)),
    );
    lexemes = [...getStemLexemes(word), ...prefixLexemes].join(' ');
    if (lexemesByWord.size === MAX_CACHED_WORD_COUNT) lexemesByWord.clear();
    lexemesByWord.set(word, lexemes);
  }
  return lexemes;
}

/** Returns the tsvector literal under which `product` is found. */
export function createSearchVector(product: Product): string {
  const words = getNormalizedWords([product.nameLocal, product.name, product.brand].join(' '));
  return [...new Set(words)].map(formatWordLexemes).join(' ');
}

function getMatchingLexemes(word: string): string[] {
  return [formatPrefixLexeme(word.slice(0, MAX_PREFIX_LENGTH)), ...getStemLexemes(word)];
}

function formatQuery(words: string[], getLexemes: (word: string) => string[]): string {
  return words.map((word) => `(${getLexemes(word).join(' | ')})`).join(' & ');
}

/** Returns null when `text` has no letter or digit. */
export function createSearchQuery(text: string): SearchQuery | null {
  // "jogurt sa jagodom" must find "Jogurt, jagoda", but a final "sa" can still become "salama".
  const words = getNormalizedWords(text).filter(
    (word, index, allWords) =>
      index === allWords.length - 1 || !(PREPOSITIONS.has(word) || CONJUNCTIONS.has(word)),
  );
  if (words.length === 0) return null;
  return {
    prefixQuery: formatQuery(words, getMatchingLexemes),
    stemQuery: formatQuery(words, getStemLexemes),
  };
}
