import { createQuickItem } from '@/domain/foodItem';
import { HttpError } from '../../../dev/server/http';
import { createInMemoryServer } from '../../../dev/server/inMemoryServer';
import { openNodeConnection } from '../../../dev/sqlite/openNodeConnection';
import { openNodeDevice, type NodeDevice } from '../../../dev/sync/nodeDevice';

const DATE = '2027-01-10';
const MACROS = { proteinG: 10, carbsG: 20, fatG: 5 };

let server;
let session;
let phone: NodeDevice;
let otherPhone: NodeDevice;

function openDevice(options = {}) {
  const getCurrentTime = () => new Date(`${DATE}T12:00:00`);
  return openNodeDevice({ http: { adapter: server.adapter }, session, getCurrentTime, ...options });
}

function logFoods(device: NodeDevice, names: string[]) {
  const items = names.map((name) => ({
    ...createQuickItem(name, { kcal: 165, ...MACROS }),
    inputMethod: 'manual' as const,
  }));
  return device.repositories.diary.addEntries({ items, date: DATE, slot: 'breakfast' });
}

async function renameEntry(device: NodeDevice, name: string) {
  const [entry] = await device.repositories.diary.getEntries(DATE);
  await device.repositories.diary.updateEntry({ ...entry, name });
}

async function getNames(device: NodeDevice) {
  return (await device.repositories.diary.getEntries(DATE)).map((entry) => entry.name);
}

