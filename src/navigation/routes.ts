import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Amount, Food, InputMethod } from '@tanjir/food-core';
import type { DiaryLocation, LogEntry } from '@/domain/records';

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
  PortionPicker: {
    destination: Destination;
    food: Food;
    amount: Amount;
    inputMethod: InputMethod;
  };
  QuickEntry: { destination: Destination; kcal: number };
  EntryEdit: { entry: LogEntry };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<AuthRoutes, Name>;
export type MainScreenProps<Name extends keyof MainRoutes> = StackScreenProps<MainRoutes, Name>;

export function useMainNavigation(): StackNavigationProp<MainRoutes> {
  return useNavigation<StackNavigationProp<MainRoutes>>();
}
