import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { Entitlement } from './billingService';

const HOUR_MS = 3_600_000;
const OFFLINE_TRUST_MS = 72 * HOUR_MS;
/** Google Play reports no expiry time, so an open app has to ask again. */
const RECHECK_INTERVAL_MS = HOUR_MS;
/** Allows for the corrections that network time makes to the clock. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** `unverified`: the subscription was active at the last check, which is no longer trusted. */
export type SubscriptionStatus = 'none' | 'active' | 'expired' | 'unverified';

export interface EntitlementCache {
  entitlement: Entitlement;
  /** The latest time that the clock has shown since the check. */
  latestTimeMs: number;
  hasBeenActive: boolean;
}

const cacheSchema: z.ZodType<EntitlementCache> = z.object({
  entitlement: z.object({
    active: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.iso.datetime().nullable(),
    inTrial: z.boolean(),
    checkedAt: z.iso.datetime(),
  }),
  latestTimeMs: z.number(),
  hasBeenActive: z.boolean(),
});

function getStorageKey(userId: string): string {
  return `entitlement/${userId}`;
}

/** An unreadable cache counts as absent; the next check replaces it. */
export async function readCache(userId: string): Promise<EntitlementCache | null> {
  try {
    return cacheSchema.parse(
      JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? 'null'),
    );
  } catch {
    return null;
  }
}

/** A failed write must not fail a purchase; the state in memory applies until the next write. */
export function writeCache(userId: string, cache: EntitlementCache): void {
  AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(cache)).catch(() => undefined);
}

export function deleteEntitlementCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/** Ignores `expiresAt`: offline, a renewal cannot be told from an expiry. */
export function getSubscriptionStatus(
  cache: EntitlementCache | null,
  nowMs: number,
): SubscriptionStatus {
  if (!cache?.entitlement.active) return cache?.hasBeenActive ? 'expired' : 'none';
  const ageMs = Math.max(nowMs, cache.latestTimeMs) - Date.parse(cache.entitlement.checkedAt);
  const isClockSetBack = nowMs < cache.latestTimeMs - CLOCK_TOLERANCE_MS;
  return ageMs <= OFFLINE_TRUST_MS && !isClockSetBack ? 'active' : 'unverified';
}

export function isCheckDue(cache: EntitlementCache | null, nowMs: number): boolean {
  if (!cache || getSubscriptionStatus(cache, nowMs) === 'unverified') return true;
  const { checkedAt, expiresAt } = cache.entitlement;
  const checkedAtMs = Date.parse(checkedAt);
  const expiresAtMs = expiresAt ? Date.parse(expiresAt) : Infinity;
  const hasJustExpired = checkedAtMs < expiresAtMs && expiresAtMs <= nowMs;
  return hasJustExpired || nowMs - checkedAtMs >= RECHECK_INTERVAL_MS;
}
