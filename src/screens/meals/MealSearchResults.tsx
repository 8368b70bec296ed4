import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base';
import type { MethodTabProps } from '@/screens/addFood/methodTabProps';
import { SPACING } from '@/theme';
import { SavedMealRow } from './SavedMealRow';
import { useSavedMeals } from './useSavedMeals';

const MAX_RESULT_COUNT = 3;
/** One letter would match too many meals to be what the user is looking for. */
const MIN_TEXT_LENGTH = 2;

interface MealSearchResultsProps extends Pick<MethodTabProps, 'destination' | 'onQuickAdd'> {
  text: string;
}

/** The saved meals that match a search, shown above the foods. */
export function MealSearchResults({
  text,
  ...rowProps
}: MealSearchResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const meals = useSavedMeals(text);
  const isSearching =
    text.trim().length >= MIN_TEXT_LENGTH && rowProps.destination.kind === 'diary';
  if (!isSearching || !meals?.length) return null;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('meals.myMeals')}
      </AppText>
      {meals.slice(0, MAX_RESULT_COUNT).map((meal) => (
        <SavedMealRow key={meal.id} meal={meal} highlightText={text} {...rowProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.sm } });
