import * as tf from '@tensorflow/tfjs';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { FEATURE_LAYERS } from '../../src/estimates/photo/backbone.js';
import type { PhotoWeights } from '../../src/estimates/photo/photo-weights.js';
import { getPrior, getTarget } from './class-targets.js';
import type { Photo } from './photo-dataset.js';

const RIDGE_PENALTY = 0.4;
/** Keeps nearly constant channels from being amplified; a fraction of the mean deviation. */
const DEVIATION_FLOOR = 0.1;

type TrainingSample = Pick<Photo, 'className' | 'features'>;

/** Half-standardizes each channel, and gives every layer an equal share of a unit variance. */
function calculateFeatureScales(features: tf.Tensor2D): tf.Tensor1D {
  const channelCounts = FEATURE_LAYERS.map(({ channelCount }) => channelCount);
  const variances = tf.moments(features, 0).variance;
  const layerScales = tf.split(variances, channelCounts).map((layerVariances) => {
    const deviations = layerVariances.sqrt();
    const scales = deviations.add(deviations.mean().mul(DEVIATION_FLOOR)).rsqrt();
    const scaledVariance = layerVariances.mul(scales.square()).sum();
    return scales.div<tf.Tensor1D>(scaledVariance.mul(FEATURE_LAYERS.length).sqrt());
  });
  return tf.concat(layerScales);
}

/** Gives every class the same total weight. The weights have a mean of 1. */
function calculateSampleWeights(samples: TrainingSample[], classCount: number): number[] {
  return samples.map(({ className }) => {
    const classSize = samples.filter((sample) => sample.className === className).length;
    return samples.length / (classCount * classSize);
  });
}

/** Solves the dual form, because there are fewer photos than features. Inputs are centred. */
function solveRidge(
  inputs: tf.Tensor2D,
  targets: tf.Tensor2D,
  sampleWeights: number[],
): tf.Tensor2D {
  const gram = new Matrix(tf.matMul<tf.Tensor2D>(inputs, inputs.transpose()).arraySync());
  // Float32 rounding can break the exact symmetry that the decomposition requires.
  gram.add(gram.transpose()).div(2);
  gram.add(Matrix.diag(sampleWeights.map((weight) => RIDGE_PENALTY / weight)));
  const dualCoefficients = new CholeskyDecomposition(gram).solve(new Matrix(targets.arraySync()));
  return tf.matMul(inputs.transpose(), tf.tensor2d(dualCoefficients.to2DArray()));
}

/** Fits a class-balanced ridge regression. Feature scaling is folded into the coefficients. */
export function trainWeights(samples: TrainingSample[]): PhotoWeights {
  const classNames = [...new Set(samples.map(({ className }) => className))].sort();
  const sampleWeights = calculateSampleWeights(samples, classNames.length);

  const coefficients = tf.tidy(() => {
    const features = tf.stack(samples.map((sample) => sample.features)) as tf.Tensor2D;
    const targets = tf.tensor2d(
      samples.map((sample) => classNames.map((name) => getTarget(sample.className, name))),
    );
    const averagingRow = tf.tensor2d([sampleWeights]).div(samples.length);
    const featureMeans = averagingRow.matMul(features);
    const targetMeans = averagingRow.matMul(targets);
    const scales = calculateFeatureScales(features);
    const inputs = features.sub(featureMeans).mul<tf.Tensor2D>(scales);
    const slopes = solveRidge(inputs, targets.sub(targetMeans), sampleWeights).mul(
      scales.expandDims(1),
    );
    const biases = targetMeans.sub(featureMeans.matMul(slopes)).add(classNames.map(getPrior));
    return Float32Array.from(tf.concat([slopes, biases]).dataSync());
  });
  return { classNames, coefficients };
}
