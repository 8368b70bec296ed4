import {
  BOUNDS,
  type Food,
  FOOD_SOURCES,
  hasValidMacroSum,
  isBarcodeFormat,
  type Per100,
  type Portion,
  PORTION_UNITS,
  PROVENANCE_KINDS,
} from '@tanjir/food-core';
import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitive.schemas.js';

const REFERENCE_LENGTH = { min: 0, max: 1000 };

export const portionSchema = z
  .object({
    unit: z.enum(PORTION_UNITS).meta({ id: 'PortionUnit' }),
    // One pinch or leaf can weigh less than the smallest amount that can be logged.
    grams: z.number().positive().max(BOUNDS.grams.max),
    label: nameSchema,
    labelLocal: nameSchema,
    plurals: z
      .object({ other: nameSchema, fewLocal: nameSchema, otherLocal: nameSchema })
      .nullable(),
  })
  .meta({ id: 'Portion' }) satisfies z.ZodType<Portion>;

const per100Shape = {
  kcalPer100: createNumberSchema(BOUNDS.kcalPer100),
  proteinPer100: createNumberSchema(BOUNDS.macroPer100),
  carbsPer100: createNumberSchema(BOUNDS.macroPer100),
  fatPer100: createNumberSchema(BOUNDS.macroPer100),
};

function checkMacroSum(per100: Per100, context: z.RefinementCtx): void {
  if (hasValidMacroSum(per100)) return;
  context.addIssue({
    code: 'too_big',
    origin: 'number',
    maximum: BOUNDS.macroPer100.max,
    path: ['macroSum'],
  });
}

export const per100Schema = z
  .object(per100Shape)
  .superRefine(checkMacroSum)
  .meta({ id: 'Per100' }) satisfies z.ZodType<Per100>;

const provenanceSchema = z
  .object({
    kind: z.enum(PROVENANCE_KINDS),
    reference: createTextSchema(REFERENCE_LENGTH),
    year: z.int().nullable(),
    isKcalCalculated: z.boolean(),
  })
  .meta({ id: 'Provenance' });

const foodContentShape = {
  name: nameSchema,
  nameLocal: nameSchema,
  brand: createTextSchema({ min: 0, max: BOUNDS.nameLength.max }).nullable(),
  barcode: z.string().refine(isBarcodeFormat).nullable(),
  ...per100Shape,
  isRecipe: z.boolean(),
  portions: z.array(portionSchema).max(BOUNDS.portionCount.max),
  illustration: nameSchema,
  provenance: provenanceSchema.nullable(),
};

export const customFoodSchema = z
  .object(foodContentShape)
  .superRefine(checkMacroSum)
  .meta({ id: 'CustomFoodData' });

export const foodSchema = z
  .object({
    id: idSchema,
    source: z.enum(FOOD_SOURCES),
    ...foodContentShape,
    remoteId: z.string().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Food' }) satisfies z.ZodType<Food>;
