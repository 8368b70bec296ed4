import type { Amount, Food } from '@tanjir/food-core';

export interface TextItem {
  /** The part of the input that this item comes from. */
  sourceText: string;
  /** `sourceText` without its amount. */
  foodText: string;
  /** Null for an unknown food, which the user must resolve. */
  food: Food | null;
  amount: Amount;
  isAmountSpecified: boolean;
  confidence: 'low' | 'medium' | 'high';
  alternatives: Food[];
}
