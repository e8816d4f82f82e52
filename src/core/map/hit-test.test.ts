import fc from 'fast-check';

import { at, marksOf, pinAt, VIEW } from '../../../test/support/map-marks';
import { hitTest } from './hit-test';

const stack = (count) => Array.from({ length: count }, (_, n) => pinAt(`v${n}`, 195, 422));

test('a press takes the nearest pin within reach, and otherwise the ground', () => {
  const [left, right] = [pinAt('left', 100, 100), pinAt('right', 145, 100)];
  const marks = marksOf([left, right]);
  expect(hitTest(at(121.5, 100), marks, VIEW)).toEqual({ kind: 'pin', pin: left });
  expect(hitTest(at(145, 122), marks, VIEW)).toEqual({ kind: 'pin', pin: right });
  expect(hitTest(at(145, 130), marks, VIEW)).toEqual({ kind: 'ground', position: at(145, 130) });
});

test('a press on the marker’s head is not one on the ground beyond it', () => {
  const marks = { ...marksOf([pinAt('a', 100, 100)]), marker: at(100, 100) };
  expect(hitTest(at(100, 72), marks, VIEW).kind).toBe('marker');
  expect(hitTest(at(100, 95), marks, VIEW).kind).toBe('pin');
});

test.each([2, 12, 18])('30 videos on one coordinate are all listed at zoom %d', (zoom) => {
  const view = { ...VIEW, zoom };
  const pins = stack(30);
  expect(hitTest(VIEW, marksOf(pins, [], view), view)).toMatchObject({ kind: 'stack', pins });
});

test('a stack still opens when one of its videos is selected', () => {
  const pins = stack(3);
  expect(hitTest(VIEW, { ...marksOf(pins), selectedPin: pins[1] }, VIEW).kind).toBe('stack');
});

test('pressing clusters always ends at a video, each press closer than the last', () => {
  const offset = fc.oneof(fc.constant(0), fc.double({ min: 0, max: 30, noNaN: true }), fc.nat(30));
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 2 }), (offsets) => {
      const pins = offsets.map(([x, y], n) => pinAt(`v${n}`, 180 + x, 400 + y));
      const wanted = pins.at(-1);
      const follow = (view) => {
        const group = marksOf(pins, [], view).pins.find(({ members }) =>
          members().includes(wanted),
        );
        const hit = hitTest(group, { pins: [group], stops: [] }, view);
        if (hit.kind !== 'cluster') return hit.pins ?? [hit.pin];
        expect(hit.camera.zoom).toBeGreaterThan(view.zoom);
        return follow({ ...view, ...hit.camera });
      };
      expect(follow(VIEW)).toContain(wanted);
    }),
    { seed: 1 },
  );
});

test('a pin just over 180° is found and pressed from this side of it', () => {
  const view = { ...VIEW, lat: 0, lng: 179.999 };
  const pin = { ...pinAt('over', 0, 0), lat: 0, lng: -179.999 };
  expect(hitTest(view, marksOf([pin], [], view), view)).toEqual({ kind: 'pin', pin });
});

test('a stop drawn over a pin takes the press', () => {
  const stop = { id: 'stop', number: 1, ...at(50, 50) };
  const marks = marksOf([pinAt('under', 50, 50)], [stop]);
  expect(hitTest(at(55, 50), marks, VIEW)).toEqual({ kind: 'stop', stop });
});
