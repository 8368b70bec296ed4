import type { Nutrition } from '@tanjir/food-core';

/** `name` is both the macro's colour and its translation key under `common.macros`. */
export const MACROS = [
  { name: 'protein', field: 'proteinG' },
  { name: 'carbs', field: 'carbsG' },
  { name: 'fat', field: 'fatG' },
] as const satisfies { name: string; field: keyof Nutrition }[];

export type Macro = (typeof MACROS)[number];
