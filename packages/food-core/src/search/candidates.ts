import { MATCH_QUALITY, type Query, type QueryWord } from './query.ts';
import { getWordWeight, matchDocument } from './ranking.ts';
import type { SearchDocument } from './searchDocument.ts';

/**
 * An inclusive range of terms that match one query word. An index preselects candidates by
 * summing, over the query words, the best `points + weight * posting points` of each food.
 */
export interface TermProbe {
  wordIndex: number;
  firstTerm: string;
  lastTerm: string;
  points: number;
  weight: number;
}

/** Sorts after every letter that a term can contain, in UTF-8 and in UTF-16. */
const LAST_CHARACTER = '\uffff';
const POINTS_PER_QUALITY = 100;

export function createTermProbes(query: Query): TermProbe[] {
  return query.flatMap((word, wordIndex) => {
    const weight = getWordWeight(word);
    const createProbe = (firstTerm: string, lastTerm: string, quality: number): TermProbe => {
      const points = Math.round(weight * quality * POINTS_PER_QUALITY);
      return { wordIndex, firstTerm, lastTerm, points, weight };
    };
    const probes = [...word.termQualities].map(([term, quality]) =>
      createProbe(term, term, quality),
    );
    if (word.isPrefixAllowed) {
      probes.push(createProbe(word.text, word.text + LAST_CHARACTER, MATCH_QUALITY.shortestPrefix));
    }
    return probes;
  });
}

/** Returns, for each term of `document`, the food's score in a search for that term alone. */
export function createPostings(document: SearchDocument): Map<string, number> {
  const terms = [...document.phrases.flatMap((phrase) => phrase.terms), ...document.brandTerms];
  const postings = new Map<string, number>();
  for (const term of new Set(terms)) {
    const word: QueryWord = {
      text: term,
      isOptional: false,
      isNegated: false,
      isComplement: false,
      isPrefixAllowed: true,
      // An empty map scores the term as a prefix, which prefers the displayed name.
      termQualities: new Map(),
    };
    const score = matchDocument([word], document)?.score ?? 0;
    postings.set(term, Math.round(score + document.prior));
  }
  return postings;
}
