import { expect, test } from '../support/journey';
import { button, toast, startWithTrail } from '../support/library';
import { addNote, expectPlaying, shownText } from '../support/video-detail';

const CAM = {
  broadcast: 'live',
  channelId: 'UCcoastCams0000000000001',
  channelTitle: 'Coast Cams',
} as const;

test.use({
  standIn: {
    untidy: false,
    videos: [
      { ...CAM, id: 'nazare', title: 'Nazaré lighthouse', lat: 39.6046, lng: -9.0851 },
      { ...CAM, id: 'guincho', title: 'Guincho beach', lat: 38.7325, lng: -9.4725 },
      { ...CAM, id: 'cascais', title: 'Cascais marina', lat: 38.6916, lng: -9.4183 },
    ],
  },
});

test('following three live cams, one of which restarts', async ({ app, page, youtube }) => {
  const cards = button(page, /^(Nazaré|Guincho|Cascais)/);
  await startWithTrail(app, 'Surf', ['nazare', 'guincho', 'cascais']);
  await addNote(page, 'Guincho beach', 'Check the wind');

  const restarted = youtube.restartStream('guincho');
  await page.clock.setSystemTime(Date.now() + 3600_000);
  await page.reload();
  await expect(cards).toHaveText([/LIVE/, /Stream ended.*0:04:05/, /LIVE/]);

  await cards.nth(1).click();
  await expect(shownText(page, 'This stream has ended')).toBeVisible();
  await expect(cards).toHaveText([/Guincho.*At the same spot/, /Cascais.*6\.5 km away/, /Nazaré/]);
  await button(page, 'Swap in Cascais marina').click();
  await expect(toast(page, 'Already in this Trail')).toBeVisible();
  await button(page, 'Swap in Guincho beach').click();
  await expect(button(toast(page, 'Swapped into your Trail'), 'Undo')).toBeVisible();
  await expectPlaying(app, { videoId: restarted });
  await expect(shownText(page, 'LIVE')).toBeVisible();

  await button(page, 'Back').click();
  await expect(cards).toHaveText([
    /Nazaré.*LIVE/,
    /Guincho.*LIVE.*Check the wind/,
    /Cascais.*LIVE/,
  ]);
  expect(youtube.requestsTo('search')).toEqual([]);
});

test('a cam that vanishes while it plays is searched for only when asked', async ({
  app,
  page,
  youtube,
}) => {
  await app.start('/video/guincho');
  await expect(shownText(page, 'LIVE')).toBeVisible();

  youtube.removeVideo('guincho');
  youtube.failNext('playlistNotFound', 'playlistItems');
  await app.player.end();
  await expect(shownText(page, 'Video unavailable')).toBeVisible();
  await expect(shownText(page, "None of its channel's latest uploads is live.")).toBeVisible();
  await expect(shownText(page, 'LIVE')).toBeHidden();
  expect(youtube.requestsTo('search')).toEqual([]);

  await button(page, 'Search the whole channel').click();
  await button(page, /^Cascais marina/).click();
  await expectPlaying(app, { videoId: 'cascais' });
  expect(youtube.requestsTo('search')).toHaveLength(1);
});
