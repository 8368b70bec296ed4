import { foldLetters, getNormalizedWords } from './normalizeText.ts';

/** The Snowball stemmer for Serbian, which callers import from `@orama/stemmers/serbian`. */
export type Stemmer = (word: string) => string;

/** Returns the stem that the inflected forms of the normalized `word` share. */
export function getStem(word: string, stemmer: Stemmer): string {
  return foldLetters(stemmer(word));
}

/** Returns one stem for each normalized word of `text`. */
export function getNormalizedStems(text: string, stemmer: Stemmer): string[] {
  return getNormalizedWords(text).map((word) => getStem(word, stemmer));
}
