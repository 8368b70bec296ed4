import { randomUUID } from 'node:crypto';
import { createCatalogRepository } from '@/database/catalog/catalogRepository';
import { createRepositories, type Repositories } from '@/database/repositories';
import type { SqlConnection } from '@/database/sqlConnection';
import { openUserDatabase, type UserDatabase } from '@/database/userDatabase';
import { createApiClient } from '@/services/api/client';
import { exchangeChanges } from '@/services/api/syncApi';
import type { AppServices, SecureStore } from '@/services/appServices';
import type { Session } from '@/services/api/types';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';
import { openNodeConnection } from '../sqlite/openNodeConnection';

export interface NodeDeviceOptions {
  http: AppServices['http'];
  session: Session;
  connection?: SqlConnection;
  getCurrentTime?: () => Date;
}

/** The app's repositories, API client and sync engine in Node, without screens or a scheduler. */
export interface NodeDevice {
  database: UserDatabase;
  repositories: Repositories;
  sessionStore: SessionStore;
  sync: SyncEngine;
  close: () => Promise<void>;
}

export function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItemAsync: (key) => Promise.resolve(values.get(key) ?? null),
    setItemAsync: (key, value) => Promise.resolve(void values.set(key, value)),
    deleteItemAsync: (key) => Promise.resolve(void values.delete(key)),
  };
}

export async function openNodeDevice({
  http,
  session,
  connection = openNodeConnection(':memory:'),
  getCurrentTime = () => new Date(),
}: NodeDeviceOptions): Promise<NodeDevice> {
  const userId = session.user.id;
  const sessionStore = createSessionStore(createMemorySecureStore());
  await sessionStore.getState().saveSession(session);
  const api = createApiClient(http, sessionStore);

  const database = await openUserDatabase(connection);
  const emptyCatalog = openNodeConnection(':memory:');
  const context = { database, userId, getCurrentTime, createId: randomUUID };
  const repositories = createRepositories(context, createCatalogRepository(emptyCatalog));
  await repositories.sync.initialize(false);
  const sync = await createSyncEngine(repositories.sync, (request) =>
    exchangeChanges(api, userId, request),
  );

  async function close(): Promise<void> {
    sync.close();
    await Promise.all([database.close(), emptyCatalog.close()]);
  }

  return { database, repositories, sessionStore, sync, close };
}
