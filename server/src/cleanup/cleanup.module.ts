import { Module } from '@nestjs/common';
import { ResetCodeRepository } from '../auth/reset-code.repository.js';
import { SessionRepository } from '../auth/session.repository.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { CleanupService } from './cleanup.service.js';

@Module({
  imports: [RateLimitModule],
  providers: [CleanupService, ResetCodeRepository, SessionRepository],
})
export class CleanupModule {}
