import { markShapes } from '@/core/map/marks';
import { areaShape } from '@/core/map/shapes';

import { marksOf, pinAt, VIEW } from '../../../test/support/map-marks';
import { drawArea, drawMarks } from './draw-scene';

/** Each sprite that is drawn, with its centre. */
function spritesOn(view, marks) {
  const drawn = [];
  const byName = { get: (name) => ({ name, width: 100, height: 100 }) };
  const pen = {
    drawImage: ({ name }, x, y, width, height) => drawn.push([name, x + width / 2, y + height / 2]),
  };
  drawMarks(pen, view, markShapes(marks), { byName, pixelRatio: 1 });
  return drawn;
}

test('a pin is centred on its position, a count sits on its shoulder, and none is drawn unseen', () => {
  const pins = [pinAt('a', 100, 200), pinAt('b', 100, 200), pinAt('outside', -150, 200)];
  expect(spritesOn(VIEW, marksOf(pins))).toEqual([
    ['pin-travel', 100, 200],
    ['count', 113, 187],
    ['digit-2', 113, 187],
  ]);
});

test('a mark stands in every copy of the world that is in view', () => {
  const view = { lat: 0, lng: 0, zoom: 0, width: 1200, height: 400 };
  const marks = { pins: [], stops: [], marker: { lat: 0, lng: 45 } };
  expect(spritesOn(view, marks).map(([, x]) => x)).toEqual([152, 664, 1176]);
});

test('a circle across 180° stays whole', () => {
  const view = { lat: 0, lng: -180, zoom: 8, width: 400, height: 400 };
  const xs = [];
  const pen = new Proxy({}, { get: (_, name) => (x) => name === 'lineTo' && xs.push(x) });
  drawArea(pen, view, areaShape({ lat: 0, lng: 179.95, radiusKm: 20 }), 'red');
  const inView = xs.filter((x) => x > 0 && x < view.width);
  expect(inView).toHaveLength(96);
  expect([Math.min(...inView), Math.max(...inView)].map(Math.round)).toEqual([116, 247]);
});
