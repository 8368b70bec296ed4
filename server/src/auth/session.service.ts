import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import type { User } from '../account/account.tables.js';
import {
  AccountDeletedError,
  type ApiError,
  InvalidCredentialsError,
  UnauthorizedError,
} from '../http/api-error.js';
import type { Session } from './auth.schemas.js';
import { SessionRepository } from './session.repository.js';
import { type RefreshClaims, TokenService } from './token.service.js';

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

function calculateSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

@Injectable()
export class SessionService {
  constructor(
    private readonly sessionRepository: SessionRepository,
    private readonly accountRepository: AccountRepository,
    private readonly tokenService: TokenService,
  ) {}

  async startSession(user: User): Promise<Session> {
    const claims = {
      userId: user.id,
      sessionId: randomUUID(),
      tokenId: randomUUID(),
      parentTokenId: null,
    };
    const isCreated = await this.sessionRepository.createSession(
      claims,
      user.passwordHash,
      calculateSessionExpiry(),
    );
    if (!isCreated) throw new InvalidCredentialsError();
    return this.issueTokens(user, claims);
  }

  async refreshSession(refreshToken: string): Promise<Session> {
    const claims = this.tokenService.verifyRefreshToken(refreshToken);
    if (!claims) throw new UnauthorizedError();
    const user = await this.sessionRepository.advanceSession(claims, calculateSessionExpiry());
    if (!user) {
      // A superseded token means that two parties hold tokens of this session, so both lose it.
      await this.sessionRepository.deleteSession(claims.sessionId);
      throw await this.createEndedSessionError(claims.userId);
    }
    return this.issueTokens(user, {
      ...claims,
      tokenId: randomUUID(),
      parentTokenId: claims.tokenId,
    });
  }

  async endSession(refreshToken: string): Promise<void> {
    const claims = this.tokenService.verifyRefreshToken(refreshToken);
    if (claims) await this.sessionRepository.deleteSession(claims.sessionId);
  }

  /** Returns the user ID. The session lookup makes a revocation effective on the next request. */
  async authenticateUser(accessToken: string): Promise<string> {
    const claims = this.tokenService.verifyAccessToken(accessToken);
    if (!claims) throw new UnauthorizedError();
    if (await this.sessionRepository.hasSession(claims.sessionId)) return claims.userId;
    throw await this.createEndedSessionError(claims.userId);
  }

  private async createEndedSessionError(userId: string): Promise<ApiError> {
    return (await this.accountRepository.isAccountDeleted(userId))
      ? new AccountDeletedError()
      : new UnauthorizedError();
  }

  private issueTokens(user: User, claims: RefreshClaims): Session {
    return {
      accessToken: this.tokenService.signAccessToken(claims),
      refreshToken: this.tokenService.signRefreshToken(claims),
      user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() },
    };
  }
}
