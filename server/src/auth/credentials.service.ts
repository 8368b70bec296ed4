import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import { InvalidCredentialsError, ValidationError } from '../http/api-error.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { Credentials, Session } from './auth.schemas.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import { SessionService } from './session.service.js';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly sessionService: SessionService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async signUp({ email, password }: Credentials): Promise<Session> {
    const user = await this.accountRepository.createUser(email, await hashPassword(password));
    if (!user) throw new ValidationError({ email: 'email_taken' });
    return this.sessionService.startSession(user);
  }

  async logIn({ email, password }: Credentials, clientAddress: string): Promise<Session> {
    // An attempt is counted before it is verified, so that concurrent guesses cannot pass the limit.
    const addressKey = `${clientAddress} ${email}`;
    await this.rateLimitService.consumeAttempt('loginPerAddress', addressKey);
    await this.rateLimitService.consumeAttempt('loginPerEmail', email);

    const user = await this.accountRepository.findUserByEmail(email);
    const isPasswordValid = await verifyPassword(password, user?.passwordHash);
    if (!user || !isPasswordValid) throw new InvalidCredentialsError();

    await this.rateLimitService.clearAttempts('loginPerAddress', addressKey);
    await this.rateLimitService.clearAttempts('loginPerEmail', email);
    return this.sessionService.startSession(user);
  }
}
