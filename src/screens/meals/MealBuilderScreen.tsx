import { sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Section, Sheet, TextField } from '@/components/base';
import { NutritionCard } from '@/components/food/NutritionCard';
import { TotalsLine } from '@/components/food/TotalsLine';
import { getMealGrams, scaleNutrition } from '@/domain/savedMeal';
import { useFormatter } from '@/hooks/useFormatter';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { IngredientList } from './IngredientList';
import { useMealBuilder } from './useMealBuilder';

export function MealBuilderScreen({
  route,
  navigation,
}: MainScreenProps<'MealBuilder'>): ReactElement {
  const { destination } = route.params;
  const { t } = useTranslation();
  const { formatGrams, formatInput } = useFormatter();
  const { draft, updateDraft, content, errors, save, isSaving } = useMealBuilder(() => {
    if (destination) navigation.popTo('AddFood', { destination, method: 'meal' });
    else navigation.goBack();
  });
  const totals = sumNutrition(content.items);
  const mealGrams = getMealGrams(content);
  const servingNote = mealGrams ? formatGrams(Math.round(mealGrams / content.servings)) : undefined;

  return (
    <Sheet
      title={t(draft.savedMeal ? 'meals.editTitle' : 'meals.newTitle')}
      footer={
        <>
          <TotalsLine totals={totals} />
          <Button label={t('meals.save')} isLoading={isSaving} onPress={save} />
        </>
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('meals.namePlaceholder')}
        value={draft.name}
        error={errors.name?.[0]}
        onChangeText={(name) => updateDraft({ name })}
      />
      <IngredientList
        items={draft.items}
        error={errors.items?.[0]}
        onChange={(items) => updateDraft({ items })}
      />
      <View style={layout.tightStack}>
        <View style={layout.columns}>
          <TextField
            label={t('meals.servings')}
            inputMode="numeric"
            selectTextOnFocus
            value={draft.servings}
            error={errors.servings?.[0]}
            onChangeText={(servings) => updateDraft({ servings })}
            style={layout.grow}
          />
          <TextField
            label={t('meals.cookedWeight')}
            suffix="g"
            inputMode="decimal"
            selectTextOnFocus
            placeholder={mealGrams ? formatInput(Math.round(mealGrams)) : undefined}
            value={draft.cookedGrams}
            error={errors.cookedGrams?.[0]}
            onChangeText={(cookedGrams) => updateDraft({ cookedGrams })}
            style={layout.grow}
          />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {t('meals.cookedWeightHint')}
        </AppText>
      </View>
      <Section title={t('meals.perServing')}>
        <NutritionCard
          nutrition={scaleNutrition(totals, 1 / content.servings)}
          note={servingNote}
        />
      </Section>
    </Sheet>
  );
}
