import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';

export const INPUT_SIDE = 224;

/** From texture to object level. Changing this list invalidates the trained weights. */
export const FEATURE_LAYERS = [
  { nodeSuffix: 'expanded_conv_6/expand/Relu6', channelCount: 288 },
  { nodeSuffix: 'expanded_conv_10/depthwise/depthwise', channelCount: 528 },
  { nodeSuffix: 'expanded_conv_13/expand/Relu6', channelCount: 816 },
  { nodeSuffix: 'expanded_conv_16/depthwise/depthwise', channelCount: 1344 },
  { nodeSuffix: 'Conv_1/Relu6', channelCount: 1792 },
];

/** Maps an RGB image of INPUT_SIDE pixels to one [height, width, channel] tensor per layer. */
export type Backbone = (pixels: Uint8Array) => tf.Tensor3D[];

/** Builds the graph from the model definition, because nsfwjs's `load` prints a banner. */
async function readModelArtifacts(): Promise<tf.io.ModelArtifacts> {
  const { default: modelJson } = await MobileNetV2MidModel.modelJson();
  const bundles = await Promise.all(MobileNetV2MidModel.weightBundles.map((load) => load()));
  const weightBytes = Buffer.concat(bundles.map((bundle) => Buffer.from(bundle.default, 'base64')));
  return tf.io.getModelArtifactsForJSONSync(
    modelJson,
    tf.io.getWeightSpecs(modelJson.weightsManifest),
    new Uint8Array(weightBytes).buffer,
  );
}

function findNodeName(artifacts: tf.io.ModelArtifacts, nodeSuffix: string): string {
  const { node: nodes } = artifacts.modelTopology as { node: { name: string }[] };
  const node = nodes.find(({ name }) => name.endsWith(nodeSuffix));
  if (!node) throw new Error(`The backbone graph has no node ending in "${nodeSuffix}"`);
  return node.name;
}

export async function loadBackbone(): Promise<Backbone> {
  if (!(await tf.setBackend('wasm'))) {
    throw new Error('The TensorFlow.js wasm backend failed to initialize');
  }
  const artifacts = await readModelArtifacts();
  const model = await tf.loadGraphModel(tf.io.fromMemory(artifacts));
  const nodeNames = FEATURE_LAYERS.map(({ nodeSuffix }) => findNodeName(artifacts, nodeSuffix));

  return (pixels) =>
    tf.tidy(() => {
      const input = tf.tensor4d(pixels, [1, INPUT_SIDE, INPUT_SIDE, 3], 'float32').div(255);
      const outputs = [model.execute(input, nodeNames)].flat();
      return outputs.map((output) => output.squeeze<tf.Tensor3D>([0]));
    });
}
