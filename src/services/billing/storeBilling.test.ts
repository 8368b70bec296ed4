import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import {
  createOffer,
  MONTHLY_PHASE,
  TRIAL_PHASE,
  YEARLY_PHASE,
} from '../../../dev/testing/storeFactories';
import { PRODUCT_IDS } from './plans';
import { createStoreBilling, STORE_TIMEOUT_MS } from './storeBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const NOW = '2027-01-10T12:00:00.000Z';
const PURCHASE = { id: '1', productId: PRODUCT_IDS.yearly, state: 'active', isFinished: false };
const PRODUCTS = [
  { productId: PRODUCT_IDS.monthly, offers: [createOffer('monthly', [MONTHLY_PHASE])] },
  { productId: PRODUCT_IDS.yearly, offers: [createOffer('trial', [TRIAL_PHASE, YEARLY_PHASE])] },
];

let store;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
  store = {
    getProducts: jest.fn().mockResolvedValue(PRODUCTS),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'completed', purchases: [PURCHASE] }),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    getManagementUrl: (productId) => `store://subscriptions/${productId}`,
    addListener: jest.fn(),
  };
  billing = createStoreBilling(store, () => new Date(NOW));
});

afterEach(() => jest.useRealTimers());

describe('getPlans', () => {
  it('rejects when the store has neither product', async () => {
    store.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  it('rejects when the store does not answer', async () => {
    store.getProducts.mockReturnValue(new Promise(() => undefined));
    const failure = billing.getPlans().catch((error) => error);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(await failure).toMatchObject({ code: 'timeout' });
  });
});

describe('getEntitlement', () => {
  it('describes the active subscription', async () => {
    const expiresAt = '2027-01-17T12:00:00.000Z';
    store.getPurchases.mockResolvedValue([
      { ...PURCHASE, isTrial: true, expiresAtMs: Date.parse(expiresAt) },
    ]);
    expect(await billing.getEntitlement()).toEqual({
      active: true,
      productId: PRODUCT_IDS.yearly,
      expiresAt,
      inTrial: true,
      checkedAt: NOW,
    });
  });

  it('stays active in a billing grace period, after the expiry time', async () => {
    store.getPurchases.mockResolvedValue([{ ...PURCHASE, expiresAtMs: Date.parse(NOW) - 1000 }]);
    expect((await billing.getEntitlement()).active).toBe(true);
  });

  it.each([{ state: 'pending' }, { state: 'ended' }, { productId: 'other' }])(
    'is not active for a purchase with %j',
    async (overrides) => {
      store.getPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);
      expect((await billing.getEntitlement()).active).toBe(false);
    },
  );

  it("rejects the store's cached answer while offline", async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);
    NetInfo.fetch.mockResolvedValue({ isConnected: false });
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  it("rejects the store's cached answer on a network that does not reach the store", async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);
    store.getProducts.mockRejectedValue(new Error('network error'));
    await expect(billing.getEntitlement()).rejects.toThrow('network error');
  });

  it('finishes the paid purchases that were completed outside the app', async () => {
    store.getPurchases.mockResolvedValue([
      { ...PURCHASE, id: 'active' },
      { ...PURCHASE, id: 'ended', state: 'ended' },
      { ...PURCHASE, id: 'pending', state: 'pending' },
      { ...PURCHASE, id: 'finished', isFinished: true },
    ]);
    await billing.getEntitlement();
    expect(store.finishPurchase.mock.calls).toEqual([['active'], ['ended']]);
  });
});

describe('buy', () => {
  it('buys the offer that the plan describes', async () => {
    await billing.buy(PRODUCT_IDS.yearly);
    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.yearly, 'trial');
  });

  it('grants the entitlement before the store lists the purchase', async () => {
    expect(await billing.buy(PRODUCT_IDS.yearly)).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, productId: PRODUCT_IDS.yearly },
    });
  });

  it('finishes the purchase', async () => {
    await billing.buy(PRODUCT_IDS.yearly);
    expect(store.finishPurchase).toHaveBeenCalledWith(PURCHASE.id);
  });

  it('grants the entitlement when finishing fails', async () => {
    store.finishPurchase.mockRejectedValue(new Error('service unavailable'));
    expect((await billing.buy(PRODUCT_IDS.yearly)).status).toBe('purchased');
  });

  it.each([
    ['cancelled', { status: 'cancelled', purchases: [] }],
    ['pending', { status: 'pending', purchases: [] }],
    ['pending', { status: 'completed', purchases: [{ ...PURCHASE, state: 'pending' }] }],
  ])('reports %s for %j', async (status, response) => {
    store.purchaseProduct.mockResolvedValue(response);
    expect(await billing.buy(PRODUCT_IDS.yearly)).toEqual({ status });
  });

  it.each(['active', 'pending'])(
    'does not sell a second plan when the first is %s',
    async (state) => {
      store.getPurchases.mockResolvedValue([{ ...PURCHASE, state }]);
      await billing.buy(PRODUCT_IDS.monthly);
      expect(store.purchaseProduct).not.toHaveBeenCalled();
    },
  );

  it('restores a subscription that the store account already owns', async () => {
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);
    store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    expect((await billing.buy(PRODUCT_IDS.yearly)).status).toBe('purchased');
  });

  it('rejects when the store answers with an expired transaction', async () => {
    const purchases = [{ ...PURCHASE, state: 'ended' }];
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });
    await expect(billing.buy(PRODUCT_IDS.yearly)).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

describe('restore', () => {
  it('reads the purchases after synchronizing with the store', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([PURCHASE]);
    });
    expect((await billing.restore()).active).toBe(true);
  });
});

describe('openManagementPage', () => {
  it("opens the store's address for the product", async () => {
    await billing.openManagementPage(PRODUCT_IDS.monthly);
    expect(openURL).toHaveBeenCalledWith('store://subscriptions/tanjir_monthly');
  });
});
