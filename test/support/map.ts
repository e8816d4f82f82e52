import { expect, type Page } from '@playwright/test';

import type { Point } from '@/core/map/mercator';

import { dragFinger } from './finger';

/** The map's name says what it has drawn: "Map, 23 videos, marker with a 5 km radius". */
export const mapOf = (page: Page) => page.getByRole('region', { name: /^Map, / });
export const sheetOf = (page: Page) => page.getByRole('region', { name: 'Results' });
export const sheetTitled = (page: Page, name: string) =>
  sheetOf(page).getByRole('heading', { name });
export const cardsOf = (page: Page) =>
  sheetOf(page).getByRole('button', { name: /, (\d+:\d\d:\d\d|LIVE)/ });
export const pinCardsOf = (page: Page) => page.getByRole('button', { name: /^On the map: / });

/** The middle of the map between the search pill and the sheet, where the app centres things. */
async function middleOfMap(page: Page): Promise<Point> {
  const map = (await mapOf(page).boundingBox())!;
  const pill = (await page.getByRole('button', { name: 'Search places' }).boundingBox())!;
  const sheet = (await sheetOf(page).boundingBox())!;
  const bottom = sheet.x < map.x ? map.y + map.height : sheet.y;
  return { x: map.x + map.width / 2, y: (pill.y + pill.height + 8 + bottom) / 2 };
}

/** Drags the ground by this many points: a negative `x` looks further east. */
export async function panMap(page: Page, x: number, y = 0) {
  const middle = await middleOfMap(page);
  await dragFinger(page, { x: middle.x - x / 2, y: middle.y - y / 2 }, { x, y });
}

/** Taps this many points from the middle. */
export async function tapMap(page: Page, x = 0, y = 0) {
  const middle = await middleOfMap(page);
  await page.touchscreen.tap(middle.x + x, middle.y + y);
}

/** The colours of the marks that are drawn at the middle, such as `#1F66C1`. */
export async function markColors(page: Page) {
  return page.locator('.map-overlay').evaluate(
    (canvas: HTMLCanvasElement, { x, y }) => {
      const { left, top } = canvas.getBoundingClientRect();
      const square = [x - left - 14, y - top - 14, 28, 28].map(
        (points) => points * devicePixelRatio,
      );
      const { data } = canvas.getContext('2d').getImageData(...square);
      const pixels = new Uint8Array(data).toHex().toUpperCase().match(/.{8}/g);
      return pixels.map((rgba) => `#${rgba.slice(0, 6)}`);
    },
    await middleOfMap(page),
  );
}

export async function expectOnMap(page: Page, drawn: string) {
  await expect(mapOf(page)).toHaveAccessibleName(`Map, ${drawn}`);
}

/** Opens Filters, presses each of these controls, and applies. */
export async function applyFilters(page: Page, ...names: string[]) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of names) {
    const named = (role: 'button' | 'checkbox' | 'radio') =>
      page.getByRole(role, { name, exact: true });
    await named('checkbox').or(named('radio')).or(named('button')).click();
  }
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(mapOf(page)).toBeVisible();
}
