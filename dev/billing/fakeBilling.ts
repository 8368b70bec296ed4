import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { addDays } from 'date-fns';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { getLanguageForDevice, LANGUAGE_LOCALES } from '@/i18n/languages';
import {
  BillingError,
  type BillingService,
  type Entitlement,
  type Plan,
} from '@/services/billing/billingService';
import { PRODUCT_IDS } from '@/services/billing/plans';
import { isSubscriberEmail } from '../testLogins';

const PRICES = { yearly: 3590, monthly: 599 };
const TRIAL_DAY_COUNT = 7;
const SLOW_RESPONSE_MS = 10_000;

export const FAKE_STORE_OPTIONS = {
  subscription: ['none', 'trial', 'monthly', 'yearly', 'expired'],
  purchase: ['succeeds', 'pending', 'cancelled', 'fails'],
  trial: ['eligible', 'ineligible'],
  store: ['available', 'slow', 'outage'],
} as const;

export type FakeStoreState = {
  [Name in keyof typeof FAKE_STORE_OPTIONS]: (typeof FAKE_STORE_OPTIONS)[Name][number];
};

const REMAINING_DAY_COUNTS = { trial: TRIAL_DAY_COUNT, monthly: 30, yearly: 365 };

export interface FakeBilling extends BillingService {
  /** The state that the control shows; null while it is closed. */
  controlStore: StoreApi<{ state: FakeStoreState | null }>;
  /** Changes the store account as if from outside the app. */
  updateState: (changes: Partial<FakeStoreState>) => Promise<void>;
}

function createPlan(period: Plan['period'], state: FakeStoreState): Plan {
  const locale = LANGUAGE_LOCALES[getLanguageForDevice(i18n.language)];
  const price = PRICES[period];
  const format = { style: 'currency', currency: 'RSD', maximumFractionDigits: 0 } as const;
  return {
    productId: PRODUCT_IDS[period],
    period,
    price,
    currencyCode: format.currency,
    localizedPrice: price.toLocaleString(locale, format),
    trialDayCount: period === 'yearly' && state.trial === 'eligible' ? TRIAL_DAY_COUNT : null,
  };
}

function createEntitlement({ subscription }: FakeStoreState, now: Date): Entitlement {
  const checkedAt = now.toISOString();
  if (subscription === 'none' || subscription === 'expired') {
    return { active: false, productId: null, expiresAt: null, inTrial: false, checkedAt };
  }
  return {
    active: true,
    productId: subscription === 'monthly' ? PRODUCT_IDS.monthly : PRODUCT_IDS.yearly,
    expiresAt: addDays(now, REMAINING_DAY_COUNTS[subscription]).toISOString(),
    inTrial: subscription === 'trial',
    checkedAt,
  };
}

/** Each email address has its own store account, which persists across restarts. */
export function createFakeBilling(
  getEmail: () => Promise<string>,
  getCurrentTime = (): Date => new Date(),
): FakeBilling {
  const listeners = new Set<() => void>();
  const controlStore: FakeBilling['controlStore'] = createStore(() => ({ state: null }));

  async function readState(): Promise<FakeStoreState> {
    const email = await getEmail();
    const storedState = await AsyncStorage.getItem(`fakeStore/${email}`);
    if (storedState) return JSON.parse(storedState) as FakeStoreState;
    const isSubscriber = isSubscriberEmail(email);
    return {
      subscription: isSubscriber ? 'yearly' : 'none',
      purchase: 'succeeds',
      trial: isSubscriber ? 'ineligible' : 'eligible',
      store: 'available',
    };
  }

  async function writeState(changes: Partial<FakeStoreState>): Promise<FakeStoreState> {
    const state = { ...(await readState()), ...changes };
    await AsyncStorage.setItem(`fakeStore/${await getEmail()}`, JSON.stringify(state));
    return state;
  }

  async function requestState(): Promise<FakeStoreState> {
    if ((await NetInfo.fetch()).isConnected === false) throw new BillingError('offline');
    const { store } = await readState();
    if (store === 'outage') throw new BillingError('timeout');
    if (store === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return readState();
  }

  async function getEntitlement(): Promise<Entitlement> {
    return createEntitlement(await requestState(), getCurrentTime());
  }

  return {
    controlStore,
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      const state = await requestState();
      return [createPlan('yearly', state), createPlan('monthly', state)];
    },

    async buy(productId) {
      const state = await requestState();
      if (state.purchase === 'fails') throw new BillingError('purchase_failed');
      if (state.purchase !== 'succeeds') return { status: state.purchase };
      const plan = createPlan(productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly', state);
      const subscription = plan.trialDayCount ? 'trial' : plan.period;
      const purchasedState = await writeState({ subscription, trial: 'ineligible' });
      const entitlement = createEntitlement(purchasedState, getCurrentTime());
      return { status: 'purchased', entitlement };
    },

    async openManagementPage() {
      controlStore.setState({ state: await readState() });
    },

    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async updateState(changes) {
      const state = await writeState(changes);
      if (controlStore.getState().state) controlStore.setState({ state });
      listeners.forEach((listener) => listener());
    },
  };
}
