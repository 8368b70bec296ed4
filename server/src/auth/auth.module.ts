import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { CredentialsService } from './credentials.service.js';
import { PasswordResetController } from './password-reset.controller.js';
import { ResetCodeRepository } from './reset-code.repository.js';
import { ResetCodeService } from './reset-code.service.js';
import { SessionRepository } from './session.repository.js';
import { SessionService } from './session.service.js';
import { TokenService } from './token.service.js';

@Module({
  imports: [AccountModule, MailModule, RateLimitModule],
  controllers: [AuthController, PasswordResetController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    CredentialsService,
    ResetCodeRepository,
    ResetCodeService,
    SessionRepository,
    SessionService,
    TokenService,
  ],
})
export class AuthModule {}
