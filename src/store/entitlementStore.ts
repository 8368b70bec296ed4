import { create } from 'zustand';
import type { BillingService, Entitlement } from '@/services/billing/billingService';

export const useEntitlementStore = create<{ entitlement: Entitlement | null }>(() => ({
  entitlement: null,
}));

export async function refreshEntitlement(billing: BillingService): Promise<void> {
  useEntitlementStore.setState({ entitlement: await billing.getEntitlement() });
}

export function isEntitled(): boolean {
  return useEntitlementStore.getState().entitlement?.active ?? false;
}

export function useIsEntitled(): boolean {
  return useEntitlementStore((state) => state.entitlement?.active ?? false);
}
