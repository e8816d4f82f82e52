import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/journey';
import { VARIED_VIDEOS, walk, WALKS } from '../support/screens';

// With nothing fading in, every colour is measured as it will stay.
test.use({ standIn: VARIED_VIDEOS, reducedMotion: 'reduce' });

async function seriousFaults(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  // This mode opens no second page, and leaves out the player's frame, which is YouTube's.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Only colours differ in the dark.
  if (colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [title, steps] of Object.entries(WALKS)) {
  test(`axe finds nothing serious while ${title}`, ({ app, page, youtube }) =>
    walk(steps, { app, youtube }, async (name) => {
      for (const scheme of ['light', 'dark'] as const) {
        expect.soft(await seriousFaults(page, scheme), `${name}, ${scheme}`).toEqual([]);
      }
    }));
}
