import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { CONFIG, type Config } from '../config/config.js';
import { DATABASE, type Database } from '../database/database.js';
import { RateLimitError } from '../http/api-error.js';
import { rateLimits } from './rate-limit.tables.js';

const POLICIES = {
  address: { limitSetting: 'RATE_LIMIT_ADDRESS_PER_MINUTE', windowSeconds: 60 },
  loginPerAddress: {
    limitSetting: 'RATE_LIMIT_LOGIN_FAILURES_PER_ADDRESS',
    windowSeconds: 15 * 60,
  },
  loginPerEmail: { limitSetting: 'RATE_LIMIT_LOGIN_FAILURES_PER_EMAIL', windowSeconds: 15 * 60 },
  resetMail: { limitSetting: 'RATE_LIMIT_RESET_MAILS_PER_HOUR', windowSeconds: 60 * 60 },
  textEstimate: { limitSetting: 'RATE_LIMIT_TEXT_ESTIMATES_PER_HOUR', windowSeconds: 60 * 60 },
  imageEstimate: { limitSetting: 'RATE_LIMIT_IMAGE_ESTIMATES_PER_HOUR', windowSeconds: 60 * 60 },
} as const satisfies Record<string, { limitSetting: keyof Config; windowSeconds: number }>;

type PolicyName = keyof typeof POLICIES;

/** Counts attempts in PostgreSQL, so that all API processes share each limit. */
@Injectable()
export class RateLimitService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(DATABASE) private readonly database: Database,
  ) {}

  /** Throws a RateLimitError when `key` has exceeded the policy's limit. */
  async consumeAttempt(policyName: PolicyName, key: string): Promise<void> {
    try {
      await this.createLimiter(policyName).consume(this.hashKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
    }
  }

  async clearAttempts(policyName: PolicyName, key: string): Promise<void> {
    await this.createLimiter(policyName).delete(this.hashKey(key));
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
  }

  private createLimiter(policyName: PolicyName): RateLimiterPostgres {
    const { limitSetting, windowSeconds } = POLICIES[policyName];
    return new RateLimiterPostgres({
      storeClient: this.database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: policyName,
      points: this.config[limitSetting],
      duration: windowSeconds,
    });
  }

  /** Keeps email and IP addresses out of the table. */
  private hashKey(key: string): string {
    return createHmac('sha256', this.config.AUTH_SECRET).update(`limit:${key}`).digest('hex');
  }
}
