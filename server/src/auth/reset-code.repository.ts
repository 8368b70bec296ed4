import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { type User, users } from '../account/account.tables.js';
import { DATABASE, type Database } from '../database/database.js';
import { resetCodes, sessions } from './auth.tables.js';

const MAX_ATTEMPT_COUNT = 5;

interface ResetCode {
  email: string;
  codeHash: string;
}

@Injectable()
export class ResetCodeRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Replaces the user's previous code. Returns false when no user has `email`. */
  async saveCode({ email, codeHash }: ResetCode, expiresAt: Date): Promise<boolean> {
    const [user] = await this.database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user) return false;
    const values = { codeHash, expiresAt, attemptCount: 0 };
    await this.database
      .insert(resetCodes)
      .values({ userId: user.id, ...values })
      .onConflictDoUpdate({ target: resetCodes.userId, set: values });
    return true;
  }

  /**
   * Counts one attempt. When the code matches, it is deleted, the password is replaced and every
   * session is revoked. Returns undefined for a wrong, expired or exhausted code.
   */
  redeemCode({ email, codeHash }: ResetCode, passwordHash: string): Promise<User | undefined> {
    return this.database.transaction(async (transaction) => {
      const [storedCode] = await transaction
        .update(resetCodes)
        .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
        .from(users)
        .where(
          and(
            eq(users.email, email),
            eq(resetCodes.userId, users.id),
            lt(resetCodes.attemptCount, MAX_ATTEMPT_COUNT),
            gt(resetCodes.expiresAt, new Date()),
          ),
        )
        .returning({ userId: resetCodes.userId, codeHash: resetCodes.codeHash });
      if (storedCode?.codeHash !== codeHash) return undefined;

      const { userId } = storedCode;
      const [user] = await transaction
        .update(users)
        .set({ passwordHash })
        .where(eq(users.id, userId))
        .returning();
      await transaction.delete(resetCodes).where(eq(resetCodes.userId, userId));
      await transaction.delete(sessions).where(eq(sessions.userId, userId));
      return user;
    });
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.delete(resetCodes).where(lte(resetCodes.expiresAt, new Date()));
  }
}
