import { ACTIVITY_LEVELS, BOUNDS, GOALS, INPUT_METHODS, SEXES, SLOTS } from '@tanjir/food-core';
import { z } from 'zod';
import { per100Schema, portionSchema } from '../schemas/food.schemas.js';
import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../schemas/primitive.schemas.js';

const MAX_ITEM_KCAL = (BOUNDS.grams.max * BOUNDS.kcalPer100.max) / 100;
const STREAK_DAY_COUNT = { min: 0, max: 100_000 };

const localDateSchema = z.iso.date();
const itemMacroSchema = createNumberSchema({ min: 0, max: BOUNDS.grams.max });

const foodItemFieldsSchema = z.object({
  foodId: idSchema.nullable(),
  name: nameSchema,
  nameLocal: nameSchema,
  illustration: nameSchema,
  grams: createNumberSchema(BOUNDS.grams).nullable(),
  portion: portionSchema.nullable(),
  per100: per100Schema.nullable(),
  kcal: createNumberSchema({ min: 0, max: MAX_ITEM_KCAL }),
  proteinG: itemMacroSchema,
  carbsG: itemMacroSchema,
  fatG: itemMacroSchema,
});

const QUICK_ITEM_BOUNDS = [
  ['kcal', BOUNDS.quickEntryKcal],
  ['proteinG', BOUNDS.quickEntryMacroG],
  ['carbsG', BOUNDS.quickEntryMacroG],
  ['fatG', BOUNDS.quickEntryMacroG],
] as const;

/** An item has both `grams` and `per100`, or it is a quick item with neither and lower bounds. */
function checkFoodItem(item: z.infer<typeof foodItemFieldsSchema>, context: z.RefinementCtx): void {
  if (item.grams !== null && item.per100 !== null) return;
  if (item.grams !== null || item.per100 !== null) {
    context.addIssue({
      code: 'custom',
      input: null,
      path: [item.grams === null ? 'grams' : 'per100'],
    });
    return;
  }
  for (const [field, { max }] of QUICK_ITEM_BOUNDS) {
    if (item[field] > max)
      context.addIssue({ code: 'too_big', origin: 'number', maximum: max, path: [field] });
  }
}

export const logEntrySchema = foodItemFieldsSchema
  .extend({
    date: localDateSchema,
    slot: z.enum(SLOTS),
    inputMethod: z.enum(INPUT_METHODS),
    estimateId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .superRefine(checkFoodItem)
  .meta({ id: 'LogEntryData' });

export const savedMealSchema = z
  .object({
    name: nameSchema,
    servings: createIntegerSchema(BOUNDS.servings),
    cookedGrams: createNumberSchema(BOUNDS.cookedGrams).nullable(),
    items: z
      .array(foodItemFieldsSchema.superRefine(checkFoodItem).meta({ id: 'FoodItem' }))
      .min(BOUNDS.mealItemCount.min)
      .max(BOUNDS.mealItemCount.max),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SavedMealData' });

export const profileSchema = z
  .object({
    sex: z.enum(SEXES),
    birthYear: createIntegerSchema(BOUNDS.birthYear),
    heightCm: createNumberSchema(BOUNDS.heightCm),
    goal: z.enum(GOALS),
    activity: z.enum(ACTIVITY_LEVELS),
  })
  .meta({ id: 'ProfileData' });

export const targetSchema = z
  .object({
    kcal: createIntegerSchema(BOUNDS.targetKcal),
    proteinG: createIntegerSchema(BOUNDS.targetMacroG),
    carbsG: createIntegerSchema(BOUNDS.targetMacroG),
    fatG: createIntegerSchema(BOUNDS.targetMacroG),
    validFrom: localDateSchema,
  })
  .meta({ id: 'TargetData' });

export const weightSchema = z
  .object({ date: localDateSchema, kg: createNumberSchema(BOUNDS.weightKg) })
  .meta({ id: 'WeightData' });

export const favoriteSchema = z.object({ foodId: idSchema }).meta({ id: 'FavoriteData' });

export const bestStreakSchema = z
  .object({ dayCount: createIntegerSchema(STREAK_DAY_COUNT) })
  .meta({ id: 'BestStreakData' });
