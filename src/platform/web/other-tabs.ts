import { createSignal } from '@/core/signal';
import type { SqlFile } from '@/ports/sql';

/** A hidden tab hears of writes when it is next shown, so it never takes turns just to re-read. */
export function connectOtherTabs(name: string): SqlFile['otherTabs'] {
  const channel = new BroadcastChannel(`${name}:writes`);
  const written = createSignal();
  let unheard = false;

  function tellIfVisible(): void {
    if (!unheard || document.hidden) return;
    unheard = false;
    written.emit();
  }

  channel.onmessage = () => {
    unheard = true;
    tellIfVisible();
  };
  document.addEventListener('visibilitychange', tellIfVisible);

  return { announceWrite: () => channel.postMessage(null), onWrite: written.subscribe };
}
