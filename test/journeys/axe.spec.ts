import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/journey';
import { VARIED_VIDEOS, walk, WALKS } from '../support/screens';

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

test.use({ standIn: VARIED_VIDEOS });

async function seriousFaults(page: Page, rules?: string[]) {
  // This mode opens no second page, and leaves out the player's frame, which is YouTube's.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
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
