import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { openRaster, type Raster } from './raster.js';

/** Tesseract can take many seconds on a noisy image, and cannot be interrupted. */
const LINE_TIMEOUT_MS = 3000;

export interface CyrillicRecognizer {
  /** Returns null after a timeout. */
  recognizeText(crop: Raster): Promise<string | null>;
  close(): Promise<void>;
}

async function startWorker(): Promise<Worker> {
  const packagePath = createRequire(import.meta.url).resolve('@tesseract.js-data/srp');
  // Without `langPath` and `cacheMethod`, tesseract.js downloads its data and writes it to disk.
  const worker = await createWorker('srp', OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failed call also throws outside its promise and ends the process.
    errorHandler: () => undefined,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, debug_file: '/dev/null' });
  return worker;
}

export async function createCyrillicRecognizer(): Promise<CyrillicRecognizer> {
  let worker = await startWorker();
  return {
    async recognizeText(crop): Promise<string | null> {
      const image = await openRaster(crop).greyscale().normalise().png().toBuffer();
      let timer: NodeJS.Timeout | undefined;
      const timeout = new Promise<null>((resolve) => {
        timer = setTimeout(resolve, LINE_TIMEOUT_MS, null);
      });
      const result = await Promise.race([worker.recognize(image), timeout]).finally(() =>
        clearTimeout(timer),
      );
      if (result) return result.data.text.trim();
      await worker.terminate();
      worker = await startWorker();
      return null;
    },
    async close(): Promise<void> {
      await worker.terminate();
    },
  };
}
