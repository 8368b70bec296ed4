import { useEffect, useState, type ReactElement } from 'react';
import { useDayRollover } from '@/hooks/useDayRollover';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { useSync } from '@/hooks/useSync';
import { MainNavigator } from '@/navigation/MainNavigator';
import { RestoreScreen } from '@/screens/sync/RestoreScreen';
import { refreshEntitlement } from '@/store/entitlementStore';
import { useHideSplashScreen } from './useHideSplashScreen';

/** The first screen depends on the entitlement and on whether the account has a target. */
function RestoredApp(): ReactElement | null {
  const { billing } = useRuntime();
  const [isEntitlementChecked, setIsEntitlementChecked] = useState(false);
  const targets = useLocalQuery(['targets'], ({ goals }) => goals.getTargets(), {
    isSnapshot: true,
  });
  const isReady = isEntitlementChecked && targets !== undefined;
  useHideSplashScreen(isReady);

  useEffect(() => {
    void refreshEntitlement(billing).finally(() => setIsEntitlementChecked(true));
  }, [billing]);

  return isReady ? <MainNavigator hasTarget={targets.length > 0} /> : null;
}

export function SignedInApp(): ReactElement {
  const { isRestored } = useSync();
  useDayRollover();
  useHideSplashScreen(!isRestored);
  return isRestored ? <RestoredApp /> : <RestoreScreen />;
}
