import type { Circle, LatLng } from '@/core/geo';
import { cameraAt, fitCircle, ZOOM, type Insets } from '@/core/map/fit';
import { project, type Camera, type MapView } from '@/core/map/view';

/** A circle this many zoom levels short of filling the map is too small to hold its pins. */
const TOO_SMALL = 2;
/** The margin round a fitted circle absorbs this much more zoom. */
const SPARE_ZOOM = 0.25;
const MARKER_ROOM = 24;
const CARD_ROOM = 170;

/** Fits a circle, going on to a whole zoom if one is near, since that is where clusters split. */
export function frameCircle(circle: Circle, view: MapView, insets: Insets): Camera {
  const { zoom } = fitCircle(circle, view, { insets });
  return fitCircle(circle, view, { insets, minZoom: Math.floor(zoom + SPARE_ZOOM) });
}

/** Close up, and low enough for its card to open above it on a small phone. */
export function framePin(position: LatLng, insets: Insets): Camera {
  return cameraAt(position, ZOOM.street, { ...insets, top: insets.top + CARD_ROOM });
}

/** Where a tap takes the map. Nowhere, unless its circle is a speck or the sheet would cover it. */
export function cameraAfterTap(circle: Circle, view: MapView, insets: Insets): Camera | null {
  const framed = frameCircle(circle, view, insets);
  if (framed.zoom - view.zoom > TOO_SMALL) return framed;
  const covered = project(view, circle).y > view.height - insets.bottom - MARKER_ROOM;
  return covered ? cameraAt(circle, view.zoom, insets) : null;
}
