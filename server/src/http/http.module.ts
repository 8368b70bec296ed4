import { type MiddlewareConsumer, Module, type NestModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import express from 'express';
import { ErrorFilter } from './error.filter.js';
import { ValidationPipe } from './validation.js';

export const JSON_BODY_LIMIT_BYTES = 16 * 1024;
export const SYNC_BODY_LIMIT_BYTES = 4 * 1024 * 1024;

@Module({
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class HttpModule implements NestModule {
  // Module middleware runs after the request logger, so a refused body has a correlation ID.
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(express.json({ limit: SYNC_BODY_LIMIT_BYTES })).forRoutes('sync');
    consumer.apply(express.json({ limit: JSON_BODY_LIMIT_BYTES })).forRoutes('{*path}');
  }
}
