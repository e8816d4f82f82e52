import type { Locator } from '@playwright/test';
import { spawn } from 'node:child_process';

import { expect, test as journey } from '../support/journey';
import { mapOf } from '../support/map';

const test = journey.extend<{ devUrl: string }>({
  async devUrl({ baseURL }, provide) {
    const port = Number(new URL(baseURL!).port) + 1;
    const url = `http://localhost:${port}`;
    // The second half of `npm run dev`. Its first, `generate`, has run for the release build.
    const server = spawn('npm', ['start', '--workspace', 'dev', '--', '--port', String(port)], {
      // Unless it is headless, Expo tries to download React Native DevTools.
      env: { ...process.env, BROWSER: 'none', CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
      // In a process group of its own, so that Metro's workers end with it.
      detached: true,
    });
    try {
      await expect(() => fetch(url)).toPass({ timeout: 120_000 });
      await provide(url);
    } finally {
      if (server.exitCode === null) process.kill(-server.pid!);
    }
  },
});

/** Neither covers the other, and no more than a border lies between them. */
async function expectDirectlyAbove(upper: Locator, lower: Locator) {
  await expect(async () => {
    const [above, below] = [(await upper.boundingBox())!, (await lower.boundingBox())!];
    expect([0, 1]).toContain(Math.round(below.y - above.y - above.height));
  }).toPass({ timeout: 15_000 });
}

// Metro bundles the whole app from nothing on the first request.
test.setTimeout(480_000);

test('the dev entry comes up marked, and needs nothing but localhost', async ({ app, devUrl }) => {
  const { page } = app;
  const strip = page.getByRole('button', { name: /^Sample data/ });

  await app.open(devUrl);
  await expect(strip).toBeVisible();
  await app.agree();
  await page.getByRole('button', { name: 'Lisbon', exact: true }).click();
  const results = page.getByRole('region', { name: 'Results' });
  const card = results.getByRole('button', { name: /Lisbon.* views, \d/ }).first();
  await card.click();
  const player = page.getByRole('group', { name: 'Sample player' });
  await expect(player.getByRole('timer')).toHaveText(/^0:00:(?!00)/);
  await player.getByRole('button', { name: 'Skip to the end' }).click();
  await expect(player.getByRole('timer')).toHaveText(/^(.+) \/ \1$/);
  await page.goBack();

  const ad = page.getByRole('complementary', { name: 'Sample ad' });
  await expect(card).toBeVisible();
  await expect(ad).toBeHidden();
  const [map, tabs] = [mapOf(page), page.getByRole('tablist')];
  await expectDirectlyAbove(map, tabs);
  await strip.click();
  await page.getByRole('checkbox', { name: /^Ad banner/ }).click();
  await page.getByRole('checkbox', { name: /^Out of quota/ }).click();
  await strip.click();
  await expectDirectlyAbove(map, ad);
  await expectDirectlyAbove(ad, tabs);
  await card.click();
  await expect(player).toBeVisible();
  await expect(page.getByText('Sample ad')).toBeHidden();
  await page.goBack();
  await page.getByRole('button', { name: 'Search this area' }).click();
  await expect(page.getByText('Video search is busy, try later').first()).toBeVisible();

  await strip.click();
  await page.getByRole('checkbox', { name: /^Offline/ }).click();
  await strip.click();
  await expect(strip).toHaveText('Sample data · Offline · Out of quota · Ad banner');
  await expect(page.getByText(/^(You.re offline|Offline)/).first()).toBeVisible();

  expect(app.requests).toEqual([]);
});
