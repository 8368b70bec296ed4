import {
  BOUNDS,
  DEFAULT_ILLUSTRATION,
  pickPer100,
  type Food,
  type Nutrition,
  type Portion,
} from '@tanjir/food-core';
import { shallow } from 'zustand/shallow';
import { convertToPer100 } from '@/domain/customFood';
import { createPortion, DECILITER } from '@/domain/customPortions';
import type { CustomFoodData } from '@/domain/records';
import type { Formatter } from '@/i18n/formatter';
import type { FoodFormParams, NutritionBasis } from '@/navigation/routes';

export const WATER_DECILITER_GRAMS = 100;

export interface FoodFormText extends Record<keyof Nutrition, string> {
  name: string;
  brand: string;
  barcode: string;
  basis: NutritionBasis;
  /** Used only with the `100ml` basis. */
  deciliterGrams: string;
  /** Only fills `kcal`; it is not stored. */
  kilojoules: string;
  portions: { label: string; grams: string }[];
}

export interface FoodFormValues extends Nutrition {
  name: string;
  brand: string;
  barcode: string | null;
  basis: NutritionBasis;
  /** The weight that the nutrition values describe. */
  deciliterGrams: number;
  portions: { label: string; grams: number | null }[];
}

export function createInitialText(params: FoodFormParams, formatter: Formatter): FoodFormText {
  const { food, label } = params;
  const { formatInput, formatName, formatPortionLabel } = formatter;
  const formatValue = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatInput(value) : '';

  return {
    name: params.name ?? (food ? formatName(food) : ''),
    brand: food?.brand ?? '',
    barcode: params.barcode ?? food?.barcode ?? '',
    basis: label?.basis ?? '100g',
    deciliterGrams: formatInput(food?.portions.find(isDeciliter)?.grams ?? WATER_DECILITER_GRAMS),
    kilojoules: '',
    kcal: formatValue(label?.values.kcal ?? food?.kcalPer100),
    proteinG: formatValue(label?.values.proteinG ?? food?.proteinPer100),
    carbsG: formatValue(label?.values.carbsG ?? food?.carbsPer100),
    fatG: formatValue(label?.values.fatG ?? food?.fatPer100),
    portions: (food?.portions ?? []).map((portion) => ({
      label: formatPortionLabel(portion),
      grams: formatInput(portion.grams),
    })),
  };
}

function isDeciliter(portion: Portion): boolean {
  return portion.unit === 'deciliter';
}

function createPortions(values: FoodFormValues, knownPortions: readonly Portion[]): Portion[] {
  const portions = values.portions.flatMap(({ label, grams }) =>
    grams === null ? [] : [createPortion(label, grams, knownPortions)],
  );
  if (values.basis === '100g') return portions;
  const deciliter = { ...DECILITER, grams: values.deciliterGrams };
  return [...portions.filter((portion) => !isDeciliter(portion)), deciliter].slice(
    0,
    BOUNDS.portionCount.max,
  );
}

/** `original` is the food that the form was opened with, if any. */
export function createFoodData(values: FoodFormValues, original?: Food): CustomFoodData {
  const isNameKept = original && [original.name, original.nameLocal].includes(values.name);
  const per100 = convertToPer100(values, values.deciliterGrams);
  const areValuesKept = original && shallow(per100, pickPer100(original));
  return {
    ...per100,
    name: isNameKept ? original.name : values.name,
    nameLocal: isNameKept ? original.nameLocal : values.name,
    brand: values.brand || null,
    barcode: values.barcode,
    portions: createPortions(values, original?.portions ?? []),
    illustration: original?.illustration ?? DEFAULT_ILLUSTRATION,
    isRecipe: false,
    provenance: areValuesKept ? original.provenance : null,
  };
}
