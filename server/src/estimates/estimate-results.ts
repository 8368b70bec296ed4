import {
  type Amount,
  calculateNutrition,
  type CatalogFood,
  type Food,
  getUsualAmount,
  pickPer100,
} from '@tanjir/food-core';
import { truncateName } from '../schemas/storable-text.js';
import type { EstimateItem, EstimateResult } from './estimates.schemas.js';
import { countReadFields, LABEL_FIELDS, type LabelReading } from './label/label-reading.js';
import type { PhotoClassification } from './photo/score-interpretation.js';
import type { TextItem } from './text/text-estimator.js';

const LABEL_AMOUNT: Amount = { grams: 100, portion: null };
/** One number alone is more often stray text than a nutrition table. */
const MIN_LABEL_FIELD_COUNT = 2;
export const TIMEOUT_RESULT: EstimateResult = { status: 'failed', error: 'timeout' };
const NO_FOOD_RESULT: EstimateResult = { status: 'failed', error: 'no_food' };

/** Leaves out the search fields and the recipe of a catalog food. */
function pickFood(food: Food): Food {
  return {
    id: food.id,
    source: food.source,
    name: food.name,
    nameLocal: food.nameLocal,
    brand: food.brand,
    barcode: food.barcode,
    isRecipe: food.isRecipe,
    portions: food.portions,
    illustration: food.illustration,
    provenance: food.provenance,
    remoteId: food.remoteId,
    updatedAt: food.updatedAt,
    ...pickPer100(food),
  };
}

function createUnmatchedItem(name: string, amount: Amount): EstimateItem {
  return {
    name,
    nameLocal: name,
    grams: amount.grams,
    kcal: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    matchedFoodId: null,
    confidence: 'low',
    food: null,
    portion: amount.portion,
    sourceText: null,
    isAmountSpecified: false,
    alternatives: [],
    sideFoods: [],
    label: null,
  };
}

function createMatchedItem(food: Food, amount: Amount): EstimateItem {
  return {
    ...createUnmatchedItem(food.name, amount),
    ...calculateNutrition(food, amount.grams),
    nameLocal: food.nameLocal,
    matchedFoodId: food.id,
    food: pickFood(food),
  };
}

export function createTextResult(textItems: TextItem[]): EstimateResult {
  const items = textItems.map(({ food, foodText, amount, ...textItem }) => ({
    ...(food
      ? createMatchedItem(food, amount)
      : createUnmatchedItem(truncateName(foodText || textItem.sourceText), amount)),
    confidence: textItem.confidence,
    sourceText: textItem.sourceText,
    isAmountSpecified: textItem.isAmountSpecified,
    alternatives: textItem.alternatives.map(pickFood),
  }));
  return items.length > 0 ? { status: 'ready', items } : NO_FOOD_RESULT;
}

export function createLabelResult(reading: LabelReading): EstimateResult {
  const readCount = countReadFields(reading);
  if (readCount < MIN_LABEL_FIELD_COUNT) return { status: 'failed', error: 'unreadable_label' };
  const { basis, doubtfulFields, ...values } = reading;
  const certainCount = readCount - doubtfulFields.length;
  const partialConfidence = certainCount > 0 ? 'medium' : 'low';
  const item: EstimateItem = {
    ...createUnmatchedItem('Packaged food', LABEL_AMOUNT),
    ...values,
    nameLocal: 'Upakovana namirnica',
    confidence: certainCount === LABEL_FIELDS.length ? 'high' : partialConfidence,
    isAmountSpecified: true,
    label: { basis, doubtfulFields },
  };
  return { status: 'ready', items: [item] };
}

export function createPhotoResult(
  { isFood, confidence, candidates }: PhotoClassification,
  catalogFoods: CatalogFood[],
): EstimateResult {
  const [bestCandidate, ...otherCandidates] = candidates;
  if (!isFood || !bestCandidate) return NO_FOOD_RESULT;
  const getFood = (slug: string): Food => {
    const food = catalogFoods.find((catalogFood) => catalogFood.slug === slug);
    if (!food) throw new Error(`The catalog has no food with slug ${slug}`);
    return pickFood(food);
  };
  const food = getFood(bestCandidate.foodSlug);
  const item: EstimateItem = {
    ...createMatchedItem(food, getUsualAmount(food)),
    confidence,
    alternatives: otherCandidates.map(({ foodSlug }) => getFood(foodSlug)),
    sideFoods: bestCandidate.sideFoodSlugs.map(getFood),
  };
  return { status: 'ready', items: [item] };
}
