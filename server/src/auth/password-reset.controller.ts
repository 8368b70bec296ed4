import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AddressRateLimitGuard } from '../rate-limit/address-rate-limit.guard.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { Public } from './auth.decorators.js';
import {
  type ForgotRequest,
  forgotRequestSchema,
  type ResetRequest,
  resetRequestSchema,
  type Session,
  sessionSchema,
} from './auth.schemas.js';
import { ResetCodeService } from './reset-code.service.js';
import { SessionService } from './session.service.js';

@Controller('auth')
@UseGuards(AddressRateLimitGuard)
export class PasswordResetController {
  constructor(
    private readonly resetCodeService: ResetCodeService,
    private readonly sessionService: SessionService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  @Public()
  @Post('forgot')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'A code is mailed if an account has the address.' })
  async requestResetCode(
    @Body({ schema: forgotRequestSchema }) body: ForgotRequest,
  ): Promise<void> {
    await this.rateLimitService.consumeAttempt('resetMail', body.email);
    this.resetCodeService.startDelivery(body);
  }

  @Public()
  @Post('reset')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  async resetPassword(@Body({ schema: resetRequestSchema }) body: ResetRequest): Promise<Session> {
    return this.sessionService.startSession(await this.resetCodeService.redeemCode(body));
  }
}
