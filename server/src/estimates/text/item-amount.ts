import {
  convertAmount,
  type ConvertedAmount,
  createWordSet,
  type Food,
  getUsualAmount,
  hasMultiplicationSign,
  isMetricAmount,
  type ParsedAmount,
} from '@tanjir/food-core';
import type { Mention } from './mentions.js';

export const UNKNOWN_FOOD: Pick<Food, 'portions'> = { portions: [] };

const PER_ITEM_WORDS = createWordSet('od po each');
const BOTTLE_SIZE_PATTERN = /^(?:0\.\d+|1\.5)$/;

/** A count of a food that has no portions is a number of default servings. */
function convertItemAmount(amount: ParsedAmount, food: Food | null): ConvertedAmount {
  const fallbackGrams = getUsualAmount(UNKNOWN_FOOD).grams * amount.quantity;
  const fallback = { grams: fallbackGrams, portion: null, isApproximate: true };
  return convertAmount(amount, food ?? UNKNOWN_FOOD) ?? fallback;
}

/** Reads the liters in "pivo 0,5". After milk or yogurt, such a number is the fat content. */
function getBottleSize(mention: Mention, food: Food | null): ParsedAmount | null {
  const lastWord = mention.words.at(-1);
  const lastToken = mention.amountTokens.at(-1);
  const { text = '' } =
    (lastToken && lastToken.start > (lastWord?.start ?? 0) ? lastToken : lastWord) ?? {};
  const isDrink =
    food?.portions.some(({ unit }) => unit === 'deciliter') && !food.nameLocal.includes('%');
  if (isDrink !== true || !BOTTLE_SIZE_PATTERN.test(text)) return null;
  return { quantity: Number(text) * 1000, unit: 'milliliter', portionLabel: null, size: null };
}

/** "2 jogurta 180 g" gives the weight of each, but "2 jaja 120 g" the total. */
function combineAmounts(
  mention: Mention,
  [count, size]: [ParsedAmount, ParsedAmount],
  food: Food | null,
): ConvertedAmount {
  const counted = convertItemAmount(count, food);
  if (isMetricAmount(count) || (count.unit !== null && !isMetricAmount(size))) return counted;
  const total = convertItemAmount(size, food);
  const multiplied = { ...total, grams: total.grams * count.quantity };
  const isPerItem =
    hasMultiplicationSign(mention.amountTokens) ||
    [...mention.words.slice(-1), ...mention.amountTokens].some(({ text }) =>
      PER_ITEM_WORDS.has(text),
    );
  const getError = ({ grams }: ConvertedAmount): number =>
    Math.abs(Math.log(grams / counted.grams));
  return isPerItem || getError(multiplied) < getError(total) ? multiplied : total;
}

/** Returns null when `mention` has no amount. */
export function estimateAmount(mention: Mention, food: Food | null): ConvertedAmount | null {
  const bottleSize = getBottleSize(mention, food);
  const amounts = mention.amounts.filter(
    ({ quantity }) => bottleSize === null || quantity * 1000 !== bottleSize.quantity,
  );
  const [first, second] = bottleSize === null ? amounts : [...amounts, bottleSize];
  if (first === undefined) return null;
  return second === undefined
    ? convertItemAmount(first, food)
    : combineAmounts(mention, [first, second], food);
}
