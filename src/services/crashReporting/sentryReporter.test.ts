import * as Sentry from '@sentry/react-native';
import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../api/apiError';
import { startSentry } from './sentryReporter';

jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals, the first on import, that would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const USER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const PRIVATE_TEXT = 'burek, 83.4 kg, ana@example.com';
const PRIVATE_PATTERN = /burek|83\.4 kg|ana@example/;

let reporter;
let sentEvents;

/** The real SDK runs; only its transport is replaced. */
function createTransport() {
  return {
    async send([, items]) {
      sentEvents.push(...items.filter(([{ type }]) => type === 'event').map(([, event]) => event));
      return {};
    },
    flush: async () => true,
  };
}

async function getSentEvent() {
  await Sentry.flush();
  expect(sentEvents).toHaveLength(1);
  return sentEvents[0];
}

beforeEach(() => {
  // The SDK's development-only integration would send each stack trace to Metro.
  jest.replaceProperty(globalThis, '__DEV__', false);
  sentEvents = [];
  Sentry.getIsolationScope().clear();
  reporter = startSentry({ dsn: 'https://key@sentry.invalid/1', transport: createTransport });
});

afterEach(async () => {
  await Sentry.close();
  jest.restoreAllMocks();
});

it('reports the type and the stack of an error', async () => {
  const createTypeError = () => new TypeError('failure');
  reporter.reportError(createTypeError());
  const [exception] = (await getSentEvent()).exception.values;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames.at(-1)).toMatchObject({ function: 'createTypeError' });
});

it('identifies the user by ID only', async () => {
  Sentry.setUser({ id: USER_ID, email: 'ana@example.com', ip_address: '192.0.2.1' });
  reporter.reportError(new Error('failure'));
  expect((await getSentEvent()).user).toEqual({ id: USER_ID });
});

it.each([
  [USER_ID, { id: USER_ID }],
  [null, undefined],
])('follows setUserId(%s)', async (userId, expectedUser) => {
  reporter.setUserId('previous');
  reporter.setUserId(userId);
  reporter.reportError(new Error('failure'));
  expect((await getSentEvent()).user).toEqual(expectedUser);
});

it('keeps the codes of an API error', async () => {
  reporter.reportError(new ApiError('internal_error', 500));
  expect((await getSentEvent()).exception.values[0].value).toContain('code=internal_error');
});

it.each([
  ['an error message', () => new Error(PRIVATE_TEXT)],
  ['the cause of an error', () => new Error('failure', { cause: new Error(PRIVATE_TEXT) })],
  ['query parameters', () => new DrizzleQueryError('insert into entries', [PRIVATE_TEXT])],
  [
    'a parameter that parses as a frame',
    () => new DrizzleQueryError('select', ['1/2 burek 12:30']),
  ],
  ['a thrown string', () => PRIVATE_TEXT],
  ['a thrown object', () => ({ [PRIVATE_TEXT]: PRIVATE_TEXT })],
])('drops private text in %s', async (_, createError) => {
  reporter.reportError(createError());
  expect(JSON.stringify(await getSentEvent())).not.toMatch(PRIVATE_PATTERN);
});

it.each([
  { category: 'xhr', type: 'http', data: { url: 'https://api.example.com/foods/search?q=burek' } },
  { category: 'touch', message: `Touch event within element: ${PRIVATE_TEXT}` },
  { category: 'console', message: PRIVATE_TEXT },
])('records no $category breadcrumb', async (breadcrumb) => {
  Sentry.addBreadcrumb(breadcrumb);
  expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
});

it('drops the breadcrumbs and context that the native SDK adds to an event', async () => {
  Sentry.getIsolationScope().addEventProcessor((event) => ({
    ...event,
    breadcrumbs: [{ category: 'http', data: { 'http.query': 'q=burek' } }],
    request: { url: 'https://api.example.com/foods/search?q=burek' },
    extra: { text: PRIVATE_TEXT },
    tags: { text: PRIVATE_TEXT },
    contexts: { device: { name: PRIVATE_TEXT }, state: { text: PRIVATE_TEXT } },
  }));
  reporter.reportError(new Error('failure'));
  expect(JSON.stringify(await getSentEvent())).not.toMatch(PRIVATE_PATTERN);
});

it('disables breadcrumbs in the options that the native SDKs receive', () => {
  expect(Sentry.getClient().getOptions().maxBreadcrumbs).toBe(0);
});
