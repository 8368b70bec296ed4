import {
  convertAmount,
  type ConvertedAmount,
  createWordSet,
  type Food,
  getUsualAmount,
  hasMultiplicationSign,
  isMetricAmount,
  type ParsedAmount,
  type Token,
} from '@tanjir/food-core';
import { findRecipeShare, type FoodMatcher } from './food-matcher.js';
import { splitFoodPhrases } from './food-phrases.js';
import type { Mention, WrittenAmount } from './mentions.js';

export const UNKNOWN_FOOD: Pick<Food, 'portions'> = { portions: [] };

const PER_ITEM_WORDS = createWordSet('po each');
const TOTAL_WORDS = createWordSet('ukupno oko');
const WHOLE_WORDS = createWordSet('ceo cela celo celu cio cijeli cijela cijelo cijelu');
const BOTTLE_SIZE_PATTERN = /^(?:0\.\d+|1\.5)$/;
/** After milk or yogurt, 0,5 and 1,5 are the fat content. */
const DAIRY_BOTTLE_SIZE_PATTERN = /^0\.(?:2|25|33)$/;
const MILLILITERS_PER_LITER = 1000;

/** A count of a food that has no portions is a number of default servings. */
function convertItemAmount(amount: ParsedAmount, food: Food | null): ConvertedAmount {
  const fallbackGrams = getUsualAmount(UNKNOWN_FOOD).grams * amount.quantity;
  const fallback = { grams: fallbackGrams, portion: null, isApproximate: true };
  return convertAmount(amount, food ?? UNKNOWN_FOOD) ?? fallback;
}

/** Returns the number that opens or ends `item` and can be the liters of a bottle of `food`. */
function findBottleSize({ words, amounts }: Mention, food: Food | null): Token | undefined {
  if (food?.portions.some(({ unit }) => unit === 'deciliter') !== true) return undefined;
  const pattern = food.nameLocal.includes('%') ? DAIRY_BOTTLE_SIZE_PATTERN : BOTTLE_SIZE_PATTERN;
  const tokens = [...words, ...amounts.flatMap((writtenAmount) => writtenAmount.tokens)];
  tokens.sort((first, second) => first.start - second.start);
  const hasUnit = amounts.some(({ amount }) => amount.unit !== null);
  const candidates = hasUnit ? [tokens.at(-1)] : [tokens.at(-1), tokens[0]];
  return candidates.find((token) => pattern.test(token?.text ?? ''));
}

/** Reads the liters in "pivo 0,5" and "0,33 piva". */
function applyBottleSize(item: Mention, food: Food | null): WrittenAmount[] {
  const token = findBottleSize(item, food);
  if (token === undefined) return item.amounts;
  const quantity = Number(token.text) * MILLILITERS_PER_LITER;
  const amount: ParsedAmount = { quantity, unit: 'milliliter', portionLabel: null, size: null };
  const otherAmounts = item.amounts.filter(({ tokens }) => !tokens.includes(token));
  return [...otherAmounts, { amount, tokens: [token], ingredientWords: null }];
}

/** "2 jogurta 180 g" gives the weight of each and "2 jaja 120 g" the total: the likelier one wins. */
function combineAmounts(
  count: WrittenAmount,
  size: WrittenAmount,
  food: Food | null,
): ConvertedAmount {
  const counted = convertItemAmount(count.amount, food);
  const isSizeRedundant = count.amount.unit !== null && !isMetricAmount(size.amount);
  if (isMetricAmount(count.amount) || isSizeRedundant) return counted;
  const total = convertItemAmount(size.amount, food);
  if (size.tokens.some(({ text }) => TOTAL_WORDS.has(text))) return total;
  const multiplied = { ...total, grams: total.grams * count.amount.quantity };
  const isPerItem =
    hasMultiplicationSign(count.tokens) || size.tokens.some(({ text }) => PER_ITEM_WORDS.has(text));
  const getError = ({ grams }: ConvertedAmount): number =>
    Math.abs(Math.log(grams / counted.grams));
  return isPerItem || getError(multiplied) < getError(total) ? multiplied : total;
}

/** "Cela pica" and "ceo hleb" are two halves, since a count of 1 can mean one slice. */
function convertWholeFood(words: readonly Token[], food: Food | null): ConvertedAmount | null {
  if (!WHOLE_WORDS.has(words[0]?.text ?? '')) return null;
  const half = convertItemAmount(
    { quantity: 0.5, unit: null, portionLabel: null, size: null },
    food,
  );
  return { ...half, grams: 2 * half.grams };
}

/** `item` holds the words and amounts of one food. Returns null when it has no amount. */
export function estimateAmount(
  item: Mention,
  food: Food | null,
  matchFood: FoodMatcher,
): ConvertedAmount | null {
  const amounts = applyBottleSize(item, food);
  const [first, second] = amounts.filter(({ ingredientWords }) => ingredientWords === null);
  const ingredientCount = amounts.find(({ ingredientWords }) => ingredientWords !== null);
  if (ingredientCount?.ingredientWords && (first === undefined || first.amount.unit === null)) {
    const [ingredient] = splitFoodPhrases(ingredientCount.ingredientWords, matchFood);
    const ingredientFood = ingredient?.match?.food ?? null;
    const share = food && ingredientFood ? findRecipeShare(food, ingredientFood) : null;
    const grams = convertItemAmount(ingredientCount.amount, ingredientFood).grams / (share ?? 1);
    return { grams: grams * (first?.amount.quantity ?? 1), portion: null, isApproximate: true };
  }
  if (first === undefined) return convertWholeFood(item.words, food);
  return second ? combineAmounts(first, second, food) : convertItemAmount(first.amount, food);
}
