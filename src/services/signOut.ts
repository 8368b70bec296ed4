import type { Account } from './account';
import { deleteAccount, logOut } from './api/authApi';
import type { Runtime } from './runtime';

/** Tries to upload what the server lacks. Returns the number of records that a sign-out would lose. */
export async function uploadBeforeSignOut({ repositories, sync }: Account): Promise<number> {
  // Deletions that can still be undone are not in the outbox yet.
  await repositories.deletions.purge();
  await sync.refreshStatus();
  if (sync.status.getState().hasPendingMutations) await sync.synchronize();
  const { pendingCount, rejectedCount } = sync.status.getState();
  return pendingCount + rejectedCount;
}

/** Ends the session and erases the account's local data, unsynced records included. */
export async function signOut({ api, sessionStore }: Runtime): Promise<void> {
  const { session, endSession } = sessionStore.getState();
  if (!session) return;
  await endSession('requested');
  // Signing out works offline: the only copy of the token is gone, and it expires on the server.
  logOut(api, { refreshToken: session.refreshToken }).catch(() => undefined);
}

/** Erases nothing locally unless the server has deleted the account. */
export async function deleteAccountAndSignOut({ api, sessionStore }: Runtime): Promise<void> {
  await deleteAccount(api);
  await sessionStore.getState().endSession('accountDeleted');
}
