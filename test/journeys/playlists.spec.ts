import { expect, test } from '../support/journey';
import {
  button,
  CLIPBOARD,
  copiedLink,
  expectItems,
  openTab,
  saveToNewTrail,
  submitPrompt,
} from '../support/library';

const [SHORT, LONG] = ['PLshort000001', 'PLlong0000001'];
const videos = Array.from({ length: 60 }, (_, index) => ({
  id: `walk${index}`,
  title: `Walk ${index}`,
  isPrivate: index === 1 || index === 3,
  ...(index < 10 && { channelId: 'UCslowWalks0000000000001', channelTitle: 'Slow Walks' }),
  ...(index !== 4 && { lat: 38.7 + index / 100, lng: -9.1 }),
}));
const ids = videos.map(({ id }) => id);

test.use({
  permissions: CLIPBOARD,
  standIn: {
    videos,
    playlists: [
      { id: SHORT, title: 'Five walks', videoIds: ids.slice(0, 5) },
      { id: LONG, title: 'Every walk', videoIds: [...ids, 'walk0'] },
    ],
  },
});

test('a playlist is added, marks its private rows, and keeps its title in step', async ({
  app,
  page,
  youtube,
}) => {
  const add = (address: string) => submitPrompt(page, 'Playlist address', address, 'Open playlist');
  await app.start('/trails');
  await button(page, 'Add playlist').click();
  await add('five walks');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('playlist');
  await add(` m.youtube.com/watch?v=walk0walk00&list=${SHORT}&index=2 `);

  await expect(page.getByRole('heading', { name: 'Five walks' })).toBeVisible();
  await expect(button(page, /^Walk \d, Slow Walks, 1.2K views, 0:04:05/)).toHaveCount(3);
  await expect(button(page, /^Video unavailable/)).toHaveCount(2);
  await expect(page.getByRole('region', { name: 'Map, 2 videos' })).toBeVisible();
  await saveToNewTrail(page, 'Walks');
  const link = await copiedLink(page, 'Share playlist');

  youtube.renamePlaylist(SHORT, 'Three walks');
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await app.relaunch(link);
  await expect(page.getByRole('heading', { name: 'Three walks' })).toBeVisible();
  await expect(button(page, /^Walk 0/)).toBeVisible();
  // Rows show before they are on disk. The cache's size is read only after its writes.
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(button(page, /^Clear cache [1-9]\d* kB/)).toBeVisible();

  await app.goOffline();
  await app.relaunch('/trails');
  await button(page, 'Walks (1)').click();
  await expectItems(page, ['Three walks']);
  await button(page, /^Three walks, Playlist/).click();
  await expect(button(page, /^Walk 0/)).toBeVisible();
});

test('a long playlist pages, and a page that fails can be tried again', async ({
  app,
  page,
  youtube,
}) => {
  const mend = youtube.failAll('network', ({ params }) => !!params.pageToken);
  await app.start(`/playlist/${LONG}`);
  await expect(page.getByText('First 50 of 61 videos')).toBeVisible();
  await button(page, /^Walk 0/).hover();
  const scrollTo = (text: string) =>
    expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

  await scrollTo("Couldn't reach YouTube");
  mend();
  await button(page, 'Load more').click();
  await scrollTo('Walk 59');
  await expect(page.getByText('61 videos · 57 on the map')).toBeVisible();
});

test('Channel on map places a creator’s uploads, and costs no search', async ({
  app,
  page,
  youtube,
}) => {
  await app.start('/video/walk0');
  await button(page, /^Channel on map/).click();
  await expect(page.getByRole('heading', { name: 'Slow Walks' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map, 7 videos' })).toBeVisible();
  expect(youtube.requestsTo('search')).toEqual([]);
});
