import {
  calculateNutrition,
  pickPer100,
  type Amount,
  type Food,
  type Nutrition,
} from '@tanjir/food-core';
import type { FoodItem } from './records';

const QUICK_ITEM_ILLUSTRATION = 'bolt';

export function createFoodItem(food: Food, amount: Amount): FoodItem {
  return {
    foodId: food.id,
    name: food.name,
    nameLocal: food.nameLocal,
    illustration: food.illustration,
    grams: amount.grams,
    portion: amount.portion,
    per100: pickPer100(food),
    ...calculateNutrition(food, amount.grams),
  };
}

export function createQuickItem(name: string, nutrition: Nutrition): FoodItem {
  return {
    foodId: null,
    name,
    nameLocal: name,
    illustration: QUICK_ITEM_ILLUSTRATION,
    grams: null,
    portion: null,
    per100: null,
    ...nutrition,
  };
}

/** Recalculates from the item's per-100 g values, so repeated changes add no rounding error. */
export function changeItemAmount<Item extends FoodItem>(item: Item, amount: Amount): Item {
  if (!item.per100) return item;
  return { ...item, ...amount, ...calculateNutrition(item.per100, amount.grams) };
}

export function getItemAmount(item: FoodItem): Amount | null {
  return item.grams === null ? null : { grams: item.grams, portion: item.portion };
}

/** Drops the fields that a log entry or another extension adds to an item. */
export function pickFoodItem(source: FoodItem): FoodItem {
  const { foodId, name, nameLocal, illustration, grams, portion, per100 } = source;
  const { kcal, proteinG, carbsG, fatG } = source;
  const nutrition = { kcal, proteinG, carbsG, fatG };
  return { foodId, name, nameLocal, illustration, grams, portion, per100, ...nutrition };
}
