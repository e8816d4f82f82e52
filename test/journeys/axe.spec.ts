import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

import { expect, test } from '../support/journey';
import { VARIED_VIDEOS, walk, WALKS } from '../support/screens';

declare const axe: typeof axeCore;

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

test.use({ standIn: VARIED_VIDEOS });

async function seriousFaults(page: Page, rules?: string[]) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(
    // The player's frame is YouTube's.
    (runOnly) => axe.run({ runOnly, iframes: false, reporter: 'no-passes' }),
    rules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [title, steps] of Object.entries(WALKS)) {
  test(`axe finds nothing serious while ${title}`, async ({ app, page, youtube }) => {
    let colorScheme: 'light' | 'dark' = 'light';
    await walk(steps, { app, youtube }, async (name) => {
      expect.soft(await seriousFaults(page), `${name}, ${colorScheme}`).toEqual([]);
      // Each change restyles the maps, so the next state starts in this scheme.
      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      expect.soft(await seriousFaults(page, COLOR_RULES), `${name}, ${colorScheme}`).toEqual([]);
    });
  });
}
