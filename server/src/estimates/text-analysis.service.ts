import { Inject, Injectable } from '@nestjs/common';
import type { Catalog } from '@tanjir/food-core/catalog';
import { SyncService } from '../sync/sync.service.js';
import { CATALOG } from './catalog.module.js';
import { createTextResult } from './estimate-results.js';
import type { EstimateResult } from './estimates.schemas.js';
import { createTextEstimator, type TextEstimator } from './text/text-estimator.js';

@Injectable()
export class TextAnalysisService {
  private readonly textEstimator: TextEstimator;

  constructor(
    @Inject(CATALOG) catalog: Catalog,
    private readonly syncService: SyncService,
  ) {
    this.textEstimator = createTextEstimator([...catalog.foods, ...catalog.products]);
  }

  async analyzeText(userId: string, text: string): Promise<EstimateResult> {
    const customFoods = await this.syncService.getCustomFoods(userId);
    return createTextResult(this.textEstimator.estimateText(text, customFoods));
  }
}
