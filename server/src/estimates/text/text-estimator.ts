import { stemmer } from '@orama/stemmers/serbian';
import {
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
  roundTo,
} from '@tanjir/food-core';
import { mergeEggDishes } from './egg-dishes.js';
import { createFoodMatcher, type FoodMatcher, MIN_CERTAIN_NAME_COVERAGE } from './food-matcher.js';
import { type FoodPhrase, splitFoodPhrases } from './food-phrases.js';
import { selectFood } from './food-selection.js';
import { estimateAmount, UNKNOWN_FOOD } from './item-amount.js';
import { findMentions, type Mention, type WrittenAmount } from './mentions.js';
import { splitSegments } from './segments.js';
import type { TextItem } from './text-item.js';

export type { TextItem };

export interface TextEstimator {
  estimateText(text: string, customFoods: Food[]): TextItem[];
}

interface EstimateContext {
  text: string;
  matchFood: FoodMatcher;
}

const ALTERNATIVE_COUNT = 4;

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

function createItem(
  phrase: FoodPhrase,
  amounts: WrittenAmount[],
  { text, matchFood }: EstimateContext,
): TextItem {
  const { words } = phrase;
  const food = selectFood(phrase, amounts, matchFood);
  const amount = estimateAmount({ words, amounts }, food, matchFood);
  const { grams, portion } = amount ?? getUsualAmount(food ?? UNKNOWN_FOOD);
  const amountTokens = amounts.flatMap(({ tokens, ingredientWords }) => [
    ...tokens,
    ...(ingredientWords ?? []),
  ]);
  const sourceTokens = [...words, ...amountTokens].sort(
    (first, second) => first.start - second.start,
  );
  const otherFoods = matchFood(words).rankedFoods.filter((alternative) => alternative !== food);
  return {
    sourceText: getSourceText(text, sourceTokens),
    foodText: getSourceText(text, words),
    food,
    amount: { grams: roundTo(clampToRange(grams, BOUNDS.grams), 1), portion },
    isAmountSpecified: amount !== null,
    confidence: rateConfidence(phrase, amount),
    alternatives: otherFoods.slice(0, ALTERNATIVE_COUNT),
  };
}

/**
 * Returns the index of the phrase before the amount, or 0 for an amount that opens the mention.
 * After a comma, the amount skips accompaniments: "čaj sa limunom, 200 ml".
 */
function findMeasuredPhraseIndex(
  phrases: FoodPhrase[],
  { tokens }: WrittenAmount,
  text: string,
): number {
  const amountStart = tokens[0]?.start ?? 0;
  const isAfterComma = text.slice(0, amountStart).trimEnd().endsWith(',');
  const index = phrases.findLastIndex(
    ({ words, isAccompaniment }) =>
      (words[0]?.start ?? 0) < amountStart && !(isAfterComma && isAccompaniment === true),
  );
  return Math.max(0, index);
}

function createItems({ words, amounts }: Mention, context: EstimateContext): TextItem[] {
  const [firstAmount] = amounts;
  const isCounted = firstAmount?.amount.unit === null;
  const phrases = splitFoodPhrases(words, context.matchFood, isCounted);
  // "Po 100 g sira i šunke" is 100 g of each.
  const isAmountShared = amounts.length === 1 && firstAmount?.tokens[0]?.text === 'po';
  return phrases.map((phrase, index) => {
    const phraseAmounts = amounts.filter(
      (amount) =>
        isAmountShared || findMeasuredPhraseIndex(phrases, amount, context.text) === index,
    );
    return createItem(phrase, phraseAmounts, context);
  });
}

export function createTextEstimator(catalogFoods: CatalogFood[]): TextEstimator {
  const catalogIndex = createMemoryIndex(catalogFoods, stemmer, 'eager');
  return {
    estimateText(text, customFoods): TextItem[] {
      const matchFood = createFoodMatcher([createMemoryIndex(customFoods, stemmer), catalogIndex]);
      const items = findMentions(splitSegments(text), matchFood).flatMap((mention) =>
        createItems(mention, { text, matchFood }),
      );
      return mergeEggDishes(items);
    },
  };
}