function getServerNames() {
  const entries = server.getRecords(session.user.id).filter(({ type }) => type === 'logEntry');
  return entries.map(({ data }) => data.name);
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Food ${index}`);
}

function runDuringNextUpload(action: () => Promise<unknown> | void) {
  server.onRequestHandled(async () => {
    server.onRequestHandled(() => undefined);
    await action();
  });
}

beforeEach(async () => {
  server = createInMemoryServer();
  session = server.createUser('ana@example.com', 'password');
  phone = await openDevice();
  otherPhone = await openDevice();
});

describe('upload', () => {
  it('sends an outbox that is larger than one request', async () => {
    await logFoods(phone, createNames(450));
    await phone.sync.synchronize();
    expect(server.requests.map(({ body }) => body.mutations.length)).toEqual([200, 200, 51]);
  });

  it('keeps an edit that is made during the upload', async () => {
    await logFoods(phone, ['Burek']);
    runDuringNextUpload(() => renameEntry(phone, 'Gibanica'));
    await phone.sync.synchronize();
    expect([await getNames(phone), getServerNames()]).toEqual([['Gibanica'], ['Gibanica']]);
  });

  it('creates no duplicate when a reply is lost and the upload is repeated', async () => {
    await logFoods(phone, ['Burek']);
    server.setNetwork('lostReply');
    await phone.sync.synchronize();
    server.setNetwork('online');
    await logFoods(phone, ['Jogurt']);
    await phone.sync.synchronize();
    expect(getServerNames()).toEqual(['Burek', 'Jogurt']);
    expect(await getNames(phone)).toHaveLength(2);
  });

  it('keeps both entries when the same food is logged twice on purpose', async () => {
    await logFoods(phone, ['Burek']);
    await logFoods(phone, ['Burek']);
    await phone.sync.synchronize();
    expect(getServerNames()).toEqual(['Burek', 'Burek']);
  });

  it('halves the batch after a timeout', async () => {
    await logFoods(phone, createNames(199));
    server.setNetwork('timeout');
    await phone.sync.synchronize();
    server.setNetwork('online');
    await phone.sync.synchronize();
    expect(server.requests.map(({ body }) => body.mutations.length)).toEqual([100, 100]);
  });

  it('rejects only the record that exceeds the body limit by itself', async () => {
    const adapter = (config) =>
      server.adapter(config.data.includes('Huge') ? { ...config, url: '/too-large' } : config);
    server.addRoute('POST /too-large', () => {
      throw new HttpError(413, 'payload_too_large');
    });
    const device = await openDevice({ http: { adapter } });
    await logFoods(device, ['Burek', 'Huge', 'Jogurt']);
    await device.sync.synchronize();
    expect(getServerNames()).toEqual(['Burek', 'Jogurt']);
    expect(device.sync.status.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('serves concurrent calls with one request', async () => {
    await Promise.all([phone.sync.synchronize(), phone.sync.synchronize()]);
    expect(server.requests).toHaveLength(1);
  });

  it('sends nothing while another account is signed in', async () => {
    await logFoods(phone, ['Burek']);
    await phone.sessionStore.getState().saveSession(server.createUser('b@example.com', 'password'));
    await phone.sync.synchronize();
    expect(server.requests).toEqual([]);
  });
});

describe('two devices', () => {
  it.each([
    ['weight first', [0, 1, 0]],
    ['breakfast first', [1, 0, 1]],
  ])("keep one's weight and the other's breakfast, %s", async (_, order) => {
    const devices = [phone, otherPhone];
    const target = { kcal: 2000, ...MACROS, validFrom: DATE };
    await phone.repositories.goals.saveTarget(target, { weightKg: 80 });
    await logFoods(otherPhone, ['Burek']);
    for (const index of order) await devices[index].sync.synchronize();
    for (const device of devices) {
      expect((await device.repositories.goals.getBody()).weightKg).toBe(80);
      expect(await getNames(device)).toEqual(['Burek']);
    }
  });

  it('accept an edit from a device whose clock is a year behind', async () => {
    const slowPhone = await openDevice({ getCurrentTime: () => new Date('2026-01-10T12:00:00') });
    await logFoods(phone, ['Burek']);
    await phone.sync.synchronize();
    await slowPhone.sync.synchronize();
    await renameEntry(slowPhone, 'Gibanica');
    await slowPhone.sync.synchronize();
    await phone.sync.synchronize();
    expect(await getNames(phone)).toEqual(['Gibanica']);
  });

  it('keep an entry hidden during its undo period when the other edits it', async () => {
    const ids = await logFoods(phone, ['Burek']);
    await phone.sync.synchronize();
    await otherPhone.sync.synchronize();
    await phone.repositories.deletions.softDelete(ids);
    await renameEntry(otherPhone, 'Gibanica');
    await otherPhone.sync.synchronize();
    await phone.sync.synchronize();
    expect(await getNames(phone)).toEqual([]);
  });
});

describe('restore', () => {
  beforeEach(async () => {
    await logFoods(otherPhone, createNames(7));
    await otherPhone.sync.synchronize();
    server.setPageSize(2);
  });

  it('reports progress and is complete only after the last page', async () => {
    const states = [];
    server.onRequestHandled(() => {
      const { downloadProgress, isRestored } = phone.sync.status.getState();
      states.push([downloadProgress, isRestored]);
    });
    await phone.sync.synchronize();
    expect(states).toEqual([0, 0.25, 0.5, 0.75].map((progress) => [progress, false]));
    expect(phone.sync.status.getState().isRestored).toBe(true);
  });

  it('continues from the stored cursor after a connection loss', async () => {
    runDuringNextUpload(() => server.setNetwork('offline'));
    await phone.sync.synchronize();
    server.setNetwork('online');
    server.requests.length = 0;
    await phone.sync.synchronize();
    expect(server.requests.map(({ body }) => body.cursor)).toEqual([2, 4, 6]);
    expect(await getNames(phone)).toEqual(createNames(7));
  });

  it('stores no record of a page whose cursor cannot be stored', async () => {
    const connection = openNodeConnection(':memory:');
    const query = (sql, parameters) =>
      sql.startsWith('update "sync_state"')
        ? Promise.reject(new Error('disk full'))
        : connection.query(sql, parameters);
    const device = await openDevice({ connection: { ...connection, query } });
    await device.sync.synchronize();
    expect(await getNames(device)).toEqual([]);
    expect(device.sync.status.getState()).toMatchObject({ isRestored: false, failureCount: 1 });
  });
});

describe('screen reloads', () => {
  it("are not caused by the echo of the device's own upload, or by an empty sync", async () => {
    await logFoods(phone, ['Burek']);
    const listener = jest.fn();
    phone.database.subscribe(listener);
    await phone.sync.synchronize();
    await phone.sync.synchronize();
    expect(listener).not.toHaveBeenCalled();
  });

  it("happen once for a page of another device's changes", async () => {
    await logFoods(otherPhone, ['Burek', 'Jogurt']);
    await otherPhone.sync.synchronize();
    const listener = jest.fn();
    phone.database.subscribe(listener);
    await phone.sync.synchronize();
    expect(listener.mock.calls).toEqual([['sync']]);
  });
});

describe('a rejected record', () => {
  async function getRejectedId() {
    return (await phone.repositories.sync.getRejectedMutations())[0].mutationId;
  }

  beforeEach(async () => {
    server.rejectMutations(({ data }) => data?.name === 'Invalid');
    await logFoods(phone, ['Burek', 'Jogurt']);
    await phone.sync.synchronize();
    await renameEntry(phone, 'Invalid');
    await logFoods(phone, ['Kafa']);
    await phone.sync.synchronize();
  });

  it('does not block the others', () => {
    expect(getServerNames()).toEqual(['Burek', 'Jogurt', 'Kafa']);
    expect(phone.sync.status.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('is not sent again by itself', async () => {
    await phone.sync.synchronize();
    expect(server.requests.at(-1).body.mutations).toEqual([]);
  });

  it('is sent again on request', async () => {
    server.rejectMutations(() => false);
    await phone.repositories.sync.retryMutation(await getRejectedId());
    await phone.sync.synchronize();
    expect(getServerNames()).toContain('Invalid');
  });

  it("gives way to the server's version when it is discarded", async () => {
    await phone.repositories.sync.discardMutation(await getRejectedId());
    await phone.sync.synchronize();
    expect((await getNames(phone)).sort()).toEqual(['Burek', 'Jogurt', 'Kafa']);
    expect(phone.sync.status.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });
});
