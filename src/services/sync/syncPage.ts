import isDeepEqual from 'fast-deep-equal';
import type { SyncPage, Upload } from '@/database/syncRepository';
import type { Schemas } from '../api/types';

/** Leaves out the changes that only repeat `upload`, so that they do not reload the screens. */
export function createSyncPage(upload: Upload, response: Schemas['SyncResponse']): SyncPage {
  const mutationsById = new Map(upload.mutations.map((mutation) => [mutation.id, mutation]));
  const changes = response.changes.filter((change) => {
    const mutation = mutationsById.get(change.id);
    return mutation?.updatedAt !== change.updatedAt || !isDeepEqual(mutation.data, change.data);
  });
  return {
    acknowledgedIds: response.acknowledged,
    rejectedIds: response.rejected.map((rejection) => rejection.mutationId),
    changes,
    cursor: response.cursor,
    hasMore: response.hasMore,
  };
}
