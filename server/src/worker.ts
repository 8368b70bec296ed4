import { NestFactory } from '@nestjs/core';
import { Logger } from 'nestjs-pino';
import { WorkerModule } from './worker.module.js';

const worker = await NestFactory.createApplicationContext(WorkerModule, { bufferLogs: true });
const logger = worker.get(Logger);
worker.useLogger(logger);
worker.flushLogs();
worker.enableShutdownHooks();
logger.log('Worker started', 'Worker');
