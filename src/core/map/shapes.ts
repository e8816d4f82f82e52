import type { Position } from 'geojson';

import { wrapLongitude, type Circle, type LatLng } from '@/core/geo';

import { circleOutline } from './circle-outline';
import { collection, shapeFeature, toPosition } from './geojson';
import type { Scene } from './scene';

export function areaShape(circle: Circle | null): Scene['area'] {
  if (!circle) return collection([]);
  const ring = circleOutline(circle).map(toPosition);
  return collection([shapeFeature({ type: 'Polygon', coordinates: [ring] })]);
}

/** Each leg goes the short way round. One that crosses 180° runs past it, and a new line starts. */
function linesThrough(stops: readonly LatLng[]): Position[][] {
  let line: Position[] = [];
  const lines = [line];
  stops.forEach((stop, index) => {
    const from = stops[index - 1] ?? stop;
    if (Math.abs(stop.lng - from.lng) > 180) {
      line.push([from.lng + wrapLongitude(stop.lng - from.lng), stop.lat]);
      line = [];
      lines.push(line);
    }
    line.push(toPosition(stop));
  });
  return lines.filter(({ length }) => length > 1);
}

export function trailShapes(trails: readonly (readonly LatLng[])[]): Scene['trails'] {
  const lines = trails.flatMap(linesThrough);
  return collection(lines.map((coordinates) => shapeFeature({ type: 'LineString', coordinates })));
}
