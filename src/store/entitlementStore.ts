import { create } from 'zustand';
import type { AppServices } from '@/services/appServices';
import type { Entitlement } from '@/services/billing/billingService';
import {
  getSubscriptionStatus,
  isCheckDue,
  readCache,
  writeCache,
  type EntitlementCache,
  type SubscriptionStatus,
} from '@/services/billing/entitlementCache';
import { withTimeout } from '@/services/billing/withTimeout';

/** How long a caller waits for the store. A later answer still applies. */
export const CHECK_WAIT_MS = 2000;

type EntitlementServices = Pick<AppServices, 'billing' | 'getCurrentTime'>;

interface EntitlementState {
  userId: string;
  cache: EntitlementCache | null;
  status: SubscriptionStatus;
}

const useEntitlementStore = create<EntitlementState>(() => ({
  userId: '',
  cache: null,
  status: 'none',
}));

// A check that started before a purchase can finish after it, with the older answer.
let lastRequestNumber = 0;
let appliedRequestNumber = 0;

function setCache(cache: EntitlementCache, nowMs: number): void {
  useEntitlementStore.setState({ cache, status: getSubscriptionStatus(cache, nowMs) });
  writeCache(useEntitlementStore.getState().userId, cache);
}

function applyAnswer(entitlement: Entitlement, requestNumber: number): void {
  if (requestNumber < appliedRequestNumber) return;
  appliedRequestNumber = requestNumber;
  const { cache } = useEntitlementStore.getState();
  const hasBeenActive = entitlement.active || (cache?.hasBeenActive ?? false);
  const latestTimeMs = Date.parse(entitlement.checkedAt);
  setCache({ entitlement, latestTimeMs, hasBeenActive }, latestTimeMs);
}

function applyCurrentTime({ getCurrentTime }: EntitlementServices): void {
  const { cache } = useEntitlementStore.getState();
  if (!cache) return;
  const nowMs = getCurrentTime().getTime();
  setCache({ ...cache, latestTimeMs: Math.max(cache.latestTimeMs, nowMs) }, nowMs);
}

/** Stores the result of a purchase or a restore. */
export function saveEntitlement(entitlement: Entitlement): void {
  applyAnswer(entitlement, ++lastRequestNumber);
}

/** Asks the store. Without an answer, the cached entitlement applies while it is trusted. */
export async function refreshEntitlement(services: EntitlementServices): Promise<void> {
  const requestNumber = ++lastRequestNumber;
  const check = services.billing
    .getEntitlement()
    .then((entitlement) => applyAnswer(entitlement, requestNumber));
  await withTimeout(check, CHECK_WAIT_MS).catch(() => applyCurrentTime(services));
}

/** Runs at launch and at sign-in. A subscriber with a trusted cache does not wait for the store at all. */
export async function loadEntitlement(
  services: EntitlementServices,
  userId: string,
): Promise<void> {
  useEntitlementStore.setState({ userId, cache: await readCache(userId), status: 'none' });
  applyCurrentTime(services);
  const refresh = refreshEntitlement(services);
  if (!isEntitled()) await refresh;
}

/** Runs periodically while the app is open. */
export async function refreshEntitlementIfDue(services: EntitlementServices): Promise<void> {
  const { cache } = useEntitlementStore.getState();
  if (isCheckDue(cache, services.getCurrentTime().getTime())) await refreshEntitlement(services);
  else applyCurrentTime(services);
}

export function isEntitled(): boolean {
  return useEntitlementStore.getState().status === 'active';
}

export function useSubscriptionStatus(): SubscriptionStatus {
  return useEntitlementStore((state) => state.status);
}

export function useIsEntitled(): boolean {
  return useSubscriptionStatus() === 'active';
}

/** The store's last answer, for display. `useIsEntitled` decides access. */
export function useEntitlement(): Entitlement | null {
  return useEntitlementStore((state) => state.cache?.entitlement ?? null);
}
