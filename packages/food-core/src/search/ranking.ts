import { getMatchQuality, MATCH_QUALITY, type Query, type QueryWord } from './query.ts';
import type { Phrase, SearchDocument, TermRole } from './searchDocument.ts';

/** How the best name of a food matches the query. */
export interface NameMatch {
  score: number;
  /** Required query words that the food lacks. */
  missingWords: QueryWord[];
  /** The lowest quality among the matched required words. */
  lowestQuality: number;
  /** Share of the name that the query mentions, from 0 to 1. */
  nameCoverage: number;
  /** False when the query names only an ingredient, qualifier or brand of the food. */
  isHeadMatched: boolean;
  /** True when the optional words are matched too. */
  hasEveryWord: boolean;
  /** True for "bez šećera" against "sa šećerom", and the reverse. */
  isContradicted: boolean;
}

export interface RankedFood extends NameMatch {
  document: SearchDocument;
}

const POINTS = {
  queryCoverage: 100,
  nameCoverage: 40,
  sameFirstWord: 6,
  localName: 2,
  missingHead: -18,
  missingWord: -20,
  contradiction: -45,
  firstUse: 12,
  perUseDoubling: 5,
  maxHistory: 32,
};
const ROLE_WEIGHTS: Record<TermRole, number> = {
  head: 1,
  complement: 0.9,
  negated: 0.6,
  qualifier: 0.35,
  detail: 0.1,
};
const OPTIONAL_WORD_WEIGHT = 0.35;
/** For a word found in another name of the food than the one being scored. */
const OTHER_NAME_FACTOR = 0.8;
/** An unfinished word more probably starts the displayed name than a hidden one. */
const HIDDEN_PREFIX_FACTOR = 0.9;
/** For "sa sirom" against a name in which sir is the head. */
const ROLE_MISMATCH_FACTOR = 0.9;
/** Results further than this below the best one are noise. */
const MAX_SCORE_GAP = 75;

interface TermMatch {
  quality: number;
  termIndex: number;
  /** True when one side has the term after "bez" and the other does not. */
  isContradicted: boolean;
}

export function getWordWeight(word: QueryWord): number {
  return word.isOptional ? OPTIONAL_WORD_WEIGHT : 1;
}

function findBestTerm(word: QueryWord, phrase: Phrase): TermMatch {
  const match = { quality: 0, termIndex: -1, isContradicted: false };
  for (let termIndex = 0; termIndex < phrase.terms.length; termIndex++) {
    const term = phrase.terms[termIndex] ?? '';
    let quality = getMatchQuality(word, term);
    if (quality === 0) continue;
    const role = phrase.roles[termIndex];
    if (word.isNegated !== (role === 'negated')) {
      match.isContradicted ||= quality >= MATCH_QUALITY.synonym && word.termQualities.has(term);
      continue;
    }
    if (!phrase.isLocalName && !word.termQualities.has(term)) quality *= HIDDEN_PREFIX_FACTOR;
    if (word.isComplement && role === 'head') quality *= ROLE_MISMATCH_FACTOR;
    if (quality > match.quality) Object.assign(match, { quality, termIndex });
  }
  return match;
}

/** `fallbackQualities` holds each query word's quality in the food's other names and its brand. */
function scorePhrase(
  phrase: Phrase,
  wordMatches: readonly (TermMatch & { word: QueryWord })[],
  fallbackQualities: readonly number[],
): NameMatch {
  const match: NameMatch = {
    score: phrase.isLocalName ? POINTS.localName : 0,
    missingWords: [],
    lowestQuality: 1,
    nameCoverage: 0,
    isHeadMatched: false,
    hasEveryWord: true,
    isContradicted: false,
  };
  let weightSum = 0;
  let qualitySum = 0;
  wordMatches.forEach(({ word, quality: phraseQuality, termIndex, isContradicted }, wordIndex) => {
    const quality = phraseQuality > 0 ? phraseQuality : (fallbackQualities[wordIndex] ?? 0);
    weightSum += getWordWeight(word);
    qualitySum += getWordWeight(word) * quality;
    match.isContradicted ||= isContradicted && phraseQuality === 0;
    match.hasEveryWord &&= quality > 0;
    if (wordIndex === 0 && termIndex === 0) match.score += POINTS.sameFirstWord;
    if (word.isOptional) return;
    if (quality === 0) match.missingWords.push(word);
    else match.lowestQuality = Math.min(match.lowestQuality, quality);
    match.isHeadMatched ||= phrase.roles[termIndex] === 'head' && !word.isComplement;
  });

  let nameWeight = 0;
  let matchedWeight = 0;
  phrase.roles.forEach((role, termIndex) => {
    nameWeight += ROLE_WEIGHTS[role];
    const isMatched = wordMatches.some((wordMatch) => wordMatch.termIndex === termIndex);
    if (isMatched) matchedWeight += ROLE_WEIGHTS[role];
  });
  match.nameCoverage = nameWeight === 0 ? 0 : matchedWeight / nameWeight;
  match.score +=
    (POINTS.queryCoverage * qualitySum) / weightSum +
    POINTS.nameCoverage * match.nameCoverage +
    POINTS.missingWord * match.missingWords.length +
    (match.isContradicted ? POINTS.contradiction : 0) +
    (match.isHeadMatched ? 0 : POINTS.missingHead);
  return match;
}

/** Returns null when the food has fewer than half of the required words of `query`. */
export function matchDocument(query: Query, document: SearchDocument): NameMatch | null {
  const fallbackQualities = query.map((word) =>
    document.brandTerms.reduce((best, term) => Math.max(best, getMatchQuality(word, term)), 0),
  );
  const matchesByPhrase = document.phrases.map((phrase) =>
    query.map((word, wordIndex) => {
      const { quality, termIndex, isContradicted } = findBestTerm(word, phrase);
      const fallbackQuality = fallbackQualities[wordIndex] ?? 0;
      fallbackQualities[wordIndex] = Math.max(fallbackQuality, quality * OTHER_NAME_FACTOR);
      return { word, quality, termIndex, isContradicted };
    }),
  );

  let bestMatch: NameMatch | null = null;
  for (const [index, phrase] of document.phrases.entries()) {
    const wordMatches = matchesByPhrase[index] ?? [];
    if (index > 0 && wordMatches.every(({ quality }) => quality === 0)) continue;
    const match = scorePhrase(phrase, wordMatches, fallbackQualities);
    if (bestMatch === null || match.score > bestMatch.score) bestMatch = match;
  }
  const requiredCount = query.filter((word) => !word.isOptional).length;
  return bestMatch !== null && bestMatch.missingWords.length * 2 <= requiredCount
    ? bestMatch
    : null;
}

export function calculateHistoryPoints(useCount: number): number {
  if (useCount < 1) return 0;
  return Math.min(POINTS.maxHistory, POINTS.firstUse + POINTS.perUseDoubling * Math.log2(useCount));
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
    rankedFoods.push({ ...match, document, score: match.score + document.prior + historyPoints });
  }
  rankedFoods.sort((first, second) => second.score - first.score);

  const lowestScore = (rankedFoods[0]?.score ?? 0) - MAX_SCORE_GAP;
  const hasCompleteMatch = rankedFoods[0]?.missingWords.length === 0;
  return rankedFoods.filter(
    (food) => food.score >= lowestScore || (hasCompleteMatch && food.missingWords.length === 0),
  );
}
