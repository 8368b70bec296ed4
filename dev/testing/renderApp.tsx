import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RecordWrite } from '@/database/recordStore';
import type { DatabaseFiles, SqlConnection } from '@/database/sqlConnection';
import { toLocalDate } from '@/domain/localDate';
import { createApp } from '@/root/createApp';
import type { AppServices } from '@/services/appServices';
import { deviceServices } from '@/services/device/deviceServices';
import { useSettingsStore } from '@/store/settingsStore';
import { createFakeBilling } from '../billing/fakeBilling';
import { createTargetRecord } from '../sample/sampleRecords';
import { createInMemoryServer } from '../server/inMemoryServer';
import { openNodeConnection } from '../sqlite/openNodeConnection';
import { NEW_USER_EMAIL, SUBSCRIBER_EMAIL, TEST_PASSWORD } from '../testLogins';
import { unencryptedStore } from '../unencryptedStore';
import { createMemoryImageStore } from './memoryImageStore';

export interface RenderAppOptions {
  /** Defaults to a subscriber. */
  user?: 'subscriber' | 'unsubscribed' | 'signedOut';
  /** The account's records on the server, in addition to a target. */
  createRecords?: (userId: string, today: string) => RecordWrite[];
  server?: ReturnType<typeof createInMemoryServer>;
  services?: Partial<AppServices>;
}

/** The databases outlive `close`, as files do, so that a test can restart the app. */
export function createMemoryDatabaseFiles(): DatabaseFiles {
  const connections = new Map<string, SqlConnection>();
  return {
    openCatalog: async () => openNodeConnection(readFileSync('assets/generated/catalog.db')),
    async openUserDatabase(userId) {
      const connection = connections.get(userId) ?? openNodeConnection(':memory:');
      connections.set(userId, connection);
      return { ...connection, close: async () => undefined };
    },
    deleteUserDatabase: async (userId) => void connections.delete(userId),
  };
}

/** Renders the whole app in Serbian against the in-memory server, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { user = 'subscriber', createRecords, server = createInMemoryServer() } = options;
  const email = user === 'subscriber' ? SUBSCRIBER_EMAIL : NEW_USER_EMAIL;
  const services: AppServices = {
    ...deviceServices,
    http: { adapter: server.adapter },
    billing: createFakeBilling(async () => email, options.services?.getCurrentTime),
    csvSharing: { shareFile: jest.fn(), deleteFiles: jest.fn() },
    databaseFiles: createMemoryDatabaseFiles(),
    imageStore: createMemoryImageStore(),
    secureStore: unencryptedStore,
    createId: randomUUID,
    ...options.services,
  };

  await AsyncStorage.clear();
  useSettingsStore.setState({ language: 'sr', theme: 'light', units: 'metric' });
  const session = server.createUser(email, TEST_PASSWORD);
  const today = toLocalDate(services.getCurrentTime());
  const records = createRecords?.(session.user.id, today) ?? [];
  server.addRecords(
    session.user.id,
    [createTargetRecord(session.user.id, '2020-01-01'), ...records].map((record) => ({
      ...record,
      updatedAt: '2020-01-01T00:00:00.000Z',
      deviceId: 'test',
    })),
  );
  if (user !== 'signedOut') {
    await services.secureStore.setItemAsync('session', JSON.stringify(session));
  }

  const App = createApp(services);
  render(<App />);
  if (user === 'subscriber') await screen.findByRole('button', { name: 'Dodaj u ručak' });
  if (user === 'signedOut') await screen.findByRole('button', { name: 'Prijavi se' });
  return { server, services, session, today, App };
}
