import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a predicate that is true when it was called with the same `key` within the interval. */
export function useDoubleTapFilter(): (key: string) => boolean {
  const lastTap = useRef({ key: '', time: -Infinity });

  return (key) => {
    const time = performance.now();
    const { key: lastKey, time: lastTime } = lastTap.current;
    lastTap.current = { key, time };
    return key === lastKey && time - lastTime < DOUBLE_TAP_INTERVAL_MS;
  };
}
