import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { normalizeAddress } from './normalize-address.js';
import { RateLimitService } from './rate-limit.service.js';

/** Counts each route separately, so that a flood of logins cannot block token refreshes. */
@Injectable()
export class AddressRateLimitGuard implements CanActivate {
  constructor(private readonly rateLimitService: RateLimitService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const address = normalizeAddress(context.switchToHttp().getRequest<Request>().ip);
    await this.rateLimitService.consumeAttempt(
      'address',
      `${address} ${context.getHandler().name}`,
    );
    return true;
  }
}
