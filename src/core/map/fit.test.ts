import fc from 'fast-check';

import { circleOutline } from './circle-outline';
import { cameraAt, fitCircle, fitPoints, ZOOM } from './fit';
import { project } from './view';

const PHONE = { width: 390, height: 844 };
const insets = { top: 100, right: 0, bottom: 400, left: 0 };
const LISBON = { lat: 38.72, lng: -9.14 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

function outsideFreeArea(camera, positions) {
  return positions
    .map((position) => project({ ...camera, ...PHONE }, position))
    .filter(({ x, y }) => !(x >= 20 && x <= 370 && y >= 120 && y <= 424));
}

test('no positions show the world, and one shows its town', () => {
  expect(fitPoints([], PHONE).zoom).toBe(ZOOM.min);
  expect(fitPoints([LISBON], PHONE)).toEqual({
    lat: expect.closeTo(38.72),
    lng: expect.closeTo(-9.14),
    zoom: ZOOM.town,
  });
});

test('many positions on one spot stop at street level', () => {
  expect(fitPoints([LISBON, LISBON], PHONE).zoom).toBe(ZOOM.street);
});

test('Fiji and Samoa are fitted across 180°, not across Africa', () => {
  const camera = fitPoints(
    [
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
    ],
    PHONE,
  );
  expect(camera.lng).toBeCloseTo(-177);
  expect(camera.zoom).toBeGreaterThan(4);
});

test('a place lands in the middle of what a sheet and a side panel leave free', () => {
  const camera = cameraAt(LISBON, 10, { ...insets, left: 90 });
  expect(project({ ...camera, ...PHONE }, LISBON)).toEqual({
    x: expect.closeTo(240),
    y: expect.closeTo(272),
  });
});

test('every fitted position is in the free part of the map', () => {
  const offsets = fc.array(fc.record({ lat: between(-60, 60), lng: between(0, 170) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(between(-180, 180), offsets, (west, points) => {
      const positions = points.map(({ lat, lng }) => ({ lat, lng: west + lng }));
      expect(outsideFreeArea(fitPoints(positions, PHONE, { insets }), positions)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a fitted circle is wholly in the free part, and would not be half a zoom closer', () => {
  const circles = fc.record({
    lat: between(-70, 70),
    lng: between(-180, 180),
    radiusKm: between(1, 1000),
  });
  fc.assert(
    fc.property(circles, (circle) => {
      const camera = fitCircle(circle, PHONE, { insets });
      const outline = circleOutline(circle);
      expect(outsideFreeArea(camera, outline)).toEqual([]);
      expect(outsideFreeArea({ ...camera, zoom: camera.zoom + 0.5 }, outline)).not.toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a circle round the pole', { lat: 90, lng: 0, radiusKm: 1000 }, PHONE],
  ['a circle round nearly everything', { ...LISBON, radiusKm: 20_000 }, PHONE],
  ['a map that the sheet covers', { ...LISBON, radiusKm: 5 }, { width: 320, height: 300 }],
])('%s still gives a camera', (_, circle, size) => {
  const camera = fitCircle(circle, size, { insets });
  expect(Object.values(camera).filter(Number.isFinite)).toHaveLength(3);
});
