import { LIFETIME_MS } from '@/core/freshness';

import { openStores, videoSummary } from '../../../test/support/watching';

async function withViewed() {
  const stores = await openStores([
    { id: 'walk', description: 'A walk' },
    { id: 'cam', broadcast: 'live', channelId: 'UCcams' },
  ]);
  await stores.recent.add({ kind: 'video', videoId: 'walk' });
  await stores.recent.add({ kind: 'video', videoId: 'cam' });
  await stores.videos.refresh(['walk', 'cam']);
  stores.takeCalls();
  return stores;
}

test('a viewed video is known with its description, and costs no call while it is fresh', async () => {
  const { videos, pass, takeCalls } = await withViewed();
  pass(LIFETIME_MS.response - 1);
  expect(await videos.known(['walk'])).toMatchObject([{ description: 'A walk' }]);
  await videos.refresh(['walk']);
  expect(takeCalls()).toEqual([]);
  pass(1);
  await videos.refresh(['walk']);
  expect(takeCalls()).toEqual(['videos']);
});

test('a video from the search cache is known at once, without a description', async () => {
  const { videos, cache } = await openStores([]);
  await cache.details.put(new Map([['pin', videoSummary('pin')]]));
  expect(await videos.known(['pin', 'unheard-of'])).toMatchObject([
    { video: { title: 'Video pin' }, description: null },
    { video: null, state: 'available' },
  ]);
});

test('a copy of a previewed Trail has its titles without another call', async () => {
  const { videos, trails, takeCalls } = await openStores([{ id: 'tram', title: 'Tram 28' }]);
  await videos.summaries(['tram']);
  takeCalls();
  const { id } = await trails.create({ name: 'Copy', items: [{ kind: 'video', videoId: 'tram' }] });
  await videos.keepCached(['tram']);
  expect(await trails.get(id)).toMatchObject({ items: [{ video: { title: 'Tram 28' } }] });
  expect(takeCalls()).toEqual([]);
});

test('a stream is checked again after ten minutes, and is then no longer live', async () => {
  const { videos, standIn, pass } = await withViewed();
  standIn.endStream('cam');
  pass(LIFETIME_MS.liveStatus);
  expect(await videos.refresh(['cam'])).toMatchObject([
    { state: 'ended', wasLive: true, video: { isLive: false } },
  ]);
});

test('a doubt has a fresh video checked again, once', async () => {
  const { videos, now, pass, takeCalls } = await withViewed();
  const doubtedAt = now();
  pass(1);
  await videos.refresh(['walk'], doubtedAt);
  await videos.refresh(['walk'], doubtedAt);
  expect(takeCalls()).toEqual(['videos']);
});

test("a stream that vanishes loses YouTube's data, and keeps the way to its channel", async () => {
  const { videos, standIn, now } = await withViewed();
  standIn.removeVideo('cam');
  await videos.refresh(['cam'], now());
  expect(await videos.known(['cam'])).toMatchObject([
    { state: 'gone', video: null, description: null, wasLive: true, channelId: 'UCcams' },
  ]);
});

test.each(['network', 'serverError', 'html', 'unitsSpent'] as const)(
  'a failed call (%s) never makes a video gone',
  async (fault) => {
    const { videos, standIn, now } = await withViewed();
    standIn.failNext(fault);
    await expect(videos.refresh(['walk'], now())).rejects.toThrow();
    expect(await videos.known(['walk'])).toMatchObject([
      { state: 'available', description: 'A walk' },
    ]);
  },
);

test('fetches 50 at a time, and keeps nothing that no Trail or Recent holds', async () => {
  const ids = Array.from({ length: 51 }, (_, index) => `v${index}`);
  const { videos, db, takeCalls } = await openStores(ids.map((id) => ({ id })));
  expect((await videos.refresh(ids)).map(({ video }) => video?.videoId)).toEqual(ids);
  expect(takeCalls()).toEqual(['videos', 'videos']);
  expect(await db.query('SELECT * FROM VideoSummary')).toEqual([]);
});

test('a video still opens when nothing can be written', async () => {
  const { videos, db, now } = await withViewed();
  await db.query('PRAGMA query_only = ON');
  expect(await videos.refresh(['walk'], now())).toMatchObject([{ description: 'A walk' }]);
});
