import { NestFactory } from '@nestjs/core';
import { Logger } from 'nestjs-pino';
import { WorkerModule } from './worker.module.js';

const worker = await NestFactory.createApplicationContext(WorkerModule, { bufferLogs: true });
const logger = worker.get(Logger);
worker.useLogger(logger);
worker.flushLogs();
worker.enableShutdownHooks();
// pg-boss 10 does not await the statement that ends a job, so a database outage rejects it
// unhandled. The job then expires and is retried; the worker must stay alive to do that.
process.on('unhandledRejection', (error) =>
  logger.error({ err: error }, 'Unhandled rejection', 'Worker'),
);
logger.log('Worker started', 'Worker');
