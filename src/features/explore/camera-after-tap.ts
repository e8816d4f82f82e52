import type { Circle } from '@/core/geo';
import { cameraAt, fitCircle, type Insets } from '@/core/map/fit';
import { project, type Camera, type MapView } from '@/core/map/view';

/** A circle this many zoom levels short of filling the map is too small to hold its pins. */
const TOO_SMALL = 2;
const MARKER_ROOM = 24;

/** Where a tap takes the map. Nowhere, unless its circle is a speck or the sheet would cover it. */
export function cameraAfterTap(circle: Circle, view: MapView, insets: Insets): Camera | null {
  const framed = fitCircle(circle, view, { insets });
  if (framed.zoom - view.zoom > TOO_SMALL) return framed;
  const covered = project(view, circle).y > view.height - insets.bottom - MARKER_ROOM;
  return covered ? cameraAt(circle, view.zoom, insets) : null;
}
