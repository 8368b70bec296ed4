import { matchDocument, type NameMatch } from './nameMatch.ts';
import { MATCH_QUALITY, type Query } from './query.ts';
import type { SearchDocument } from './searchDocument.ts';

/** `score` includes the food's prior and the user's history. */
export interface RankedFood extends NameMatch {
  document: SearchDocument;
}

const HISTORY_POINTS = { firstUse: 16, perDoubling: 8, max: 42 };
/** A doubtful match is noise when it scores this far below the best food. */
const MAX_SCORE_GAPS = { missingWord: 60, typo: 40 };
const PREFIX_OF_WORD_PENALTY = 30;

function compareScores(first: RankedFood, second: RankedFood): number {
  return second.score - first.score;
}

export function calculateHistoryPoints(useCount: number): number {
  if (useCount < 1) return 0;
  const { firstUse, perDoubling, max } = HISTORY_POINTS;
  return Math.min(max, firstUse + perDoubling * Math.log2(useCount));
}

function getMaxScoreGap(food: RankedFood, bestFood: RankedFood): number {
  if (food.missingWords.length > 0) return MAX_SCORE_GAPS.missingWord;
  const needsTypo = food.lowestQuality <= MATCH_QUALITY.oneTypo;
  return needsTypo && bestFood.lowestQuality > MATCH_QUALITY.oneTypo
    ? MAX_SCORE_GAPS.typo
    : Infinity;
}

/** Returns the matching `documents`, best first. `useCounts` maps a food ID to its recent uses. */
export function rankDocuments(
  query: Query,
  documents: readonly SearchDocument[],
  useCounts: ReadonlyMap<string, number>,
): RankedFood[] {
  const rankedFoods: RankedFood[] = [];
  for (const document of documents) {
    const match = matchDocument(query, document);
    if (match === null) continue;
    const historyPoints = calculateHistoryPoints(useCounts.get(document.foodId) ?? 0);
    const score = match.score + document.prior + historyPoints;
    rankedFoods.push(Object.assign(match, { document, score }));
  }
  const [bestFood] = rankedFoods.sort(compareScores);
  if (bestFood === undefined) return [];
  // Once "sir" is known to be a whole word, every cheese goes before sirće and sirup.
  if (bestFood.lowestQuality === MATCH_QUALITY.exact) {
    for (const food of rankedFoods) food.score -= food.isPrefixMatch ? PREFIX_OF_WORD_PENALTY : 0;
    rankedFoods.sort(compareScores);
  }
  return rankedFoods.filter(
    (food) => bestFood.score - food.score <= getMaxScoreGap(food, bestFood),
  );
}
