import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import { z } from 'zod';
import { FEATURE_COUNT } from './feature-extractor.js';

export const MODEL_DIRECTORY = fileURLToPath(new URL('../../../models', import.meta.url));

const METADATA_FILE = 'photo-classifier.json';
const COEFFICIENT_FILE = 'photo-classifier.bin';
const metadataSchema = z.object({ classNames: z.array(z.string()) });

export interface PhotoWeights {
  classNames: string[];
  /** Row-major, one column per class: FEATURE_COUNT rows, then one row of biases. */
  coefficients: Float32Array;
}

export async function readPhotoWeights(directory: string): Promise<PhotoWeights> {
  const metadata = await readFile(join(directory, METADATA_FILE), 'utf8');
  const { classNames } = metadataSchema.parse(JSON.parse(metadata));
  const bytes = await readFile(join(directory, COEFFICIENT_FILE));
  const expectedLength = (FEATURE_COUNT + 1) * classNames.length * Float32Array.BYTES_PER_ELEMENT;
  if (bytes.length !== expectedLength) {
    throw new Error(
      `${COEFFICIENT_FILE} has ${bytes.length} bytes, expected ${expectedLength}; run train:photo`,
    );
  }
  return { classNames, coefficients: new Float32Array(new Uint8Array(bytes).buffer) };
}

export async function writePhotoWeights(directory: string, weights: PhotoWeights): Promise<void> {
  const metadata = JSON.stringify({ classNames: weights.classNames }, null, 2);
  await writeFile(join(directory, METADATA_FILE), `${metadata}\n`);
  await writeFile(join(directory, COEFFICIENT_FILE), weights.coefficients);
}

export function scoreClasses(weights: PhotoWeights, features: Float32Array): Map<string, number> {
  const { classNames, coefficients } = weights;
  const scores = tf.tidy(() => {
    const input = tf.tensor2d([[...features, 1]]);
    const matrix = tf.tensor2d(coefficients, [features.length + 1, classNames.length]);
    return Array.from(input.matMul(matrix).dataSync());
  });
  return new Map(classNames.map((className, index) => [className, scores[index] ?? 0]));
}
