export interface Queue {
  /** Starts `work` once all that was added before it has ended, however it ended. */
  add: <T>(work: () => Promise<T>) => Promise<T>;
  /** Resolves once all that has been added so far has ended. */
  whenFree: () => Promise<unknown>;
}

export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    add(work) {
      const result = tail.then(work);
      tail = result.catch(() => undefined);
      return result;
    },
    whenFree: () => tail,
  };
}
