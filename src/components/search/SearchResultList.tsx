import { parseFoodQuery, resolveAmount, type Amount, type Food } from '@tanjir/food-core';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';
import type { FoodHistory } from '@/domain/foodHistory';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useStableCallback } from '@/hooks/useStableCallback';
import { SPACING } from '@/theme';
import { AppText, Notice, SkeletonRows } from '../base';
import type { FoodAmountHandler } from '../food/FoodAmountRow';
import { RemoteStatus } from './RemoteStatus';
import { SearchResultRow } from './SearchResultRow';
import { useRemoteResults } from './useRemoteResults';
import { useSearchResults, useSuggestions, type FoodSection } from './useSearchSections';

interface SearchResultListProps {
  text: string;
  history: FoodHistory;
  addedFoodIds?: ReadonlySet<string | null>;
  onSelect: FoodAmountHandler;
  onQuickAdd?: FoodAmountHandler;
  header?: ReactElement | null;
  /** Shown under the results of a search, once no more rows can arrive above it. */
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
  const remote = useRemoteResults(results);
  const cacheFood = useLocalMutation(({ foods }, food: Food) => foods.cacheFood(food));
  const remoteSections: FoodSection[] =
    remote.foods.length > 0 ? [{ name: 'remote', foods: remote.foods }] : [];
  const sections = results ? [...results.sections, ...remoteSections] : suggestions;
  const isComplete = sections !== undefined && remote.status !== 'loading';
  const resultText = results?.text ?? '';
  const query = useMemo(() => parseFoodQuery(resultText), [resultText]);
  const hasSectionTitles = !(isCompact && results);
  const firstFood = sections?.[0]?.foods[0];
  const isAmountUnusable = query.amount && firstFood && !resolveAmount(query.amount, firstFood);
  const listRef = useRef<SectionList<Food, FoodSection>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [resultText]);

  function chooseFood(food: Food, amount: Amount, handler?: FoodAmountHandler): void {
    if (remote.foods.includes(food)) cacheFood.mutate(food);
    handler?.(food, amount);
  }

  const selectFood = useStableCallback((food: Food, amount: Amount) =>
    chooseFood(food, amount, onSelect),
  );
  const addFood = useStableCallback((food: Food, amount: Amount) =>
    chooseFood(food, amount, onQuickAdd),
  );

  function renderFood({ item: food }: { item: Food }): ReactElement {
    return (
      <SearchResultRow
        food={food}
        query={query}
        history={history}
        isAdded={addedFoodIds?.has(food.id)}
        onSelect={selectFood}
        onQuickAdd={onQuickAdd && addFood}
      />
    );
  }

  return (
    <SectionList<Food, FoodSection>
      ref={listRef}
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
      ListHeaderComponent={
        <>
          {header}
          {isAmountUnusable && (
            <View style={styles.notice}>
              <Notice tone="warning" message={t('addFood.amountNotApplied')} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={isComplete ? emptyState : <SkeletonRows rowCount={4} />}
      ListFooterComponent={
        <>
          <RemoteStatus status={remote.status} />
          {results && isComplete && sections.length > 0 && footer}
        </>
      }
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
  notice: { paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
