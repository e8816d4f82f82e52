import { createQueue } from '@/core/queue';

/** How long a visible tab keeps its turn once asked, so that a burst of queries shares one. */
const GRACE_MS = 50;

/** Something that only one tab can have open. */
export interface Exclusive<Handle> {
  open: () => Promise<Handle>;
  close: (handle: Handle) => Promise<unknown>;
  /** Lets go at once, and fails whatever is under way. */
  abandon: () => void;
}

export type InTurn<Handle> = <T>(work: (handle: Handle) => Promise<T>) => Promise<T>;

/** Resolves once the Web Lock is held. The signal releases it, or withdraws the request. */
function holdLock(name: string, signal: AbortSignal): Promise<void> {
  const released = new Promise((resolve) => signal.addEventListener('abort', resolve));
  return new Promise((resolve, reject) => {
    const onGranted = (): Promise<unknown> => {
      resolve();
      return released;
    };
    navigator.locks.request(name, { signal }, onGranted).catch(reject);
  });
}

/**
 * Shares something between tabs under a Web Lock. A tab keeps its turn until another asks for it,
 * so a lone tab opens once. A hidden tab keeps none, since it can be suspended without warning.
 */
export function takeTurns<Handle>(name: string, exclusive: Exclusive<Handle>): InTurn<Handle> {
  const requests = new BroadcastChannel(`${name}:turns`);
  let lock: AbortController | null = null;
  let handle: Handle | null = null;
  const enqueue = createQueue().add;

  function unlock(): void {
    lock?.abort();
    lock = null;
    handle = null;
  }

  function abandon(): void {
    if (lock) exclusive.abandon();
    unlock();
  }

  async function beginTurn(): Promise<Handle> {
    try {
      lock = new AbortController();
      const held = holdLock(name, lock.signal);
      requests.postMessage(null);
      await held;
      return await exclusive.open();
    } catch (error) {
      abandon();
      throw error;
    }
  }

  function endTurn(): void {
    void enqueue(async () => {
      if (handle) await exclusive.close(handle).then(unlock, abandon);
    });
  }

  function endTurnIfHidden(): void {
    if (document.hidden) endTurn();
  }

  requests.onmessage = () => lock && setTimeout(endTurn, GRACE_MS);
  document.addEventListener('visibilitychange', endTurnIfHidden);
  // No more of this page's code runs after either event, so there is no time to close in order.
  document.addEventListener('freeze', abandon);
  window.addEventListener('pagehide', abandon);

  return (work) =>
    enqueue(async () => work((handle ??= await beginTurn()))).finally(endTurnIfHidden);
}
