import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.js';
import { deletedAccounts, type User, users } from './account.tables.js';

@Injectable()
export class AccountRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Returns undefined when `email` is taken. */
  async createUser(email: string, passwordHash: string): Promise<User | undefined> {
    const [user] = await this.database
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing({ target: users.email })
      .returning();
    return user;
  }

  async findUserByEmail(email: string): Promise<User | undefined> {
    const [user] = await this.database.select().from(users).where(eq(users.email, email));
    return user;
  }

  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await transaction.insert(deletedAccounts).values({ userId }).onConflictDoNothing();
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }

  async isAccountDeleted(userId: string): Promise<boolean> {
    return (await this.database.$count(deletedAccounts, eq(deletedAccounts.userId, userId))) > 0;
  }
}
