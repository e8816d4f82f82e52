import type { Locator } from '@playwright/test';

import { expect, test, type App } from '../support/journey';
import { button, toast, saveToNewTrail } from '../support/library';
import { addressOpenedBy, expectPlaying } from '../support/video-detail';

const WALK = {
  id: 'walk',
  title: "Ana's walk through Alfama & Graça at sunrise",
  lat: 38.7118,
  lng: -9.1301,
  placeLabel: 'Alfama, Lisbon',
  channelId: 'UCslowStreets00000000001',
  channelTitle: 'Slow Streets',
  viewCount: 1_234_567,
  duration: 'PT42M7S',
  description: [
    'The old town before the crowds. The tram passes at 12:30, by the cathedral.',
    '0:00 Praça do Comércio\n5:10 The cathedral\n21:45 Santa Luzia',
    'The route: https://example.com/route.',
  ].join('\n\n'),
};

test.use({
  standIn: {
    untidy: false,
    videos: [WALK, { id: 'kids', madeForKids: true }, { id: 'concert', embeddable: false }],
  },
});

test('acceptance 10: shows every field, and Watch on YouTube opens the channel', async ({
  app,
  page,
}) => {
  await app.start('/video/walk');
  await expectPlaying(app, { videoId: 'walk', host: 'www.youtube.com', seconds: 0 });
  await expect(page.getByRole('heading', { name: WALK.title })).toBeVisible();
  for (const text of [
    '1.2M views · 1 May 2024 · 0:42:07',
    'Slow Streets',
    'Alfama, Lisbon',
    "Position is the uploader's tag",
    'The old town before the crowds.',
    'From YouTube',
  ]) {
    await expect(page.getByRole('main').getByText(text)).toBeVisible();
  }

  expect(await addressOpenedBy(page, () => button(page, 'Watch on YouTube').click())).toBe(
    `https://www.youtube.com/channel/${WALK.channelId}`,
  );

  await test.step('another screen stops it, and it resumes from the same second', async () => {
    await app.player.playTo(77);
    await expectMoment(app, '0:01:17');
    await button(page, 'Close').click();
    await button(page, 'Channel on map').click();
    await expect(page).toHaveURL(`/channel/${WALK.channelId}`);
    await expect(app.player.frame).toHaveCount(0);
    await button(page, 'Back').click();
    await expectPlaying(app, { seconds: 77 });
  });

  await test.step('Show on map leads to its card, and one tap on that plays it', async () => {
    await button(page, 'Show on map').click();
    await expect(app.player.frame).toHaveCount(0);
    await page.getByRole('button', { name: WALK.title }).first().tap();
    await expectPlaying(app, { videoId: 'walk', seconds: 0 });
  });
});

/** Opens "Save this moment" once the app has heard of that time, since the player's clock is polled. */
async function expectMoment({ page }: App, time: string) {
  await expect(async () => {
    await page.keyboard.press('Escape');
    await button(page, 'Save this moment').click({ timeout: 2000 });
    await expect(page.getByRole('heading', { name: `Save from ${time}` })).toBeVisible({
      timeout: 500,
    });
  }).toPass({ timeout: 20_000 });
}

