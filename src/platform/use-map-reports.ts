import { useLayoutEffect, useState } from 'react';

import { wrapLongitude, type LatLng } from '@/core/geo';
import { createBasemapHealth, type BasemapHealth } from '@/core/map/basemap-health';
import type { Camera, MapView, Size } from '@/core/map/view';
import { createViewTracker, type ViewTracker } from '@/core/map/view-tracker';
import type { MapProps } from '@/ports/map';

/** What a map engine tells the app. */
export interface MapReports {
  steer: ViewTracker['steer'];
  view: (report: Camera | Size | MapView) => void;
  press: (position: LatLng) => void;
  basemap: BasemapHealth;
}

function createReports(initial: MapProps): MapReports & { sendTo: (props: MapProps) => void } {
  const tracker = createViewTracker(initial.initialCamera);
  let props = initial;
  return {
    sendTo(latest) {
      props = latest;
    },
    steer: tracker.steer,
    view(report) {
      const change = tracker.update(report);
      if (change) props.onViewChange?.(change);
    },
    press: ({ lat, lng }) => props.onPress?.({ lat, lng: wrapLongitude(lng) }),
    basemap: createBasemapHealth((failing) => props.onTilesFailingChange?.(failing)),
  };
}

/** Turns an engine's raw events into the port's callbacks. The result never changes. */
export function useMapReports(props: MapProps): MapReports {
  const [reports] = useState(() => createReports(props));
  useLayoutEffect(() => reports.sendTo(props));
  return reports;
}
