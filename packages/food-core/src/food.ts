export const PORTION_UNITS = [
  'serving',
  'piece',
  'slice',
  'tablespoon',
  'teaspoon',
  'ladle',
  'plate',
  'bowl',
  'glass',
  'cup',
  'shot',
  'bottle',
  'can',
  'jar',
  'pack',
  'handful',
  'scoop',
  'cube',
  'clove',
  'head',
  'leaf',
  'bunch',
  'stalk',
  'pinch',
  'deciliter',
] as const;
export type PortionUnit = (typeof PORTION_UNITS)[number];

export const FOOD_SOURCES = ['catalog', 'custom', 'remote'] as const;
export type FoodSource = (typeof FOOD_SOURCES)[number];

export const PROVENANCE_KINDS = ['table', 'publication', 'recipe', 'openFoodFacts'] as const;
export type ProvenanceKind = (typeof PROVENANCE_KINDS)[number];

export interface PortionPlurals {
  /** English plural: "slices". */
  other: string;
  /** Serbian form after 2 to 4: "kriške". */
  fewLocal: string;
  /** Serbian form after 5 or more: "kriški". */
  otherLocal: string;
}

export interface Portion {
  unit: PortionUnit;
  grams: number;
  /** English singular, or the user's own text. */
  label: string;
  /** Serbian singular, or the user's own text. */
  labelLocal: string;
  /** Null for a label that is not inflected, which is shown as "2 × label". */
  plurals: PortionPlurals | null;
}

export interface Provenance {
  kind: ProvenanceKind;
  /** Table name and row ID, or a citation. Empty for a recipe. */
  reference: string;
  year: number | null;
  /** True when the source has no energy value and kcal was derived from the macros. */
  isKcalCalculated: boolean;
}

export interface Per100 {
  kcalPer100: number;
  proteinPer100: number;
  /** Available carbohydrate, without fibre. */
  carbsPer100: number;
  fatPer100: number;
}

export interface Nutrition {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface Food extends Per100 {
  id: string;
  source: FoodSource;
  /** English name. */
  name: string;
  /** Serbian name in Latin script. */
  nameLocal: string;
  brand: string | null;
  barcode: string | null;
  isRecipe: boolean;
  /** The first portion is the usual serving. */
  portions: Portion[];
  illustration: string;
  /** Null for values that the user entered. */
  provenance: Provenance | null;
  remoteId: string | null;
  updatedAt: string;
}

/** A weight, and the portion in which the user expressed it (null for plain grams). */
export interface Amount {
  grams: number;
  portion: Portion | null;
}

export interface RecipeIngredient {
  foodId: string;
  grams: number;
}

export interface Recipe {
  /** The amounts that remain in the dish: absorbed oil is included, rendered fat is not. */
  ingredients: RecipeIngredient[];
  cookedGrams: number;
}

/** A bundled food, with the fields that only search and the catalog build read. */
export interface CatalogFood extends Food {
  slug: string;
  aliases: string[];
  /** 1 to 100; a higher value is eaten more often. */
  popularity: number;
  recipe: Recipe | null;
}

export const DEFAULT_ILLUSTRATION = 'plate';
