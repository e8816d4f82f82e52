import { wrapLongitude } from '@/core/geo';

import { pointsApart, type Camera, type MapView, type Size } from './view';

/** Why the view changed. The first view of a map comes as a `resize`. */
export type MoveCause = 'user' | 'app' | 'resize';

export interface ViewChange {
  view: MapView;
  cause: MoveCause;
}

export interface ViewTracker {
  /** Says who has taken hold of the camera. */
  steer: (by: 'user' | 'app') => void;
  /** Takes what the map reports, and gives null when there is nothing new to see. */
  update: (report: Camera | Size | MapView) => ViewChange | null;
}

/** Map engines echo a camera back with rounding errors, which are no move. */
function sameCamera(a: Camera, b: Camera): boolean {
  return pointsApart(a, b, a.zoom) < 0.01 && Math.abs(a.zoom - b.zoom) < 1e-5;
}

/**
 * A move belongs to whoever last took hold of the camera, so the glide after a fling is still the
 * user's, though no finger is down.
 */
export function createViewTracker(initial: Camera): ViewTracker {
  let current: MapView = { ...initial, width: 0, height: 0 };
  let reported = current;
  let cause: MoveCause = 'resize';
  return {
    steer(by) {
      cause = by;
    },
    update(report) {
      current = { ...current, ...report };
      // An engine can report its camera before it has been laid out.
      if (current.width === 0 || current.height === 0) return null;
      const isResized = current.width !== reported.width || current.height !== reported.height;
      if (!isResized && sameCamera(reported, current)) return null;
      // The shift that a resize forces isn't the user's. A flight carries on through it.
      if (isResized && cause === 'user') cause = 'resize';
      reported = { ...current, lng: wrapLongitude(current.lng) };
      return { view: reported, cause: isResized ? 'resize' : cause };
    },
  };
}
