import { getUsualAmount, type Amount, type Food } from '@tanjir/food-core';
import { useState } from 'react';
import type { FoodItem } from '@/domain/records';
import type { Estimate } from '@/services/api/estimatesApi';
import { createAddedRow, createEstimatedRow, getRowItem, type ReviewRow } from './reviewRow';

export interface ReviewRows {
  /** Includes the removed rows, so an index always means the same row. */
  rows: ReviewRow[];
  /** The rows that can be saved. */
  items: FoodItem[];
  incompleteRow: ReviewRow | undefined;
  /** The usual sides of the estimate's own matches that are not in the list yet. */
  sideFoods: Food[];
  isEdited: boolean;
  updateRow: (index: number, row: ReviewRow) => void;
  addFood: (food: Food, amount?: Amount) => void;
}

export function useReviewRows(estimate: Estimate): ReviewRows {
  const [initialRows] = useState(() => estimate.items.map(createEstimatedRow));
  const [rows, setRows] = useState(initialRows);
  const keptRows = rows.filter((row) => !row.isRemoved);
  const foodIds = new Set(keptRows.map((row) => row.food?.id));

  return {
    rows,
    items: keptRows.flatMap((row) => getRowItem(row) ?? []),
    incompleteRow: keptRows.find((row) => !getRowItem(row)),
    sideFoods: estimate.items
      .filter(({ matchedFoodId }) => matchedFoodId && foodIds.has(matchedFoodId))
      .flatMap((item) => item.sideFoods)
      .filter(({ id }) => !foodIds.has(id)),
    isEdited: rows !== initialRows,
    updateRow: (index, row) =>
      setRows((previous) =>
        previous.map((other, otherIndex) => (otherIndex === index ? row : other)),
      ),
    addFood: (food, amount = getUsualAmount(food)) =>
      setRows((previous) => [...previous, createAddedRow(food, amount)]),
  };
}
