import { stemmer } from '@orama/stemmers/serbian';
import {
  type CatalogFood,
  createQuery,
  createTermProbes,
  type Food,
  getLookupKeys,
  getTypedWords,
  MATCH_QUALITY,
  type MemoryIndex,
  type Query,
  type QueryWord,
  rankDocuments,
  type RankedFood,
  type Token,
} from '@tanjir/food-core';
import { BRAND_WORDS, hasAdjectiveForm, isModifier } from './text-vocabulary.js';

export interface FoodMatch extends RankedFood {
  food: Food;
}

export interface MatchResult {
  /** The best food that has every significant word, or null. */
  completeMatch: FoodMatch | null;
  /** The foods that lack at most modifiers, brands and adjectives, best first. */
  plausibleMatches: FoodMatch[];
  /** The candidates that have every significant word in any name, best first. */
  foodsWithEveryWord: Food[];
  /** Every candidate, best first, including those that are not safe to choose. */
  rankedFoods: Food[];
}

export type FoodMatcher = (tokens: readonly Token[]) => MatchResult;

const CANDIDATE_LIMIT = 30;
const NO_HISTORY: ReadonlyMap<string, number> = new Map();
const MIN_QUALITY = MATCH_QUALITY.prefixWithTypo;
const MIN_NAME_COVERAGE = 0.3;
export const MIN_CERTAIN_NAME_COVERAGE = 0.65;
const OMITTED_ADJECTIVE_PENALTY = 20;

/** Without another word beside it, a short word is one edit away from too many foods. */
function getMinTypoWordLength(quality: number, query: Query): number {
  if (quality < MATCH_QUALITY.unlikelyTypo) return Infinity;
  if (quality < MATCH_QUALITY.derived) return 7;
  if (query.length > 1) return 0;
  return quality === MATCH_QUALITY.oneTypo ? 5 : 6;
}

function removeUnsafeTypos(query: Query): void {
  for (const word of query) {
    for (const [term, quality] of word.termQualities) {
      const isUnsafe = word.text.length < getMinTypoWordLength(quality, query);
      if (quality <= MATCH_QUALITY.oneTypo && isUnsafe) word.termQualities.delete(term);
    }
  }
}

export function isPackagedProduct(food: Food): boolean {
  return food.source !== 'custom' && food.barcode !== null;
}

/** Returns the grams of `ingredient` per gram of `dish`, or null when its recipe does not list it. */
export function findRecipeShare(dish: Food | CatalogFood, ingredient: Food): number | null {
  const recipe = 'recipe' in dish ? dish.recipe : null;
  const line = recipe?.ingredients.find(({ foodId }) => foodId === ingredient.id);
  return recipe && line ? line.grams / recipe.cookedGrams : null;
}

export function isComplete(match: RankedFood): boolean {
  return match.missingWords.length === 0;
}

function canOmit(word: QueryWord, query: Query): boolean {
  const isLastWord = query.findLast((candidate) => !candidate.isOptional) === word;
  return (
    isModifier(word.text) ||
    BRAND_WORDS.has(word.text) ||
    (hasAdjectiveForm(word.text) && !isLastWord)
  );
}

function isPlausible(match: RankedFood, query: Query): boolean {
  // "Voće" is not "Voćni jogurt", but "šnicla" can be "Bečka šnicla".
  const isNamed =
    match.nameCoverage >= MIN_CERTAIN_NAME_COVERAGE ||
    (match.isNounMatched && match.nameCoverage >= MIN_NAME_COVERAGE) ||
    match.isBrandMatched;
  return (
    isNamed &&
    match.isHeadMatched &&
    !match.isContradicted &&
    match.lowestQuality >= MIN_QUALITY &&
    [...match.missingWords, ...match.borrowedWords].every((word) => canOmit(word, query))
  );
}

/** The adjective next to the noun says most, so "belo kukuruzno brašno" omits "belo". */
function calculateSelectionScore(match: RankedFood, query: Query): number {
  const omittedWords = [...match.missingWords, ...match.borrowedWords];
  const omitsAdjective = omittedWords.some(
    (word) => !isModifier(word.text) && query.indexOf(word) > 0,
  );
  return match.score - (omitsAdjective ? OMITTED_ADJECTIVE_PENALTY : 0);
}

function matchText(foodText: string, indexes: readonly MemoryIndex[]): MatchResult {
  const typedWords = getTypedWords(foodText, { stemmer, isPrefixAllowed: false });
  const keys = getLookupKeys(typedWords);
  const query = createQuery(
    typedWords,
    indexes.flatMap((index) => index.findTermEntries(keys)),
  );
  removeUnsafeTypos(query);
  const request = {
    probes: createTermProbes(query),
    useCounts: NO_HISTORY,
    limit: CANDIDATE_LIMIT,
  };
  const documents = indexes.flatMap((index) => index.findCandidates(request));
  const matches = rankDocuments(query, documents, NO_HISTORY).flatMap((rankedFood) =>
    indexes.flatMap((index) => {
      const food = index.foodsById.get(rankedFood.document.foodId);
      return food === undefined ? [] : [{ ...rankedFood, food }];
    }),
  );

  const plausibleMatches = matches
    .filter((match) => isPlausible(match, query))
    .sort((a, b) => calculateSelectionScore(b, query) - calculateSelectionScore(a, query));
  return {
    completeMatch: plausibleMatches.find(isComplete) ?? null,
    plausibleMatches,
    foodsWithEveryWord: matches.filter(isComplete).map((match) => match.food),
    rankedFoods: matches.map((match) => match.food),
  };
}

/** Returns a matcher for one request. It caches results, since splitting tries a phrase repeatedly. */
export function createFoodMatcher(indexes: readonly MemoryIndex[]): FoodMatcher {
  const resultsByText = new Map<string, MatchResult>();
  return (tokens) => {
    const foodText = tokens.map((token) => token.text).join(' ');
    const result = resultsByText.get(foodText) ?? matchText(foodText, indexes);
    resultsByText.set(foodText, result);
    return result;
  };
}
