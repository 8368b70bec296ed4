import { getUsualAmount, parseFoodQuery, resolveAmount, type Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet } from 'react-native';
import type { FoodHistory } from '@/domain/foodHistory';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SPACING } from '@/theme';
import { AppText, SkeletonRows } from '../base';
import { FoodAmountRow, type FoodAmountHandler } from '../food/FoodAmountRow';
import { useSearchResults, useSuggestions, type FoodSection } from './useSearchSections';

interface SearchResultListProps {
  text: string;
  history: FoodHistory;
  addedFoodIds?: ReadonlySet<string | null>;
  onSelect: FoodAmountHandler;
  onQuickAdd?: FoodAmountHandler;
  header?: ReactElement | null;
  /** Shown under the results of a search. */
  footer?: ReactElement | null;
  /** Shown when a search finds nothing. */
  emptyState: ReactElement | null;
}

/** Suggestions while `text` is empty, and otherwise the foods that match it. */
export function SearchResultList(props: SearchResultListProps): ReactElement {
  const { history, addedFoodIds, onSelect, onQuickAdd, header, footer, emptyState } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const text = props.text.trim();
  const suggestions = useSuggestions(history);
  const searchResults = useSearchResults(text, history);
  const results = text === '' ? undefined : searchResults;
  const sections = results?.sections ?? suggestions;
  const query = parseFoodQuery(results?.text ?? '');
  const hasSectionTitles = !(isCompact && results);

  function renderFood({ item: food }: { item: Food }): ReactElement {
    const typedAmount = query.amount && resolveAmount(query.amount, food);
    return (
      <FoodAmountRow
        food={food}
        amount={typedAmount ?? history.lastAmounts.get(food.id) ?? getUsualAmount(food)}
        highlightText={query.foodText}
        isAdded={addedFoodIds?.has(food.id)}
        onSelect={onSelect}
        onQuickAdd={onQuickAdd}
      />
    );
  }

  return (
    <SectionList<Food, FoodSection>
      sections={(sections ?? []).map((section) => ({
        ...section,
        key: section.name,
        data: section.foods,
      }))}
      keyExtractor={(food) => food.id}
      renderItem={renderFood}
      renderSectionHeader={({ section }) =>
        hasSectionTitles ? (
          <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
            {t(`addFood.sections.${section.name}`)}
          </AppText>
        ) : null
      }
      ListHeaderComponent={header}
      ListEmptyComponent={sections ? emptyState : <SkeletonRows rowCount={6} />}
      ListFooterComponent={results && results.sections.length > 0 ? footer : null}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
