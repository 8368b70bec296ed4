import { MATCH_QUALITY, type Query, type QueryWord } from './query.ts';
import { getWordWeight, matchDocument } from './nameMatch.ts';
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
/** Stands in for the ranking's lower quality of a prefix that is not in the Serbian name. */
const HIDDEN_TERM_PENALTY = 15;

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

export function getDocumentTerms(document: SearchDocument): Set<string> {
  return new Set([...document.phrases.flatMap((phrase) => phrase.terms), ...document.brandTerms]);
}

/** Returns the food's score in a search for `term` alone. */
export function calculatePostingPoints(document: SearchDocument, term: string): number {
  const word: QueryWord = {
    text: term,
    isOptional: false,
    isNegated: false,
    isComplement: false,
    isPrefixAllowed: false,
    termQualities: new Map([[term, MATCH_QUALITY.exact]]),
  };
  const isHidden = document.phrases[0]?.terms.includes(term) !== true;
  const score = matchDocument([word], document)?.score ?? 0;
  return Math.round(score + document.prior - (isHidden ? HIDDEN_TERM_PENALTY : 0));
}
