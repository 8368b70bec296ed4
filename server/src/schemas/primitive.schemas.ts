import { BOUNDS, type Range } from '@tanjir/food-core';
import { z } from 'zod';
import { removeUnpairedSurrogates } from './storable-text.js';

/** Multipart encoders send each line break as CRLF, which must count as one character. */
function normalizeLineBreaks(text: string): string {
  return text.replaceAll('\r\n', '\n');
}

/** Refuses NUL, which PostgreSQL cannot store in text or jsonb. */
export function createTextSchema(length: Range): z.ZodString {
  return z
    .string()
    .overwrite(removeUnpairedSurrogates)
    .overwrite(normalizeLineBreaks)
    .trim()
    .min(length.min)
    .max(length.max)
    .refine((text) => !text.includes('\0'));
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
