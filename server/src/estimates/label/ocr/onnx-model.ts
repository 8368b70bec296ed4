import { CHANNEL_COUNT, type Raster } from './raster.js';

export interface OnnxModel {
  runModel(raster: Raster): Promise<Float32Array>;
  close(): Promise<void>;
}

/** PP-OCR takes planar BGR values from -1 to 1. */
function convertToPlanarBgr({ pixels, width, height }: Raster): Float32Array {
  const pixelCount = width * height;
  const values = new Float32Array(pixelCount * CHANNEL_COUNT);
  for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
    const channel = CHANNEL_COUNT - 1 - plane;
    for (let index = 0; index < pixelCount; index++) {
      values[plane * pixelCount + index] =
        (pixels[index * CHANNEL_COUNT + channel] ?? 0) / 127.5 - 1;
    }
  }
  return values;
}

/** Loads a PP-OCR model, which has one image input and one output. */
export async function loadOnnxModel(path: string): Promise<OnnxModel> {
  // The native library reads this variable when it loads, so the import must come after it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  // One thread per job: throughput scales with the number of worker processes.
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return {
    async runModel(raster): Promise<Float32Array> {
      const shape = [1, CHANNEL_COUNT, raster.height, raster.width];
      const input = new Tensor('float32', convertToPlanarBgr(raster), shape);
      const [output] = Object.values(await session.run({ x: input }));
      if (!(output?.data instanceof Float32Array)) {
        throw new Error(`Model ${path} returned no float32 output`);
      }
      return output.data;
    },
    close: () => session.release(),
  };
}
