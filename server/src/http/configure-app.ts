import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { CONFIG, type Config } from '../config/config.js';

export const APP_OPTIONS: NestApplicationOptions = { bodyParser: false, bufferLogs: true };

/** Longer than the 60 s idle timeout of common load balancers, so that they close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export function configureApp(app: NestExpressApplication): void {
  const { CORS_ORIGINS, TRUSTED_PROXY_COUNT } = app.get<Config>(CONFIG);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet(), compression());
  app.enableCors({ origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS });
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
}
