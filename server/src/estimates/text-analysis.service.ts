import { Injectable, ServiceUnavailableException } from '@nestjs/common';
import type { EstimateResult } from './estimates.schemas.js';

@Injectable()
export class TextAnalysisService {
  analyzeText(userId: string, text: string): Promise<EstimateResult> {
    throw new ServiceUnavailableException({ userId, text }, 'The text engine is not available');
  }
}
