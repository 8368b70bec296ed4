import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AddFoodScreen } from '@/screens/addFood/AddFoodScreen';
import { EntryEditScreen } from '@/screens/entry/EntryEditScreen';
import { QuickEntryScreen } from '@/screens/entry/QuickEntryScreen';
import { PrivacyScreen, TermsScreen } from '@/screens/legal/LegalScreens';
import { FoodFormScreen } from '@/screens/foodForm/FoodFormScreen';
import { MyFoodsScreen } from '@/screens/foodForm/MyFoodsScreen';
import { MealBuilderScreen } from '@/screens/meals/MealBuilderScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PortionPickerScreen } from '@/screens/portion/PortionPickerScreen';
import { WeightsScreen } from '@/screens/progress/WeightsScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { EditTargetsScreen } from '@/screens/targets/EditTargetsScreen';
import { OnboardingScreen } from '@/screens/targets/OnboardingScreen';
import { isEntitled } from '@/store/entitlementStore';
import type { MainRoutes } from './routes';
import { useNavigationTheme, useScreenOptions } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<MainRoutes>();

function getInitialState(hasTarget: boolean): InitialState {
  const routes: { name: keyof MainRoutes }[] = [{ name: 'Tabs' }];
  if (!isEntitled()) routes.push({ name: 'Paywall' });
  else if (!hasTarget) routes.push({ name: 'Onboarding' });
  return { index: routes.length - 1, routes };
}

export function MainNavigator({ hasTarget }: { hasTarget: boolean }): ReactElement {
  const options = useScreenOptions();
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={getInitialState(hasTarget)}>
      <Stack.Navigator screenOptions={options.screen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="EditTargets" component={EditTargetsScreen} />
        <Stack.Screen name="MyFoods" component={MyFoodsScreen} />
        <Stack.Screen name="Weights" component={WeightsScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Group screenOptions={options.sheet}>
          <Stack.Screen name="AddFood" component={AddFoodScreen} />
          <Stack.Screen name="PortionPicker" component={PortionPickerScreen} />
          <Stack.Screen name="FoodForm" component={FoodFormScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="MealBuilder" component={MealBuilderScreen} />
          <Stack.Screen name="QuickEntry" component={QuickEntryScreen} />
          <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
