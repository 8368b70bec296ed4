import { setTimeout as sleep } from 'node:timers/promises';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type PgBoss from 'pg-boss';
import { CONFIG, type Config } from '../../config/config.js';
import { DATABASE, type Database } from '../../database/database.js';
import { JobListener } from './job-listener.js';
import { createJobQueue, type EstimateJobData, QUEUE_NAME } from './job-queue.js';
import { JobRunnerService } from './job-runner.service.js';

const POLLING_INTERVAL_MS = 1000;
/** How often pg-boss looks for the expired job of a crashed worker. */
const MAINTENANCE_INTERVAL_SECONDS = 2;
/** A job row holds only an ID; removing it early keeps the frequent maintenance cheap. */
const JOB_RETENTION_SECONDS = 10 * 60;

/**
 * Runs one job at a time, because inference occupies a whole core. It calls `fetch` and `complete`
 * itself: `work` in pg-boss 10 does not await `complete`, so a lost connection ends the process.
 */
@Injectable()
export class JobConsumerService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobConsumerService.name);
  private readonly jobQueue: PgBoss;
  private readonly jobListener: JobListener;
  private pollingDelay = new AbortController();
  private consumerLoop?: Promise<void>;
  private isStopping = false;

  constructor(
    @Inject(DATABASE) database: Database,
    @Inject(CONFIG) config: Config,
    private readonly jobRunnerService: JobRunnerService,
  ) {
    this.jobQueue = createJobQueue(database.$client, {
      supervise: true,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
      archiveCompletedAfterSeconds: JOB_RETENTION_SECONDS,
      deleteAfterSeconds: JOB_RETENTION_SECONDS,
    });
    this.jobQueue.on('error', (error) => this.logger.warn({ err: error }, 'Job queue error'));
    this.jobListener = new JobListener(config.DATABASE_URL, () => this.pollingDelay.abort());
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.jobQueue.start();
    await this.jobListener.startListening();
    this.consumerLoop = this.consumeJobs();
  }

  /** Waits for the active job. This hook runs before the models and the pool close. */
  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    this.pollingDelay.abort();
    await this.jobListener.stopListening();
    await this.consumerLoop;
    await this.jobQueue.stop();
  }

  private async consumeJobs(): Promise<void> {
    while (!this.isStopping) {
      // Created before the fetch, so that a notification during the fetch also ends the delay.
      this.pollingDelay = new AbortController();
      if (await this.runNextJob()) continue;
      await sleep(POLLING_INTERVAL_MS, null, { signal: this.pollingDelay.signal }).catch(
        () => null,
      );
    }
  }

  /** Returns false when no job was completed. */
  private async runNextJob(): Promise<boolean> {
    try {
      const [job] = await this.jobQueue.fetch<EstimateJobData>(QUEUE_NAME);
      if (!job) return false;
      await this.jobRunnerService.runJob(job.data.estimateId);
      await this.jobQueue.complete(QUEUE_NAME, job.id);
      return true;
    } catch (error) {
      // The job stays active until it expires, and is then retried as after a crash.
      this.logger.error({ err: error }, 'Job interrupted');
      return false;
    }
  }
}
