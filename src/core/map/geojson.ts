import type { Feature, FeatureCollection, Geometry, Point, Position } from 'geojson';

import type { LatLng } from '@/core/geo';

/** GeoJSON puts longitude first. */
export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

export function fromPosition([lng = 0, lat = 0]: Position): LatLng {
  return { lat, lng };
}

export function pointFeature<P>(position: LatLng, properties: P): Feature<Point, P> {
  const geometry: Point = { type: 'Point', coordinates: toPosition(position) };
  return { type: 'Feature', geometry, properties };
}

export function shapeFeature<G extends Geometry>(geometry: G): Feature<G> {
  return { type: 'Feature', geometry, properties: {} };
}

export function collection<G extends Geometry, P>(
  features: Feature<G, P>[],
): FeatureCollection<G, P> {
  return { type: 'FeatureCollection', features };
}
