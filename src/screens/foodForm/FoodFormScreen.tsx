import type { Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormField, Notice, Sheet } from '@/components/base';
import { DiscardPanel } from '@/components/DiscardPanel';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { BarcodeField } from './BarcodeField';
import { createFoodData } from './foodFormValues';
import { NutritionFields } from './NutritionFields';
import { PortionFields } from './PortionFields';
import { useFoodForm } from './useFoodForm';
import { useSaveFood } from './useSaveFood';

function getMode(food: Food | undefined): 'create' | 'edit' | 'correct' {
  if (!food) return 'create';
  return food.source === 'custom' ? 'edit' : 'correct';
}

export function FoodFormScreen({ route, navigation }: MainScreenProps<'FoodForm'>): ReactElement {
  const { params } = route;
  const { food, label, logging } = params;
  const { t } = useTranslation();
  const form = useFoodForm(params);
  const guard = useDiscardGuard(form.formState.isDirty);
  const submission = useSaveFood(params, guard.allowRemoval);
  const { formatName } = useFormatter();
  const deleteRecords = useUndoableDelete();
  const mode = getMode(food);
  const submit = form.handleSubmit((values) => submission.run(createFoodData(values, food)));

  function deleteAndClose(deletedFood: Food): void {
    deleteRecords({ ids: [deletedFood.id], name: formatName(deletedFood) });
    guard.allowRemoval();
    navigation.goBack();
  }

  return (
    <Sheet
      title={t(`foodForm.titles.${mode}`)}
      footer={
        <Button
          label={t(logging && !food ? 'foodForm.saveAndContinue' : 'common.save')}
          isLoading={submission.isRunning}
          onPress={() => void submit()}
        />
      }
    >
      {mode === 'correct' && <Notice message={t('foodForm.correctionNote')} />}
      <View style={layout.stack}>
        <FormField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('foodForm.namePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('brand')}
        />
        <FormField
          control={form.control}
          name="brand"
          label={t('foodForm.brand')}
          placeholder={t('foodForm.optional')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('kcal')}
        />
      </View>
      <NutritionFields form={form} label={label} />
      <PortionFields form={form} />
      {mode !== 'correct' && <BarcodeField form={form} />}
      {food && mode === 'edit' && !logging && (
        <Button
          label={t('foodForm.deleteFood')}
          icon="trash-outline"
          variant="dangerText"
          isSmall
          onPress={() => deleteAndClose(food)}
        />
      )}
      <DiscardPanel guard={guard} />
    </Sheet>
  );
}
