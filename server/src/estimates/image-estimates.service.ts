import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { ImageKind } from './estimates.schemas.js';
import { validateImage } from './image-validation.js';
import { JobProducerRepository } from './jobs/job-producer.repository.js';

@Injectable()
export class ImageEstimatesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly rateLimitService: RateLimitService,
    private readonly jobProducerRepository: JobProducerRepository,
  ) {}

  /** Returns the ID of a pending estimate, which a worker process finishes. */
  async createEstimate(userId: string, kind: ImageKind, image: Buffer): Promise<string> {
    await this.rateLimitService.consumeAttempt('imageEstimate', userId);
    await validateImage(image, this.config.ESTIMATE_MAX_IMAGE_PIXELS);
    const id = randomUUID();
    await this.jobProducerRepository.enqueueEstimate({ id, userId, kind, image });
    return id;
  }
}
