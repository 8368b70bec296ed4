import jwt from 'jsonwebtoken';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { postSync } from '../../test/sync-requests.js';
import { createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import type { Session } from './auth.schemas.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const testApp = await createTestApp();
afterAll(() => testApp.close());
afterEach(() => vi.useRealTimers());

const advanceClock = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);
const postRefresh = (refreshToken: string) =>
  testApp.client.post('/auth/refresh').send({ refreshToken });
const postLogout = (refreshToken: string) =>
  testApp.client.post('/auth/logout').send({ refreshToken });
const sendAccessToken = (accessToken: string) =>
  postSync({ client: testApp.createClient(accessToken) });

async function refreshSession(session: { refreshToken: string }): Promise<Session> {
  return (await postRefresh(session.refreshToken).expect(200)).body;
}

describe('access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets status %i', async (minuteCount, expectedStatus) => {
    const { accessToken } = await testApp.signUpUser();

    advanceClock(minuteCount * MINUTE_MS);

    expect((await sendAccessToken(accessToken)).status).toBe(expectedStatus);
  });

  it('is refused when another secret signed it', async () => {
    const { accessToken } = await testApp.signUpUser();

    const response = await sendAccessToken(
      jwt.sign(jwt.decode(accessToken) ?? {}, 'another secret'),
    );

    expect(response.body.code).toBe('unauthorized');
  });

  it('cannot be replaced by a refresh token', async () => {
    const { refreshToken } = await testApp.signUpUser();

    expect((await sendAccessToken(refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const user = await testApp.signUpUser();

    expect((await refreshSession(user)).refreshToken).not.toBe(user.refreshToken);
  });

  it('issues a working access token after the previous one expired', async () => {
    const user = await testApp.signUpUser();
    advanceClock(30 * DAY_MS);

    const { accessToken } = await refreshSession(user);

    expect((await sendAccessToken(accessToken)).status).toBe(200);
  });

  it('keeps the session when a response is lost and the retry comes days later', async () => {
    const session = await refreshSession(await testApp.signUpUser());
    await refreshSession(session);
    advanceClock(7 * DAY_MS);

    const { refreshToken } = await refreshSession(session);

    expect((await postRefresh(refreshToken)).status).toBe(200);
  });

  it('keeps the session when a timed-out request arrives after its retry', async () => {
    const user = await testApp.signUpUser();
    const { refreshToken } = await refreshSession(user);

    await refreshSession(user);

    expect((await postRefresh(refreshToken)).status).toBe(200);
  });

  it('accepts concurrent requests with one token', async () => {
    const { refreshToken } = await refreshSession(await testApp.signUpUser());

    const responses = await Promise.all([1, 2, 3].map(() => postRefresh(refreshToken)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const user = await testApp.signUpUser();
    const latest = await refreshSession(await refreshSession(user));

    await postRefresh(user.refreshToken).expect(401);

    expect((await postRefresh(latest.refreshToken)).status).toBe(401);
    expect((await sendAccessToken(latest.accessToken)).status).toBe(401);
  });

  it('revokes the session when two successors of one token are both used', async () => {
    const user = await testApp.signUpUser();
    const [first, second] = [await refreshSession(user), await refreshSession(user)];
    const latest = await refreshSession(first);

    await postRefresh(second.refreshToken).expect(401);

    expect((await postRefresh(latest.refreshToken)).status).toBe(401);
  });

  it('extends the session with each refresh', async () => {
    const user = await testApp.signUpUser();
    advanceClock(300 * DAY_MS);
    const { refreshToken } = await refreshSession(user);

    advanceClock(300 * DAY_MS);

    expect((await postRefresh(refreshToken)).status).toBe(200);
  });

  it('refuses a session that was unused for a year', async () => {
    const { refreshToken } = await testApp.signUpUser();

    advanceClock(366 * DAY_MS);

    expect((await postRefresh(refreshToken)).body.code).toBe('unauthorized');
  });

  it('refuses an access token', async () => {
    const { accessToken } = await testApp.signUpUser();

    expect((await postRefresh(accessToken)).body.code).toBe('unauthorized');
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const { accessToken, refreshToken } = await testApp.signUpUser();

    await postLogout(refreshToken).expect(204);

    expect((await sendAccessToken(accessToken)).status).toBe(401);
    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  it("keeps the session of the user's other device", async () => {
    const { email, refreshToken } = await testApp.signUpUser();
    const otherLogin = await testApp.client
      .post('/auth/login')
      .send({ email, password: TEST_PASSWORD });

    await postLogout(refreshToken);

    expect((await postRefresh(otherLogin.body.refreshToken)).status).toBe(200);
  });

  it('succeeds for a malformed token', async () => {
    expect((await postLogout('malformed')).status).toBe(204);
  });
});
