import Supercluster from 'supercluster';

import type { LatLng } from '@/core/geo';

import { ZOOM } from './fit';
import { fromPosition, pointFeature } from './geojson';
import { clamp, fromWorld, toWorld, worldSize } from './mercator';
import { viewBounds, type Bounds, type MapView } from './view';

/** One item, or several that are too close to tell apart at this zoom. */
export interface Group<T> extends LatLng {
  count: number;
  /** The member that was given first. */
  first: T;
  members: () => T[];
  /** The zoom at which it comes apart, or null when no zoom can split it. */
  splitZoom: () => number | null;
}

/** Gives the groups in and around a view. After a small move, it gives the very same array. */
export type ClusterIndex<T> = (view: MapView) => Group<T>[];

/** How far past each edge to look, so that a pan finds its pins already drawn. */
const OVERSCAN = 256;
/** That area moves in steps of this many points, so that the map is seldom sent new marks. */
const STEP = 128;
const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

type Level<T> = (bounds: Bounds) => Group<T>[];

function alone<T extends LatLng>(item: T): Group<T> {
  const { lat, lng } = item;
  return { lat, lng, count: 1, first: item, members: () => [item], splitZoom: () => null };
}

function splitZoomOf(members: readonly LatLng[], radius: number, from: number): number | null {
  for (let zoom = from + 1; zoom <= ZOOM.max; zoom++) {
    if (clusterAt(members, radius, zoom)(WORLD).length > 1) return zoom;
  }
  return null;
}

function clusterAt<T extends LatLng>(items: readonly T[], radius: number, zoom: number): Level<T> {
  type Entry = { item: T; order: number };
  const index = new Supercluster<Entry, Entry>({
    radius,
    minZoom: zoom,
    maxZoom: zoom,
    reduce(earliest, { item, order }) {
      if (order < earliest.order) Object.assign(earliest, { item, order });
    },
  }).load(items.map((item, order) => pointFeature(item, { item, order })));

  function membersOf(clusterId: number): T[] {
    return index
      .getLeaves(clusterId, Infinity)
      .sort((a, b) => a.properties.order - b.properties.order)
      .map(({ properties }) => properties.item);
  }

  return ({ west, south, east, north }) =>
    index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
      if (!('cluster_id' in properties)) return alone(properties.item);
      return {
        ...fromPosition(geometry.coordinates),
        count: properties.point_count,
        first: properties.item,
        members: () => membersOf(properties.cluster_id),
        splitZoom: () => splitZoomOf(membersOf(properties.cluster_id), radius, zoom),
      };
    });
}

function boundsAround(view: MapView): Bounds {
  const step = STEP / worldSize(view.zoom);
  const { x, y } = toWorld(view);
  const centre = fromWorld({ x: step * Math.round(x / step), y: step * Math.round(y / step) });
  const [width, height] = [view.width + 2 * OVERSCAN, view.height + 2 * OVERSCAN];
  return viewBounds({ ...view, ...centre, width, height });
}

/** A zoom is clustered when it is first shown, since the items change more often than the zoom. */
export function createClusterIndex<T extends LatLng>(
  items: readonly T[],
  radius: number,
): ClusterIndex<T> {
  const levels: Level<T>[] = [];
  let last = { area: '', groups: [] as Group<T>[] };
  return (view) => {
    // A flight to zoom 12 can land on 11.9999, and must still split what 12 splits.
    const zoom = clamp(Math.floor(view.zoom + 0.01), ZOOM.min, ZOOM.max);
    const groupsWithin = (levels[zoom] ??= clusterAt(items, radius, zoom));
    const bounds = boundsAround(view);
    const area = JSON.stringify([zoom, bounds]);
    if (area !== last.area) last = { area, groups: groupsWithin(bounds) };
    return last.groups;
  };
}
