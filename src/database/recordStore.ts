import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { RecordData, RecordType, StoredRecord } from '@/domain/records';
import { outbox, records } from './schema';
import type { Queries, UserDatabase } from './userDatabase';

export interface RepositoryContext {
  database: UserDatabase;
  userId: string;
  getCurrentTime: () => Date;
  createId: () => string;
}

/** A new version of a record; null `data` deletes it. */
export type RecordWrite = {
  [Type in RecordType]: { type: Type; id: string; data: RecordData[Type] | null };
}[RecordType];

export interface RecordFilter {
  where?: SQL;
  orderBy?: SQL[];
  limit?: number;
}

/** Returns the same ID on every phone of the user, for a record that is unique by `key`. */
export function deriveRecordId(userId: string, type: RecordType, key = ''): string {
  return createNameBasedUuid(`${userId}/${type}/${key}`, createNameBasedUuid.URL);
}

export async function selectRecords<Type extends RecordType>(
  queries: Queries,
  type: Type,
  filter: RecordFilter = {},
): Promise<StoredRecord<Type>[]> {
  const isLive = and(eq(records.deleted, false), isNotNull(records.data));
  const rows = await queries
    .select({ id: records.id, updatedAt: records.updatedAt, data: records.data })
    .from(records)
    .where(and(eq(records.type, type), isLive, filter.where))
    .orderBy(...(filter.orderBy ?? []))
    .limit(filter.limit ?? Number.MAX_SAFE_INTEGER);
  return rows.map(({ data, ...row }) => ({ ...(data as RecordData[Type]), ...row }));
}

/** An edit must win over the version that it was made from, even when the clock is behind. */
function getNextUpdatedAt(now: Date, previousUpdatedAt: string | undefined): string {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** Stores `writes` with their outbox records. Call it inside `database.write`. */
export async function writeRecords(
  context: RepositoryContext,
  queries: Queries,
  writes: readonly RecordWrite[],
): Promise<void> {
  for (const { id, type, data } of writes) {
    const [previous] = await queries
      .select({ updatedAt: records.updatedAt })
      .from(records)
      .where(eq(records.id, id));
    const updatedAt = getNextUpdatedAt(context.getCurrentTime(), previous?.updatedAt);
    const version = { data, updatedAt, deleted: false };
    await queries
      .insert(records)
      .values({ id, type, ...version })
      .onConflictDoUpdate({ target: records.id, set: version });

    const mutation = { mutationId: context.createId(), isRejected: false };
    await queries
      .insert(outbox)
      .values({ recordId: id, ...mutation })
      .onConflictDoUpdate({ target: outbox.recordId, set: mutation });
  }
}

export function saveRecords(context: RepositoryContext, writes: RecordWrite[]): Promise<void> {
  return context.database.write((queries) => writeRecords(context, queries, writes));
}

export interface DeletionRepository {
  /** Hides the records on this phone only, so that `restore` can bring them back unchanged. */
  softDelete: (ids: string[]) => Promise<void>;
  restore: (ids: string[]) => Promise<void>;
  /** Turns soft-deleted records into tombstones: those with `ids`, or all of them. */
  purge: (ids?: string[]) => Promise<void>;
}

export function createDeletionRepository(context: RepositoryContext): DeletionRepository {
  function setDeleted(ids: string[], deleted: boolean): Promise<void> {
    return context.database.write(async (queries) => {
      await queries.update(records).set({ deleted }).where(inArray(records.id, ids));
    });
  }

  return {
    softDelete: (ids) => setDeleted(ids, true),
    restore: (ids) => setDeleted(ids, false),
    purge: (ids) =>
      context.database.write(async (queries) => {
        const rows = await queries
          .select({ id: records.id, type: records.type })
          .from(records)
          .where(and(sql`${records.deleted} = 1`, ids && inArray(records.id, ids)));
        const tombstones = rows.map((row) => ({ ...row, data: null }));
        await writeRecords(context, queries, tombstones);
      }),
  };
}
