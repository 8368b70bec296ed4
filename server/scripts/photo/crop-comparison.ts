import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { FeatureExtractor } from '../../src/estimates/photo/feature-extractor.js';
import type { PhotoWeights } from '../../src/estimates/photo/photo-weights.js';
import type { PhotoClassification } from '../../src/estimates/photo/score-interpretation.js';
import {
  classifyFeatures,
  formatShare,
  isDish,
  isInTop,
  summarizeAccuracy,
  type Prediction,
} from './cross-validation.js';

const PAIR_COUNT = 40;
const HALF_WIDTH = 256;
const PAIR_HEIGHT = 384;

type Method = 'whole' | 'cropped';

/** Takes every n-th dish, so that the sample spans the classes, and pairs them within a fold. */
function selectPairs(predictions: Prediction[]): [Prediction, Prediction][] {
  const dishes = predictions.filter(
    (prediction) => isDish(prediction) && !prediction.photo.isHeldOut,
  );
  const pairs = dishes.flatMap((first, index): [Prediction, Prediction][] => {
    const foldDishes = dishes.filter(
      ({ photo }) => photo.fold === first.photo.fold && photo.className !== first.photo.className,
    );
    const second = foldDishes[(index + Math.floor(foldDishes.length / 2)) % foldDishes.length];
    return second ? [[first, second]] : [];
  });
  const stride = Math.ceil(pairs.length / PAIR_COUNT);
  return pairs.filter((_pair, index) => index % stride === 0);
}

async function renderPair(pair: Prediction[]): Promise<Buffer> {
  const halves = await Promise.all(
    pair.map(({ photo }) => sharp(photo.path).resize(HALF_WIDTH, PAIR_HEIGHT).png().toBuffer()),
  );
  return sharp(halves, { join: { across: 2 } })
    .png()
    .toBuffer();
}

async function cropHalves(image: Buffer): Promise<Buffer[]> {
  const { width, height } = await sharp(image).metadata();
  const halfWidth = Math.floor(width / 2);
  return Promise.all(
    [0, halfWidth].map((left) =>
      sharp(image).extract({ left, top: 0, width: halfWidth, height }).png().toBuffer(),
    ),
  );
}

/** The cropped method ranks each food by its best probability in the image or either half. */
async function classifyByMethod(
  image: Buffer,
  weights: PhotoWeights,
  extractFeatures: FeatureExtractor,
): Promise<Record<Method, PhotoClassification>> {
  const whole = classifyFeatures(weights, await extractFeatures(image));
  const halfFeatures = await Promise.all((await cropHalves(image)).map(extractFeatures));
  const candidates = [whole, ...halfFeatures.map((features) => classifyFeatures(weights, features))]
    .flatMap((classification) => classification.candidates)
    .sort((first, second) => second.probability - first.probability)
    .filter(
      ({ foodSlug }, index, all) => all.findIndex((other) => other.foodSlug === foodSlug) === index,
    );
  return { whole, cropped: { ...whole, candidates } };
}

/** No photo is labelled with several foods, so two-dish images are composed side by side. */
export async function printCropComparison(
  predictions: Prediction[],
  extractFeatures: FeatureExtractor,
): Promise<void> {
  const singles: Record<Method, Prediction[]> = { whole: [], cropped: [] };
  const pairs: Record<Method, Prediction[][]> = { whole: [], cropped: [] };
  const methods: Method[] = ['whole', 'cropped'];
  for (const pair of selectPairs(predictions)) {
    const { weights } = pair[0];
    const pairResults = await classifyByMethod(await renderPair(pair), weights, extractFeatures);
    for (const method of methods) {
      pairs[method].push(pair.map((dish) => ({ ...dish, classification: pairResults[method] })));
    }
    for (const dish of pair) {
      const results = await classifyByMethod(
        await readFile(dish.photo.path),
        weights,
        extractFeatures,
      );
      for (const method of methods)
        singles[method].push({ ...dish, classification: results[method] });
    }
  }
  console.table(
    methods.map((method) => ({
      method,
      ...summarizeAccuracy(singles[method]),
      pairs: pairs[method].length,
      'both in top-5': formatShare(pairs[method], (pair) => pair.every((dish) => isInTop(5, dish))),
    })),
  );
}
