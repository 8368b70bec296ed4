import { createSessionStore } from '@/store/sessionStore';
import { HttpError } from '../../../dev/server/http';
import { createInMemoryServer } from '../../../dev/server/inMemoryServer';
import { createMemorySecureStore } from '../../../dev/sync/nodeDevice';
import { signUp } from './authApi';
import { createApiClient } from './client';

let server;
let session;
let secureStore;
let sessionStore;
let api;

const requestEmail = () => api.request({ method: 'GET', url: '/email' });
const countRefreshes = () =>
  server.requests.filter(({ route }) => route === 'POST /auth/refresh').length;

beforeEach(async () => {
  server = createInMemoryServer();
  server.addRoute('GET /email', ({ user }) => user.email);
  session = server.createUser('ana@example.com', 'password');
  secureStore = createMemorySecureStore();
  sessionStore = createSessionStore(secureStore);
  await sessionStore.getState().saveSession(session);
  api = createApiClient({ adapter: server.adapter }, sessionStore);
});

afterEach(() => jest.useRealTimers());

describe('errors', () => {
  it('times out after 15 s', async () => {
    jest.useFakeTimers();
    server.setNetwork('unresponsive');
    const handleError = jest.fn();
    requestEmail().catch(handleError);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError.mock.calls[0][0]).toMatchObject({ code: 'timeout', isNetworkFailure: true });
  });

  it('exposes the field codes of a 422', async () => {
    await expect(signUp(api, { email: 'ana@example.com', password: 'x' })).rejects.toMatchObject({
      status: 422,
      fields: { email: 'email_taken' },
    });
  });

  it('holds no token', async () => {
    server.setNetwork('offline');
    const error = await requestEmail().catch((caught) => caught);
    expect({ ...error }).toEqual({ name: 'ApiError', code: 'offline', status: null, fields: {} });
  });
});

describe('with an expired access token', () => {
  beforeEach(() => server.expireAccessTokens());

  it('shares one refresh between concurrent requests', async () => {
    const emails = await Promise.all([requestEmail(), requestEmail(), requestEmail()]);
    expect(emails).toEqual(Array(3).fill('ana@example.com'));
    expect(countRefreshes()).toBe(1);
  });

  it('stores the renewed tokens', async () => {
    await requestEmail();
    const restartedStore = createSessionStore(secureStore);
    await restartedStore.getState().loadSession();
    expect(restartedStore.getState().session).toEqual(sessionStore.getState().session);
    expect(restartedStore.getState().session).not.toEqual(session);
  });

  it.each(['offline', 'timeout', 'lostReply'])(
    'stays signed in when the refresh fails with %s',
    async (networkState) => {
      server.setNetwork(networkState, 'POST /auth/refresh');
      await expect(requestEmail()).rejects.toMatchObject({ isNetworkFailure: true });
      server.setNetwork('online');
      await expect(requestEmail()).resolves.toBe('ana@example.com');
    },
  );

  it.each([
    [500, 'internal_error'],
    [429, 'rate_limited'],
    [401, 'proxy_login_required'],
  ])('stays signed in when the refresh answers %i %s', async (status, code) => {
    server.addPublicRoute('POST /auth/refresh', () => {
      throw new HttpError(status, code);
    });
    await expect(requestEmail()).rejects.toMatchObject({ status });
    expect(sessionStore.getState().session).toBe(session);
  });

  it('keeps the session when the refresh reply is truncated', async () => {
    const adapter = async (config) => {
      const response = await server.adapter(config);
      return { ...response, data: response.data.slice(0, 20) };
    };
    api = createApiClient({ adapter }, sessionStore);
    await expect(requestEmail()).rejects.toMatchObject({ name: 'ApiError' });
    expect(sessionStore.getState().session).toBe(session);
  });

  it('signs out after one refused refresh, without marking the data for erasure', async () => {
    server.revokeSessions();
    await expect(requestEmail()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(countRefreshes()).toBe(1);
    expect(sessionStore.getState()).toMatchObject({
      session: null,
      signOutReason: 'expired',
      erasureUserId: null,
    });
  });

  it('marks the data of a deleted account for erasure', async () => {
    server.deleteUser(session.user.id);
    await expect(requestEmail()).rejects.toMatchObject({ code: 'account_deleted' });
    expect(sessionStore.getState().erasureUserId).toBe(session.user.id);
  });

  it('does not revive a session that ended during the refresh', async () => {
    server.onRequestHandled(async ({ route }) => {
      if (route === 'POST /auth/refresh') await sessionStore.getState().endSession('requested');
    });
    await expect(requestEmail()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(sessionStore.getState().session).toBeNull();
  });

  it("does not repeat a request with another account's token", async () => {
    const otherSession = server.createUser('marko@example.com', 'password');
    server.onRequestHandled(() => sessionStore.getState().saveSession(otherSession));
    await expect(requestEmail()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(server.requests).toHaveLength(1);
  });
});
