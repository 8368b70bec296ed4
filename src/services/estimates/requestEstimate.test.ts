import { createSessionStore } from '@/store/sessionStore';
import { HttpError } from '../../../dev/server/http';
import { createInMemoryServer } from '../../../dev/server/inMemoryServer';
import { createMemorySecureStore } from '../../../dev/sync/nodeDevice';
import { createApiClient } from '../api/client';
import { getEstimateFailure } from './estimateFailure';
import { requestEstimate } from './requestEstimate';

const POLL_ROUTE = 'GET /estimates/:id';

let server;
let api;
let controller;
let outcome;

/** Sets `outcome` to the status of the estimate, or to the failure. */
async function startEstimate(behavior = {}) {
  server.setEstimateBehavior(behavior);
  requestEstimate(api, { kind: 'text', text: 'piletina' }, controller.signal).then(
    ({ status }) => (outcome = status),
    (error) => (outcome = getEstimateFailure(error)),
  );
  await jest.advanceTimersByTimeAsync(0);
}

function countPolls() {
  return server.requests.filter(({ route }) => route.startsWith('GET /estimates/')).length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createInMemoryServer();
  const sessionStore = createSessionStore(createMemorySecureStore());
  await sessionStore.getState().saveSession(server.createUser('ana@example.com', 'password'));
  api = createApiClient({ adapter: server.adapter }, sessionStore);
  controller = new AbortController();
  outcome = undefined;
});

afterEach(() => jest.useRealTimers());

describe('polling', () => {
  it('starts without a delay', async () => {
    await startEstimate();
    expect(outcome).toBe('ready');
  });

  it('repeats every 2 s until the estimate is ready', async () => {
    await startEstimate({ pendingPollCount: 2 });
    await jest.advanceTimersByTimeAsync(3999);
    expect(countPolls()).toBe(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(outcome).toBe('ready');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(countPolls()).toBe(3);
  });

  it('times out after 60 s', async () => {
    await startEstimate({ pendingPollCount: Infinity });
    await jest.advanceTimersByTimeAsync(59_999);
    expect(outcome).toBeUndefined();
    await jest.advanceTimersByTimeAsync(1);
    expect(outcome).toBe('timeout');
  });

  it('stops when it is cancelled', async () => {
    await startEstimate({ pendingPollCount: Infinity });
    controller.abort();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(countPolls()).toBe(1);
  });

  it('continues after two failed polls', async () => {
    server.setNetwork('offline', POLL_ROUTE);
    await startEstimate();
    await jest.advanceTimersByTimeAsync(2000);
    server.setNetwork('online');
    await jest.advanceTimersByTimeAsync(2000);
    expect(outcome).toBe('ready');
  });

  it('reports a lost connection after three failed polls', async () => {
    server.setNetwork('offline', POLL_ROUTE);
    await startEstimate();
    await jest.advanceTimersByTimeAsync(4000);
    expect(outcome).toBe('offline');
  });
});

describe('the cause of a failure', () => {
  it.each([
    ['no_food', 'noFood'],
    ['unreadable_label', 'unreadableLabel'],
    ['timeout', 'timeout'],
    ['processing_failed', 'serverError'],
  ])('for the estimate error %s is %s', async (error, expected) => {
    await startEstimate({ error });
    expect(outcome).toBe(expected);
  });

  it.each([
    ['imageTooLarge', new HttpError(413, 'payload_too_large')],
    ['imageTooLarge', new HttpError(422, 'validation_failed', { image: 'too_big' })],
    ['invalidImage', new HttpError(422, 'validation_failed', { image: 'invalid' })],
    ['textTooLong', new HttpError(422, 'validation_failed', { text: 'too_big' })],
    ['invalidText', new HttpError(422, 'validation_failed', { text: 'invalid' })],
    ['rateLimited', new HttpError(429, 'rate_limited')],
    ['tooManyPending', new HttpError(429, 'too_many_pending_estimates')],
    ['queueFull', new HttpError(503, 'queue_full')],
  ])('is %s for %s', async (expected, refusal) => {
    server.addRoute('POST /estimates', () => {
      throw refusal;
    });
    await startEstimate();
    expect(outcome).toBe(expected);
  });
});
