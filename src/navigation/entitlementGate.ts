import type { DiaryLocation } from '@/domain/records';
import { isEntitled } from '@/store/entitlementStore';
import { useMainNavigation, type AddFoodMethod } from './routes';

/** Returns the check that every logging path passes. It opens the Paywall when it fails. */
export function useEntitlementGate(): () => boolean {
  const navigation = useMainNavigation();
  return () => {
    if (isEntitled()) return true;
    navigation.navigate('Paywall');
    return false;
  };
}

export function useOpenAddFood(): (location: DiaryLocation, method?: AddFoodMethod) => void {
  const navigation = useMainNavigation();
  const checkEntitlement = useEntitlementGate();
  return (location, method = 'search') => {
    if (!checkEntitlement()) return;
    navigation.navigate('AddFood', { destination: { kind: 'diary', ...location }, method });
  };
}
