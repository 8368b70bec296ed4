import { getNormalizedWords } from '../text/normalizeText.ts';
import type { Stemmer } from '../text/stemming.ts';
import { createQuery, type Query } from './query.ts';
import { getTypedWords, type TypedWord } from './queryWords.ts';
import { getTermKeys } from './termKeys.ts';

const MAX_CACHED_TERM_COUNT = 2000;

/** Returns a function that matches typed text to the words of one name, without an index. */
export function createNameQueryFactory(stemmer: Stemmer): (name: string, text: string) => Query {
  // A list calls this once per row with the same text, and its rows persist between keystrokes.
  const keysByTerm = new Map<string, string[]>();
  let lastText = '';
  let typedWords: TypedWord[] = [];

  return (name, text) => {
    if (text !== lastText) typedWords = getTypedWords(text, { stemmer, isPrefixAllowed: true });
    lastText = text;
    if (keysByTerm.size > MAX_CACHED_TERM_COUNT) keysByTerm.clear();
    const entries = getNormalizedWords(name).flatMap((term) => {
      const keys = keysByTerm.get(term) ?? getTermKeys(term, stemmer);
      keysByTerm.set(term, keys);
      return keys.map((key) => ({ key, term }));
    });
    return createQuery(typedWords, entries);
  };
}
