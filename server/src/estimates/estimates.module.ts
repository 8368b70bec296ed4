import { Module } from '@nestjs/common';
import { MulterModule, type MulterModuleOptions } from '@nestjs/platform-express';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { CatalogModule } from './catalog.module.js';
import { EstimatesController } from './estimates.controller.js';
import { EstimatesRepository } from './estimates.repository.js';
import { EstimatesService } from './estimates.service.js';
import { ImageEstimatesService } from './image-estimates.service.js';
import { JobProducerRepository } from './jobs/job-producer.repository.js';
import { TextAnalysisService } from './text-analysis.service.js';

const MAX_FIELD_COUNT = 4;

function createUploadOptions(config: Config): MulterModuleOptions {
  return {
    limits: { fileSize: config.ESTIMATE_MAX_IMAGE_BYTES, files: 1, fields: MAX_FIELD_COUNT },
  };
}

/** The API side. It must not import the label reader or the photo classifier. */
@Module({
  imports: [
    MulterModule.registerAsync({ inject: [CONFIG], useFactory: createUploadOptions }),
    CatalogModule,
    RateLimitModule,
    SyncModule,
  ],
  controllers: [EstimatesController],
  providers: [
    EstimatesRepository,
    EstimatesService,
    ImageEstimatesService,
    JobProducerRepository,
    TextAnalysisService,
  ],
})
export class EstimatesModule {}
