import { LIFETIME_MS } from '@/core/freshness';
import type { VideoSummary } from '@/core/video';

import type { VideoSpec } from '../../dev/youtube/listed-catalogue';
import { openStores } from '../../test/support/watching';
import { liveBySearch, liveInUploads } from './live-streams';

const channelId = 'UCharbourCams00000000001';
const BUSY = 'Video search is busy, try later';
const VIDEOS: VideoSpec[] = [
  { id: 'new-cam', channelId, broadcast: 'live', publishedAt: '2025-12-01T00:00:00Z' },
  ...Array.from({ length: 150 }, (_, index) => ({ id: `clip-${index}`, channelId })),
  { id: 'old-cam', channelId, broadcast: 'live', publishedAt: '2020-01-01T00:00:00Z' },
  { id: 'other-channel', broadcast: 'live' },
];
const ids = (videos: VideoSummary[]) => videos.map(({ videoId }) => videoId).sort();

test('finds streams among the latest uploads in five cheap calls at most, and no search', async () => {
  const stores = await openStores(VIDEOS);
  expect(ids(await liveInUploads(stores, channelId))).toEqual(['new-cam']);
  expect(stores.takeCalls()).toEqual([
    'channels',
    'playlistItems',
    'playlistItems',
    'videos',
    'videos',
  ]);
});

test('a channel that has gone, or has nothing public, has no streams', async () => {
  const stores = await openStores(VIDEOS);
  expect(await liveInUploads(stores, 'UCnoSuchChannel000000001')).toEqual([]);
  stores.standIn.failNext('playlistNotFound', 'playlistItems');
  expect(await liveInUploads(stores, channelId)).toEqual([]);
});

test('a search finds older streams, and is cached while their live status is rechecked', async () => {
  const stores = await openStores(VIDEOS);
  expect(ids(await liveBySearch(stores, channelId))).toEqual(['new-cam', 'old-cam']);
  await liveBySearch(stores, channelId);
  expect(stores.takeCalls()).toEqual(['search', 'videos']);

  stores.standIn.endStream('new-cam');
  stores.pass(LIFETIME_MS.liveStatus);
  expect(ids(await liveBySearch(stores, channelId))).toEqual(['old-cam']);
  expect(stores.takeCalls()).toEqual(['videos']);
});

test('keeps a search whose details failed', async () => {
  const stores = await openStores(VIDEOS);
  stores.standIn.failNext('serverError', 'videos');
  await expect(liveBySearch(stores, channelId)).rejects.toThrow('YouTube is having trouble');
  expect(await liveBySearch(stores, channelId)).toHaveLength(2);
  expect(stores.takeCalls()).toEqual(['search', 'videos', 'videos']);
});

test('spent quota pauses searches until the reset, and leaves the uploads within reach', async () => {
  const stores = await openStores(VIDEOS);
  stores.standIn.failNext('searchesSpent', 'search');
  await expect(liveBySearch(stores, channelId)).rejects.toThrow(BUSY);
  await expect(liveBySearch(stores, channelId)).rejects.toThrow(BUSY);
  expect(stores.takeCalls()).toEqual(['search']);
  expect(await liveInUploads(stores, channelId)).toHaveLength(1);

  stores.pass(LIFETIME_MS.response);
  expect(await liveBySearch(stores, channelId)).toHaveLength(2);
});
