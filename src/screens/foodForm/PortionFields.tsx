import { BOUNDS } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, FormField, IconButton, Notice } from '@/components/base';
import { PORTION_PRESETS } from '@/domain/customPortions';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING } from '@/theme';
import { FormSection } from './FormSection';
import type { FoodForm } from './useFoodForm';

export function PortionFields({ form }: { form: FoodForm }): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { formatPortionLabel } = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  const usedLabels = useWatch({ control, name: 'portions' }).map((portion) => portion.label);
  const presetLabels = PORTION_PRESETS.map((preset) => formatPortionLabel({ ...preset, grams: 0 }));
  const { max } = BOUNDS.portionCount;

  function addPortion(label: string): void {
    const focusName = `portions.${fields.length}.${label ? 'grams' : 'label'}`;
    append({ label, grams: '' }, { focusName });
  }

  function revalidatePortions(): void {
    if (form.formState.isSubmitted) void form.trigger('portions');
  }

  return (
    <FormSection title={t('foodForm.portions')} hint={t('foodForm.portionsHint')}>
      {fields.map(({ id }, index) => (
        <View key={id} style={layout.columns}>
          <FormField
            control={control}
            name={`portions.${index}.label`}
            label={t('foodForm.portionLabel', { number: index + 1 })}
            isLabelHidden
            placeholder={t('foodForm.portionLabelPlaceholder')}
            autoCapitalize="none"
            onChangeText={revalidatePortions}
            style={layout.grow}
          />
          <FormField
            control={control}
            name={`portions.${index}.grams`}
            label={t('foodForm.portionGrams', { number: index + 1 })}
            isLabelHidden
            suffix="g"
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={revalidatePortions}
            style={styles.grams}
          />
          <View style={styles.remove}>
            <IconButton
              icon="close-circle"
              label={t('foodForm.removePortion', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < max ? (
        <View style={layout.wrap}>
          {presetLabels
            .filter((label) => !usedLabels.includes(label))
            .map((label) => (
              <Chip key={label} icon="add" label={label} onPress={() => addPortion(label)} />
            ))}
          <Chip icon="add" label={t('foodForm.otherPortion')} onPress={() => addPortion('')} />
        </View>
      ) : (
        <Notice message={t('foodForm.portionLimit', { max })} />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  grams: { width: 112 },
  remove: { marginTop: SPACING.xs, marginHorizontal: -SPACING.xs },
});
