import { useMemo, useRef, useState, type RefCallback } from 'react';

import type { Camera, MapView } from '@/core/map/view';
import type { ViewChange } from '@/core/map/view-tracker';
import type { Explorer, Pilot } from '@/data/search/explorer';
import type { MapHandle } from '@/ports/map';

export interface MapCamera {
  attach: RefCallback<MapHandle>;
  onViewChange: (change: ViewChange) => void;
  hasView: boolean;
  view: () => MapView | null;
  /** Whether anyone has moved the map since launch. */
  hasMoved: () => boolean;
  /** A flight `by` the user, such as a zoom into a cluster, settles as a pan does. */
  flyTo: (camera: Camera, options?: { by?: Pilot; durationMs?: number }) => void;
}

/** Moves the map, and tells the explorer of every move and whose it was. */
export function useCamera(explorer: Explorer): MapCamera {
  const map = useRef<MapHandle>(null);
  const view = useRef<MapView>(null);
  const pilot = useRef<Pilot>(null);
  const [hasView, setHasView] = useState(false);

  return useMemo(
    () => ({
      attach(handle) {
        map.current = handle;
      },
      onViewChange(change) {
        if (!view.current) setHasView(true);
        view.current = change.view;
        if (change.cause === 'user') pilot.current = 'user';
        const cause = (change.cause === 'app' && pilot.current) || change.cause;
        explorer.viewChanged({ ...change, cause });
      },
      hasView,
      view: () => view.current,
      hasMoved: () => pilot.current !== null,
      flyTo(camera, { by = 'app', durationMs } = {}) {
        pilot.current = by;
        map.current?.moveTo(camera, durationMs);
      },
    }),
    [explorer, hasView],
  );
}
