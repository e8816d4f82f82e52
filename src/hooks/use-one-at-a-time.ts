import { useRef } from 'react';

/** Ignores a second press while the first is at work. State can't: both may come before a render. */
export function useOneAtATime<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void work(...args).finally(() => (isRunning.current = false));
  };
}
