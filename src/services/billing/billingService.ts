export type PlanPeriod = 'monthly' | 'yearly';

export interface Plan {
  productId: string;
  period: PlanPeriod;
  /** The price as the store formats it for the user's storefront. */
  localizedPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
  /** Null unless the user is eligible for a free trial. */
  trialDayCount: number | null;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
  inTrial: boolean;
  checkedAt: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects when the store cannot be reached or reports an error. */
export interface BillingService {
  getPlans: () => Promise<Plan[]>;
  buy: (productId: string) => Promise<PurchaseOutcome>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
