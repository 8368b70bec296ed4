import type { Schemas } from '@/services/api/types';
import type { Router } from './http';

type Change = Schemas['Change'];
type Mutation = Schemas['Mutation'];

export interface Records {
  /** Returns the user's records that are not deleted. */
  getRecords: (userId: string) => Change[];
  /** Stores `changes` as if another phone had uploaded them. */
  addRecords: (userId: string, changes: Change[]) => void;
  /** Makes the sync route reject the mutations for which `predicate` is true. */
  rejectMutations: (predicate: (mutation: Mutation) => boolean) => void;
  setPageSize: (changeCount: number) => void;
}

function mergeChanges(stored: Change | undefined, incoming: Change): Change {
  if (!stored) return incoming;
  const isNewer = incoming.updatedAt + incoming.deviceId > stored.updatedAt + stored.deviceId;
  const [newer, older] = isNewer ? [incoming, stored] : [stored, incoming];
  if (newer.type !== 'bestStreak' || older.type !== 'bestStreak') return newer;
  const isOlderLonger = (older.data?.dayCount ?? 0) > (newer.data?.dayCount ?? 0);
  return isOlderLonger ? { ...newer, data: older.data } : newer;
}

export function createRecords(router: Router): Records {
  /** In version order. */
  const rows = new Map<string, { userId: string; version: number; change: Change }>();
  let latestVersion = 0;
  let pageSize = 2000;
  let isRejected: (mutation: Mutation) => boolean = () => false;

  function storeChange(userId: string, incoming: Change): Change {
    const key = `${userId}/${incoming.id}`;
    const stored = rows.get(key)?.change;
    const change = mergeChanges(stored, incoming);
    if (change !== stored) {
      rows.delete(key);
      rows.set(key, { userId, version: ++latestVersion, change });
    }
    return change;
  }

  router.addRoute<Schemas['SyncRequest']>('POST /sync', ({ body, user }) => {
    const acknowledged: string[] = [];
    const rejected: Schemas['Rejection'][] = [];
    const changes = new Map<string, Change>();
    for (const mutation of body.mutations) {
      const { mutationId, ...record } = mutation;
      if (isRejected(mutation)) {
        rejected.push({ mutationId, fields: { data: 'invalid' } });
        continue;
      }
      const incoming = { ...record, deviceId: body.deviceId };
      const winner = storeChange(user.id, incoming);
      acknowledged.push(mutationId);
      if (winner !== incoming) changes.set(winner.id, winner);
    }

    const newRows = [...rows.values()].filter(
      (row) => row.userId === user.id && row.version > body.cursor,
    );
    const pageRows = newRows.slice(0, pageSize);
    pageRows.forEach(({ change }) => changes.set(change.id, change));
    return {
      acknowledged,
      rejected,
      changes: [...changes.values()],
      cursor: pageRows.at(-1)?.version ?? body.cursor,
      latestCursor: newRows.at(-1)?.version ?? body.cursor,
      hasMore: newRows.length > pageSize,
    } satisfies Schemas['SyncResponse'];
  });

  return {
    getRecords: (userId) =>
      [...rows.values()].flatMap((row) =>
        row.userId === userId && row.change.data ? [row.change] : [],
      ),
    addRecords: (userId, changes) => changes.forEach((change) => storeChange(userId, change)),
    rejectMutations: (predicate) => void (isRejected = predicate),
    setPageSize: (changeCount) => void (pageSize = changeCount),
  };
}
