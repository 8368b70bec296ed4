import { Inject, Injectable } from '@nestjs/common';
import { and, between, eq, inArray, max, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.js';
import { DATABASE, type Database, type Transaction } from '../database/database.js';
import { planUpload, type Upload, type UploadPlan } from './plan-upload.js';
import type { Change, SyncResponse } from './sync.schemas.js';
import { syncRecords } from './sync.tables.js';

export const PAGE_SIZE = 2000;

type ChangePage = Pick<SyncResponse, 'changes' | 'cursor' | 'latestCursor' | 'hasMore'>;

function convertRowToChange(row: typeof syncRecords.$inferSelect): Change {
  const { type, id, updatedAt, deviceId, data } = row;
  // `data` was validated against `type` before it was written.
  return { type, id, updatedAt: updatedAt.toISOString(), deviceId, data } as Change;
}

async function findChanges(
  transaction: Transaction,
  userId: string,
  ids: string[],
): Promise<Change[]> {
  // No index serves this comparison, which forces a lookup by ID. With `=`, the planner reads the
  // whole history of a user whom its statistics take for an average one.
  const isOwnedByUser = sql`${syncRecords.userId} is not distinct from ${userId}`;
  const rows = await transaction
    .select()
    .from(syncRecords)
    .where(and(inArray(syncRecords.id, ids), isOwnedByUser));
  return rows.map(convertRowToChange);
}

/** Assigns the user's next versions to `changes`. The caller must hold the lock on the user. */
async function writeChanges(
  transaction: Transaction,
  userId: string,
  changes: Change[],
): Promise<void> {
  await transaction.execute(sql`
    insert into sync_records (user_id, id, type, version, updated_at, device_id, data)
    select ${userId}, id, type, latest.version + position, updated_at, device_id, data
    from rows from (
        jsonb_to_recordset(${JSON.stringify(changes)})
        as (id uuid, type text, "updatedAt" timestamptz, "deviceId" text, data jsonb)
      ) with ordinality as change (id, type, updated_at, device_id, data, position),
      (select coalesce(max(version), 0) as version from sync_records where user_id = ${userId}) as latest
    on conflict (id, user_id) do update set
      version = excluded.version,
      updated_at = excluded.updated_at,
      device_id = excluded.device_id,
      data = excluded.data`);
}

@Injectable()
export class SyncRepository {
  // Prepared, because building a query costs more than running these.
  private readonly latestVersionQuery;
  private readonly pageQuery;

  constructor(@Inject(DATABASE) private readonly database: Database) {
    const isOwnedByUser = eq(syncRecords.userId, sql.placeholder('userId'));
    const isInPage = between(
      syncRecords.version,
      sql.placeholder('firstVersion'),
      sql.placeholder('lastVersion'),
    );
    this.latestVersionQuery = database
      .select({ version: max(syncRecords.version) })
      .from(syncRecords)
      .where(isOwnedByUser)
      .prepare('get_latest_version');
    this.pageQuery = database
      .select()
      .from(syncRecords)
      .where(and(isOwnedByUser, isInPage))
      .orderBy(syncRecords.version)
      .prepare('get_change_page');
  }

  /** Returns undefined when the user no longer exists. */
  applyUploads(userId: string, uploads: Upload[]): Promise<UploadPlan | undefined> {
    return this.database.transaction(async (transaction) => {
      // The lock makes a user's versions commit in order, so no cursor passes an uncommitted one.
      const [user] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      if (!user) return undefined;

      const ids = uploads.map((upload) => upload.change.id);
      const plan = planUpload(uploads, await findChanges(transaction, userId, ids));
      if (plan.writes.length > 0) await writeChanges(transaction, userId, plan.writes);
      return plan;
    });
  }

  /** A page is a range of versions, not a LIMIT, so that its cost is bounded under any query plan. */
  async getChangePage(userId: string, cursor: number): Promise<ChangePage> {
    const [latest] = await this.latestVersionQuery.execute({ userId });
    const latestCursor = latest?.version ?? 0;
    if (cursor === latestCursor) return { changes: [], cursor, latestCursor, hasMore: false };

    // A device is ahead of the server only after a database restore; it then downloads everything.
    const startCursor = cursor > latestCursor ? 0 : cursor;
    const endCursor = Math.min(startCursor + PAGE_SIZE, latestCursor);
    const rows = await this.pageQuery.execute({
      userId,
      firstVersion: startCursor + 1,
      lastVersion: endCursor,
    });
    return {
      changes: rows.map(convertRowToChange),
      cursor: endCursor,
      latestCursor,
      hasMore: endCursor < latestCursor,
    };
  }

  async getFoodChanges(userId: string): Promise<Change[]> {
    const rows = await this.database
      .select()
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), eq(syncRecords.type, 'food')));
    return rows.map(convertRowToChange);
  }
}
