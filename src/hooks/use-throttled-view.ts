import { useCallback, useEffect, useRef, useState } from 'react';

import type { MapView } from '@/core/map/view';

const INTERVAL_MS = 100;

/** A map's view as state that follows a move ten times a second, and always ends on its last frame. */
export function useThrottledView(): [MapView | null, (view: MapView) => void] {
  const [view, setView] = useState<MapView | null>(null);
  const waiting = useRef<MapView>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const follow = useCallback((next: MapView) => {
    function flush(): void {
      timer.current = undefined;
      if (!waiting.current) return;
      setView(waiting.current);
      waiting.current = null;
      timer.current = setTimeout(flush, INTERVAL_MS);
    }
    waiting.current = next;
    if (timer.current === undefined) flush();
  }, []);

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );

  return [view, follow];
}
