import { useRef, useState } from 'react';

export interface SingleFlight<Input extends unknown[]> {
  run: (...input: Input) => void;
  isRunning: boolean;
}

/**
 * Runs `submit` for a screen's closing action at most once, so a double tap saves once. `submit`
 * resolves to whether it succeeded; after a failure it can run again.
 */
export function useSingleFlight<Input extends unknown[]>(
  submit: (...input: Input) => Promise<boolean>,
): SingleFlight<Input> {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runOnce(input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    // The mutation behind `submit` has already shown its error.
    isLocked.current = await submit(...input).catch(() => false);
    setIsRunning(false);
  }

  return { run: (...input) => void runOnce(input), isRunning };
}
