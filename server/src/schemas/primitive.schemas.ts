import { BOUNDS, type Range } from '@tanjir/food-core';
import { z } from 'zod';

/** PostgreSQL cannot store NUL in text or jsonb, nor an unpaired surrogate in jsonb. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export function createTextSchema(length: Range): z.ZodString {
  return z.string().trim().min(length.min).max(length.max).refine(isStorableText);
}

export function createNumberSchema(range: Range): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export function createIntegerSchema(range: Range): z.ZodNumber {
  return z.int().min(range.min).max(range.max);
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(BOUNDS.nameLength);
export const timestampSchema = z.iso.datetime();
