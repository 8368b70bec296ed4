import { Body, Controller, HttpCode, HttpStatus, Ip, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AddressRateLimitGuard } from '../rate-limit/address-rate-limit.guard.js';
import { normalizeAddress } from '../rate-limit/normalize-address.js';
import { Public } from './auth.decorators.js';
import {
  type Credentials,
  loginRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type Session,
  sessionSchema,
  signupRequestSchema,
} from './auth.schemas.js';
import { CredentialsService } from './credentials.service.js';
import { SessionService } from './session.service.js';

@Controller('auth')
@UseGuards(AddressRateLimitGuard)
export class AuthController {
  constructor(
    private readonly credentialsService: CredentialsService,
    private readonly sessionService: SessionService,
  ) {}

  @Public()
  @Post('signup')
  @ApiCreatedResponse({ standardSchema: sessionSchema })
  signUp(@Body({ schema: signupRequestSchema }) body: Credentials): Promise<Session> {
    return this.credentialsService.signUp(body);
  }

  @Public()
  @Post('login')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  logIn(
    @Body({ schema: loginRequestSchema }) body: Credentials,
    @Ip() address: string,
  ): Promise<Session> {
    return this.credentialsService.logIn(body, normalizeAddress(address));
  }

  @Public()
  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  refreshSession(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<Session> {
    return this.sessionService.refreshSession(body.refreshToken);
  }

  @Public()
  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The session is revoked, or did not exist.' })
  logOut(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<void> {
    return this.sessionService.endSession(body.refreshToken);
  }
}
