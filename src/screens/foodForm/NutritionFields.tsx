import { convertKilojoulesToKcal, roundTo, type Nutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField, Notice, SegmentedControl } from '@/components/base';
import { MacroFields } from '@/components/food/MacroFields';
import { getEnergyAdvice } from '@/domain/customFood';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatter } from '@/hooks/useFormatter';
import { NUTRITION_BASES, type LabelParams } from '@/navigation/routes';
import { layout } from '@/theme';
import { EnergyNotice } from './EnergyNotice';
import { FormSection } from './FormSection';
import { LabelPhoto } from './LabelPhoto';
import { getBasisGrams, type FoodForm } from './useFoodForm';

interface NutritionFieldsProps {
  form: FoodForm;
  label?: LabelParams;
}

export function NutritionFields({ form, label }: NutritionFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { formatInput, formatGrams } = useFormatter();
  const { dirtyFields, isSubmitted } = useFormState({ control });
  const [basis, deciliterGrams, ...nutritionTexts] = useWatch({
    control,
    name: ['basis', 'deciliterGrams', 'kcal', 'proteinG', 'carbsG', 'fatG'],
  });
  // A label's own kcal figure is more exact than one converted from its kJ figure.
  const [isKcalTyped, setIsKcalTyped] = useState(false);

  const [kcal = null, proteinG = null, carbsG = null, fatG = null] =
    nutritionTexts.map(parseNumberInput);
  const basisGrams = getBasisGrams({ basis, deciliterGrams });
  const isSumTooHigh = roundTo((proteinG ?? 0) + (carbsG ?? 0) + (fatG ?? 0), 2) > basisGrams;
  const advice = isSumTooHigh ? null : getEnergyAdvice({ kcal, proteinG, carbsG, fatG });
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  function revalidateNutrition(): void {
    if (isSubmitted) void form.trigger(['kcal', 'proteinG', 'carbsG', 'fatG']);
  }

  function setKcal(value: number | null): void {
    form.setValue('kcal', value === null ? '' : formatInput(value), changeOptions);
  }

  function fillKcalFromKilojoules(text: string): void {
    const kilojoules = parseNumberInput(text);
    if (!isKcalTyped) setKcal(kilojoules === null ? null : convertKilojoulesToKcal(kilojoules));
  }

  function getLabelWarning(field: keyof Nutrition): string | undefined {
    if (!label || dirtyFields[field]) return undefined;
    if (label.values[field] === null) return t('foodForm.unread');
    return label.doubtfulFields.includes(field) ? t('foodForm.doubtful') : undefined;
  }

  return (
    <FormSection title={t('common.nutrition')} hint={label && t('foodForm.labelNote')}>
      {label?.photoUri && <LabelPhoto uri={label.photoUri} />}
      <SegmentedControl
        label={t('foodForm.basis')}
        values={NUTRITION_BASES}
        selectedValue={basis}
        getLabel={(value) => t(`foodForm.bases.${value}`)}
        onSelect={(value) => {
          form.setValue('basis', value, changeOptions);
          revalidateNutrition();
        }}
      />
      <View style={layout.columns}>
        <FormField
          control={control}
          name="kcal"
          label={t('common.calories')}
          suffix="kcal"
          inputMode="decimal"
          selectTextOnFocus
          warning={getLabelWarning('kcal')}
          onChangeText={(text) => setIsKcalTyped(text !== '')}
          style={layout.grow}
        />
        <FormField
          control={control}
          name="kilojoules"
          label={t('foodForm.kilojoules')}
          suffix="kJ"
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={fillKcalFromKilojoules}
          style={layout.grow}
        />
      </View>
      <MacroFields control={control} getWarning={getLabelWarning} onChange={revalidateNutrition} />
      {isSumTooHigh && (
        <Notice tone="error" message={t('foodForm.macroSum', { max: formatGrams(basisGrams) })} />
      )}
      {advice && <EnergyNotice advice={advice} onApply={setKcal} />}
      {basis === '100ml' && (
        <FormField
          control={control}
          name="deciliterGrams"
          label={t('foodForm.deciliterGrams')}
          hint={t('foodForm.deciliterHint')}
          suffix="g"
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={revalidateNutrition}
        />
      )}
    </FormSection>
  );
}
