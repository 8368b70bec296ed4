import type { BillingService, Entitlement } from '@/services/billing/billingService';
import { isSubscriberEmail } from '../testLogins';

export function createFakeBilling(getEmail: () => Promise<string>): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    const active = isSubscriberEmail(await getEmail());
    const checkedAt = new Date().toISOString();
    return { active, productId: null, expiresAt: null, inTrial: false, checkedAt };
  }
  return {
    getPlans: () => Promise.resolve([]),
    buy: () => Promise.resolve('cancelled'),
    restore: getEntitlement,
    getEntitlement,
  };
}
