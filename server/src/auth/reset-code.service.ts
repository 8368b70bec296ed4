import { randomInt } from 'node:crypto';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import type { User } from '../account/account.tables.js';
import { ValidationError } from '../http/api-error.js';
import { MailService } from '../mail/mail.service.js';
import { createResetCodeMail } from '../mail/reset-code-mail.js';
import type { ForgotRequest, ResetRequest } from './auth.schemas.js';
import { hashPassword } from './password-hash.js';
import { ResetCodeRepository } from './reset-code.repository.js';
import { TokenService } from './token.service.js';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 30;

@Injectable()
export class ResetCodeService implements OnApplicationShutdown {
  private readonly logger = new Logger(ResetCodeService.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly resetCodeRepository: ResetCodeRepository,
    private readonly tokenService: TokenService,
    private readonly mailService: MailService,
  ) {}

  /** Returns before the user lookup, so that the response time does not reveal an account. */
  startDelivery(request: ForgotRequest): void {
    const delivery = this.deliverCode(request)
      .catch((error: unknown) => this.logger.error({ err: error }, 'Reset code delivery failed'))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async redeemCode({ email, code, password }: ResetRequest): Promise<User> {
    const codeHash = this.tokenService.hashResetCode(email, code);
    const user = await this.resetCodeRepository.redeemCode(
      { email, codeHash },
      await hashPassword(password),
    );
    if (!user) throw new ValidationError({ code: 'invalid_code' });
    return user;
  }

  async waitForDeliveries(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  onApplicationShutdown(): Promise<void> {
    return this.waitForDeliveries();
  }

  private async deliverCode({ email, language = 'sr' }: ForgotRequest): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = this.tokenService.hashResetCode(email, code);
    const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
    if (!(await this.resetCodeRepository.saveCode({ email, codeHash }, expiresAt))) return;
    await this.mailService.sendMail(
      email,
      createResetCodeMail(language, code, CODE_LIFETIME_MINUTES),
    );
  }
}
