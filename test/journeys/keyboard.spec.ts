import type { Page } from '@playwright/test';

import { linkPath } from '@/core/links/write-link';

import { expect, test } from '../support/journey';
import { enter, tabTo } from '../support/keyboard';
import { button, expectItems, expectToast } from '../support/library';
import { mapOf } from '../support/map';
import { expectPlaying } from '../support/video-detail';

const [TRAM, FADO] = ['Tram 28', 'A night of fado'];

test.use({
  hasTouch: false,
  reducedMotion: 'reduce',
  permissions: ['clipboard-write'],
  standIn: {
    videos: [
      { id: 'tram', title: TRAM, lat: 38.7139, lng: -9.1334 },
      {
        id: 'fado',
        title: FADO,
        lat: 38.75,
        lng: -9.2,
        categoryId: '10',
        description: '0:00 Tuning\n1:10 First song\n2:00 Encore',
      },
    ],
  },
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function answer(page: Page, text: string) {
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type(text);
}

test('a place is found, filtered, watched, saved and shared by keyboard', async ({ app, page }) => {
  await app.open();
  await enter(page, 'Agree and continue', 'Search places');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.insertText('38.72, -9.15');
  await page.keyboard.press('Enter');

  await enter(page, 'Filters');
  await tabTo(page.getByRole('checkbox', { name: 'Music' }));
  await page.keyboard.press('Space');
  await enter(page, 'Larger radius', 'Choose a language', 'Show fewer', 'Apply');
  await expect(button(page, 'Filters, 2 active')).toBeFocused();

  const card = button(page, /^A night of fado/);
  await enter(page, card);
  await expect(page.getByRole('heading', { name: FADO })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();

  await enter(page, 'Save to Trail');
  await tabTo(button(page, 'New'));
  await tabTo(button(page, 'Close'), 'Tab');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Save to Trail')).toBeFocused();
  await enter(page, 'Save to Trail', 'New');
  await answer(page, 'Lisbon\n');
  await expectToast(page, 'Saved to Lisbon');
  await expect(button(page, 'Save to Trail')).toBeFocused();
  await enter(page, 'Share video');
  await expectToast(page, 'Link copied');
  await enter(page, page.getByRole('link', { name: 'First song' }));
  await expectPlaying(app, { seconds: 70 });
  await enter(page, 'Back');
  await expect(card).toBeFocused();

  await enter(page, 'Collapse the list', 'Close place');
  await tabTo(mapOf(page));
  const search = page.waitForRequest(/\/search\?/);
  for (const key of ['ArrowRight', '-', '-', '-']) await page.keyboard.press(key);
  await search;

  await enter(page, tab(page, 'Recent'));
  // Backwards, past the covered Map.
  await tabTo(button(page, `Clear ${FADO}`), 'Shift+Tab');
  await enter(page, `Clear ${FADO}`, 'Clear all', 'Clear Recent');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('a Trail is arranged, played, backed up and deleted by keyboard', async ({ app, page }) => {
  const items = ['tram', 'fado'].map((videoId) => ({ kind: 'video' as const, videoId }));
  await app.open(linkPath({ kind: 'trail', trail: { name: 'Lisbon', items } }));
  await enter(page, 'Agree and continue', 'Save a copy');

  const options = button(page, `Options for ${TRAM}`);
  await enter(page, options, 'Move down');
  await expectItems(page, [FADO, TRAM]);
  await expect(options).toBeFocused();
  await enter(page, options, 'Add note');
  await answer(page, 'Go early');
  await page.keyboard.press('Escape');
  await enter(page, 'Keep editing', 'Save');
  await expect(page.getByText('Go early')).toBeVisible();
  await expect(options).toBeFocused();
  await enter(page, options, 'Edit note');
  await answer(page, ', on foot');
  await enter(page, 'Save');
  await expect(button(page, /views, 0:04:05, #2, Go early, on foot$/)).toBeVisible();
  await enter(page, options, 'Remove', 'Undo');
  await expectItems(page, [FADO, TRAM]);

  await test.step('Undo has a key, and its toast keeps off a dialog in a low window', async () => {
    const window = page.viewportSize()!;
    await enter(page, options, 'Remove');
    await expectItems(page, [FADO]);
    await button(page, `Options for ${FADO}`).press('Enter');
    await page.setViewportSize({ ...window, height: 320 });
    await expect(async () => {
      const toast = (await page.getByRole('dialog').getByRole('alert').boundingBox())!;
      const close = (await button(page, 'Close').boundingBox())!;
      expect(close.y).toBeGreaterThan(toast.y + toast.height);
    }).toPass({ timeout: 5000 });
    await page.keyboard.press('ControlOrMeta+z');
    await page.keyboard.press('Escape');
    await page.setViewportSize(window);
    await expectItems(page, [FADO, TRAM]);
  });

  await enter(page, 'Play Trail', 'Next');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await enter(page, 'Back');
  await expect(button(page, 'Play Trail')).toBeFocused();

  await enter(page, 'Back', tab(page, 'Settings'));
  const download = page.waitForEvent('download');
  await enter(page, /^Back up everything/);
  await download;

  await enter(page, tab(page, 'Trails'), 'Create');
  await answer(page, '');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Create')).toBeFocused();
  await enter(page, 'Options for Lisbon', 'Delete');
  await enter(page, button(page.getByRole('dialog', { name: 'Delete this Trail?' }), 'Delete'));
  await expect(page.getByText('No Trails yet')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await enter(page, 'Import', 'Choose a file');
  await (await chooser).setFiles(await (await download).path());
  await enter(page, /^Restore/, 'See your Trails');
  await expect(button(page, 'Lisbon (2)')).toBeVisible();
});
