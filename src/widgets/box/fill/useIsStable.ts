import { useEffect, useState } from 'react';

/** True once `value` has stayed the same for `delayMs`. */
export function useIsStable(value: number, delayMs: number): boolean {
  const [stableValue, setStableValue] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStableValue(value), delayMs);
    return () => {
      clearTimeout(timer);
      setStableValue(null);
    };
  }, [value, delayMs]);
  return stableValue === value;
}
