import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { CONFIG, type Config } from '../config/config.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const accessClaimsSchema = z.object({ userId: z.uuid(), sessionId: z.uuid() });
export type AccessClaims = z.infer<typeof accessClaimsSchema>;

const refreshClaimsSchema = accessClaimsSchema.extend({
  tokenId: z.uuid(),
  parentTokenId: z.uuid().nullable(),
});
export type RefreshClaims = z.infer<typeof refreshClaimsSchema>;

@Injectable()
export class TokenService {
  private readonly key: KeyObject;

  constructor(@Inject(CONFIG) config: Config) {
    this.key = createSecretKey(config.AUTH_SECRET, 'utf8');
  }

  signAccessToken({ userId, sessionId }: AccessClaims): string {
    return jwt.sign({ userId, sessionId }, this.key, {
      audience: 'access',
      expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    });
  }

  /** The token has no expiry of its own: its session row expires. */
  signRefreshToken(claims: RefreshClaims): string {
    return jwt.sign(claims, this.key, { audience: 'refresh' });
  }

  verifyAccessToken(token: string): AccessClaims | undefined {
    return accessClaimsSchema.safeParse(this.verifyToken(token, 'access')).data;
  }

  verifyRefreshToken(token: string): RefreshClaims | undefined {
    return refreshClaimsSchema.safeParse(this.verifyToken(token, 'refresh')).data;
  }

  /** The hash is keyed, because an unkeyed hash of 8 digits is reversed by enumeration. */
  hashResetCode(email: string, code: string): string {
    return createHmac('sha256', this.key).update(`reset:${email}:${code}`).digest('hex');
  }

  private verifyToken(token: string, audience: string): unknown {
    try {
      return jwt.verify(token, this.key, { audience, algorithms: ['HS256'] });
    } catch {
      return undefined;
    }
  }
}
