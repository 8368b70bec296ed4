import type { FoodItem } from '@/domain/records';

/** A meal in the builder. The numbers are kept as typed. */
export interface MealDraft {
  /** Set when the draft edits a saved meal. */
  savedMeal?: { id: string; createdAt: string };
  name: string;
  servings: string;
  cookedGrams: string;
  /** Cooked weight per gram of ingredients in the source recipe; used while `cookedGrams` is blank. */
  cookingYield?: number;
  items: FoodItem[];
  /** False until the user changes something; only then is the draft worth keeping. */
  isEdited: boolean;
}

export const EMPTY_MEAL_DRAFT: MealDraft = {
  name: '',
  servings: '1',
  cookedGrams: '',
  items: [],
  isEdited: false,
};
