import { useEffect, useState } from 'react';

/** True once `value` has stayed the same for `delayMs`. */
export function useIsSettled(value: number, delayMs: number): boolean {
  const [settledValue, setSettledValue] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => {
      clearTimeout(timer);
      setSettledValue(null);
    };
  }, [value, delayMs]);
  return settledValue === value;
}
