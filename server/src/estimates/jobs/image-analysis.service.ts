import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Catalog } from '@tanjir/food-core/catalog';
import { CATALOG } from '../catalog.module.js';
import { createLabelResult, createPhotoResult } from '../estimate-results.js';
import type { EstimateResult } from '../estimates.schemas.js';
import type { LabelReader } from '../label/label-reader.js';
import type { PhotoClassifier } from '../photo/photo-classifier.js';

export const LABEL_READER = Symbol('LABEL_READER');
export const PHOTO_CLASSIFIER = Symbol('PHOTO_CLASSIFIER');

@Injectable()
export class ImageAnalysisService implements OnApplicationShutdown {
  constructor(
    @Inject(LABEL_READER) private readonly labelReader: LabelReader,
    @Inject(PHOTO_CLASSIFIER) private readonly photoClassifier: PhotoClassifier,
    @Inject(CATALOG) private readonly catalog: Catalog,
  ) {}

  async analyzeLabel(image: Buffer, signal: AbortSignal): Promise<EstimateResult> {
    return createLabelResult(await this.labelReader.readLabel(image, signal));
  }

  async analyzePhoto(image: Buffer): Promise<EstimateResult> {
    return createPhotoResult(await this.photoClassifier.classifyPhoto(image), this.catalog.foods);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.labelReader.close();
  }
}
