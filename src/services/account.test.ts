import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { createQuickItem } from '@/domain/foodItem';
import { createInMemoryServer } from '../../dev/server/inMemoryServer';
import { createMemorySecureStore } from '../../dev/sync/nodeDevice';
import { createMemoryImageStore } from '../../dev/testing/memoryImageStore';
import { createMemoryDatabaseFiles } from '../../dev/testing/renderApp';
import { closeAccount, openAccount } from './account';
import { logIn } from './api/authApi';
import { deviceServices } from './device/deviceServices';
import { startRuntime } from './runtime';
import { deleteAccountAndSignOut, signOut, uploadBeforeSignOut } from './signOut';

const DATE = '2027-01-10';
const ITEM = createQuickItem('Burek', { kcal: 438, proteinG: 12, carbsG: 40, fatG: 25 });

let server;
let services;
let runtime;
let account;

async function signIn(email = 'ana@example.com') {
  const session = await logIn(runtime.api, { email, password: 'password' });
  await runtime.sessionStore.getState().saveSession(session);
  account = await openAccount(runtime, session.user);
}

async function restartApp() {
  runtime = await startRuntime(services);
  const { session } = runtime.sessionStore.getState();
  if (session) account = await openAccount(runtime, session.user);
}

function logEntry() {
  const items = [{ ...ITEM, inputMethod: 'manual' }];
  return account.repositories.diary.addEntries({ date: DATE, slot: 'lunch', items });
}

function countServerEntries(userId = account.user.id) {
  return server.getRecords(userId).filter(({ type }) => type === 'logEntry').length;
}

async function getStoredData() {
  const connection = await services.databaseFiles.openUserDatabase(account.user.id);
  const keys = await AsyncStorage.getAllKeys();
  return {
    hasDatabase: (await connection.query('select name from sqlite_master', [])).length > 0,
    hasDrafts: keys.some((key) => key.includes(account.user.id)),
  };
}

const ERASED = { hasDatabase: false, hasDrafts: false };
const KEPT = { hasDatabase: true, hasDrafts: true };

beforeEach(async () => {
  server = createInMemoryServer();
  server.createUser('ana@example.com', 'password');
  services = {
    ...deviceServices,
    http: { adapter: server.adapter },
    csvSharing: { deleteFiles: jest.fn() },
    databaseFiles: createMemoryDatabaseFiles(),
    imageStore: createMemoryImageStore(),
    secureStore: createMemorySecureStore(),
    createId: randomUUID,
  };
  await restartApp();
  await signIn();
  await logEntry();
  account.drafts.setState({ meal: { items: [ITEM] } });
});

it('closes the database when the account fails to open', async () => {
  const connection = {
    query: jest.fn().mockRejectedValue(new Error('disk full')),
    close: jest.fn(),
  };
  const databaseFiles = { ...runtime.databaseFiles, openUserDatabase: async () => connection };

  await expect(openAccount({ ...runtime, databaseFiles }, account.user)).rejects.toThrow(
    'disk full',
  );

  expect(connection.close).toHaveBeenCalledTimes(1);
});

it('opens and logs offline with an expired access token, and uploads later', async () => {
  server.expireAccessTokens();
  server.setNetwork('offline');
  await restartApp();
  await logEntry();
  await account.sync.synchronize();
  expect(await account.repositories.diary.getEntries(DATE)).toHaveLength(2);

  server.setNetwork('online');
  await account.sync.synchronize();
  expect(countServerEntries()).toBe(2);
});

describe('after a forced sign-out', () => {
  beforeEach(async () => {
    server.revokeSessions();
    await account.sync.synchronize();
    await closeAccount(runtime, account);
    await restartApp();
  });

  it('uploads the unsynced records at the next sign-in', async () => {
    expect(runtime.sessionStore.getState().session).toBeNull();
    await signIn();
    await account.sync.synchronize();
    expect(countServerEntries()).toBe(1);
  });

  it('neither shows nor uploads them for another account', async () => {
    server.createUser('marko@example.com', 'password');
    await signIn('marko@example.com');
    await account.sync.synchronize();
    expect(await account.repositories.diary.getEntries(DATE)).toEqual([]);
    expect(account.drafts.getState()).toEqual({});
    expect(countServerEntries()).toBe(0);
  });
});

describe('a requested sign-out', () => {
  it('first uploads a deletion that is still in its undo period', async () => {
    await account.sync.synchronize();
    const [entry] = await account.repositories.diary.getEntries(DATE);
    await account.repositories.deletions.softDelete([entry.id]);
    expect(await uploadBeforeSignOut(account)).toBe(0);
    expect(countServerEntries()).toBe(0);
  });

  it("erases the account's draft images and no other account's", async () => {
    await services.imageStore.saveImage(account.user.id, 'own.jpg', 'own');
    await services.imageStore.saveImage('other-user', 'other.jpg', 'other');
    await signOut(runtime);
    await closeAccount(runtime, account);
    expect([...services.imageStore.files.values()]).toEqual(['other']);
  });

  it('erases the local data, also offline', async () => {
    server.setNetwork('offline');
    await signOut(runtime);
    await closeAccount(runtime, account);
    expect(await getStoredData()).toEqual(ERASED);
    expect(services.csvSharing.deleteFiles).toHaveBeenCalled();
  });
});

describe('account deletion', () => {
  it('keeps everything when the server cannot be reached', async () => {
    server.setNetwork('offline');
    await expect(deleteAccountAndSignOut(runtime)).rejects.toMatchObject({ code: 'offline' });
    await restartApp();
    expect(await getStoredData()).toEqual(KEPT);
  });

  it('erases the local data at the next sync when the reply was lost', async () => {
    server.setNetwork('lostReply', 'DELETE /account');
    await expect(deleteAccountAndSignOut(runtime)).rejects.toMatchObject({ code: 'offline' });
    await account.sync.synchronize();
    await closeAccount(runtime, account);
    expect(await getStoredData()).toEqual(ERASED);
  });

  it('finishes at the next launch when the app was killed before the account closed', async () => {
    await deleteAccountAndSignOut(runtime);
    await restartApp();
    expect(await getStoredData()).toEqual(ERASED);
  });

  it.each([
    ['secureStore', 'deleteItemAsync'],
    ['databaseFiles', 'deleteUserDatabase'],
    ['imageStore', 'deleteImages'],
    ['csvSharing', 'deleteFiles'],
  ])('finishes at the next launch when the app was killed in %s.%s', async (service, method) => {
    jest.spyOn(services[service], method).mockImplementationOnce(() => {
      throw new Error('killed');
    });
    await expect(
      deleteAccountAndSignOut(runtime).then(() => closeAccount(runtime, account)),
    ).rejects.toThrow('killed');
    await restartApp();
    expect(runtime.sessionStore.getState()).toMatchObject({ session: null, erasureUserId: null });
    expect(await getStoredData()).toEqual(ERASED);
  });
});
