import fc from 'fast-check';

import { distanceKm } from '@/core/geo';

import { project, unproject, viewBounds, viewCircle, viewContains } from './view';

const PHONE = { width: 390, height: 844 };
const LISBON = { lat: 38.72, lng: -9.14, zoom: 12, ...PHONE };
const FIJI = { lat: -17, lng: 179.9, zoom: 8, ...PHONE };

test('the world is 512 points wide at zoom 0', () => {
  const world = { lat: 0, lng: 0, zoom: 0, width: 512, height: 512 };
  const { x, y } = project(world, { lat: 66.51326, lng: 90 });
  expect([x, y]).toEqual([384, expect.closeTo(128)]);
});

test('a point on screen comes back from its position, wherever the map is', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const camera = fc.record({
    lat: between(-70, 70),
    lng: between(-180, 180),
    zoom: between(3, 18),
  });
  const point = fc.record({ x: between(0, 390), y: between(0, 844) });
  fc.assert(
    fc.property(camera, point, (centre, { x, y }) => {
      const view = { ...centre, ...PHONE };
      const position = unproject(view, { x, y });
      expect(Math.abs(position.lng)).toBeLessThanOrEqual(180);
      expect(project(view, position)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
    { seed: 1 },
  );
});

test('a view across 180° holds both sides of it, and not the far side of the world', () => {
  expect(viewContains(FIJI, { lat: -17, lng: 179.6 })).toBe(true);
  expect(viewContains(FIJI, { lat: -17, lng: -179.8 })).toBe(true);
  expect(viewContains(FIJI, { lat: -17, lng: 0 })).toBe(false);
  expect(viewBounds(FIJI)).toMatchObject({
    west: expect.closeTo(179.364),
    east: expect.closeTo(-179.564),
  });
});

test('a view wider than the world is bounded by the world', () => {
  const bounds = viewBounds({ lat: 0, lng: 100, zoom: 0, width: 1280, height: 800 });
  expect(bounds).toEqual({
    west: -180,
    east: 180,
    south: expect.closeTo(-85.05),
    north: expect.closeTo(85.05),
  });
});

test.each([LISBON, FIJI])('the circle at $lng has half the diagonal as its radius', (view) => {
  const diagonal = distanceKm(unproject(view, { x: 0, y: 0 }), unproject(view, { x: 390, y: 844 }));
  expect(viewCircle(view)).toEqual({
    lat: view.lat,
    lng: view.lng,
    radiusKm: expect.closeTo(diagonal / 2),
  });
});

test('the circle stops at 1000 km, even when the corners meet the centre again', () => {
  expect(viewCircle({ lat: 0, lng: 0, zoom: 0, width: 1024, height: 2 }).radiusKm).toBe(1000);
});
