export type PlanPeriod = 'monthly' | 'yearly';

export interface Plan {
  productId: string;
  period: PlanPeriod;
  /** The price as the store formats it for the user's storefront. */
  localizedPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
  currencyCode: string;
  /** Null unless the user is eligible for a free trial. */
  trialDayCount: number | null;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** Null on Google Play, which does not report it to the device. */
  expiresAt: string | null;
  inTrial: boolean;
  checkedAt: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

export class BillingError extends Error {
  constructor(readonly code: 'offline' | 'timeout' | 'product_unavailable' | 'purchase_failed') {
    super(`Billing failed: code=${code}`);
    this.name = 'BillingError';
  }
}

/** Every asynchronous method rejects when the store cannot be reached or reports an error. */
export interface BillingService {
  getPlans: () => Promise<Plan[]>;
  buy: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagementPage: (productId: string | null) => Promise<void>;
  /** Reports a purchase that changes outside `buy`. Returns a function that removes the listener. */
  addPurchaseListener: (listener: () => void) => () => void;
}
