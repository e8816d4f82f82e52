import Supercluster from 'supercluster';

import type { LatLng } from '@/core/geo';

import { ZOOM } from './fit';
import { fromPosition, pointFeature } from './geojson';
import { viewBounds, type MapView } from './view';

/** One item, or several that are too close to tell apart at this zoom. */
export interface Group<T> extends LatLng {
  count: number;
  /** The member that was given first. */
  first: T;
  members: () => T[];
  /** The zoom at which it comes apart, or null when no zoom can split it. */
  splitZoom: () => number | null;
}

/** Gives the groups in and around a view, at a cost that follows the answer and not the index. */
export type ClusterIndex<T> = (view: MapView) => Group<T>[];

/** How far past each edge to look, so that a pan finds its pins already drawn. */
const OVERSCAN = 200;

export function createClusterIndex<T extends LatLng>(
  items: readonly T[],
  radius: number,
): ClusterIndex<T> {
  type Entry = { item: T; order: number };
  const index = new Supercluster<Entry, Entry>({
    radius,
    maxZoom: ZOOM.max,
    reduce(earliest, { item, order }) {
      if (order < earliest.order) Object.assign(earliest, { item, order });
    },
  }).load(items.map((item, order) => pointFeature(item, { item, order })));

  function alone(item: T): Group<T> {
    const { lat, lng } = item;
    return { lat, lng, count: 1, first: item, members: () => [item], splitZoom: () => null };
  }

  function membersOf(clusterId: number): T[] {
    return index
      .getLeaves(clusterId, Infinity)
      .sort((a, b) => a.properties.order - b.properties.order)
      .map(({ properties }) => properties.item);
  }

  function splitZoomOf(clusterId: number): number | null {
    const zoom = index.getClusterExpansionZoom(clusterId);
    return zoom > ZOOM.max ? null : zoom;
  }

  return (view) => {
    const { west, south, east, north } = viewBounds({
      ...view,
      width: view.width + 2 * OVERSCAN,
      height: view.height + 2 * OVERSCAN,
    });
    // A flight to zoom 12 can land on 11.9999, and must still split what 12 splits.
    const features = index.getClusters([west, south, east, north], view.zoom + 0.01);
    return features.map(({ geometry, properties }) => {
      if (!('cluster_id' in properties)) return alone(properties.item);
      return {
        ...fromPosition(geometry.coordinates),
        count: properties.point_count,
        first: properties.item,
        members: () => membersOf(properties.cluster_id),
        splitZoom: () => splitZoomOf(properties.cluster_id),
      };
    });
  };
}
