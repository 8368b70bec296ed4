import { stemmer } from '@orama/stemmers/serbian';
import {
  type Amount,
  BOUNDS,
  type CatalogFood,
  clampToRange,
  type ConvertedAmount,
  createMemoryIndex,
  type Food,
  getSourceText,
  getUsualAmount,
  isInRange,
  MATCH_QUALITY,
  type ParsedAmount,
  roundTo,
} from '@tanjir/food-core';
import { createFoodMatcher, type FoodMatcher, MIN_CERTAIN_NAME_COVERAGE } from './food-matcher.js';
import { type FoodPhrase, splitFoodPhrases } from './food-phrases.js';
import { estimateAmount, UNKNOWN_FOOD } from './item-amount.js';
import { findMentions, type Mention } from './mentions.js';
import { splitSegments } from './segments.js';

export interface TextItem {
  /** The part of the input that this item comes from. */
  sourceText: string;
  /** `sourceText` without its amount. */
  foodText: string;
  /** Null for an unknown food, which the user must resolve. */
  food: Food | null;
  amount: Amount;
  isAmountSpecified: boolean;
  confidence: 'low' | 'medium' | 'high';
  alternatives: Food[];
}

export interface TextEstimator {
  estimateText(text: string, customFoods: Food[]): TextItem[];
}

interface EstimateContext {
  text: string;
  matchFood: FoodMatcher;
}

const ALTERNATIVE_COUNT = 4;

const DISH_UNITS: ReadonlySet<unknown> = new Set(['plate', 'ladle']);
const MAX_DISH_SCORE_GAP = 30;

function estimateItemAmount(
  mention: Mention,
  food: Food | null,
  matchFood: FoodMatcher,
): ConvertedAmount | null {
  if (mention.measuredWords === null) return estimateAmount(mention, food);
  const measuredFood = splitFoodPhrases(mention.measuredWords, matchFood)[0]?.match?.food ?? null;
  const amount = estimateAmount(mention, measuredFood);
  return amount && { grams: amount.grams, portion: null, isApproximate: true };
}

function rateConfidence(
  phrase: FoodPhrase,
  amount: ConvertedAmount | null,
): TextItem['confidence'] {
  const { match } = phrase;
  if (match === null || phrase.isPartial) return 'low';
  if (amount === null || !isInRange(amount.grams, BOUNDS.grams)) return 'low';
  const isCertainFood =
    match.lowestQuality > MATCH_QUALITY.oneTypo && match.nameCoverage >= MIN_CERTAIN_NAME_COVERAGE;
  return isCertainFood && !amount.isApproximate ? 'high' : 'medium';
}

/** A plate or ladle of "boranija" is the cooked dish, not the vegetable. */
function selectFood(
  phrase: FoodPhrase,
  amount: ParsedAmount | null,
  matchFood: FoodMatcher,
): Food | null {
  const { match } = phrase;
  if (match === null) return null;
  const isServed = (food: Food): boolean => food.portions.some(({ unit }) => DISH_UNITS.has(unit));
  if (!DISH_UNITS.has(amount?.unit) || isServed(match.food)) return match.food;
  const dish = matchFood(phrase.words).plausibleMatches.find(
    ({ food, score }) => isServed(food) && match.score - score <= MAX_DISH_SCORE_GAP,
  );
  return (dish ?? match).food;
}

/** `mention` is null when its amount belongs to another phrase. */
function createItem(
  phrase: FoodPhrase,
  mention: Mention | null,
  context: EstimateContext,
): TextItem {
  const food = selectFood(phrase, mention?.amounts[0] ?? null, context.matchFood);
  const amount = mention && estimateItemAmount(mention, food, context.matchFood);
  const { grams, portion } = amount ?? getUsualAmount(food ?? UNKNOWN_FOOD);
  const amountTokens = [...(mention?.amountTokens ?? []), ...(mention?.measuredWords ?? [])];
  const sourceTokens = [...phrase.words, ...amountTokens].sort((a, b) => a.start - b.start);
  return {
    sourceText: getSourceText(context.text, sourceTokens),
    foodText: getSourceText(context.text, phrase.words),
    food,
    amount: { grams: roundTo(clampToRange(grams, BOUNDS.grams), 1), portion },
    isAmountSpecified: amount !== null,
    confidence: rateConfidence(phrase, amount),
    alternatives: context
      .matchFood(phrase.words)
      .rankedFoods.filter((alternative) => alternative !== food)
      .slice(0, ALTERNATIVE_COUNT),
  };
}

function createItems(mention: Mention, context: EstimateContext): TextItem[] {
  const phrases = splitFoodPhrases(
    mention.words,
    context.matchFood,
    mention.amounts[0]?.unit === null,
  );
  // "Po 100 g sira i šunke" is 100 g of each.
  const isAmountShared = mention.amountTokens[0]?.text === 'po';
  const amountStart = mention.amountTokens[0]?.start ?? 0;
  const precedingIndex = phrases.findLastIndex(({ words }) => (words[0]?.start ?? 0) < amountStart);
  const measuredIndex = Math.max(0, precedingIndex);
  return phrases.map((phrase, index) =>
    createItem(phrase, isAmountShared || index === measuredIndex ? mention : null, context),
  );
}

export function createTextEstimator(catalogFoods: CatalogFood[]): TextEstimator {
  const catalogIndex = createMemoryIndex(catalogFoods, stemmer);
  return {
    estimateText(text, customFoods) {
      const matchFood = createFoodMatcher([createMemoryIndex(customFoods, stemmer), catalogIndex]);
      return findMentions(splitSegments(text), matchFood).flatMap((mention) =>
        createItems(mention, { text, matchFood }),
      );
    },
  };
}
