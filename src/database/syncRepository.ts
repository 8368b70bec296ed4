import { and, eq, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import type { RecordVersion } from '@/domain/records';
import type { RepositoryContext } from './recordStore';
import { outbox, records, syncState } from './schema';
import type { Queries } from './userDatabase';

/** A version with this time loses every conflict, so the server replies with its own version. */
const EARLIEST_UPDATED_AT = new Date(0).toISOString();

export type Mutation = RecordVersion & { mutationId: string };

export interface Upload {
  deviceId: string;
  cursor: number;
  mutations: Mutation[];
}

export interface SyncPage {
  acknowledgedIds: string[];
  rejectedIds: string[];
  changes: RecordVersion[];
  cursor: number;
  hasMore: boolean;
}

export interface SyncSummary {
  isRestored: boolean;
  hasPendingMutations: boolean;
  /** The user's own changes that wait for upload: a derived best streak is not counted. */
  pendingCount: number;
  rejectedCount: number;
}

export interface SyncRepository {
  /** Gives a new database its device ID. */
  initialize: (isRestored: boolean) => Promise<void>;
  getSummary: () => Promise<SyncSummary>;
  /** Returns the oldest `mutationLimit` pending mutations, with the cursor. */
  getUpload: (mutationLimit: number) => Promise<Upload>;
  /** Stores the page and its cursor in one transaction. */
  applyPage: (page: SyncPage) => Promise<void>;
  getRejectedMutations: () => Promise<Mutation[]>;
  retryMutation: (mutationId: string) => Promise<void>;
  /** Removes the rejected local version; the next upload brings back the server's, if any. */
  discardMutation: (mutationId: string) => Promise<void>;
}

async function selectState(queries: Queries): Promise<typeof syncState.$inferSelect> {
  const [state] = await queries.select().from(syncState);
  if (!state) throw new Error('sync_state is empty: initialize was not called');
  return state;
}

async function selectSummary(queries: Queries): Promise<SyncSummary> {
  const { isRestored } = await selectState(queries);
  const isPending = eq(outbox.isRejected, false);
  const countRows = (condition: SQL | undefined): SQL<number> =>
    sql<number>`count(*) filter (where ${condition})`;
  const [counts] = await queries
    .select({
      mutationCount: countRows(isPending),
      pendingCount: countRows(and(isPending, ne(records.type, 'bestStreak'))),
      rejectedCount: countRows(not(isPending)),
    })
    .from(outbox)
    .innerJoin(records, eq(records.id, outbox.recordId));
  const { mutationCount = 0, pendingCount = 0, rejectedCount = 0 } = counts ?? {};
  return { isRestored, hasPendingMutations: mutationCount > 0, pendingCount, rejectedCount };
}

async function selectMutations(
  queries: Queries,
  isRejected: boolean,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Mutation[]> {
  const { type, id, updatedAt, data } = records;
  const rows = await queries
    .select({ mutationId: outbox.mutationId, type, id, updatedAt, data })
    .from(outbox)
    .innerJoin(records, eq(records.id, outbox.recordId))
    .where(eq(outbox.isRejected, isRejected))
    .orderBy(sql`${outbox}.rowid`)
    .limit(limit);
  return rows as Mutation[];
}

/** Matches by mutation ID, so the outbox row of an edit made during the upload stays pending. */
async function settleMutations(queries: Queries, page: SyncPage): Promise<void> {
  await queries.delete(outbox).where(inArray(outbox.mutationId, page.acknowledgedIds));
  await queries
    .update(outbox)
    .set({ isRejected: true })
    .where(inArray(outbox.mutationId, page.rejectedIds));
}

/**
 * Skips the records in the outbox: the server resolves their conflict when they are uploaded.
 * The page is one JSON parameter, since each statement is a round trip to the native module.
 */
async function upsertChanges(queries: Queries, changes: RecordVersion[]): Promise<void> {
  await queries.run(sql`
    insert into records (id, type, data, updated_at)
    select value ->> 'id', value ->> 'type', value ->> 'data', value ->> 'updatedAt'
    from json_each(${JSON.stringify(changes)})
    where value ->> 'id' not in (select record_id from outbox)
    on conflict (id) do update set data = excluded.data, updated_at = excluded.updated_at`);
}

export function createSyncRepository({ database, createId }: RepositoryContext): SyncRepository {
  return {
    initialize: (isRestored) =>
      database.writeSilently(async (queries) => {
        const [state] = await queries.select().from(syncState);
        if (!state) await queries.insert(syncState).values({ deviceId: createId(), isRestored });
      }),

    getSummary: () => database.read(selectSummary),

    getUpload: (mutationLimit) =>
      database.read(async (queries) => {
        const { deviceId, cursor } = await selectState(queries);
        const mutations = await selectMutations(queries, false, mutationLimit);
        return { deviceId, cursor, mutations };
      }),

    applyPage(page) {
      async function storePage(queries: Queries): Promise<void> {
        await settleMutations(queries, page);
        await upsertChanges(queries, page.changes);
        const isRestored = page.hasMore ? undefined : true;
        await queries.update(syncState).set({ cursor: page.cursor, isRestored });
      }
      const affectsScreens = page.changes.length > 0 || page.rejectedIds.length > 0;
      return affectsScreens ? database.write(storePage, 'sync') : database.writeSilently(storePage);
    },

    getRejectedMutations: () => database.read((queries) => selectMutations(queries, true)),

    retryMutation: (mutationId) =>
      database.write(async (queries) => {
        await queries
          .update(outbox)
          .set({ isRejected: false })
          .where(eq(outbox.mutationId, mutationId));
      }),

    discardMutation: (mutationId) =>
      database.write(async (queries) => {
        const [row] = await queries
          .update(outbox)
          .set({ mutationId: createId(), isRejected: false })
          .where(and(eq(outbox.mutationId, mutationId), eq(outbox.isRejected, true)))
          .returning({ recordId: outbox.recordId });
        if (!row) return;
        await queries
          .update(records)
          .set({ data: null, updatedAt: EARLIEST_UPDATED_AT, deleted: false })
          .where(eq(records.id, row.recordId));
      }),
  };
}
