import { Logger } from '@nestjs/common';
import pg from 'pg';
import { QUEUE_NAME } from './job-queue.js';

const RECONNECT_DELAY_MS = 5000;

/** Reports new jobs at once. While its connection is down, polling still finds them. */
export class JobListener {
  private readonly logger = new Logger(JobListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly onJobCreated: () => void,
  ) {}

  async startListening(): Promise<void> {
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
    this.client = client;
    const logError = (error: unknown): void => this.logger.warn({ err: error }, 'Listener failed');
    client.on('notification', this.onJobCreated);
    client.on('error', logError);
    client.once('end', () => {
      if (this.client !== client) return;
      this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${QUEUE_NAME}`);
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }
}
