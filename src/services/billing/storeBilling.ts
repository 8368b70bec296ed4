import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing/types';
import {
  BillingError,
  type BillingService,
  type Entitlement,
  type PurchaseResult,
} from './billingService';
import { getPlanPeriod, PRODUCT_IDS, selectPlanOffers, type PlanOffer } from './plans';
import { withTimeout } from './withTimeout';

export const STORE_TIMEOUT_MS = 15_000;

async function assertOnline(): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (isConnected === false) throw new BillingError('offline');
}

function findPurchase(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase | undefined {
  return purchases.find(
    (purchase) => purchase.state === state && getPlanPeriod(purchase.productId) !== null,
  );
}

export function createStoreBilling(
  store: StoreBillingModule,
  getCurrentTime: () => Date,
): BillingService {
  async function getPlanOffers(): Promise<PlanOffer[]> {
    await assertOnline();
    const request = store.getProducts(Object.values(PRODUCT_IDS));
    return selectPlanOffers(await withTimeout(request, STORE_TIMEOUT_MS));
  }

  /** Google Play refunds a purchase that is not acknowledged within three days of its payment. */
  function finishPurchases(purchases: StorePurchase[]): void {
    const unfinished = purchases.filter(
      ({ isFinished, state }) => !isFinished && state !== 'pending',
    );
    // A failure leaves the purchase unfinished for the next check; the user has paid either way.
    void Promise.allSettled(unfinished.map(({ id }) => store.finishPurchase(id)));
  }

  async function getPurchases(): Promise<StorePurchase[]> {
    const purchases = await withTimeout(store.getPurchases(), STORE_TIMEOUT_MS);
    finishPurchases(purchases);
    return purchases;
  }

  function toEntitlement(purchases: StorePurchase[]): Entitlement {
    const purchase = findPurchase(purchases, 'active');
    return {
      active: purchase !== undefined,
      productId: purchase?.productId ?? null,
      expiresAt: purchase?.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null,
      inTrial: purchase?.isTrial ?? false,
      checkedAt: getCurrentTime().toISOString(),
    };
  }

  function toPurchaseResult(purchases: StorePurchase[]): PurchaseResult | null {
    const entitlement = toEntitlement(purchases);
    if (entitlement.active) return { status: 'purchased', entitlement };
    return findPurchase(purchases, 'pending') ? { status: 'pending' } : null;
  }

  /**
   * Both stores answer a purchase query from their cache when offline, which would renew checkedAt
   * without end. A check therefore also needs a connection and an answer to a product query.
   */
  async function getEntitlement(): Promise<Entitlement> {
    const [purchases] = await Promise.all([getPurchases(), getPlanOffers()]);
    return toEntitlement(purchases);
  }

  async function buy(productId: string): Promise<PurchaseResult> {
    const [purchases, offers] = await Promise.all([getPurchases(), getPlanOffers()]);
    // Google Play would sell the second plan beside the first and charge for both.
    const existingResult = toPurchaseResult(purchases);
    if (existingResult) return existingResult;

    const offer = offers.find(({ plan }) => plan.productId === productId);
    if (!offer) throw new BillingError('product_unavailable');
    const response = await store.purchaseProduct(productId, offer.offerToken);
    if (response.status === 'pending' || response.status === 'cancelled') {
      return { status: response.status };
    }
    finishPurchases(response.purchases);
    const result = toPurchaseResult(response.purchases) ?? toPurchaseResult(await getPurchases());
    if (!result) throw new BillingError('purchase_failed');
    return result;
  }

  return {
    buy,
    getEntitlement,

    async getPlans() {
      const offers = await getPlanOffers();
      if (offers.length === 0) throw new BillingError('product_unavailable');
      return offers.map(({ plan }) => plan);
    },

    async restore() {
      await assertOnline();
      await store.syncPurchases();
      return getEntitlement();
    },

    async openManagementPage(productId) {
      await openURL(store.getManagementUrl(productId));
    },

    addPurchaseListener(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
