import { z } from 'zod';
import { fieldErrorsSchema } from '../http/api-error.js';
import { customFoodSchema } from '../schemas/food.schemas.js';
import { idSchema, timestampSchema } from '../schemas/primitive.schemas.js';
import {
  bestStreakSchema,
  favoriteSchema,
  logEntrySchema,
  profileSchema,
  savedMealSchema,
  targetSchema,
  weightSchema,
} from './record.schemas.js';

export const MAX_MUTATION_COUNT = 200;

const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

const recordFieldsSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema
    .refine((timestamp) => Date.parse(timestamp) >= 0)
    // JavaScript truncates digits below a millisecond, whereas PostgreSQL would round them.
    .overwrite((timestamp) => timestamp.replace(/(\.\d{3})\d+/, '$1')),
});

export const recordSchema = z.discriminatedUnion('type', [
  recordFieldsSchema.extend({ type: z.literal('profile'), data: profileSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('target'), data: targetSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('weight'), data: weightSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('favorite'), data: favoriteSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('bestStreak'), data: bestStreakSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('logEntry'), data: logEntrySchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('savedMeal'), data: savedMealSchema.nullable() }),
  recordFieldsSchema.extend({ type: z.literal('food'), data: customFoodSchema.nullable() }),
]);
export type SyncRecord = z.infer<typeof recordSchema>;

/** Extends each variant, because an intersection of closed objects is unsatisfiable in OpenAPI. */
function extendRecordSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<SyncRecord & z.infer<z.ZodObject<Shape>>> {
  const [first, ...others] = recordSchema.options;
  const extendVariant = (variant: z.ZodObject): z.ZodObject => variant.extend(shape);
  const union: z.ZodType = z.discriminatedUnion('type', [
    extendVariant(first),
    ...others.map(extendVariant),
  ]);
  return union as z.ZodType<SyncRecord & z.infer<z.ZodObject<Shape>>>;
}

const mutationSchema = extendRecordSchema({ mutationId: clientIdSchema }).meta({
  id: 'Mutation',
  description: 'Null `data` is a deletion.',
});
export type Mutation = z.infer<typeof mutationSchema>;

const changeSchema = extendRecordSchema({ deviceId: clientIdSchema }).meta({
  id: 'Change',
  description: 'Null `data` is a deletion.',
});
export type Change = z.infer<typeof changeSchema>;

export const syncRequestSchema = z
  .object({
    deviceId: clientIdSchema,
    cursor: z.int().min(0),
    mutations: z.array(mutationSchema).max(MAX_MUTATION_COUNT),
  })
  .meta({ id: 'SyncRequest' });

/** Leaves the records unvalidated, so that an invalid one is rejected without failing the request. */
export const syncEnvelopeSchema = syncRequestSchema.extend({
  mutations: z
    .array(z.unknown())
    .max(MAX_MUTATION_COUNT)
    .pipe(z.array(z.looseObject({ mutationId: clientIdSchema }))),
});
export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;

const rejectionSchema = z
  .object({ mutationId: clientIdSchema, fields: fieldErrorsSchema })
  .meta({ id: 'Rejection' });
export type Rejection = z.infer<typeof rejectionSchema>;

export const syncResponseSchema = z
  .object({
    acknowledged: z.array(clientIdSchema),
    rejected: z.array(rejectionSchema),
    changes: z.array(changeSchema),
    cursor: z.int(),
    latestCursor: z.int().meta({ description: 'The cursor of the last page, for progress.' }),
    hasMore: z.boolean(),
  })
  .meta({ id: 'SyncResponse' });
export type SyncResponse = z.infer<typeof syncResponseSchema>;
