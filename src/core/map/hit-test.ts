import type { LatLng } from '@/core/geo';

import type { Group } from './clusters';
import { fitPoints, NO_INSETS, ZOOM, type Insets } from './fit';
import { markerHead, type Marks, type Stop } from './marks';
import type { Pin } from './pin';
import { pointsApart, unproject, type Camera, type MapView } from './view';

export type Hit<S extends Stop = Stop> =
  | { kind: 'pin'; pin: Pin }
  /** Comes apart at `camera`. */
  | { kind: 'cluster'; camera: Camera }
  /** Videos so close together that no zoom can split them. */
  | { kind: 'stack'; pins: Pin[]; position: LatLng }
  | { kind: 'stop'; stop: S }
  | { kind: 'marker' }
  | { kind: 'ground'; position: LatLng };

/** In points, which makes each target 48 across. */
const REACH = 24;

function openGroup(group: Group<Pin>, view: MapView, insets: Insets): Hit<never> {
  if (group.count === 1) return { kind: 'pin', pin: group.first };
  const pins = group.members();
  const minZoom = group.splitZoom();
  if (minZoom === null) {
    return { kind: 'stack', pins, position: { lat: group.first.lat, lng: group.first.lng } };
  }
  const camera = fitPoints(pins, view, { insets, minZoom, maxZoom: ZOOM.street });
  return { kind: 'cluster', camera };
}

/** What a press means: the nearest mark within a thumb's reach, or else the ground. */
export function hitTest<S extends Stop>(
  press: LatLng,
  { pins, stops, selectedPin, currentStop, marker }: Marks<S>,
  view: MapView,
  insets = NO_INSETS,
): Hit<S> {
  let nearest = REACH;
  let resolve = (): Hit<S> => ({ kind: 'ground', position: press });
  // Tried in drawing order, so that of two marks on one spot the upper one wins.
  const consider = (position: LatLng, hit: () => Hit<S>): void => {
    const distance = pointsApart(press, position, view.zoom);
    if (distance > Math.min(nearest + 1, REACH)) return;
    nearest = distance;
    resolve = hit;
  };

  if (marker) consider(unproject(view, markerHead(view, marker)), () => ({ kind: 'marker' }));
  for (const group of pins) consider(group, () => openGroup(group, view, insets));
  for (const { first: stop } of stops) consider(stop, () => ({ kind: 'stop', stop }));
  if (currentStop) consider(currentStop, () => ({ kind: 'stop', stop: currentStop }));
  // A selected pin is already open, so it gives way to the stack or cluster beneath it.
  if (selectedPin && nearest === REACH) {
    consider(selectedPin, () => ({ kind: 'pin', pin: selectedPin }));
  }
  return resolve();
}
