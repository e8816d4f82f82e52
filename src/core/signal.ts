export type Unsubscribe = () => void;

export interface Signal {
  subscribe: (listener: () => void) => Unsubscribe;
  emit: () => void;
}

/** Tells listeners that something changed. `subscribe` fits `useSyncExternalStore`. */
export function createSignal(): Signal {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}
