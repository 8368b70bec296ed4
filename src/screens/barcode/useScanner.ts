import type { BarcodeScanningResult } from 'expo-camera';
import { useEffect, useState } from 'react';
import { createScanFilter } from '@/domain/scanFilter';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/services/device/haptics';

export interface Scanner {
  /** A code that is in view but was not reported again. */
  repeatedBarcode: string | null;
  handleDetection: (detection: BarcodeScanningResult) => void;
  handleCameraReady: () => void;
}

/** Calls `onScan` once for each scan. `isPaused` must be true while that scan is being handled. */
export function useScanner(isPaused: boolean, onScan: (barcode: string) => void): Scanner {
  const { getCurrentTime } = useRuntime();
  const [filter] = useState(() => createScanFilter(getCurrentTime));
  const [repeatedBarcode, setRepeatedBarcode] = useState<string | null>(null);

  useEffect(() => filter.setPaused(isPaused), [filter, isPaused]);
  if (isPaused && repeatedBarcode) setRepeatedBarcode(null);

  return {
    repeatedBarcode,
    handleCameraReady: filter.restartDelay,
    handleDetection({ data }) {
      const scan = filter.filterDetection(data);
      if (!scan) return;
      if (scan.isRepeated) return setRepeatedBarcode(scan.barcode);
      playHaptic('impact');
      onScan(scan.barcode);
    },
  };
}
