import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.js';
import { ApiError } from '../http/api-error.js';
import { HealthRepository } from './health.repository.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController {
  constructor(private readonly healthRepository: HealthRepository) {}

  @Public()
  @Get('live')
  @ApiOkResponse({ standardSchema: healthSchema })
  checkLiveness(): Health {
    return { status: 'ok' };
  }

  @Public()
  @Get('ready')
  @ApiOkResponse({ standardSchema: healthSchema })
  async checkReadiness(): Promise<Health> {
    if (await this.healthRepository.isDatabaseReachable()) return { status: 'ok' };
    throw new ApiError(
      HttpStatus.SERVICE_UNAVAILABLE,
      'service_unavailable',
      'The database is unreachable.',
    );
  }
}
