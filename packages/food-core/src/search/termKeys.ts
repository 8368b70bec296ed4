import { isNumberWord } from '../text/normalizeText.ts';
import { simplifySpelling } from '../text/spelling.ts';
import { getPossibleStems, type Stemmer } from '../text/stemming.ts';

/** A row of the term dictionary: `key` is one of `getTermKeys(term)`. */
export interface TermEntry {
  key: string;
  term: string;
}

const MIN_TYPO_WORD_LENGTH = 4;
/** Only this many leading letters are indexed, so a typo is also found in an unfinished word. */
const TYPO_PREFIX_LENGTH = 6;
const TYPO_KEY_MARKER = '~';

/**
 * Returns the symmetric-delete keys of `word`: its leading letters, whole and with each one removed.
 * Two words that differ by one edit in those letters share a key.
 */
export function getTypoKeys(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH || isNumberWord(word)) return [];
  // A typo can trigger a spelling rule, so the word as written has keys too.
  const spellings = [word, simplifySpelling(word)];
  const keys: string[] = [];
  for (const prefix of new Set(spellings.map((text) => text.slice(0, TYPO_PREFIX_LENGTH)))) {
    keys.push(TYPO_KEY_MARKER + prefix);
    for (let index = 0; index < prefix.length; index++) {
      keys.push(TYPO_KEY_MARKER + prefix.slice(0, index) + prefix.slice(index + 1));
    }
  }
  return keys;
}

/** Returns every key under which the term dictionary lists `term`. */
export function getTermKeys(term: string, stemmer: Stemmer): string[] {
  return [...new Set([term, ...getPossibleStems(term, stemmer), ...getTypoKeys(term)])];
}

/** Letters that `simplifySpelling` can change at the start of a word. */
const INITIAL_REPLACEMENTS: Record<string, string> = { w: 'v', x: 'k', y: 'i' };

/** Returns the first letter that a term shares with its stems and its undeleted typo key. */
export function getKeyInitial(key: string): string {
  const initial = key.charAt(key.startsWith(TYPO_KEY_MARKER) ? 1 : 0);
  return INITIAL_REPLACEMENTS[initial] ?? initial;
}
