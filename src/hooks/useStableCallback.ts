import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`, for memoized rows. */
export function useStableCallback<Input extends unknown[]>(
  callback: (...input: Input) => void,
): (...input: Input) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...input: Input) => latestCallback.current(...input), []);
}
