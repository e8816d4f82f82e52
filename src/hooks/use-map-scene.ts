import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { createClusterIndex } from '@/core/map/clusters';
import { GROUP_RADIUS, markShapes, type Marks, type Stop } from '@/core/map/marks';
import type { Pin } from '@/core/map/pin';
import type { Scene } from '@/core/map/scene';
import { areaShape, trailShapes } from '@/core/map/shapes';
import { summarise } from '@/core/map/summary';
import type { MapView } from '@/core/map/view';

/** Memoise each part: a new `pins` or `trails` is indexed afresh. */
export interface MapContent<S extends Stop> extends Omit<Marks<S>, 'pins' | 'stops'> {
  pins?: readonly Pin[];
  /** Each Trail's stops, in order. */
  trails?: readonly (readonly S[])[];
}

const NONE: readonly never[] = [];

/** Gives its last answer again while that is equal, so a map isn't sent what it already has. */
function createMarkShaper(): typeof markShapes {
  let previous: Scene['marks'] | undefined;
  return (marks) => (previous = replaceEqualDeep(previous, markShapes(marks)));
}

/** The `scene` for a map to draw, and the `marks` that `hitTest` and `placeCards` take. */
export function useMapScene<S extends Stop = Stop>(
  view: MapView | null,
  { pins = NONE, trails = NONE, selectedPin, currentStop, marker }: MapContent<S>,
): { scene: Scene; marks: Marks<S> } {
  const pinsAround = useMemo(() => createClusterIndex(pins, GROUP_RADIUS.pins), [pins]);
  const stopsAround = useMemo(
    () => createClusterIndex(trails.flat(), GROUP_RADIUS.stops),
    [trails],
  );
  const lines = useMemo(() => trailShapes(trails), [trails]);
  const area = useMemo(
    () => areaShape(marker?.radiusKm ? { ...marker, radiusKm: marker.radiusKm } : null),
    [marker],
  );
  const [shapesOf] = useState(createMarkShaper);

  return useMemo(() => {
    const marks: Marks<S> = {
      pins: view ? pinsAround(view) : [],
      stops: view ? stopsAround(view) : [],
      selectedPin,
      currentStop,
      marker,
    };
    const summary = view ? summarise(marks, view) : 'Map';
    return { marks, scene: { area, trails: lines, marks: shapesOf(marks), summary } };
  }, [view, pinsAround, stopsAround, selectedPin, currentStop, marker, area, lines, shapesOf]);
}
