import { resolveAmount, type Food, type parseFoodQuery } from '@tanjir/food-core';
import { memo, type ReactElement } from 'react';
import { getSuggestedAmount, type FoodHistory } from '@/domain/foodHistory';
import { FoodAmountRow, type FoodAmountHandler } from '../food/FoodAmountRow';

interface SearchResultRowProps {
  food: Food;
  /** The parsed text that found the food. */
  query: ReturnType<typeof parseFoodQuery>;
  history: FoodHistory;
  isAdded?: boolean;
  onSelect: FoodAmountHandler;
  onQuickAdd?: FoodAmountHandler;
}

/** Memoized, so that a keystroke renders the rows only once its results arrive. */
export const SearchResultRow = memo(function SearchResultRow({
  query,
  history,
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const typedAmount = query.amount && resolveAmount(query.amount, rowProps.food);
  return (
    <FoodAmountRow
      {...rowProps}
      amount={typedAmount ?? getSuggestedAmount(rowProps.food, history)}
      highlightText={query.foodText}
    />
  );
});
