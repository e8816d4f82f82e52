import isEqual from 'fast-deep-equal';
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
  return (marks) => {
    const shapes = markShapes(marks);
    return (previous = previous && isEqual(previous, shapes) ? previous : shapes);
  };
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

  const pinGroups = view ? pinsAround(view) : NONE;
  const stopGroups = view ? stopsAround(view) : NONE;
  const marks = useMemo(
    (): Marks<S> => ({ pins: pinGroups, stops: stopGroups, selectedPin, currentStop, marker }),
    [pinGroups, stopGroups, selectedPin, currentStop, marker],
  );
  const [shapesOf] = useState(createMarkShaper);
  const shapes = useMemo(() => shapesOf(marks), [shapesOf, marks]);
  const summary = view ? summarise(marks, view) : 'Map';

  return useMemo(
    () => ({ marks, scene: { area, trails: lines, marks: shapes, summary } }),
    [marks, area, lines, shapes, summary],
  );
}
