import { BOUNDS, clampToRange, getUsualAmount, type Food } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Icon, Illustration, Touchable } from '@/components/base';
import { createFoodItem } from '@/domain/foodItem';
import { truncateName } from '@/domain/truncateName';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalData';
import type { Destination } from '@/navigation/routes';
import { useOpenMealBuilder } from '@/screens/meals/useOpenMealBuilder';
import { layout, SPACING } from '@/theme';

interface RecipeCardProps {
  food: Food;
  destination: Destination;
}

/** The ingredients that a catalog dish was calculated from, and the way to make one's own version. */
export function RecipeCard({ food, destination }: RecipeCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatName, formatGrams } = useFormatter();
  const openBuilder = useOpenMealBuilder();
  const [isExpanded, setIsExpanded] = useState(false);
  const recipe = useLocalQuery(['recipe', food.id], ({ catalog }) => catalog.getRecipe(food.id));
  if (!recipe) return null;

  const { cookedGrams } = recipe;
  const items = recipe.ingredients.map(({ food: ingredient, grams }) =>
    createFoodItem(ingredient, { grams, portion: null }),
  );

  function customizeRecipe(): void {
    const servings = clampToRange(
      Math.round(cookedGrams / getUsualAmount(food).grams),
      BOUNDS.servings,
    );
    const name = truncateName(t('meals.ownVersion', { name: formatName(food) }));
    openBuilder({ name, servings, cookedGrams, items }, destination);
  }

  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={layout.grow}
        >
          <View style={layout.tightRow}>
            <AppText variant="row">{t('meals.ingredients')}</AppText>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="textSecondary"
            />
          </View>
          <AppText variant="secondary" color="textSecondary" numberOfLines={isExpanded ? 2 : 1}>
            {isExpanded
              ? t('meals.recipeYield', { grams: formatGrams(cookedGrams) })
              : items.map(formatName).join(' · ')}
          </AppText>
        </Touchable>
        {destination.kind === 'diary' && (
          <Button label={t('meals.customize')} variant="text" isSmall onPress={customizeRecipe} />
        )}
      </View>
      {isExpanded &&
        items.map((item, index) => (
          <View key={index} accessible style={[layout.row, styles.ingredient]}>
            <Illustration name={item.illustration} size={24} />
            <AppText style={layout.grow}>{formatName(item)}</AppText>
            <AppText color="textSecondary" isNumeric>
              {formatGrams(item.grams ?? 0)}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  ingredient: { paddingRight: SPACING.sm },
});
