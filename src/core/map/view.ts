import {
  distanceKm,
  MAX_SEARCH_RADIUS_KM,
  wrapLongitude,
  type Circle,
  type LatLng,
} from '@/core/geo';

import { fromWorld, toWorld, worldSize, type Point } from './mercator';

export interface Camera extends LatLng {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map shows. Mapbox's own bounds can be missing or wrong across 180°, so we derive ours. */
export type MapView = Camera & Size;

/** Longitudes are within ±180, so `west` is greater than `east` in a view across 180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Where a position is on screen, in the copy of the world nearest to the centre. */
export function project(view: MapView, position: LatLng): Point {
  const scale = worldSize(view.zoom);
  return {
    x: view.width / 2 + (wrapLongitude(position.lng - view.lng) / 360) * scale,
    y: view.height / 2 + (toWorld(position).y - toWorld(view).y) * scale,
  };
}

export function unproject(view: MapView, point: Point): LatLng {
  const scale = worldSize(view.zoom);
  const centre = toWorld(view);
  return fromWorld({
    x: centre.x + (point.x - view.width / 2) / scale,
    y: centre.y + (point.y - view.height / 2) / scale,
  });
}

/** How far apart two positions are on screen at a zoom. */
export function pointsApart(from: LatLng, to: LatLng, zoom: number): number {
  const { x, y } = project({ lat: from.lat, lng: from.lng, zoom, width: 0, height: 0 }, to);
  return Math.hypot(x, y);
}

export function viewContains(view: MapView, position: LatLng): boolean {
  const { x, y } = project(view, position);
  return x >= 0 && x <= view.width && y >= 0 && y <= view.height;
}

export function viewBounds(view: MapView): Bounds {
  const { lat: north, lng: west } = unproject(view, { x: 0, y: 0 });
  const { lat: south, lng: east } = unproject(view, { x: view.width, y: view.height });
  return view.width >= worldSize(view.zoom)
    ? { west: -180, south, east: 180, north }
    : { west, south, east, north };
}

/** The circle to search for a view: its centre, and half its diagonal. */
export function viewCircle(view: MapView): Circle {
  const centre = { lat: view.lat, lng: wrapLongitude(view.lng) };
  // Past one world's width, the corners would come round and seem near again.
  const once = { ...view, width: Math.min(view.width, worldSize(view.zoom)) };
  const diagonalKm =
    distanceKm(centre, unproject(once, { x: 0, y: 0 })) +
    distanceKm(centre, unproject(once, { x: once.width, y: once.height }));
  return { ...centre, radiusKm: Math.min(diagonalKm / 2, MAX_SEARCH_RADIUS_KM) };
}
