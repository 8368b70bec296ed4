import { readCyrillicNames } from './cyrillic-names.js';
import { countReadFields, LABEL_FIELDS, type LabelReading } from './label-reading.js';
import { createCyrillicRecognizer } from './ocr/cyrillic-recognizer.js';
import { cropBox, decodeImage, enhanceContrast, type Raster } from './ocr/raster.js';
import { createTextScanner, type ScanOptions } from './ocr/text-scanner.js';
import { hasMacroNames } from './parser/keywords.js';
import { parseLabel } from './parser/label-parser.js';
import { findTableRegion } from './table-region.js';
import type { OrientedBox, TextBox } from './text-box.js';

const FIRST_DETECTION_SIDE = 960;
const REGION_SIDE = 1600;
/** An image with fewer text lines has no label, and is not scanned again. */
const MIN_BOX_COUNT = 2;

interface Rescan {
  horizontalScale: number;
  detectionSide: number;
  shouldEnhanceContrast: boolean;
}

/** Applied to the table alone, in this order, while a value is missing or doubtful. */
const RESCANS: Rescan[] = [
  // Widening separates condensed type, and keeps a column of single digits from reading as a line.
  { horizontalScale: 1.5, detectionSide: 1152, shouldEnhanceContrast: false },
  { horizontalScale: 0.9, detectionSide: 896, shouldEnhanceContrast: true },
];

export interface LabelReader {
  /** Rejects soon after `signal` aborts. */
  readLabel(image: Buffer, signal?: AbortSignal): Promise<LabelReading>;
  close(): Promise<void>;
}

function isCertain(reading: LabelReading): boolean {
  return countReadFields(reading) === LABEL_FIELDS.length && reading.doubtfulFields.length === 0;
}

async function cropRegion(raster: Raster, region: OrientedBox, rescan: Rescan): Promise<Raster> {
  const width = region.width * rescan.horizontalScale;
  const scale = REGION_SIDE / Math.max(width, region.height);
  const size = { width: Math.ceil(width * scale), height: Math.ceil(region.height * scale) };
  const crop = cropBox(raster, region, size);
  return rescan.shouldEnhanceContrast ? enhanceContrast(crop) : crop;
}

export async function createLabelReader(): Promise<LabelReader> {
  const scanner = await createTextScanner();
  const cyrillicRecognizer = await createCyrillicRecognizer();

  async function scanLabel(raster: Raster, options: ScanOptions): Promise<TextBox[]> {
    const boxes = await scanner.scanText(raster, options);
    return hasMacroNames(boxes)
      ? boxes
      : readCyrillicNames(cyrillicRecognizer, { raster, boxes }, options.signal);
  }

  return {
    async readLabel(image, signal): Promise<LabelReading> {
      const raster = await decodeImage(image);
      const boxes = await scanLabel(raster, {
        detectionSide: FIRST_DETECTION_SIDE,
        shouldDetectOrientation: true,
        signal,
      });
      const scans = [boxes, await scanner.rereadNumbers(raster, boxes)];
      let reading = parseLabel(scans);
      for (const rescan of boxes.length < MIN_BOX_COUNT ? [] : RESCANS) {
        if (isCertain(reading)) break;
        const region = await cropRegion(raster, findTableRegion(boxes), rescan);
        const { detectionSide } = rescan;
        scans.push(
          await scanLabel(region, { detectionSide, shouldDetectOrientation: false, signal }),
        );
        reading = parseLabel(scans);
      }
      return reading;
    },
    async close(): Promise<void> {
      await Promise.all([scanner.close(), cyrillicRecognizer.close()]);
    },
  };
}
