import { Resvg } from '@resvg/resvg-js';

import { CATEGORY_TABLE } from '@/core/categories';

import { clientFor } from '../client';
import { idShowing, pictureOf, SCENES } from '../pictures/picture';
import { createYouTubeStandIn } from '../service';
import { thumbnailSvg } from '../thumbnail';
import { SAMPLE_PLAYLISTS } from './playlist-list';

const freshClient = () => clientFor(createYouTubeStandIn({ now: () => Date.UTC(2030, 5, 15) }));
const client = freshClient();

async function around(location: string, km: number, params = {}) {
  const { items } = await client.search({ location, locationRadius: `${km}km`, ...params });
  return (await client.videoSummaries(items)).found;
}

test.each([
  ['Lisbon', '38.72,-9.14'],
  ['Tokyo', '35.68,139.74'],
  ['New York', '40.73,-73.99'],
  ['Nairobi', '-1.28,36.82'],
])('%s has every category, and uploads from the past week', async (_, location) => {
  const requests = Object.values(CATEGORY_TABLE).map(({ request }) => request);
  for (const request of [...requests, { publishedAfter: '2030-06-08T00:00:00Z' }]) {
    expect((await around(location, 10, request)).length).toBeGreaterThan(2);
  }
});

test('a village has something, and the open sea nothing', async () => {
  expect(await around('47.562,13.649', 2)).not.toEqual([]);
  expect(await around('30,-40', 500)).toEqual([]);
});

test('thirty videos share one point in Porto, all on the first page', async () => {
  const videos = await around('41.15,-8.61', 10);
  expect(videos.filter(({ lat, lng }) => lat === 41.1496 && lng === -8.6109)).toHaveLength(30);
});

test.each(['Sintra', 'Portugal', 'Tuscany', 'Eiffel Tower'])('%s is found by name', async (q) => {
  expect((await client.search({ q })).items).not.toEqual([]);
});

test('videos and channels open in another profile, with no earlier search', async () => {
  const videos = await around('48.857,2.352', 5);
  const other = freshClient();
  const { found } = await other.videoSummaries(videos.map(({ videoId }) => videoId));
  expect(found.map(({ title }) => title)).toEqual(videos.map(({ title }) => title));
  const channel = await other.channel(videos[0]!.channelId);
  expect(channel?.title).toBe(videos[0]!.channelTitle);
  expect((await other.playlistItems(channel!.uploadsPlaylistId)).items).toHaveLength(50);
});

test('one playlist has 5,000 videos, and one has five with two private', async () => {
  const { huge, partlyPrivate } = SAMPLE_PLAYLISTS;
  const { found } = await client.playlists([huge.id, partlyPrivate.id]);
  expect(found.map(({ itemCount }) => itemCount)).toEqual([5000, 5]);
  const { items } = await client.playlistItems(partlyPrivate.id);
  expect((await client.videoSummaries(items)).gone).toHaveLength(2);
});

test.each(SCENES)('the %s thumbnail fills its frame', (scene) => {
  const id = idShowing({ scene, light: 'dusk' }, 'abcdefgh');
  expect(pictureOf(id)).toEqual({ scene, light: 'dusk' });
  const options = {
    fitTo: { mode: 'width', value: 320 },
    font: { loadSystemFonts: false },
  } as const;
  const { pixels } = new Resvg(thumbnailSvg(id), options).render();
  expect(pixels.some((value, index) => index % 4 === 3 && value === 0)).toBe(false);
});
