import { createInMemoryServer } from '../../../dev/server/inMemoryServer';
import { openNodeDevice } from '../../../dev/sync/nodeDevice';
import { buildItem } from '../../../dev/testing/itemFactories';
import { startSyncScheduler } from './syncScheduler';

let server;
let session;
let phone;
let stopScheduler;

function logEntry() {
  const items = [buildItem()];
  return phone.repositories.diary.addEntries({ items, date: '2027-01-10', slot: 'breakfast' });
}

beforeEach(async () => {
  server = createInMemoryServer();
  session = server.createUser('ana@example.com', 'password');
  phone = await openNodeDevice({ http: { adapter: server.adapter }, session });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  stopScheduler = startSyncScheduler(phone.sync, phone.database);
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;
});

afterEach(() => {
  stopScheduler();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('uploads after a write', async () => {
  await logEntry();
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getRecords(session.user.id).map(({ type }) => type)).toContain('logEntry');
});

it('sends no request after a write that leaves the outbox empty', async () => {
  await phone.repositories.deletions.softDelete(['unknown']);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.requests).toEqual([]);
});

it('doubles the retry delay up to two minutes', async () => {
  const startTime = Date.now();
  const requestSeconds = [];
  server.onRequestHandled(() => void requestSeconds.push((Date.now() - startTime) / 1000));
  server.setNetwork('lostReply');
  await logEntry();
  await jest.advanceTimersByTimeAsync(400_000);
  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it('stops retrying after a success', async () => {
  server.setNetwork('offline');
  await logEntry();
  await jest.advanceTimersByTimeAsync(0);
  server.setNetwork('online');
  await jest.advanceTimersByTimeAsync(400_000);
  expect(server.requests).toHaveLength(1);
});
