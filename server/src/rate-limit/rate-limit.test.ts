import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createEmail, createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import { normalizeAddress } from './normalize-address.js';
import { rateLimits } from './rate-limit.tables.js';

const ADDRESS_LIMIT = 8;
const CARRIER_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const limits = {
  RATE_LIMIT_ADDRESS_PER_MINUTE: String(ADDRESS_LIMIT),
  RATE_LIMIT_LOGIN_FAILURES_PER_ADDRESS: '2',
  RATE_LIMIT_LOGIN_FAILURES_PER_EMAIL: '3',
  RATE_LIMIT_RESET_MAILS_PER_HOUR: '1',
};
const testApp = await createTestApp({ environment: { ...limits, TRUSTED_PROXY_COUNT: '1' } });
const directApp = await createTestApp({
  environment: { ...limits, DATABASE_URL: testApp.config.DATABASE_URL },
});
afterAll(async () => {
  await directApp.close();
  await testApp.close();
});
beforeEach(async () => {
  await testApp.database.delete(rateLimits);
});
afterEach(() => vi.useRealTimers());

function logIn(email: string, password: string, address = CARRIER_ADDRESS) {
  return testApp.client
    .post('/auth/login')
    .set('X-Forwarded-For', address)
    .send({ email, password });
}

async function createBlockedUser() {
  const user = await testApp.signUpUser();
  await logIn(user.email, 'wrong');
  await logIn(user.email, 'wrong');
  return user;
}

function repeatRequest<Response>(
  count: number,
  sendRequest: (index: number) => PromiseLike<Response>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

describe('failed logins', () => {
  it('block the email at that address, with the time to retry', async () => {
    const { email } = await createBlockedUser();

    const response = await logIn(email, TEST_PASSWORD);

    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('do not block another user behind the same address', async () => {
    const { email } = await testApp.signUpUser();

    await createBlockedUser();

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
  });

  it('do not block the same user at another address', async () => {
    const { email } = await createBlockedUser();

    expect((await logIn(email, TEST_PASSWORD, OTHER_ADDRESS)).status).toBe(200);
  });

  it('are limited for one email over all addresses', async () => {
    const email = createEmail();

    const responses = await repeatRequest(4, (index) =>
      logIn(email, 'wrong', `203.0.113.${index}`),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([401, 401, 401, 429]);
  });

  it('expire after 15 minutes', async () => {
    const { email } = await createBlockedUser();

    vi.setSystemTime(Date.now() + 15 * 60_000);

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
  });

  it('are cleared by a successful login', async () => {
    const { email } = await testApp.signUpUser();
    await logIn(email, 'wrong');
    await logIn(email, TEST_PASSWORD);

    await logIn(email, 'wrong');

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
  });

  it('leave no email or IP address in the database', async () => {
    await createBlockedUser();

    expect(JSON.stringify(await testApp.database.select().from(rateLimits))).not.toMatch(
      /example\.com|203\.0/,
    );
  });
});

describe('address limit', () => {
  const exhaustLogins = () => repeatRequest(ADDRESS_LIMIT, () => logIn(createEmail(), 'wrong'));

  it('refuses the request after the limit', async () => {
    await exhaustLogins();

    expect((await logIn(createEmail(), 'wrong')).status).toBe(429);
  });

  it('still allows a token refresh after logins have reached the limit', async () => {
    const { refreshToken } = await testApp.signUpUser();
    await exhaustLogins();

    const response = await testApp.client
      .post('/auth/refresh')
      .set('X-Forwarded-For', CARRIER_ADDRESS)
      .send({ refreshToken });

    expect(response.status).toBe(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const responses = await repeatRequest(ADDRESS_LIMIT + 1, (index) =>
      directApp.client
        .post('/auth/logout')
        .set('X-Forwarded-For', `203.0.113.${index}`)
        .send({ refreshToken: '' }),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });
});

describe('reset mail limit', () => {
  it('is shared by API processes', async () => {
    const email = createEmail();
    await testApp.client.post('/auth/forgot').send({ email }).expect(204);

    expect((await directApp.client.post('/auth/forgot').send({ email })).status).toBe(429);
  });
});

describe('normalizeAddress', () => {
  it.each([
    ['203.0.113.1', '203.0.113.1'],
    ['::ffff:203.0.113.1', '203.0.113.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
    ['fe80::1%eth0', 'fe80::/64'],
    ['not an address', 'unknown'],
    [undefined, 'unknown'],
  ])('converts %s to %s', (address, expected) => {
    expect(normalizeAddress(address)).toBe(expected);
  });
});
