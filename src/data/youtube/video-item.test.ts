import * as v from 'valibot';

import { formatDuration } from '@/core/format';

import { clientFor } from '../../../dev/youtube/client';
import type { VideoSpec } from '../../../dev/youtube/listed-catalogue';
import { createYouTubeStandIn } from '../../../dev/youtube/service';
import { toSummary, VideoItemSchema } from './video-item';

async function detailsOf(spec: Omit<VideoSpec, 'id'>) {
  const client = clientFor(createYouTubeStandIn({ videos: [{ id: 'a', ...spec }] }));
  const { items } = await client.search({});
  return (await client.videoDetails(items)).found[0]!;
}

test('both field masks let through every field that the app shows', async () => {
  const shared = {
    title: 'Tram 28',
    channelId: 'UCwalks',
    channelTitle: 'Walks',
    publishedAt: '2025-03-04T05:06:07Z',
    categoryId: '22',
    topics: ['Food', 'Sports_game'],
    viewCount: 0,
    lat: 38.7,
    lng: -9.1,
    placeLabel: 'Alfama',
    embeddable: false,
    madeForKids: false,
  };
  const client = clientFor(
    createYouTubeStandIn({ videos: [{ id: 'a', ...shared, description: 'Up and down' }] }),
  );
  const summary = {
    ...shared,
    videoId: 'a',
    thumbnailUrl: 'https://i.ytimg.com/vi/a/mqdefault.jpg',
    durationSec: 245,
    isLive: false,
    fetchedAt: expect.any(String),
  };
  expect((await client.videoSummaries(['a'])).found).toEqual([summary]);
  expect((await client.videoDetails(['a'])).found).toEqual([
    { ...summary, description: 'Up and down', streamEnded: false },
  ]);
});

test.each(["Harbour's Fish & Rice", 'Writing &amp; in HTML'])(
  'the title %s reads as its uploader wrote it, though search escapes it',
  async (title) => expect((await detailsOf({ title })).title).toBe(title),
);

test.each([
  ['P1DT7S', '24:00:07'],
  ['P2W1DT3H', '363:00:00'],
  ['PT2H9S', '2:00:09'],
])('the duration %s reads %s', async (duration, text) => {
  expect(formatDuration((await detailsOf({ duration })).durationSec!)).toBe(text);
});

const NOWHERE = { lat: null, lng: null };

test.each<[string, Omit<VideoSpec, 'id'>, object]>([
  ['no geotag', {}, { ...NOWHERE, placeLabel: null }],
  ['a label alone', { placeLabel: 'Entebbe' }, { ...NOWHERE, placeLabel: 'Entebbe' }],
  ['latitude 0', { lat: 0, lng: 32.04 }, { lat: 0, lng: 32.04 }],
  [
    'a latitude out of range',
    { geotag: { lat: -157.9, lng: 21.4 }, placeLabel: 'Oahu' },
    { ...NOWHERE, placeLabel: 'Oahu' },
  ],
  ['no thumbnails', { hasThumbnails: false }, { thumbnailUrl: null }],
  ['a hidden count', { viewCount: null }, { viewCount: null }],
  ['an unreadable duration', { duration: '4:05' }, { durationSec: null }],
  ['a live stream', { broadcast: 'live' }, { isLive: true, durationSec: null, streamEnded: false }],
  ['an ended stream', { broadcast: 'completed' }, { isLive: false, streamEnded: true }],
  [
    'a premiere',
    { broadcast: 'upcoming' },
    { isLive: false, durationSec: null, streamEnded: false },
  ],
])('a video with %s is kept, and nothing is made up', async (_, spec, expected) => {
  expect(await detailsOf(spec)).toMatchObject(expected);
});

test("tracking stays off where YouTube doesn't say whether a video is for children", () => {
  const snippet = { title: 'Bare', channelId: 'UC1', publishedAt: '2015-03-16T09:36:37.000Z' };
  const item = v.parse(VideoItemSchema, { id: 'a', snippet });
  expect(toSummary(item, '')).toMatchObject({ madeForKids: true, embeddable: true, ...NOWHERE });
});
