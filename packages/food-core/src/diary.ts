export const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Slot = (typeof SLOTS)[number];

export const INPUT_METHODS = [
  'search',
  'barcode',
  'photo',
  'label',
  'text',
  'meal',
  'manual',
] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

export const SEXES = ['m', 'f'] as const;
export type Sex = (typeof SEXES)[number];

export const GOALS = ['lose', 'keep', 'gain'] as const;
export type Goal = (typeof GOALS)[number];

export const ACTIVITY_LEVELS = ['low', 'light', 'moderate', 'high'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
