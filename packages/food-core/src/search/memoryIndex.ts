import type { CatalogFood, Food } from '../food.ts';
import type { Stemmer } from '../text/stemming.ts';
import { createPostings, type TermProbe } from './candidates.ts';
import { calculateHistoryPoints } from './ranking.ts';
import { createSearchDocument, type SearchDocument } from './searchDocument.ts';
import { getTermKeys, type TermEntry } from './termKeys.ts';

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

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values === undefined) map.set(key, [value]);
  else values.push(value);
}

export function createMemoryIndex(
  foods: readonly (Food | CatalogFood)[],
  stemmer: Stemmer,
): MemoryIndex {
  const postingsByTerm = new Map<string, Posting[]>();
  for (const document of foods.map(createSearchDocument)) {
    createPostings(document).forEach((points, term) => {
      appendValue(postingsByTerm, term, { document, points });
    });
  }
  const terms = [...postingsByTerm.keys()];
  const entriesByKey = new Map<string, TermEntry[]>();
  for (const term of terms) {
    for (const key of getTermKeys(term, stemmer)) appendValue(entriesByKey, key, { key, term });
  }

  function findPostings({ firstTerm, lastTerm }: TermProbe): Posting[] {
    const probedTerms =
      firstTerm === lastTerm
        ? [firstTerm]
        : terms.filter((term) => term >= firstTerm && term <= lastTerm);
    return probedTerms.flatMap((term) => postingsByTerm.get(term) ?? []);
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
    findTermEntries: (keys) => keys.flatMap((key) => entriesByKey.get(key) ?? []),
    findCandidates,
  };
}
