import { Mutex } from 'async-mutex';
import { deleteDrafts } from '@/store/draftStore';
import { deleteEntitlementCache } from './billing/entitlementCache';
import type { Runtime } from './runtime';

const erasureMutex = new Mutex();

/**
 * Erases the local data of the account that `endSession` marked, if there is one. The mark is
 * removed last, so an interrupted erasure runs again: every step must be idempotent.
 */
export function completeErasure(runtime: Runtime): Promise<void> {
  const { sessionStore, databaseFiles } = runtime;
  return erasureMutex.runExclusive(async () => {
    const { erasureUserId, clearErasureMark } = sessionStore.getState();
    if (!erasureUserId) return;
    // Opening creates a missing file, whose deletion would fail; closing removes a leftover WAL file.
    await (await databaseFiles.openUserDatabase(erasureUserId)).close();
    await databaseFiles.deleteUserDatabase(erasureUserId);
    await deleteDrafts(erasureUserId);
    runtime.imageStore.deleteImages(erasureUserId);
    await deleteEntitlementCache(erasureUserId);
    runtime.csvSharing.deleteFiles();
    await clearErasureMark();
  });
}
