import { useEffect, useState } from 'react';

/** The last value that stayed the same for this long, and a way to settle on one at once. */
export function useDebounced<T>(value: T, forMs: number): [T, (value: T) => void] {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), forMs);
    return () => clearTimeout(timer);
  }, [value, settled, forMs]);
  return [settled, setSettled];
}
