import fc from 'fast-check';

import { at, marksOf, pinAt, VIEW } from '../../../test/support/map-marks';
import { overlapArea } from './card-spots';
import { placeCards } from './place-cards';

const insets = { top: 100, right: 0, bottom: 150, left: 0 };
const BUTTON = { x: 330, y: 630, width: 48, height: 48 };
const spots = (cards) => cards.map(({ id, anchor }) => ({ id, anchor }));

test('a lone pin carries its card above it, or below it under the search pill', () => {
  const [middle] = placeCards(marksOf([pinAt('a', 195, 400)]), VIEW, { insets });
  const [high] = placeCards(marksOf([pinAt('a', 195, 150)]), VIEW, { insets });
  expect(middle.rect.y + middle.rect.height).toBeLessThan(400);
  expect(high.rect.y).toBeGreaterThan(150);
});

test('clusters and pins under the sheet carry none', () => {
  const pins = [pinAt('a', 195, 400), pinAt('b', 196, 400), pinAt('hidden', 195, 750)];
  expect(placeCards(marksOf(pins), VIEW, { insets })).toEqual([]);
});

test('a card steps aside for a cluster', () => {
  const pins = [pinAt('lone', 195, 400), pinAt('a', 195, 300), pinAt('b', 195, 300)];
  expect(placeCards(marksOf(pins), VIEW, { insets })[0].rect.y).toBeGreaterThan(400);
});

test('on a crowded map one card may hide a few videos, but not a large cluster', () => {
  const around = [-90, 0, 90].flatMap((x) => [-90, 0, 90].map((y) => [195 + x, 400 + y]));
  const others = around.filter(([x, y]) => x !== 195 || y !== 400);
  const tight = { insets: { top: 230, right: 10, bottom: 240, left: 10 } };
  const crowd = (perSpot: number) => {
    const pins = others.flatMap(([x, y], n) =>
      Array.from({ length: perSpot }, (_, m) => pinAt(`v${n}-${m}`, x, y)),
    );
    return placeCards(marksOf([pinAt('lone', 195, 400), ...pins]), VIEW, tight);
  };
  expect(crowd(1)).toHaveLength(1);
  expect(crowd(20)).toEqual([]);
});

test("the selected pin's card opens even where nothing fits", () => {
  const pin = pinAt('a', 195, 400);
  const options = { controls: [{ x: 0, y: 0, width: 390, height: 844 }] };
  expect(placeCards(marksOf([pin]), VIEW, options)).toEqual([]);
  expect(placeCards({ ...marksOf([pin]), selectedPin: pin }, VIEW, options)).toHaveLength(1);
});

test('while the map moves, a card stays as long as it fits, and no other opens', () => {
  const pins = [pinAt('a', 100, 300), pinAt('b', 290, 640)];
  const previous = placeCards(marksOf(pins.slice(0, 1)), VIEW, { insets });
  const movingAt = (view) =>
    spots(placeCards(marksOf(pins, [], view), view, { insets, previous, isMoving: true }));
  expect(movingAt(VIEW)).toEqual(spots(previous));
  expect(movingAt({ ...VIEW, ...at(195, 522) })).toEqual([]);
});

test('cards keep their pins and sides through a pan that brings a more popular video', () => {
  const pins = [pinAt('a', 100, 270), pinAt('b', 290, 640)];
  const previous = placeCards(marksOf(pins), VIEW, { insets });
  const panned = { ...VIEW, ...at(195, 392) };
  const marks = marksOf([...pins, pinAt('popular', 290, 300, 1e6)], [], panned);
  const after = placeCards(marks, panned, { insets, previous });
  expect(spots(after).slice(0, 2)).toEqual(spots(previous));
  expect(placeCards(marks, panned, { insets })[0].id).toBe('popular');
});

test('however pins fall, cards are few and cover no control and no other card', () => {
  const free = { x: 0, y: 100, width: 390, height: 594 };
  const points = fc.array(fc.tuple(fc.nat(390), fc.nat(844)), { size: 'medium' });
  fc.assert(
    fc.property(points, (scatter) => {
      const marks = marksOf(scatter.map(([x, y], n) => pinAt(`v${n}`, x, y, n)));
      const rects = placeCards(marks, VIEW, { insets, controls: [BUTTON] }).map(({ rect }) => rect);
      expect(rects.length).toBeLessThanOrEqual(4);
      rects.forEach((rect, n) => {
        expect(overlapArea(rect, free)).toBe(rect.width * rect.height);
        for (const other of [BUTTON, ...rects.slice(0, n)])
          expect(overlapArea(rect, other)).toBe(0);
      });
    }),
    { seed: 1 },
  );
});
