import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog.module.js';
import { EstimatesRepository } from '../estimates.repository.js';
import { createLabelReader } from '../label/label-reader.js';
import { createPhotoClassifier } from '../photo/photo-classifier.js';
import { ImageAnalysisService, LABEL_READER, PHOTO_CLASSIFIER } from './image-analysis.service.js';
import { JobConsumerService } from './job-consumer.service.js';
import { JobRunnerService } from './job-runner.service.js';

/** The worker side. It loads the models at start-up, so that no job waits for them. */
@Module({
  imports: [CatalogModule],
  providers: [
    { provide: LABEL_READER, useFactory: createLabelReader },
    { provide: PHOTO_CLASSIFIER, useFactory: createPhotoClassifier },
    EstimatesRepository,
    ImageAnalysisService,
    JobRunnerService,
    JobConsumerService,
  ],
})
export class EstimateJobsModule {}
