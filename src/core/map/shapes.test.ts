import { distanceKm } from '@/core/geo';

import { fromPosition } from './geojson';
import { areaShape, trailShapes } from './shapes';

const coordinatesOf = ({ features }) => features.map(({ geometry }) => geometry.coordinates);
const along = (...longitudes) => longitudes.map((lng) => ({ lat: 1, lng }));

test('the radius circle is closed, true to its radius, and unbroken across 180°', () => {
  const circle = { lat: 65, lng: 179.9, radiusKm: 100 };
  const [[ring]] = coordinatesOf(areaShape(circle));
  expect(ring.at(-1)).toEqual(ring[0]);
  for (const position of ring) {
    expect(distanceKm(circle, fromPosition(position))).toBeCloseTo(100);
    expect(position[0]).toBeGreaterThan(177);
  }
});

test('a circle round a pole covers it from one edge of the world to the other', () => {
  const [[ring]] = coordinatesOf(areaShape({ lat: -85, lng: 0, radiusKm: 1000 }));
  expect(ring).toEqual(
    expect.arrayContaining([
      [-180, -90],
      [180, -90],
    ]),
  );
});

test('a Trail needs two stops for a line, and Trails are not joined to each other', () => {
  const shapes = trailShapes([[], along(5), along(6, 7), along(8, 9)]);
  expect(coordinatesOf(shapes).map((line) => line.map(([lng]) => lng))).toEqual([
    [6, 7],
    [8, 9],
  ]);
});

test('a Trail takes the short way each time it crosses 180°', () => {
  const lines = coordinatesOf(trailShapes([along(175, -172, -175, 168)]));
  expect(lines.map((line) => line.map(([lng]) => lng))).toEqual([
    [175, 188],
    [-172, -175, -192],
  ]);
});
