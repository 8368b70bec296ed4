import { Inject, Injectable } from '@nestjs/common';
import { and, eq, not, sql } from 'drizzle-orm';
import type pg from 'pg';
import type PgBoss from 'pg-boss';
import { CONFIG, type Config } from '../../config/config.js';
import {
  DATABASE,
  type Database,
  runTransaction,
  type Transaction,
} from '../../database/database.js';
import { QueueFullError, TooManyPendingEstimatesError } from '../estimates.errors.js';
import { isOlderThan } from '../estimates.repository.js';
import type { ImageKind } from '../estimates.schemas.js';
import { estimateImages, estimates } from '../estimates.tables.js';
import { adaptConnection, createJobQueue, type EstimateJobData, QUEUE_NAME } from './job-queue.js';

/** Lets a live worker record its own timeout before pg-boss presumes that it has crashed. */
const EXPIRY_MARGIN_SECONDS = 2;
const RETRY_LIMIT = 2;

interface ImageEstimate {
  id: string;
  userId: string;
  kind: ImageKind;
  image: Buffer;
}

@Injectable()
export class JobProducerRepository {
  private jobQueue?: PgBoss;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Stores the estimate, its image and its job in one transaction, or refuses all three. */
  async enqueueEstimate({ image, ...estimate }: ImageEstimate): Promise<void> {
    // Started on first use, so that the API starts while PostgreSQL is unreachable.
    const jobQueue = (this.jobQueue ??= await createJobQueue(this.database.$client).start());
    await runTransaction(this.database.$client, async (transaction, client) => {
      await transaction.insert(estimates).values({ ...estimate, status: 'pending' });
      await transaction.insert(estimateImages).values({ estimateId: estimate.id, content: image });
      await this.checkQueueLimits(transaction, estimate.userId);
      const jobData: EstimateJobData = { estimateId: estimate.id };
      await jobQueue.send(QUEUE_NAME, jobData, this.createJobOptions(client));
      await transaction.execute(sql`select pg_notify(${QUEUE_NAME}, '')`);
    });
  }

  private createJobOptions(client: pg.ClientBase): PgBoss.SendOptions {
    return {
      db: adaptConnection(client),
      expireInSeconds: this.config.ESTIMATE_JOB_TIMEOUT_SECONDS + EXPIRY_MARGIN_SECONDS,
      retryLimit: RETRY_LIMIT,
    };
  }

  /** The counts include the new estimate. The lock keeps them exact across API processes. */
  private async checkQueueLimits(transaction: Transaction, userId: string): Promise<void> {
    const { ESTIMATE_DEADLINE_SECONDS, ESTIMATE_MAX_PENDING, ESTIMATE_MAX_PENDING_PER_USER } =
      this.config;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tanjir.estimates'))`);
    const pendingRows = await transaction
      .select({ userId: estimates.userId })
      .from(estimates)
      .where(and(eq(estimates.status, 'pending'), not(isOlderThan(ESTIMATE_DEADLINE_SECONDS))));
    if (pendingRows.filter((row) => row.userId === userId).length > ESTIMATE_MAX_PENDING_PER_USER) {
      throw new TooManyPendingEstimatesError(ESTIMATE_MAX_PENDING_PER_USER);
    }
    if (pendingRows.length > ESTIMATE_MAX_PENDING) throw new QueueFullError();
  }
}
