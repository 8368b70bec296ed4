import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { CONFIG, type Config } from '../../config/config.js';
import { TIMEOUT_RESULT } from '../estimate-results.js';
import { EstimatesRepository } from '../estimates.repository.js';
import type { EstimateKind, EstimateResult } from '../estimates.schemas.js';
import { ImageAnalysisService } from './image-analysis.service.js';

@Injectable()
export class JobRunnerService {
  private readonly logger = new Logger(JobRunnerService.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly estimatesRepository: EstimatesRepository,
    private readonly imageAnalysisService: ImageAnalysisService,
  ) {}

  /** Throws only for a database error, after which pg-boss retries the job. */
  async runJob(estimateId: string): Promise<void> {
    const input = await this.estimatesRepository.findJobInput(estimateId);
    if (!input) return;
    const result = input.isPastDeadline
      ? TIMEOUT_RESULT
      : await this.analyzeWithTimeout(input.kind, input.image);
    await this.estimatesRepository.finishEstimate(estimateId, result);
  }

  /** Also ends the estimates whose every attempt crashed. Idempotent, so every worker runs it. */
  @Cron(CronExpression.EVERY_MINUTE)
  async cleanUpEstimates(): Promise<void> {
    await this.estimatesRepository.failEstimatesPastDeadline();
    await this.estimatesRepository.deleteOldEstimates();
  }

  private async analyzeWithTimeout(kind: EstimateKind, image: Buffer): Promise<EstimateResult> {
    const signal = AbortSignal.timeout(this.config.ESTIMATE_JOB_TIMEOUT_SECONDS * 1000);
    const timeout = new Promise<EstimateResult>((resolve) => {
      signal.addEventListener('abort', () => resolve(TIMEOUT_RESULT));
    });
    const analysis =
      kind === 'label'
        ? this.imageAnalysisService.analyzeLabel(image, signal)
        : this.imageAnalysisService.analyzePhoto(image);
    try {
      return await Promise.race([timeout, analysis]);
    } catch (error) {
      // The engines are deterministic, so a retry would fail in the same way.
      this.logger.error({ err: error, kind }, 'Image analysis failed');
      return { status: 'failed', error: 'processing_failed' };
    }
  }
}
