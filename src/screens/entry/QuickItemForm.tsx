import { zodResolver } from '@hookform/resolvers/zod';
import { BOUNDS } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/base';
import { MacroFields } from '@/components/food/MacroFields';
import type { FoodItem } from '@/domain/records';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { createNamedQuickItem } from './createNamedQuickItem';

type QuickItemText = Record<'name' | 'kcal' | 'proteinG' | 'carbsG' | 'fatG', string>;

/** The form of an item that has only totals. The name and the macros are optional. */
export function useQuickItemForm(item: FoodItem): UseFormReturn<QuickItemText, unknown, FoodItem> {
  const { formatInput, formatName } = useFormatter();
  const fields = useFieldSchemas();
  const macro = fields.optionalNumber(BOUNDS.quickEntryMacroG).transform((grams) => grams ?? 0);
  const formatOptional = (value: number): string => (value === 0 ? '' : formatInput(value));

  const schema = z
    .object({
      name: fields.optionalName,
      kcal: fields.number(BOUNDS.quickEntryKcal),
      proteinG: macro,
      carbsG: macro,
      fatG: macro,
    })
    .transform(({ name, ...totals }) => createNamedQuickItem(name, totals));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: formatName(item),
      kcal: formatOptional(item.kcal),
      proteinG: formatOptional(item.proteinG),
      carbsG: formatOptional(item.carbsG),
      fatG: formatOptional(item.fatG),
    },
  });
}

interface QuickItemFieldsProps {
  control: Control<QuickItemText, unknown, FoodItem>;
}

export function QuickItemFields({ control }: QuickItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('addFood.quickEntry')}
      />
      <FormField
        control={control}
        name="kcal"
        label={t('common.calories')}
        suffix="kcal"
        inputMode="decimal"
      />
      <MacroFields control={control} placeholder="0" />
    </>
  );
}
