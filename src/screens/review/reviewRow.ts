import {
  BOUNDS,
  calculateNutrition,
  DEFAULT_ILLUSTRATION,
  getUsualAmount,
  isInRange,
  parseFoodQuery,
  pickPer100,
  resolveAmount,
  roundTo,
  type Amount,
  type Food,
  type Nutrition,
  type ParsedAmount,
  type Per100,
  type Portion,
} from '@tanjir/food-core';
import { convertToPer100 } from '@/domain/customFood';
import type { FoodItem } from '@/domain/records';
import type { Schemas } from '@/services/api/types';

export interface ReviewRow {
  name: string;
  nameLocal: string;
  /** The match, as the server sent it; the local catalog does not need to have it. */
  food: Food | null;
  /** Null for an unknown food, which cannot be saved. */
  per100: Per100 | null;
  /** As typed: null when it is not a number, and possibly out of bounds. */
  grams: number | null;
  portion: Portion | null;
  isAmountSpecified: boolean;
  /** Null once the user has chosen the food or its values. */
  confidence: Schemas['Confidence'] | null;
  sourceText: string | null;
  /** The estimate's match and its alternatives, best first. */
  candidates: Food[];
  /** A removed row stays in the list so that it can be restored. */
  isRemoved: boolean;
}

/** A pinch can weigh less than the smallest amount that can be logged. */
function normalizeAmount({ grams, portion }: Amount): Amount {
  return grams < BOUNDS.grams.min
    ? { grams: BOUNDS.grams.min, portion: null }
    : { grams: roundTo(grams, 2), portion };
}

export function createEstimatedRow(item: Schemas['EstimateItem']): ReviewRow {
  const { name, nameLocal, food, isAmountSpecified, confidence, sourceText } = item;
  return {
    ...normalizeAmount(item),
    name,
    nameLocal,
    food,
    per100: food && pickPer100(food),
    isAmountSpecified,
    confidence,
    sourceText,
    candidates: food ? [food, ...item.alternatives] : item.alternatives,
    isRemoved: false,
  };
}

export function createAddedRow(food: Food, amount: Amount): ReviewRow {
  return {
    ...normalizeAmount(amount),
    name: food.name,
    nameLocal: food.nameLocal,
    food,
    per100: pickPer100(food),
    isAmountSpecified: true,
    confidence: null,
    sourceText: null,
    candidates: [],
    isRemoved: false,
  };
}

/** Returns null while the weight is not within the bounds of an entry. */
export function getRowAmount({ grams, portion }: ReviewRow): Amount | null {
  return grams !== null && isInRange(grams, BOUNDS.grams) ? { grams, portion } : null;
}

/** Returns null for a row that cannot be saved yet. */
export function getRowItem(row: ReviewRow): FoodItem | null {
  const { name, nameLocal, food, per100 } = row;
  const amount = getRowAmount(row);
  if (!per100 || !amount) return null;
  return {
    foodId: food?.id ?? null,
    name,
    nameLocal,
    illustration: food?.illustration ?? DEFAULT_ILLUSTRATION,
    per100,
    ...amount,
    ...calculateNutrition(per100, amount.grams),
  };
}

/** Returns the amount in the user's own unit, such as 2 pieces, whose weight depends on the food. */
function getStatedAmount({ grams, portion, per100, sourceText }: ReviewRow): ParsedAmount | null {
  if (!per100) return parseFoodQuery(sourceText ?? '').amount;
  if (!portion || grams === null) return null;
  return { quantity: grams / portion.grams, unit: portion.unit, portionLabel: null, size: null };
}

/** Keeps an amount that the user stated; any other is replaced by `defaultAmount`. */
export function replaceRowFood(
  row: ReviewRow,
  food: Food,
  defaultAmount: Amount = getUsualAmount(food),
): ReviewRow {
  const { grams, isAmountSpecified, sourceText, candidates } = row;
  const statedAmount = getStatedAmount(row);
  const amount =
    isAmountSpecified && grams !== null
      ? ((statedAmount && resolveAmount(statedAmount, food)) ?? { grams, portion: null })
      : defaultAmount;
  return { ...createAddedRow(food, amount), isAmountSpecified, sourceText, candidates };
}

/** Converts `values` for `grams` to values per 100 g. One that is unchanged keeps its precision. */
export function applyNutrition(per100: Per100 | null, values: Nutrition, grams: number): Per100 {
  const converted = convertToPer100(values, grams);
  if (!per100) return converted;
  const previous = calculateNutrition(per100, grams);
  const getSource = (field: keyof Nutrition): Per100 =>
    values[field] === previous[field] ? per100 : converted;
  return {
    kcalPer100: getSource('kcal').kcalPer100,
    proteinPer100: getSource('proteinG').proteinPer100,
    carbsPer100: getSource('carbsG').carbsPer100,
    fatPer100: getSource('fatG').fatPer100,
  };
}
