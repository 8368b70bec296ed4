import * as tf from '@tensorflow/tfjs';
import sharp from 'sharp';
import { FEATURE_LAYERS, INPUT_SIDE, loadBackbone } from './backbone.js';

export const FEATURE_COUNT = FEATURE_LAYERS.reduce((sum, layer) => sum + layer.channelCount, 0);

const SQUARE_SIDE = 256;
const VIEWS = [
  { side: SQUARE_SIDE, isMirrored: false },
  { side: 180, isMirrored: true },
];
/** Standard deviation of the pooling weights, as a fraction of the view's side. */
const POOLING_SIGMA = 0.25;

export type FeatureExtractor = (image: Buffer) => Promise<Float32Array>;

async function renderViews(image: Buffer): Promise<Buffer[]> {
  const square = await sharp(image)
    .autoOrient()
    .resize(SQUARE_SIDE, SQUARE_SIDE)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return Promise.all(
    VIEWS.map(({ side, isMirrored }) => {
      const offset = (SQUARE_SIDE - side) / 2;
      return sharp(square, { raw: { width: SQUARE_SIDE, height: SQUARE_SIDE, channels: 3 } })
        .extract({ left: offset, top: offset, width: side, height: side })
        .resize(INPUT_SIDE, INPUT_SIDE)
        .flop(isMirrored)
        .raw()
        .toBuffer();
    }),
  );
}

/** Gaussian-weighted mean per channel: the dish is usually central, and the table is not. */
function poolActivations(activations: tf.Tensor3D): tf.Tensor {
  const [side, , channelCount] = activations.shape;
  const offsets = tf.range(0, side).add(0.5).div(side).sub(0.5);
  const axisWeights = tf.softmax<tf.Tensor1D>(offsets.square().div(-2 * POOLING_SIGMA ** 2));
  const weights = tf.outerProduct(axisWeights, axisWeights).reshape([1, -1]);
  return weights.matMul(activations.reshape([-1, channelCount])).flatten();
}

function normalizeLayers(features: tf.Tensor): tf.Tensor {
  const channelCounts = FEATURE_LAYERS.map(({ channelCount }) => channelCount);
  return tf.concat(tf.split(features, channelCounts).map((layer) => layer.div(layer.norm())));
}

/** The extractor returns FEATURE_COUNT values, in the order of FEATURE_LAYERS. */
export async function createFeatureExtractor(): Promise<FeatureExtractor> {
  const runBackbone = await loadBackbone();

  return async (image) => {
    const views = await renderViews(image);
    return tf.tidy(() => {
      // Every layer ends in ReLU6, so the square root is defined.
      const viewFeatures = views.map((view) =>
        tf.concat(runBackbone(view).map(poolActivations)).sqrt(),
      );
      return Float32Array.from(normalizeLayers(tf.addN(viewFeatures)).dataSync());
    });
  };
}
