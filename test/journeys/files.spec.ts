import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { expect, test } from '../support/journey';
import { button } from '../support/library';

test.use({ standIn: { videos: [{ id: 'tram28ride_', title: 'Riding tram 28' }] } });

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const made = (name: string, text: string) => ({ name, mimeType: '', buffer: Buffer.from(text) });

async function choose(page: Page, file: string | ReturnType<typeof made>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Choose another|Change) file$/).click();
  await (await chooser).setFiles(typeof file === 'string' ? `test/fixtures/${file}` : file);
}

async function download(page: Page, label: string) {
  const downloading = page.waitForEvent('download');
  await page.getByText(label).click();
  const file = await downloading;
  return made(file.suggestedFilename(), readFileSync(await file.path(), 'utf8'));
}

test("another app's file is previewed, saved once, exported and read back", async ({
  app,
  page,
}) => {
  await app.start('/trails');
  await button(page, 'Import').click();
  await expect(page.getByText('up to 20 MB and 10,000 places')).toBeVisible();

  await choose(page, made('Cut.kml', '<kml><Document>'));
  await expect(page.getByRole('alert')).toContainText('damaged or cut short');
  const link = '<NetworkLink><Link><href>https://maps.example/map.kml</href></Link></NetworkLink>';
  await choose(page, made('Linked.kml', `<kml>${link}</kml>`));
  await expect(heading(page, 'No places to save')).toBeVisible();
  await expect(page.getByText('Links are not fetched')).toBeVisible();
  await expect(button(page, /^Save/)).toBeHidden();

  await choose(page, 'files/my-maps.kml');
  await expect(heading(page, '2 places')).toBeVisible();
  await expect(page.getByText('1 row with only an address')).toBeVisible();
  await expect(page.getByText('Guest house')).toBeVisible();
  // Both presses come before the screen can change.
  await button(page, 'Save as a Trail').evaluate((save: HTMLElement) => [
    save.click(),
    save.click(),
  ]);
  await expect(page.getByText('Imported 2 places')).toBeVisible();

  await button(page, 'Trail options').click();
  const exported = await download(page, 'Export places as GPX');
  expect(exported.name).toBe('Weekend in Porto.gpx');
  await expect(page.getByText('Exported 2 places')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Import').click();
  await choose(page, exported);
  await expect(page.getByText('Go early & book')).toBeVisible();

  const waypoints = Array.from(
    { length: 620 },
    (_, n) => `<wpt lat="${40 + (n % 31) / 9}" lon="${n / 99}"/>`,
  );
  await choose(page, made('Huts.GPX', `<gpx>${waypoints.join('')}</gpx>`));
  await button(page, 'Save as 2 Trails').click();
  await expect(page.getByText(/\(\d+\)$/)).toHaveText([
    'Huts 1 (500)',
    'Huts 2 (120)',
    'Weekend in Porto (2)',
  ]);
  expect(JSON.stringify(app.requests)).not.toContain('maps.example');
});

test('a backup restores in a fresh profile, and a second time changes nothing', async ({
  app,
  page,
  newProfile,
}) => {
  await app.start('/import');
  await choose(page, 'version-1/trail.json');
  await expect(heading(page, '2 places, 2 videos and 1 playlist')).toBeVisible();
  await button(page, 'Save as a Trail').click();
  await button(page, 'Trail options').click();
  await download(page, 'Export places as KML');
  await expect(page.getByText('Left out 2 videos and 1 playlist')).toBeVisible();
  await app.open('/settings');
  const backup = await download(page, 'Back up everything');
  expect(String(backup.buffer)).not.toContain('Riding tram 28');

  const fresh = await newProfile();
  async function restore() {
    await fresh.page.getByText('Restore from a backup').click();
    await choose(fresh.page, backup);
    await expect(heading(fresh.page, '1 Trail')).toBeVisible();
    await button(fresh.page, 'Restore').click();
  }
  await fresh.start('/settings');
  await restore();
  await expect(fresh.page.getByText('5 items added to Trails')).toBeVisible();
  await button(fresh.page, 'Back').click();
  await restore();
  await expect(heading(fresh.page, 'Nothing new')).toBeVisible();

  await button(fresh.page, 'See your Trails').click();
  await fresh.page.getByText('Lisboa 🇵🇹 (5)').click();
  await expect(button(fresh.page, /^Riding tram 28.*0:01:30.*Sit on the left/)).toBeVisible();
});
