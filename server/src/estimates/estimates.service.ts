import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../http/api-error.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { TIMEOUT_RESULT } from './estimate-results.js';
import { InvalidTransitionError } from './estimates.errors.js';
import { EstimatesRepository } from './estimates.repository.js';
import type { Estimate, UpdateEstimateRequest } from './estimates.schemas.js';
import { TextAnalysisService } from './text-analysis.service.js';

@Injectable()
export class EstimatesService {
  constructor(
    private readonly estimatesRepository: EstimatesRepository,
    private readonly textAnalysisService: TextAnalysisService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  /** Returns the ID of an estimate that is already ready or failed. */
  async createTextEstimate(userId: string, inputText: string): Promise<string> {
    await this.rateLimitService.consumeAttempt('textEstimate', userId);
    const result = await this.textAnalysisService.analyzeText(userId, inputText);
    const id = randomUUID();
    await this.estimatesRepository.insertEstimate({
      id,
      userId,
      kind: 'text',
      inputText,
      ...result,
    });
    return id;
  }

  async getEstimate(userId: string, id: string): Promise<Estimate> {
    const row = await this.estimatesRepository.findEstimate(userId, id);
    if (!row) throw new NotFoundError('The user has no estimate with this ID.');
    // Ends the wait, and deletes the image, even while no worker is running.
    if (row.status === 'pending' && row.isPastDeadline) {
      await this.estimatesRepository.finishEstimate(id, TIMEOUT_RESULT);
      return this.getEstimate(userId, id);
    }
    const { kind, status, inputText, items, error } = row;
    const createdAt = row.createdAt.toISOString();
    return { id, kind, status, inputText, imageUri: null, items, error, createdAt };
  }

  /** Idempotent, so that a client can repeat a request whose response was lost. */
  async updateEstimate(
    userId: string,
    id: string,
    { status }: UpdateEstimateRequest,
  ): Promise<Estimate> {
    await this.estimatesRepository.closeEstimate(userId, id, status);
    const estimate = await this.getEstimate(userId, id);
    if (estimate.status !== status) throw new InvalidTransitionError(estimate.status, status);
    return estimate;
  }
}
