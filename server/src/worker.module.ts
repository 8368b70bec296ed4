import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { CleanupModule } from './cleanup/cleanup.module.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EstimateJobsModule } from './estimates/jobs/estimate-jobs.module.js';
import { LoggingModule } from './logging/logging.module.js';

@Module({
  imports: [
    ConfigModule,
    LoggingModule,
    DatabaseModule,
    ScheduleModule.forRoot(),
    CleanupModule,
    EstimateJobsModule,
  ],
})
export class WorkerModule {}
