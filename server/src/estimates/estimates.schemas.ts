import { z } from 'zod';
import { foodSchema, portionSchema } from '../schemas/food.schemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../schemas/primitive.schemas.js';
import { LABEL_BASES, LABEL_FIELDS } from './label/label-reading.js';

const ESTIMATE_KINDS = ['photo', 'text', 'label'] as const;
const ESTIMATE_STATUSES = ['pending', 'ready', 'failed', 'saved', 'discarded'] as const;
const ESTIMATE_ERRORS = ['no_food', 'unreadable_label', 'timeout', 'processing_failed'] as const;
const MAX_CONFIGURABLE_TEXT_LENGTH = 10_000;

export type EstimateKind = (typeof ESTIMATE_KINDS)[number];
export type ImageKind = Exclude<EstimateKind, 'text'>;
export type EstimateError = (typeof ESTIMATE_ERRORS)[number];

const kindSchema = z.enum(ESTIMATE_KINDS).meta({ id: 'EstimateKind' });
const valueSchema = z.number().nullable().describe('For `grams`. Null when unknown or not read.');

const estimateItemSchema = z
  .object({
    name: z.string().describe('English name.'),
    nameLocal: z.string().describe('Serbian name.'),
    grams: z.number(),
    kcal: valueSchema,
    proteinG: valueSchema,
    carbsG: valueSchema,
    fatG: valueSchema,
    matchedFoodId: idSchema.nullable(),
    confidence: z.enum(['low', 'medium', 'high']).meta({ id: 'Confidence' }),
    food: foodSchema.nullable(),
    portion: portionSchema.nullable(),
    sourceText: z.string().nullable().describe('The part of the text that this item comes from.'),
    isAmountSpecified: z.boolean(),
    alternatives: z.array(foodSchema).describe('Other foods that the item may be, best first.'),
    sideFoods: z.array(foodSchema).describe('Foods that are usually served with a photo match.'),
    label: z
      .object({ basis: z.enum(LABEL_BASES), doubtfulFields: z.array(z.enum(LABEL_FIELDS)) })
      .meta({ id: 'LabelDetails' })
      .nullable(),
  })
  .meta({ id: 'EstimateItem' });
export type EstimateItem = z.infer<typeof estimateItemSchema>;

export const estimateSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    status: z.enum(ESTIMATE_STATUSES).meta({ id: 'EstimateStatus' }),
    inputText: z.string().nullable(),
    imageUri: z.string().nullable().describe('Always null: the server does not keep images.'),
    items: z.array(estimateItemSchema),
    error: z.enum(ESTIMATE_ERRORS).meta({ id: 'EstimateError' }).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Estimate' });
export type Estimate = z.infer<typeof estimateSchema>;

export type EstimateResult =
  { status: 'ready'; items: EstimateItem[] } | { status: 'failed'; error: EstimateError };

export const createEstimateRequestSchema = z
  .object({
    kind: kindSchema,
    text: createTextSchema({ min: 1, max: MAX_CONFIGURABLE_TEXT_LENGTH })
      .optional()
      .describe('Required for kind `text`. By default at most 1,000 characters.'),
    // Documents the file part, which the upload interceptor removes from the body.
    image: z
      .string()
      .meta({ format: 'binary' })
      .optional()
      .describe('JPEG, PNG or WebP. Required for kinds `photo` and `label`.'),
  })
  .meta({ id: 'CreateEstimateRequest' });
export type CreateEstimateRequest = z.infer<typeof createEstimateRequestSchema>;

export const createEstimateResponseSchema = z
  .object({ id: idSchema })
  .meta({ id: 'CreateEstimateResponse' });
export type CreateEstimateResponse = z.infer<typeof createEstimateResponseSchema>;

export const updateEstimateRequestSchema = z
  .object({ status: z.enum(['saved', 'discarded']) })
  .meta({ id: 'UpdateEstimateRequest' });
export type UpdateEstimateRequest = z.infer<typeof updateEstimateRequestSchema>;