test('timestamps seek, links open, and a saved moment starts there', async ({ app, page }) => {
  await app.start('/video/walk?t=90');
  await expectPlaying(app, { seconds: 90 });

  await page.getByRole('link', { name: 'The cathedral' }).click();
  await expectPlaying(app, { seconds: 310 });
  await page.getByRole('link', { name: '12:30' }).press('Enter');
  await expectPlaying(app, { seconds: 750 });
  const route = 'https://example.com/route';
  expect(await addressOpenedBy(page, () => page.getByRole('link', { name: route }).click())).toBe(
    route,
  );

  await expectMoment(app, '0:12:30');
  await button(page, 'New').click();
  await page.getByLabel('Trail name').fill('Lisbon');
  await button(page, 'Save').click();
  await expect(toast(page, 'Saved to Lisbon')).toBeVisible();
  expect(app.requests.filter(({ url }) => url.includes('/embed/'))).toHaveLength(1);

  await app.relaunch('/trails');
  await button(page, /^Lisbon \(1\)/).click();
  await button(page, /^Ana's walk/).click();
  await expectPlaying(app, { videoId: 'walk', seconds: 750 });
});

test('a viewed video opens with no call awaited, and offline', async ({ app, page, youtube }) => {
  const description = page.getByText('The old town before the crowds.');
  await app.start('/video/walk');
  await expect(description).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 2 * 24 * 3600_000);
  const refresh = youtube.holdNext('videos');
  await app.relaunch('/video/walk');
  await refresh.arrived;
  await expect(description).toBeVisible({ timeout: 5000 });
  await expectPlaying(app, { host: 'www.youtube.com' });
  refresh.release();

  await app.relaunch('/recent');
  await expect(button(page, /^Ana's walk/)).toBeVisible();
  await app.goOffline();
  await button(page, /^Ana's walk/).click();
  await expect(description).toBeVisible();
  await expect(page.getByText('Playback needs a connection')).toBeVisible();
  await app.goOnline();
  await expectPlaying(app, { videoId: 'walk' });
});

test('Made For Kids is looked up before anything is embedded', async ({ app, page, youtube }) => {
  const lookup = youtube.holdNext('videos');
  await app.start('/video/kids');
  await lookup.arrived;
  await expect(page.getByLabel('Loading the video')).toBeVisible();
  expect(app.requests.filter(({ url }) => url.includes('/embed/'))).toEqual([]);
  lookup.release();
  await expectPlaying(app, { videoId: 'kids', host: 'www.youtube-nocookie.com' });

  await test.step('when the lookup fails, it plays with tracking off', async () => {
    const recover = youtube.failAll('unitsSpent');
    await app.open('/video/walk');
    await expectPlaying(app, { videoId: 'walk', host: 'www.youtube-nocookie.com' });
    await expect(page.getByRole('main').getByText('Video search is busy, try later')).toBeVisible();
    recover();
    await button(page, 'Load details').click();
    await expect(page.getByRole('heading', { name: WALK.title })).toBeVisible();
  });
});

test('player errors offer YouTube or a retry, and only the API offers removal', async ({
  app,
  page,
  youtube,
}) => {
  const [onYouTube, retry, remove] = [
    button(page, 'Play on YouTube'),
    button(page, 'Try again'),
    button(page, 'Remove from Trails'),
  ];
  await app.start('/video/walk?t=30');
  await saveToNewTrail(page, 'Lisbon');

  await app.player.fail(5);
  await retry.click();
  await expectPlaying(app, { seconds: 30 });

  for (const [code, title] of [
    [150, 'Plays only on YouTube'],
    [153, "YouTube won't play it here"],
    [100, "The player can't find it"],
  ] as const) {
    await app.player.fail(code);
    await expect(page.getByText(title)).toBeVisible();
    await expect(onYouTube).toBeVisible();
    await expect(retry.or(remove)).toHaveCount(0);
    await page.getByRole('link', { name: 'The cathedral' }).click();
  }

  await test.step('a video that is really gone can be removed, and put back', async () => {
    youtube.removeVideo('walk');
    await app.player.fail(100);
    await expect(page.getByText('Video unavailable')).toBeVisible();
    await remove.click();
    await expect(remove).toBeHidden();
    await button(page, 'Undo').click();
    await expect(remove).toBeVisible();
  });

  await test.step('one that no Trail holds offers no removal', async () => {
    await app.open('/video/abc123');
    await expect(page.getByText('Video unavailable')).toBeVisible();
    await expect(button(page, 'Go to the Map')).toBeVisible();
    await expect(remove).toBeHidden();
  });

  await test.step('one that cannot be embedded is offered on YouTube', async () => {
    await app.open('/video/concert?t=5');
    expect(await addressOpenedBy(page, () => onYouTube.click())).toBe(
      'https://www.youtube.com/watch?v=concert&t=5s',
    );
    expect(app.requests.filter(({ url }) => url.includes('/embed/concert'))).toEqual([]);
  });

  await test.step('an id that is not valid leads to the Map', async () => {
    await app.open('/video/not%20an%20id');
    await expect(toast(page, 'Link not recognised')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});

/** Waits for it to come to rest, wholly in view, and checks that no part of the player is under anything. */
async function expectPlayerClearOf({ player }: App, overlay: Locator) {
  await overlay.hover({ trial: true });
  await expect(overlay).toBeInViewport({ ratio: 0.99 });
  await expect(player.frame).toBeInViewport({ ratio: 1 });
  const [a, b] = [(await player.frame.boundingBox())!, (await overlay.boundingBox())!];
  expect(Math.min(a.width, a.height)).toBeGreaterThanOrEqual(200);
  expect(Math.max(b.x - (a.x + a.width), b.y - (a.y + a.height))).toBeGreaterThanOrEqual(0);
}

test('no dialog or toast covers the player, in any window', async ({ app, page }) => {
  await app.start('/video/walk?t=40');
  // A dialog's dimmed surround, which has no role, holds its sheet and that sheet's header.
  const scrim = page.getByRole('dialog').getByRole('heading').locator('../../..');

  for (const [width, height] of [
    [390, 844],
    [1280, 800],
    [844, 390],
    [568, 320],
    [320, 568],
  ] as const) {
    await test.step(`${width} x ${height}`, async () => {
      await page.setViewportSize({ width, height });
      await button(page, 'Save to Trail').click();
      await expectPlayerClearOf(app, scrim);
      await button(page, 'New').click();
      await page
        .getByLabel('Trail name')
        .fill(`Five days in and around Lisbon, with a trip to Sintra ${width}`);
      await expectPlayerClearOf(app, scrim);
      await button(page, 'Save').click();
      await expect(scrim).toBeHidden();
      await expectPlayerClearOf(app, toast(page, `Sintra ${width}`));
    });
  }
  expect(app.requests.filter(({ url }) => url.includes('/embed/'))).toHaveLength(1);

  await test.step('a toast that is showing moves into a dialog, and stays clear', async () => {
    await page.setViewportSize({ width: 568, height: 320 });
    await button(page, 'Hide this channel').click();
    await button(page, 'Save to Trail').press('Enter');
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await expectPlayerClearOf(app, toast(page, 'Channel hidden'));
    await button(page, 'Undo').click();
    await button(page, 'Close').click();
  });

  await test.step('with no room beside the keyboard, the player gives way', async () => {
    await button(page, 'Save to Trail').click();
    await button(page, 'New').click();
    await page.getByLabel('Trail name').fill('Porto');
    await page.setViewportSize({ width: 320, height: 315 });
    await expect(app.player.frame).toHaveCount(0);
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await button(page, 'Save').click();
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(toast(page, 'Saved to Porto')).toBeVisible();
    await expectPlaying(app, { seconds: 40 });
  });
});
