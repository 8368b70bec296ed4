import { createRepositories, type Repositories } from '@/database/repositories';
import type { SqlConnection } from '@/database/sqlConnection';
import { openUserDatabase, type UserDatabase } from '@/database/userDatabase';
import { loadDraftStore, type DraftStore } from '@/store/draftStore';
import { completeErasure } from './accountErasure';
import { exchangeChanges } from './api/syncApi';
import type { User } from './api/types';
import type { Runtime } from './runtime';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

/** The signed-in user's data on this phone. */
export interface Account {
  user: User;
  database: UserDatabase;
  repositories: Repositories;
  drafts: DraftStore;
  sync: SyncEngine;
}

async function loadAccount(
  runtime: Runtime,
  user: User,
  connection: SqlConnection,
): Promise<Account> {
  const { getCurrentTime, createId, catalog } = runtime;
  const database = await openUserDatabase(connection);
  const context = { database, userId: user.id, getCurrentTime, createId };
  const repositories = createRepositories(context, catalog);
  // Completes the deletions whose undo period was cut short when the app last exited.
  await repositories.deletions.purge();
  await repositories.sync.initialize(runtime.sessionStore.getState().isNewAccount);
  const sync = await createSyncEngine(repositories.sync, (request) =>
    exchangeChanges(runtime.api, user.id, request),
  );
  return { user, database, repositories, sync, drafts: await loadDraftStore(user.id) };
}

export async function openAccount(runtime: Runtime, user: User): Promise<Account> {
  await completeErasure(runtime);
  const connection = await runtime.databaseFiles.openUserDatabase(user.id);
  try {
    return await loadAccount(runtime, user, connection);
  } catch (error) {
    // expo-sqlite counts references, and refuses to delete a file that is still open.
    await connection.close();
    throw error;
  }
}

/** After an expired session the records stay, so that unsynced ones upload at the next sign-in. */
export async function closeAccount(runtime: Runtime, account: Account): Promise<void> {
  account.sync.close();
  await account.database.close();
  await completeErasure(runtime);
}
