import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/core/map/mercator';

const STEPS = 6;
/** The map forgets a finger's speed after this long, and so doesn't glide on. */
const REST_MS = 200;

/** Kept open, since ending a session puts an offline page back online. */
const touchScreens = new WeakMap<Page, CDPSession>();

export async function middleOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real touch, with a frame for each move, however slowly the machine draws. */
export async function dragFinger(page: Page, from: Point, by: Point) {
  const screen = touchScreens.get(page) ?? (await page.context().newCDPSession(page));
  touchScreens.set(page, screen);
  for (let step = 0; step <= STEPS; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from.x + (by.x * step) / STEPS, y: from.y + (by.y * step) / STEPS }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.waitForTimeout(REST_MS);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
