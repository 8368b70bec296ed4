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

const POLLING_INTERVAL_SECONDS = 1;
/** How often pg-boss looks for the expired job of a crashed worker. */
const MAINTENANCE_INTERVAL_SECONDS = 2;
/** A job row holds only an ID; removing it early keeps the frequent maintenance cheap. */
const JOB_RETENTION_SECONDS = 10 * 60;

/** Runs one job at a time, because inference occupies a whole core. */
@Injectable()
export class JobConsumerService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobConsumerService.name);
  private readonly jobQueue: PgBoss;
  private readonly jobListener: JobListener;
  private workerId = '';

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
    this.jobListener = new JobListener(config.DATABASE_URL, () => this.requestFetch());
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.jobQueue.start();
    this.workerId = await this.jobQueue.work<EstimateJobData>(
      QUEUE_NAME,
      { batchSize: 1, pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
      async (jobs) => {
        for (const { data } of jobs) await this.jobRunnerService.runJob(data.estimateId);
        // Without this, pg-boss waits for the rest of the polling interval before the next job.
        this.requestFetch();
      },
    );
    await this.jobListener.startListening();
  }

  /** Waits for the active job. This hook runs before the models and the pool close. */
  async onModuleDestroy(): Promise<void> {
    await this.jobListener.stopListening();
    await this.jobQueue.stop();
  }

  private requestFetch(): void {
    this.jobQueue.notifyWorker(this.workerId);
  }
}
