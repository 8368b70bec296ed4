import { randomInt, randomUUID } from 'node:crypto';
import type { Schemas, Session, User } from '@/services/api/types';
import { HttpError, type Router } from './http';

interface StoredAccount {
  user: User;
  password: string;
  resetCode?: string;
  isDeleted: boolean;
}

export interface Accounts {
  /** Creates an account and returns its first session. */
  createUser: (email: string, password: string) => Session;
  deleteUser: (userId: string) => void;
  hasUser: (email: string) => boolean;
  /** Returns the code that the real server would have mailed. */
  getResetCode: (email: string) => string | undefined;
  expireAccessTokens: () => void;
  /** Invalidates every access and refresh token. */
  revokeSessions: () => void;
}

type Tokens = Map<string, StoredAccount>;

function getTokenOwner(tokens: Tokens, token: string): StoredAccount {
  const account = tokens.get(token);
  if (!account) throw new HttpError(401, 'unauthorized');
  if (account.isDeleted) throw new HttpError(401, 'account_deleted');
  return account;
}

export function createAccounts(router: Router): {
  accounts: Accounts;
  authenticateUser: (accessToken: string) => User;
} {
  const storedAccounts: StoredAccount[] = [];
  const accessTokens: Tokens = new Map();
  const refreshTokens: Tokens = new Map();

  function findAccount(email: string): StoredAccount | undefined {
    const address = email.trim().toLowerCase();
    return storedAccounts.find(({ user, isDeleted }) => user.email === address && !isDeleted);
  }

  function startSession(account: StoredAccount, refreshToken: string = randomUUID()): Session {
    const accessToken = randomUUID();
    accessTokens.set(accessToken, account);
    refreshTokens.set(refreshToken, account);
    return { accessToken, refreshToken, user: account.user };
  }

  function createUser(email: string, password: string): Session {
    if (findAccount(email)) throw new HttpError(422, 'validation_failed', { email: 'email_taken' });
    const createdAt = new Date().toISOString();
    const user = { id: randomUUID(), email: email.trim().toLowerCase(), createdAt };
    const account = { user, password, isDeleted: false };
    storedAccounts.push(account);
    return startSession(account);
  }

  function deleteUser(userId: string): void {
    const account = storedAccounts.find(({ user }) => user.id === userId);
    if (account) account.isDeleted = true;
  }

  router.addPublicRoute<Schemas['SignupRequest']>('POST /auth/signup', ({ body }) =>
    createUser(body.email, body.password),
  );
  router.addPublicRoute<Schemas['LoginRequest']>('POST /auth/login', ({ body }) => {
    const account = findAccount(body.email);
    if (account?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
    return startSession(account);
  });
  router.addPublicRoute<Schemas['RefreshRequest']>('POST /auth/refresh', ({ body }) =>
    startSession(getTokenOwner(refreshTokens, body.refreshToken), body.refreshToken),
  );
  router.addPublicRoute<Schemas['RefreshRequest']>('POST /auth/logout', ({ body }) => {
    refreshTokens.delete(body.refreshToken);
  });
  router.addPublicRoute<Schemas['ForgotRequest']>('POST /auth/forgot', ({ body }) => {
    const account = findAccount(body.email);
    if (account) account.resetCode = String(randomInt(10_000_000, 100_000_000));
  });
  router.addPublicRoute<Schemas['ResetRequest']>('POST /auth/reset', ({ body }) => {
    const account = findAccount(body.email);
    if (account?.resetCode !== body.code) {
      throw new HttpError(422, 'validation_failed', { code: 'invalid_code' });
    }
    account.password = body.password;
    account.resetCode = undefined;
    return startSession(account);
  });
  router.addRoute('DELETE /account', ({ user }) => deleteUser(user.id));

  return {
    authenticateUser: (accessToken) => getTokenOwner(accessTokens, accessToken).user,
    accounts: {
      createUser,
      deleteUser,
      hasUser: (email) => findAccount(email) !== undefined,
      getResetCode: (email) => findAccount(email)?.resetCode,
      expireAccessTokens: () => accessTokens.clear(),
      revokeSessions() {
        accessTokens.clear();
        refreshTokens.clear();
      },
    },
  };
}
