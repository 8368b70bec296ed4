import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as tf from '@tensorflow/tfjs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { crossValidate, isInTop } from './cross-validation.js';
import { trainWeights } from './train-weights.js';
import { FEATURE_COUNT } from '../../src/estimates/photo/feature-extractor.js';
import { readPhotoWeights, writePhotoWeights } from '../../src/estimates/photo/photo-weights.js';

const CLASS_NAMES = ['burek', 'cevapi', 'sarma'];

function createPhoto(className, fold) {
  const classIndex = CLASS_NAMES.indexOf(className);
  const features = Float32Array.from(
    { length: FEATURE_COUNT },
    (_, index) =>
      Number(index % CLASS_NAMES.length === classIndex) + 0.2 * Math.sin(index * (fold + 1)),
  );
  return { className, fold, features };
}

const photos = [0, 1, 2].flatMap((fold) => CLASS_NAMES.map((name) => createPhoto(name, fold)));
let outputDirectory;

beforeAll(async () => {
  await tf.setBackend('wasm');
  outputDirectory = await mkdtemp(join(tmpdir(), 'photo-weights-'));
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe('crossValidate', () => {
  it('classifies separable photos correctly', () => {
    const predictions = crossValidate(photos, photos);

    expect(predictions.filter((prediction) => isInTop(1, prediction))).toHaveLength(photos.length);
  });

  it('never trains on the fold that it tests', () => {
    const singleFoldPhotos = photos.filter(
      ({ className, fold }) => className !== 'sarma' || fold === 0,
    );

    const prediction = crossValidate(singleFoldPhotos, singleFoldPhotos).find(
      ({ photo }) => photo.className === 'sarma',
    );

    expect(prediction.weights.classNames).toEqual(['burek', 'cevapi']);
  });
});

describe('readPhotoWeights', () => {
  it('returns the weights that were written', async () => {
    const weights = trainWeights(photos);

    await writePhotoWeights(outputDirectory, weights);

    expect(await readPhotoWeights(outputDirectory)).toEqual(weights);
  });

  it('rejects coefficients for another feature count', async () => {
    await writePhotoWeights(outputDirectory, {
      classNames: CLASS_NAMES,
      coefficients: new Float32Array(3),
    });

    await expect(readPhotoWeights(outputDirectory)).rejects.toThrow('has 12 bytes');
  });
});
