import { BOUNDS } from '@tanjir/food-core';
import { z } from 'zod';

export const CONFIG = Symbol('CONFIG');

export type Environment = Record<string, string | undefined>;

/** Applied outside production only, so that production fails to start without these values. */
const DEVELOPMENT_DEFAULTS: Environment = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/tanjir',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Tanjir <no-reply@tanjir.example>',
  AUTH_SECRET: 'development-secret-that-production-never-uses',
  CORS_ORIGINS: '*',
};

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_ADDRESS_PER_MINUTE: positiveIntegerSchema.default(600),
  RATE_LIMIT_LOGIN_FAILURES_PER_ADDRESS: positiveIntegerSchema.default(10),
  RATE_LIMIT_LOGIN_FAILURES_PER_EMAIL: positiveIntegerSchema.default(50),
  RATE_LIMIT_RESET_MAILS_PER_HOUR: positiveIntegerSchema.default(5),
  RATE_LIMIT_TEXT_ESTIMATES_PER_HOUR: positiveIntegerSchema.default(300),
  RATE_LIMIT_IMAGE_ESTIMATES_PER_HOUR: positiveIntegerSchema.default(60),
  ESTIMATE_MAX_IMAGE_BYTES: positiveIntegerSchema.default(8 * 1024 * 1024),
  ESTIMATE_MAX_IMAGE_PIXELS: positiveIntegerSchema.default(25_000_000),
  ESTIMATE_MAX_TEXT_LENGTH: positiveIntegerSchema.default(BOUNDS.estimateTextLength.max),
  ESTIMATE_MAX_PENDING: positiveIntegerSchema.default(40),
  ESTIMATE_MAX_PENDING_PER_USER: positiveIntegerSchema.default(5),
  ESTIMATE_JOB_TIMEOUT_SECONDS: positiveIntegerSchema.default(20),
  ESTIMATE_DEADLINE_SECONDS: positiveIntegerSchema.default(60),
  ESTIMATE_RETENTION_HOURS: positiveIntegerSchema.default(7 * 24),
});

export type Config = z.infer<typeof configSchema>;

export function loadConfig(environment: Environment = process.env): Config {
  const definedVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== undefined && value !== ''),
  );
  const defaults = environment.NODE_ENV === 'production' ? {} : DEVELOPMENT_DEFAULTS;
  const result = configSchema.safeParse({ ...defaults, ...definedVariables });
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
