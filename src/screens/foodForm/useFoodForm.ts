import { zodResolver } from '@hookform/resolvers/zod';
import {
  BOUNDS,
  hasValidMacroSum,
  isInRange,
  normalizeBarcode,
  roundTo,
  type Range,
} from '@tanjir/food-core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { convertToPer100, findFoodByBarcode } from '@/domain/customFood';
import { parseNumberInput } from '@/domain/numberInput';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useCustomFoods } from '@/hooks/useFoods';
import { useFormatter } from '@/hooks/useFormatter';
import { NUTRITION_BASES, type FoodFormParams } from '@/navigation/routes';
import {
  createInitialText,
  WATER_DECILITER_GRAMS,
  type FoodFormText,
  type FoodFormValues,
} from './foodFormValues';

/** From whipped ice cream to honey, with a margin. */
const DECILITER_GRAMS_RANGE = { min: 30, max: 200 };

export type FoodForm = UseFormReturn<FoodFormText, unknown, FoodFormValues>;

/** Returns the weight that the typed nutrition values describe. */
export function getBasisGrams(text: Pick<FoodFormText, 'basis' | 'deciliterGrams'>): number {
  const grams = text.basis === '100ml' ? parseNumberInput(text.deciliterGrams) : null;
  return grams !== null && isInRange(grams, DECILITER_GRAMS_RANGE) ? grams : WATER_DECILITER_GRAMS;
}

/** Rounds down to two decimals, so that the maximum converts back to a value within `per100Range`. */
function scaleRange(per100Range: Range, basisGrams: number): Range {
  return { ...per100Range, max: Math.floor(roundTo(per100Range.max * basisGrams, 6)) / 100 };
}

export function useFoodForm(params: FoodFormParams): FoodForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fields = useFieldSchemas();
  const otherFoods = useCustomFoods()?.filter((food) => food.id !== params.food?.id) ?? [];
  const required = t('common.errors.required');

  const barcode = z
    .string()
    .trim()
    .refine((text) => text === '' || normalizeBarcode(text) !== null, t('barcode.invalidFormat'))
    .transform(normalizeBarcode)
    .superRefine((code, context) => {
      const duplicate = code && findFoodByBarcode(otherFoods, code);
      if (!duplicate) return;
      context.addIssue(t('foodForm.duplicateBarcode', { name: formatter.formatName(duplicate) }));
    });

  // A row with neither a label nor a weight is dropped.
  const portion = z
    .object({ label: fields.optionalName, grams: fields.optionalNumber(BOUNDS.grams) })
    .refine((row) => row.label === '' || row.grams !== null, { path: ['grams'], error: required })
    .refine((row) => row.label !== '' || row.grams === null, { path: ['label'], error: required });

  function createSchema(text: FoodFormText): z.ZodType<FoodFormValues, FoodFormText> {
    const basisGrams = getBasisGrams(text);
    const macro = fields.number(scaleRange(BOUNDS.macroPer100, basisGrams));
    return z
      .object({
        name: fields.name,
        brand: fields.optionalName,
        barcode,
        basis: z.enum(NUTRITION_BASES),
        deciliterGrams:
          text.basis === '100ml'
            ? fields.number(DECILITER_GRAMS_RANGE)
            : z.string().transform(() => basisGrams),
        kilojoules: z.string(),
        kcal: fields.number(scaleRange(BOUNDS.kcalPer100, basisGrams)),
        proteinG: macro,
        carbsG: macro,
        fatG: macro,
        portions: z.array(portion),
      })
      .refine((values) => hasValidMacroSum(convertToPer100(values, basisGrams)), {
        path: ['fatG'],
        error: t('foodForm.sumTooHigh'),
      });
  }

  return useForm<FoodFormText, unknown, FoodFormValues>({
    resolver: (text, context, options) => zodResolver(createSchema(text))(text, context, options),
    defaultValues: createInitialText(params, formatter),
  });
}
