import { zodResolver } from '@hookform/resolvers/zod';
import {
  BOUNDS,
  calculateNutrition,
  isValidPer100,
  roundTo,
  type Nutrition,
  type Range,
} from '@tanjir/food-core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { applyNutrition, type ReviewRow } from './reviewRow';

type RowText = Record<'name' | keyof Nutrition, string>;
export type RowValues = Pick<ReviewRow, 'name' | 'nameLocal' | 'per100'>;

/** The name of a row and its values for `grams`. A value follows the weight until it is typed. */
export function useRowForm(
  row: ReviewRow,
  grams: number,
): UseFormReturn<RowText, unknown, RowValues> {
  const { t } = useTranslation();
  const { formatName, formatInput } = useFormatter();
  const fields = useFieldSchemas();
  const nutrition = row.per100 && calculateNutrition(row.per100, grams);
  const formatValue = (field: keyof Nutrition): string =>
    nutrition ? formatInput(nutrition[field]) : '';
  const scaleRange = ({ max }: Range): Range => ({ min: 0, max: roundTo((max * grams) / 100, 1) });
  const macro = fields
    .optionalNumber(scaleRange(BOUNDS.macroPer100))
    .transform((value) => value ?? 0);

  const schema = z
    .object({
      name: fields.name,
      kcal: fields.number(scaleRange(BOUNDS.kcalPer100)),
      proteinG: macro,
      carbsG: macro,
      fatG: macro,
    })
    .transform(({ name, ...values }) => ({
      ...(name === formatName(row)
        ? { name: row.name, nameLocal: row.nameLocal }
        : { name, nameLocal: name }),
      per100: applyNutrition(row.per100, values, grams),
    }))
    .refine(({ per100 }) => isValidPer100(per100), {
      path: ['fatG'],
      error: t('estimates.review.macrosExceedWeight'),
    });

  return useForm<RowText, unknown, RowValues>({
    resolver: zodResolver(schema),
    values: {
      name: formatName(row),
      kcal: formatValue('kcal'),
      proteinG: formatValue('proteinG'),
      carbsG: formatValue('carbsG'),
      fatG: formatValue('fatG'),
    },
    resetOptions: { keepDirtyValues: true },
  });
}
