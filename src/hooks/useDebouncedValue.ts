import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and undefined until then. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [settledValue, setSettledValue] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settledValue === value ? value : undefined;
}
