import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/auth.decorators.js';
import {
  type SyncEnvelope,
  syncEnvelopeSchema,
  type SyncResponse,
  syncResponseSchema,
} from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: syncResponseSchema })
  syncRecords(
    @UserId() userId: string,
    @Body({ schema: syncEnvelopeSchema }) body: SyncEnvelope,
  ): Promise<SyncResponse> {
    return this.syncService.syncRecords(userId, body);
  }
}
