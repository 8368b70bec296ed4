import { stemmer } from '@orama/stemmers/serbian';
import {
  createNameQueryFactory,
  foldLetters,
  getMatchQuality,
  getNormalizedWords,
  type QueryWord,
  type Token,
  tokenize,
} from '@tanjir/food-core';

/** Offsets in a name; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

const createNameQuery = createNameQueryFactory(stemmer);

function getMatchEnd(name: string, token: Token, word: QueryWord): number {
  if (!token.text.startsWith(word.text)) return token.end;
  // Folding changes the length: "Љ" is two letters and "dj" one.
  let end = token.start + 1;
  while (end < token.end && foldLetters(name.slice(token.start, end)).length < word.text.length) {
    end += 1;
  }
  return end;
}

/** Returns the parts of `name` to highlight: the typed prefix, or the whole word for other matches. */
export function findMatchRanges(name: string, foodText: string): MatchRange[] {
  const query = createNameQuery(name, foodText);
  return tokenize(name).flatMap((token) => {
    const ends = query
      .filter((word) => token.kind !== 'symbol' && getMatchQuality(word, token.text) > 0)
      .map((word) => getMatchEnd(name, token, word));
    return ends.length === 0 ? [] : [{ start: token.start, end: Math.max(...ends) }];
  });
}

/** True when `name` has every required word of `foodText`. Blank text matches every name. */
export function matchesName(name: string, foodText: string): boolean {
  const query = createNameQuery(name, foodText);
  if (query.length === 0) return name.includes(foodText.trim());
  const terms = getNormalizedWords(name);
  return query.every(
    (word) => word.isOptional || terms.some((term) => getMatchQuality(word, term) > 0),
  );
}
