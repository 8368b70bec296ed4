import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { type User, users } from '../account/account.tables.js';
import { DATABASE, type Database } from '../database/database.js';
import { sessions } from './auth.tables.js';
import type { RefreshClaims } from './token.service.js';

@Injectable()
export class SessionRepository {
  /** Prepared, because it runs on every authenticated request. */
  private readonly sessionQuery;

  constructor(@Inject(DATABASE) private readonly database: Database) {
    this.sessionQuery = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .prepare('find_session');
  }

  /**
   * Returns false when the user is deleted or no longer has `passwordHash`. The lock keeps a login
   * with the old password from creating a session that a concurrent reset does not revoke.
   */
  createSession(claims: RefreshClaims, passwordHash: string, expiresAt: Date): Promise<boolean> {
    const { sessionId, userId, tokenId } = claims;
    return this.database.transaction(async (transaction) => {
      const [user] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, userId), eq(users.passwordHash, passwordHash)))
        .for('share');
      if (!user) return false;
      await transaction
        .insert(sessions)
        .values({ id: sessionId, userId, currentTokenId: tokenId, expiresAt });
      return true;
    });
  }

  async hasSession(sessionId: string): Promise<boolean> {
    return (await this.sessionQuery.execute({ sessionId })).length > 0;
  }

  /**
   * Accepts the current token again (a retry after a lost response) or a token issued in exchange
   * for it, which becomes the current one. Returns undefined for any other token.
   */
  async advanceSession(claims: RefreshClaims, expiresAt: Date): Promise<User | undefined> {
    const acceptedTokenIds = [claims.tokenId, claims.parentTokenId].filter((id) => id !== null);
    const [row] = await this.database
      .update(sessions)
      .set({ currentTokenId: claims.tokenId, expiresAt })
      .from(users)
      .where(
        and(
          eq(sessions.id, claims.sessionId),
          eq(sessions.userId, users.id),
          inArray(sessions.currentTokenId, acceptedTokenIds),
          gt(sessions.expiresAt, new Date()),
        ),
      )
      .returning({ user: users });
    return row?.user;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.delete(sessions).where(lte(sessions.expiresAt, new Date()));
  }
}
