import sharp from 'sharp';
import { createFeatureExtractor } from './feature-extractor.js';
import { MODEL_DIRECTORY, readPhotoWeights, scoreClasses } from './photo-weights.js';
import { interpretScores, type PhotoClassification } from './score-interpretation.js';

const THUMBNAIL_SIDE = 64;
/** Standard deviation per channel, on the 0 to 255 scale. */
const MAX_BLANK_DEVIATION = 5;

export interface PhotoClassifier {
  /** Rejects if `image` cannot be decoded. Blocks the event loop while the backbone runs. */
  classifyPhoto(image: Buffer): Promise<PhotoClassification>;
}

/** A covered lens gives one flat colour, which the classifier takes for a fruit of that colour. */
async function isBlankImage(image: Buffer): Promise<boolean> {
  const thumbnail = await sharp(image).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).png().toBuffer();
  const { channels } = await sharp(thumbnail).stats();
  return channels.every(({ stdev }) => stdev < MAX_BLANK_DEVIATION);
}

export async function createPhotoClassifier(): Promise<PhotoClassifier> {
  const weights = await readPhotoWeights(MODEL_DIRECTORY);
  const extractFeatures = await createFeatureExtractor();
  return {
    async classifyPhoto(image): Promise<PhotoClassification> {
      const [features, isBlank] = await Promise.all([extractFeatures(image), isBlankImage(image)]);
      const classification = interpretScores(scoreClasses(weights, features));
      return { ...classification, isFood: classification.isFood && !isBlank };
    },
  };
}
