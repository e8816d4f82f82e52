import { useRef } from 'react';

type Press<Args extends unknown[]> = (...args: Args) => void;

/** Ignores a second press while the first is at work. State can't: both may come before a render. */
export function useOneAtATime<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
): Press<Args> {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void work(...args).finally(() => (isRunning.current = false));
  };
}

/** For work that takes its own button away. Only a failure lets it be pressed again. */
export function useOnce<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void,
): Press<Args> {
  const isDone = useRef(false);
  return useOneAtATime(async (...args: Args) => {
    if (isDone.current) return;
    try {
      await work(...args);
      isDone.current = true;
    } catch (error) {
      onFailure(error);
    }
  });
}
