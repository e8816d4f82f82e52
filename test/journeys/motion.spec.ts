import type { Page } from '@playwright/test';

import { expect, test } from '../support/journey';
import { button } from '../support/library';

test.use({ standIn: { videos: [] }, reducedMotion: 'reduce', permissions: ['clipboard-write'] });

/** Notes each height at which something is drawn from now on, frame by frame. */
async function watch(page: Page, selector: string) {
  const tops = await page.evaluateHandle((watched) => {
    const seen = new Set<number>();
    (function note() {
      const element = document.querySelector(watched);
      if (element?.checkVisibility({ opacityProperty: true })) {
        seen.add(element.getBoundingClientRect().top);
      }
      requestAnimationFrame(note);
    })();
    return seen;
  }, selector);
  return () => tops.evaluate(({ size }) => size);
}

test('with reduced motion, the sheet and a toast arrive without sliding', async ({ app, page }) => {
  await app.start();
  await button(page, 'Lisbon').click();

  const sheetPlaces = await watch(page, '[aria-label=Results]');
  await button(page, 'Expand the list').click();
  await expect.poll(sheetPlaces).toBeGreaterThan(1);
  // A trial waits for its target to come to rest.
  await button(page, 'Collapse the list').click({ trial: true });
  expect(await sheetPlaces()).toBe(2);

  const toastPlaces = await watch(page, '[role=alert]');
  await button(page, 'Share place').click();
  await page.getByRole('alert').click({ trial: true });
  await expect.poll(toastPlaces).toBe(1);
});
