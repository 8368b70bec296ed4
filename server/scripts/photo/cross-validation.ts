import { FOOD_CLASSES } from '../../src/estimates/photo/photo-classes.js';
import { scoreClasses, type PhotoWeights } from '../../src/estimates/photo/photo-weights.js';
import {
  interpretScores,
  type PhotoClassification,
} from '../../src/estimates/photo/score-interpretation.js';
import type { Photo } from './photo-dataset.js';
import { trainWeights } from './train-weights.js';

export interface Prediction {
  photo: Photo;
  /** Trained on the other folds. */
  weights: PhotoWeights;
  classification: PhotoClassification;
}

export function classifyFeatures(
  weights: PhotoWeights,
  features: Float32Array,
): PhotoClassification {
  return interpretScores(scoreClasses(weights, features));
}

export function crossValidate(photos: Photo[], trainingPhotos: Photo[]): Prediction[] {
  return [...new Set(photos.map(({ fold }) => fold))].flatMap((fold) => {
    const weights = trainWeights(trainingPhotos.filter((photo) => photo.fold !== fold));
    return photos
      .filter((photo) => photo.fold === fold)
      .map((photo) => ({
        photo,
        weights,
        classification: classifyFeatures(weights, photo.features),
      }));
  });
}

export function isDish({ photo }: Prediction): boolean {
  const category = FOOD_CLASSES.get(photo.className)?.category;
  return category === 'balkanDish' || category === 'everydayDish';
}

/** A refused photo counts as a miss. */
export function isInTop(count: number, { photo, classification }: Prediction): boolean {
  const expectedSlug = FOOD_CLASSES.get(photo.className)?.foodSlug;
  const topCandidates = classification.candidates.slice(0, count);
  return classification.isFood && topCandidates.some(({ foodSlug }) => foodSlug === expectedSlug);
}

export function formatShare<Item>(items: Item[], predicate: (item: Item) => boolean): string {
  if (items.length === 0) return '-';
  return `${((100 * items.filter(predicate).length) / items.length).toFixed(1)}%`;
}

export function summarizeAccuracy(predictions: Prediction[]): Record<string, string | number> {
  return {
    photos: predictions.length,
    'top-1': formatShare(predictions, (prediction) => isInTop(1, prediction)),
    'top-5': formatShare(predictions, (prediction) => isInTop(5, prediction)),
  };
}
