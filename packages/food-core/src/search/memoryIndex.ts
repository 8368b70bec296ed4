import type { CatalogFood, Food } from '../food.ts';
import type { Stemmer } from '../text/stemming.ts';
import { calculatePostingPoints, getDocumentTerms, type TermProbe } from './candidates.ts';
import { appendValue } from './multimap.ts';
import { calculateHistoryPoints } from './ranking.ts';
import { createSearchDocument, type SearchDocument } from './searchDocument.ts';
import { getKeyInitial, getTermKeys, type TermEntry } from './termKeys.ts';

export interface CandidateRequest {
  probes: readonly TermProbe[];
  useCounts: ReadonlyMap<string, number>;
  limit: number;
}

/** The in-memory counterpart of the catalog database's term tables. */
export interface MemoryIndex {
  foodsById: ReadonlyMap<string, Food>;
  findTermEntries(keys: readonly string[]): TermEntry[];
  findCandidates(request: CandidateRequest): SearchDocument[];
}

interface Posting {
  document: SearchDocument;
  points: number;
}

function memoize<Value>(calculate: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? calculate(key);
    values.set(key, value);
    return value;
  };
}

/**
 * A lazy index calculates keys and postings on first use, one initial letter or term at a time, so a
 * user with many foods does not wait for all of them. Only an eager one finds a first-letter typo.
 */
export function createMemoryIndex(
  foods: readonly (Food | CatalogFood)[],
  stemmer: Stemmer,
  loading: 'lazy' | 'eager' = 'lazy',
): MemoryIndex {
  const getPartition = loading === 'lazy' ? getKeyInitial : (): string => '';
  const documentsByTerm = new Map<string, SearchDocument[]>();
  for (const document of foods.map(createSearchDocument)) {
    for (const term of getDocumentTerms(document)) appendValue(documentsByTerm, term, document);
  }
  const termsByPartition = new Map<string, string[]>();
  for (const term of documentsByTerm.keys())
    appendValue(termsByPartition, getPartition(term), term);

  const getDictionary = memoize((partition) => {
    const entriesByKey = new Map<string, TermEntry[]>();
    for (const term of termsByPartition.get(partition) ?? []) {
      for (const key of getTermKeys(term, stemmer)) appendValue(entriesByKey, key, { key, term });
    }
    return entriesByKey;
  });
  const getPostings = memoize((term): Posting[] =>
    (documentsByTerm.get(term) ?? []).map((document) => ({
      document,
      points: calculatePostingPoints(document, term),
    })),
  );

  if (loading === 'eager') {
    getDictionary('');
    for (const term of documentsByTerm.keys()) getPostings(term);
  }

  function findPostings({ firstTerm, lastTerm }: TermProbe): Posting[] {
    if (firstTerm === lastTerm) return getPostings(firstTerm);
    return (termsByPartition.get(getPartition(firstTerm)) ?? [])
      .filter((term) => term >= firstTerm && term <= lastTerm)
      .flatMap(getPostings);
  }

  function findCandidates({ probes, useCounts, limit }: CandidateRequest): SearchDocument[] {
    const wordPointsByDocument = new Map<SearchDocument, number[]>();
    for (const probe of probes) {
      for (const posting of findPostings(probe)) {
        const wordPoints = wordPointsByDocument.get(posting.document) ?? [];
        const points = probe.points + probe.weight * posting.points;
        wordPoints[probe.wordIndex] = Math.max(wordPoints[probe.wordIndex] ?? 0, points);
        wordPointsByDocument.set(posting.document, wordPoints);
      }
    }
    const candidates: Posting[] = [];
    wordPointsByDocument.forEach((wordPoints, document) => {
      const historyPoints = calculateHistoryPoints(useCounts.get(document.foodId) ?? 0);
      const points = wordPoints.reduce((sum, value) => sum + value, historyPoints);
      candidates.push({ document, points });
    });
    return candidates
      .sort((first, second) => second.points - first.points)
      .slice(0, limit)
      .map(({ document }) => document);
  }

  return {
    foodsById: new Map(foods.map((food) => [food.id, food])),
    findTermEntries: (keys) =>
      keys.flatMap((key) => getDictionary(getPartition(key)).get(key) ?? []),
    findCandidates,
  };
}
