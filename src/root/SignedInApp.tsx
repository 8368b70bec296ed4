import { useEffect, useState, type ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useDayRollover } from '@/hooks/useDayRollover';
import { useEntitlementChecks } from '@/hooks/useEntitlementChecks';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { useSync } from '@/hooks/useSync';
import { MainNavigator } from '@/navigation/MainNavigator';
import { RestoreScreen } from '@/screens/sync/RestoreScreen';
import { loadEntitlement } from '@/store/entitlementStore';
import { useHideSplashScreen } from './useHideSplashScreen';

/** The first screen depends on the entitlement and on whether the account has a target. */
function RestoredApp(): ReactElement | null {
  const runtime = useRuntime();
  const userId = useAccount().user.id;
  const [isEntitlementChecked, setIsEntitlementChecked] = useState(false);
  const targets = useLocalQuery(['targets'], ({ goals }) => goals.getTargets(), {
    isSnapshot: true,
  });
  const isReady = isEntitlementChecked && targets !== undefined;
  useHideSplashScreen(isReady);
  useEntitlementChecks();

  useEffect(() => {
    void loadEntitlement(runtime, userId).finally(() => setIsEntitlementChecked(true));
  }, [runtime, userId]);

  return isReady ? <MainNavigator hasTarget={targets.length > 0} /> : null;
}

export function SignedInApp(): ReactElement {
  const { isRestored } = useSync();
  useDayRollover();
  useHideSplashScreen(!isRestored);
  return isRestored ? <RestoredApp /> : <RestoreScreen />;
}
