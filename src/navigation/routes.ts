import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Amount, Food, InputMethod, Nutrition } from '@tanjir/food-core';
import type { DiaryLocation, LogEntry } from '@/domain/records';
import type { Estimate } from '@/services/api/estimatesApi';

/** Where chosen foods go: into the diary, or into the meal being built. */
export type Destination = ({ kind: 'diary' } & DiaryLocation) | { kind: 'meal' };

export const ADD_FOOD_METHODS = ['search', 'barcode', 'photo', 'label', 'text', 'meal'] as const;
export type AddFoodMethod = (typeof ADD_FOOD_METHODS)[number];

export interface AddFoodParams {
  destination: Destination;
  method: AddFoodMethod;
  /** A code that no source knew, kept for the food that the label will create. */
  barcode?: string;
}

/** How a food is logged once its amount is chosen. */
export interface LoggingParams {
  destination: Destination;
  inputMethod: InputMethod;
  estimateId?: string;
}

export const NUTRITION_BASES = ['100g', '100ml'] as const;
export type NutritionBasis = (typeof NUTRITION_BASES)[number];

/** What was read from a nutrition label. */
export interface LabelParams {
  /** Per 100 g or 100 ml, as `basis` says; null for a value that could not be read. */
  values: Record<keyof Nutrition, number | null>;
  basis: NutritionBasis;
  doubtfulFields: readonly (keyof Nutrition)[];
  photoUri?: string;
}

export interface FoodFormParams {
  /** A custom food to edit, or a product to save a corrected copy of. Omit it for a new food. */
  food?: Food;
  name?: string;
  barcode?: string;
  label?: LabelParams;
  /** Continues to the Portion Picker after saving. */
  logging?: LoggingParams;
}

export interface ReviewParams {
  destination: Destination;
  /** A ready text or photo estimate. */
  estimate: Estimate;
  photoUri?: string;
}

// React Navigation requires type aliases, not interfaces, for route lists.
export type LegalRoutes = {
  Terms: undefined;
  Privacy: undefined;
};

export type AuthRoutes = LegalRoutes & {
  Welcome: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type TabRoutes = {
  Today: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type MainRoutes = LegalRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: undefined;
  Onboarding: undefined;
  EditTargets: undefined;
  Sync: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  AddFood: AddFoodParams;
  PortionPicker: LoggingParams & { food: Food; amount: Amount };
  FoodForm: FoodFormParams;
  Review: ReviewParams;
  MyFoods: undefined;
  /** With a destination, saving continues to My Meals there. */
  MealBuilder: { destination?: Destination };
  Weights: undefined;
  QuickEntry: { destination: Destination; kcal: number };
  EntryEdit: { entry: LogEntry };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<AuthRoutes, Name>;
export type MainScreenProps<Name extends keyof MainRoutes> = StackScreenProps<MainRoutes, Name>;

export function useMainNavigation(): StackNavigationProp<MainRoutes> {
  return useNavigation<StackNavigationProp<MainRoutes>>();
}
