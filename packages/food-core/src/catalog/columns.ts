const DESCRIPTION_COLUMNS = [
  'id',
  'nameLocal',
  'name',
  'aliases',
  'illustration',
  'popularity',
  'portions',
] as const;
export type DescriptionColumn = (typeof DESCRIPTION_COLUMNS)[number];

const PER_100_COLUMNS = ['kcal', 'protein', 'carbs', 'fat'] as const;
export type Per100Column = (typeof PER_100_COLUMNS)[number];

export const NUTRIENT_COLUMNS = [...PER_100_COLUMNS, 'fibre', 'alcohol'] as const;

export const FOOD_COLUMNS = [...DESCRIPTION_COLUMNS, 'source', ...NUTRIENT_COLUMNS] as const;
export type FoodColumn = (typeof FOOD_COLUMNS)[number];

export const DISH_COLUMNS = [
  ...DESCRIPTION_COLUMNS,
  'ingredients',
  'absorbedFat',
  'renderedFat',
  'cookedGrams',
] as const;
export type DishColumn = (typeof DISH_COLUMNS)[number];

export const PRODUCT_COLUMNS = [
  'barcode',
  'nameLocal',
  'name',
  'brand',
  'illustration',
  'portions',
  'year',
  'isKcalCalculated',
  ...PER_100_COLUMNS,
] as const;
export type ProductColumn = (typeof PRODUCT_COLUMNS)[number];

export const PORTION_COLUMNS = [
  'key',
  'unit',
  'labelLocal',
  'fewLocal',
  'otherLocal',
  'label',
  'other',
] as const;
export const ILLUSTRATION_COLUMNS = ['key', 'source'] as const;
export const PUBLICATION_COLUMNS = ['key', 'food', 'citation', 'year', 'url'] as const;
export const ENERGY_EXCEPTION_COLUMNS = ['id', 'cause'] as const;
