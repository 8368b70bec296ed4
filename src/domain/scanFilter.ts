import { hasValidCheckDigit, normalizeBarcode } from '@tanjir/food-core';

/** A handled code counts as a new scan once it has been out of view for this long. */
export const RESCAN_DELAY_MS = 2500;

export interface Scan {
  barcode: string;
  /** True for a code that was handled already and has stayed in view since. */
  isRepeated: boolean;
}

/** Turns the camera's stream of detections into single scans. */
export interface ScanFilter {
  /** Returns null for a misread or while paused. A scan that is not repeated pauses the filter. */
  filterDetection: (data: string) => Scan | null;
  setPaused: (isPaused: boolean) => void;
  /** Restarts the rescan delay, after a period in which the camera saw nothing. */
  restartDelay: () => void;
}

export function createScanFilter(getCurrentTime: () => Date): ScanFilter {
  const lastSeenTimes = new Map<string, number>();
  let isPaused = false;

  function restartDelay(): void {
    const now = getCurrentTime().getTime();
    lastSeenTimes.forEach((_, barcode) => lastSeenTimes.set(barcode, now));
  }

  return {
    restartDelay,

    filterDetection(data) {
      // A UPC-A has 12 digits on iOS (as type ean13) and Android, and 13 in other decoders.
      const barcode = normalizeBarcode(data);
      if (isPaused || !barcode || !hasValidCheckDigit(barcode)) return null;

      const now = getCurrentTime().getTime();
      lastSeenTimes.forEach((time, code) => {
        if (now - time >= RESCAN_DELAY_MS) lastSeenTimes.delete(code);
      });
      const isRepeated = lastSeenTimes.has(barcode);
      lastSeenTimes.set(barcode, now);
      isPaused = !isRepeated;
      return { barcode, isRepeated };
    },

    setPaused(isNowPaused) {
      isPaused = isNowPaused;
      restartDelay();
    },
  };
}
