import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`, and the previous result until then. */
export function useDebouncedValue(value: string, delayMs: number): string {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settledValue;
}
