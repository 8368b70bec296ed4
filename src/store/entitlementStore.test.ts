import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import {
  CHECK_WAIT_MS,
  isEntitled,
  loadEntitlement,
  refreshEntitlement,
  refreshEntitlementIfDue,
  saveEntitlement,
  useSubscriptionStatus,
} from './entitlementStore';

const START_MS = Date.parse('2027-01-10T12:00:00Z');
const USER_ID = 'user';
const HOUR_MS = 3_600_000;

const getEntitlement = jest.fn();
const services = { billing: { getEntitlement }, getCurrentTime: () => new Date() };

function createEntitlement(overrides) {
  const checkedAt = new Date().toISOString();
  return { active: true, productId: 'p', expiresAt: null, inTrial: false, checkedAt, ...overrides };
}

function setStoreAnswer(overrides) {
  getEntitlement.mockImplementation(async () => createEntitlement(overrides));
}

/** Returns the function that answers the next check. */
function deferStoreAnswer() {
  let resolveCheck;
  getEntitlement.mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  return async (overrides) => {
    resolveCheck(createEntitlement(overrides));
    await jest.advanceTimersByTimeAsync(0);
  };
}

function setClock(hourCount) {
  jest.setSystemTime(START_MS + hourCount * HOUR_MS);
}

async function launchAt(hourCount) {
  setClock(hourCount);
  await loadEntitlement(services, USER_ID);
  await jest.advanceTimersByTimeAsync(0);
}

async function subscribeAndGoOffline(overrides) {
  setStoreAnswer(overrides);
  await launchAt(0);
  getEntitlement.mockRejectedValue(new Error('offline'));
}

function getStatus() {
  const { result, unmount } = renderHook(useSubscriptionStatus);
  unmount();
  return result.current;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  getEntitlement.mockReset().mockRejectedValue(new Error('offline'));
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

describe('offline', () => {
  it('is not entitled without a cached check', async () => {
    await launchAt(0);
    expect(getStatus()).toBe('none');
  });

  it.each([
    [71, 'active'],
    [72, 'active'],
    [72.01, 'unverified'],
  ])('after a restart %d hours after the check is %s', async (hourCount, expected) => {
    await subscribeAndGoOffline();
    await launchAt(hourCount);
    expect(getStatus()).toBe(expected);
  });

  it('lapses while the app stays open', async () => {
    await subscribeAndGoOffline();
    setClock(73);
    await refreshEntitlementIfDue(services);
    expect(isEntitled()).toBe(false);
  });

  it('stays entitled past the renewal time', async () => {
    await subscribeAndGoOffline({ expiresAt: new Date(START_MS + HOUR_MS).toISOString() });
    await launchAt(48);
    expect(isEntitled()).toBe(true);
  });

  it.each([
    ['after the lapse', 73, 1],
    ['slightly, after the lapse', 72.01, 71.99],
    ['before the lapse', 70, 1],
    ['to before the check', 0, -24],
  ])('is not entitled when the clock is set back %s', async (_, firstHour, secondHour) => {
    await subscribeAndGoOffline();
    await launchAt(firstHour);
    await launchAt(secondHour);
    expect(isEntitled()).toBe(false);
  });

  it('tolerates a clock correction of a minute', async () => {
    await subscribeAndGoOffline();
    await launchAt(-1 / 60);
    expect(isEntitled()).toBe(true);
  });

  it("does not apply another account's cache", async () => {
    await subscribeAndGoOffline();
    await loadEntitlement(services, 'otherUser');
    expect(getStatus()).toBe('none');
  });

  it('ignores a corrupt cache', async () => {
    await AsyncStorage.setItem(`entitlement/${USER_ID}`, '{"entitlement":');
    await launchAt(0);
    expect(getStatus()).toBe('none');
  });
});

describe('online', () => {
  it('recovers from a clock that was wrongly set to the future', async () => {
    await subscribeAndGoOffline();
    await launchAt(1000);
    await subscribeAndGoOffline();
    await launchAt(1);
    expect(isEntitled()).toBe(true);
  });

  it('remembers across a restart that the subscription has expired', async () => {
    await subscribeAndGoOffline();
    await subscribeAndGoOffline({ active: false });
    await launchAt(1);
    expect(getStatus()).toBe('expired');
  });

  it.each([
    ['at the expiry time', 0.25, new Date(START_MS + HOUR_MS / 4).toISOString()],
    ['after an hour without an expiry time', 1, null],
  ])('asks the store again %s', async (_, hourCount, expiresAt) => {
    await subscribeAndGoOffline({ expiresAt });
    setStoreAnswer({ active: false });
    setClock(hourCount);
    await refreshEntitlementIfDue(services);
    expect(getStatus()).toBe('expired');
  });

  it('does not ask the store again within the hour', async () => {
    await subscribeAndGoOffline();
    setClock(0.5);
    await refreshEntitlementIfDue(services);
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('keeps a purchase when an earlier check answers after it', async () => {
    await launchAt(0);
    const answerCheck = deferStoreAnswer();
    void refreshEntitlement(services);
    saveEntitlement(createEntitlement());
    await answerCheck({ active: false });
    expect(isEntitled()).toBe(true);
  });
});

describe('with a slow store', () => {
  it('launches at once from a trusted cache', async () => {
    await subscribeAndGoOffline();
    deferStoreAnswer();
    await loadEntitlement(services, USER_ID);
    expect(isEntitled()).toBe(true);
  });

  it('launches after a bounded wait and applies the late answer', async () => {
    const answerCheck = deferStoreAnswer();
    await Promise.all([
      loadEntitlement(services, USER_ID),
      jest.advanceTimersByTimeAsync(CHECK_WAIT_MS),
    ]);
    expect(isEntitled()).toBe(false);
    await answerCheck();
    expect(isEntitled()).toBe(true);
  });
});
