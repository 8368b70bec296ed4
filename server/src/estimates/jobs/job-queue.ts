import type pg from 'pg';
import PgBoss from 'pg-boss';

/** Names the pg-boss queue, and the PostgreSQL channel that announces each new job. */
export const QUEUE_NAME = 'estimates';

export interface EstimateJobData {
  estimateId: string;
}

export function adaptConnection(connection: pg.Pool | pg.ClientBase): PgBoss.Db {
  return { executeSql: (text, values) => connection.query(text, values) };
}

/** By default the instance neither changes the schema nor runs background work. */
export function createJobQueue(
  connection: pg.Pool | pg.ClientBase,
  options: PgBoss.ConstructorOptions = {},
): PgBoss {
  const db = adaptConnection(connection);
  return new PgBoss({ db, migrate: false, supervise: false, schedule: false, ...options });
}

/** Creates or upgrades the pg-boss schema and the queue. */
export async function migrateJobQueue(client: pg.ClientBase): Promise<void> {
  const jobQueue = await createJobQueue(client, { migrate: true }).start();
  await jobQueue.createQueue(QUEUE_NAME);
  await jobQueue.stop({ graceful: false });
}
