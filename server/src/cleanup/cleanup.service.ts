import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { ResetCodeRepository } from '../auth/reset-code.repository.js';
import { SessionRepository } from '../auth/session.repository.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';

@Injectable()
export class CleanupService {
  constructor(
    private readonly sessionRepository: SessionRepository,
    private readonly resetCodeRepository: ResetCodeRepository,
    private readonly rateLimitService: RateLimitService,
  ) {}

  /** Idempotent, so every worker runs it without coordination. */
  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredRows(): Promise<void> {
    await this.sessionRepository.deleteExpiredSessions();
    await this.resetCodeRepository.deleteExpiredCodes();
    await this.rateLimitService.deleteExpiredCounters();
  }
}
