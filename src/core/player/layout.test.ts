import fc from 'fast-check';

import { fitsWithDialog, playerLayout } from './layout';

test('in any window the player is at least 200 x 200, and inside it', () => {
  const side = fc.integer({ min: 200, max: 3000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (room) => {
      const { width, height, isBeside } = playerLayout(room);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(200);
      expect(width).toBeLessThanOrEqual(room.width - (isBeside ? 320 : 0));
      expect(height).toBeLessThanOrEqual(room.height);
    }),
    { seed: 1 },
  );
});

test('a small phone fits a dialog under the player, until the keyboard opens', () => {
  const layout = playerLayout({ width: 320, height: 496 });
  expect(layout).toEqual({ width: 320, height: 200, isBeside: false, hasRoomBelow: true });
  expect(fitsWithDialog(layout, 496)).toBe(true);
  expect(fitsWithDialog(layout, 496 - 253)).toBe(false);
});

test('on its side, a phone fits a dialog beside the player, until the keyboard opens', () => {
  const layout = playerLayout({ width: 568, height: 268 });
  expect(layout).toMatchObject({ isBeside: true, hasRoomBelow: false });
  expect(fitsWithDialog(layout, 268)).toBe(true);
  expect(fitsWithDialog(layout, 268 - 162)).toBe(false);
});

test('a laptop window keeps room for the title under the player', () => {
  const layout = playerLayout({ width: 1366, height: 600 });
  expect(layout).toMatchObject({ isBeside: true, hasRoomBelow: true });
  expect(layout.width / layout.height).toBeCloseTo(16 / 9);
});
