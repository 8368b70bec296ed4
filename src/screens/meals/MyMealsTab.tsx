import { sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  SkeletonRows,
} from '@/components/base';
import type { SavedMeal } from '@/domain/records';
import { getServingItems } from '@/domain/savedMeal';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { useMainNavigation } from '@/navigation/routes';
import type { MethodTabProps } from '@/screens/addFood/methodTabProps';
import { createThemedStyles, layout, SPACING } from '@/theme';
import { SavedMealRow } from './SavedMealRow';
import { useOpenMealBuilder } from './useOpenMealBuilder';
import { useSavedMeals } from './useSavedMeals';

export function MyMealsTab({ destination, onQuickAdd }: MethodTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { formatName, formatMacros } = useFormatter();
  const meals = useSavedMeals('');
  const [draft] = useDraft('meal');
  const openBuilder = useOpenMealBuilder();
  const startMeal = (): void => openBuilder({}, destination);

  function renderMeal({ item: meal }: { item: SavedMeal }): ReactElement {
    return (
      <Card style={styles.card}>
        <SavedMealRow meal={meal} destination={destination} onQuickAdd={onQuickAdd} />
        <View style={styles.details}>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {meal.items.map(formatName).join(' · ')}
          </AppText>
          <AppText variant="label">{formatMacros(sumNutrition(getServingItems(meal)))}</AppText>
        </View>
      </Card>
    );
  }

  const header = (
    <View style={layout.stack}>
      {draft?.isEdited && (
        <ListGroup>
          <ListRow
            icon="time-outline"
            tint="warning"
            label={t('meals.continueDraft')}
            description={draft.name || t('common.itemCount', { count: draft.items.length })}
            hasChevron
            onPress={() => navigation.navigate('MealBuilder', { destination })}
          />
        </ListGroup>
      )}
      {meals?.length ? (
        <>
          <Button label={t('meals.create')} icon="add" variant="secondary" onPress={startMeal} />
          <AppText variant="label" color="textSecondary">
            {t('meals.pressToAdd')}
          </AppText>
        </>
      ) : null}
    </View>
  );

  return (
    <FlatList
      data={meals}
      keyExtractor={(meal) => meal.id}
      renderItem={renderMeal}
      ListHeaderComponent={header}
      ListEmptyComponent={
        meals ? (
          <EmptyState
            illustration="pot"
            title={t('meals.empty.title')}
            message={t('meals.empty.message')}
          >
            <Button label={t('meals.create')} onPress={startMeal} />
          </EmptyState>
        ) : (
          <SkeletonRows rowCount={5} />
        )
      }
      // Android closes the panel of a row that it clips, as when the keyboard shortens the list.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  card: {
    paddingTop: 6,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  details: {
    gap: 2,
    marginTop: SPACING.xs,
    marginRight: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
