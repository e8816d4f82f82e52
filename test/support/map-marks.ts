import { createClusterIndex } from '@/core/map/clusters';
import { GROUP_RADIUS, type Marks, type Stop } from '@/core/map/marks';
import type { Pin } from '@/core/map/pin';
import { unproject, type MapView } from '@/core/map/view';

export const VIEW: MapView = { lat: 41.1496, lng: -8.6109, zoom: 12, width: 390, height: 844 };

export const at = (x: number, y: number, view = VIEW) => unproject(view, { x, y });

/** A pin at a point of the screen. Of its video, the map's rules read only the view count. */
export function pinAt(id: string, x: number, y: number, viewCount = 0): Pin {
  return { id, ...at(x, y), category: 'travel', video: { viewCount } as Pin['video'] };
}

export function marksOf(pins: Pin[], stops: Stop[] = [], view = VIEW): Marks {
  return {
    pins: createClusterIndex(pins, GROUP_RADIUS.pins)(view),
    stops: createClusterIndex(stops, GROUP_RADIUS.stops)(view),
  };
}
