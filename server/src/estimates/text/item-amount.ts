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
import type { FoodMatcher } from './food-matcher.js';
import { splitFoodPhrases } from './food-phrases.js';
import type { Mention, WrittenAmount } from './mentions.js';

export const UNKNOWN_FOOD: Pick<Food, 'portions'> = { portions: [] };

const PER_ITEM_WORDS = createWordSet('po each');
const TOTAL_WORDS = createWordSet('ukupno oko');
const BOTTLE_SIZE_PATTERN = /^(?:0\.\d+|1\.5)$/;
const MILLILITERS_PER_LITER = 1000;

/** A count of a food that has no portions is a number of default servings. */
function convertItemAmount(amount: ParsedAmount, food: Food | null): ConvertedAmount {
  const fallbackGrams = getUsualAmount(UNKNOWN_FOOD).grams * amount.quantity;
  const fallback = { grams: fallbackGrams, portion: null, isApproximate: true };
  return convertAmount(amount, food ?? UNKNOWN_FOOD) ?? fallback;
}

function getLastToken({ words, amounts }: Mention): Token | undefined {
  const tokens = [...words, ...amounts.flatMap((writtenAmount) => writtenAmount.tokens)];
  return tokens.sort((first, second) => first.start - second.start).at(-1);
}

/** Reads the liters in "pivo 0,5". After milk or yogurt, such a number is the fat content. */
function applyBottleSize(item: Mention, food: Food | null): WrittenAmount[] {
  const token = getLastToken(item);
  const isLiquid = food?.portions.some(({ unit }) => unit === 'deciliter') === true;
  const isDrink = isLiquid && !food.nameLocal.includes('%');
  if (!isDrink || !token || !BOTTLE_SIZE_PATTERN.test(token.text)) return item.amounts;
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
    const { grams } = convertItemAmount(ingredientCount.amount, ingredient?.match?.food ?? null);
    return { grams: grams * (first?.amount.quantity ?? 1), portion: null, isApproximate: true };
  }
  if (first === undefined) return null;
  return second ? combineAmounts(first, second, food) : convertItemAmount(first.amount, food);
}
