import type { Slot } from '@tanjir/food-core';
import { getSlotAt, type LocalDate } from '@/domain/localDate';
import { useRuntime } from '@/hooks/useRuntime';
import { isEntitled } from '@/store/entitlementStore';
import { expireToasts } from '@/store/toastStore';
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

/** Without a `slot`, the returned function chooses the one for the time of day. */
export function useOpenAddFood(): (
  location: { date: LocalDate; slot?: Slot },
  method?: AddFoodMethod,
) => void {
  const navigation = useMainNavigation();
  const { getCurrentTime } = useRuntime();
  const checkEntitlement = useEntitlementGate();
  return ({ date, slot = getSlotAt(getCurrentTime()) }, method = 'search') => {
    if (!checkEntitlement()) return;
    // A toast about the previous entry would cover the sheet's controls.
    expireToasts();
    navigation.navigate('AddFood', { destination: { kind: 'diary', date, slot }, method });
  };
}
