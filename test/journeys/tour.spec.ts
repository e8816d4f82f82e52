import { linkPath } from '@/core/links/write-link';

import { expect, test } from '../support/journey';
import { button, startWithTrail } from '../support/library';
import { addNote, expectPlaying, shownText } from '../support/video-detail';

const PLAYLIST_ID = 'PLlisbonOnFoot0001';
const REMOVED = Array.from({ length: 49 }, (_, index) => `removed-${index}`);

test.use({
  standIn: {
    videos: [
      {
        id: 'alfama',
        title: 'Alfama at sunrise',
        lat: 38.7118,
        lng: -9.1301,
        placeLabel: 'Lisbon',
      },
      { id: 'fado', title: 'Fado night', lat: 38.7107, lng: -9.1426, embeddable: false },
      { id: 'sintra', title: 'A day in Sintra', lat: 38.7979, lng: -9.3902 },
      { id: 'porto', title: 'Porto by the river', lat: 41.1406, lng: -8.6131 },
    ],
    playlists: [
      {
        id: PLAYLIST_ID,
        title: 'On foot',
        videoIds: ['alfama', ...REMOVED, 'sintra', 'porto', 'alfama'],
      },
    ],
  },
});

test('Play Trail plays its videos in order, skips with a word, and ends', async ({ app, page }) => {
  await startWithTrail(app, 'Portugal', ['alfama', 'fado', 'porto']);
  await addNote(page, 'Alfama at sunrise', 'Go before nine');
  await button(page, 'Play Trail').click();

  await expectPlaying(app, { videoId: 'alfama' });
  await expect(shownText(page, '1 of 3')).toBeVisible();
  await expect(shownText(page, 'Go before nine')).toBeVisible();
  await expect(button(page, /^Porto by the river/)).toBeVisible();
  await expect(button(page, 'Previous')).toBeDisabled();
  await expect(page.getByRole('region', { name: 'Map, 2 stops, at stop 1' })).toBeVisible();

  await app.player.end();
  await expectPlaying(app, { videoId: 'porto' });
  await expect(shownText(page, '3 of 3')).toBeVisible();
  await expect(shownText(page, "Skipped “Fado night”, which can't play here")).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map, 1 stop, at stop 3' })).toBeVisible();

  await button(page, 'Previous').click();
  await expectPlaying(app, { videoId: 'alfama' });
  await button(page, 'Next').click();
  await expectPlaying(app, { videoId: 'porto' });
  await app.player.end();
  await expect(shownText(page, 'End of the tour')).toBeVisible();
  await expect(app.player.frame).toHaveCount(0);

  await button(page, 'Play again').click();
  await expectPlaying(app, { videoId: 'alfama' });

  await test.step('each kind of Back returns to the list', async () => {
    const headerBack = () => button(page, 'Back').click();
    const backAfterReload = async () => {
      await page.reload();
      await expect(shownText(page, '1 of 3')).toBeVisible();
      await headerBack();
    };
    await headerBack();
    await expect(page).not.toHaveURL(/tour/);
    for (const goBack of [() => page.goBack(), backAfterReload]) {
      await button(page, 'Play Trail').click();
      await expect(page).toHaveURL(/\?tour=1$/);
      await goBack();
      await expect(button(page, 'Play Trail')).toBeVisible();
      await expect(page).not.toHaveURL(/tour/);
    }
  });
});

test('a playlist plays on into its next page, past what the player refuses', async ({
  app,
  page,
  youtube,
}) => {
  await app.start(`/playlist/${PLAYLIST_ID}`);
  await button(page, 'Play all').click();
  await expectPlaying(app, { videoId: 'alfama' });
  await expect(shownText(page, '1 of 53')).toBeVisible();
  // Its details are fetched once it is in Recent.
  await expect.poll(() => youtube.requests.map(({ params }) => params.id)).toContain('alfama');

  await button(page, 'Next').click();
  await expectPlaying(app, { videoId: 'sintra' });
  await expect(shownText(page, "Skipped 49 videos that can't play here")).toBeVisible();

  await app.player.fail(150);
  await expectPlaying(app, { videoId: 'porto' });

  await test.step('a fault that would stop every video skips none', async () => {
    await app.player.fail(153);
    await expect(button(page, 'Play on YouTube')).toBeVisible();
    await expect(shownText(page, '52 of 53')).toBeVisible();
  });

  await button(page, /^Alfama at sunrise/).click();
  await expectPlaying(app, { videoId: 'alfama' });
  await expect(shownText(page, '53 of 53')).toBeVisible();

  await app.relaunch('/recent');
  await expect(button(page, /^Alfama at sunrise/)).toBeVisible();
});

test('a shared Trail plays from its saved moments, and keeps its link', async ({ app, page }) => {
  const link = linkPath({
    kind: 'trail',
    trail: {
      name: 'For you',
      items: [
        { kind: 'place', place: { name: 'Hotel', lat: 38.71, lng: -9.14 } },
        { kind: 'video', videoId: 'sintra', startSec: 95 },
      ],
    },
  });
  await app.start(link);
  await button(page, 'Play Trail').click();
  await expect(page).toHaveURL(link.replace('#', '?tour=1#'));
  await expectPlaying(app, { videoId: 'sintra', seconds: 95 });
  await expect(shownText(page, 'Passed the place “Hotel” on the way')).toBeVisible();

  await page.reload();
  await button(page, 'Next').click();
  await button(page, 'Back to the list').click();
  await expect(button(page, 'Play Trail')).toBeVisible();
  await expect(page).toHaveURL(link);
});
