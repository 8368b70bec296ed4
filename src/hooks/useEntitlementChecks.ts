import { useEffect, useRef } from 'react';
import { refreshEntitlement, refreshEntitlementIfDue } from '@/store/entitlementStore';
import { useForeground } from './useForeground';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 60_000;

/** Keeps the entitlement current after the check at launch. */
export function useEntitlementChecks(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);

  useForeground(() => void refreshEntitlement(runtime));

  useEffect(() => {
    if (isOnline && !wasOnline.current) void refreshEntitlement(runtime);
    wasOnline.current = isOnline;
  }, [isOnline, runtime]);

  useEffect(
    () => runtime.billing.addPurchaseListener(() => void refreshEntitlement(runtime)),
    [runtime],
  );

  useEffect(() => {
    const interval = setInterval(() => void refreshEntitlementIfDue(runtime), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [runtime]);
}
