import { createRepositories, type Repositories } from '@/database/repositories';
import { openUserDatabase, type UserDatabase } from '@/database/userDatabase';
import { deleteDrafts, loadDraftStore, type DraftStore } from '@/store/draftStore';
import type { User } from './api/types';
import type { Runtime } from './runtime';

/** The signed-in user's data on this phone. */
export interface Account {
  user: User;
  database: UserDatabase;
  repositories: Repositories;
  drafts: DraftStore;
}

export async function openAccount(runtime: Runtime, user: User): Promise<Account> {
  const { databaseFiles, getCurrentTime, createId, catalog } = runtime;
  const database = await openUserDatabase(await databaseFiles.openUserDatabase(user.id));
  const context = { database, userId: user.id, getCurrentTime, createId };
  const repositories = createRepositories(context, catalog);
  // Completes the deletions whose undo period was cut short when the app last exited.
  await repositories.deletions.purge();
  return { user, database, repositories, drafts: await loadDraftStore(user.id) };
}

/** After an expired session the records stay, so that unsynced ones upload at the next sign-in. */
export async function closeAccount(runtime: Runtime, account: Account): Promise<void> {
  await account.database.close();
  const { signOutReason } = runtime.sessionStore.getState();
  if (signOutReason === 'requested' || signOutReason === 'accountDeleted') {
    await runtime.databaseFiles.deleteUserDatabase(account.user.id);
    await deleteDrafts(account.user.id);
  }
}
