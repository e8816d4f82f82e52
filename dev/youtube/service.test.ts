import { clientFor } from './client';
import { createYouTubeStandIn, type YouTubeStandIn } from './service';

async function get(youtube: YouTubeStandIn, path: string) {
  return (await youtube.fetch(`https://www.googleapis.com/youtube/v3/${path}&key=k`)).json();
}

const standIn = () =>
  createYouTubeStandIn({
    videos: [
      { id: 'fish', title: "Harbour's Fish & Rice", lat: 0, lng: 179.99, duration: 'PT30M' },
      { id: 'fair', title: 'Harbour fair', lat: 0, lng: -179.99, viewCount: 9000, language: 'pt' },
      { id: 'cam', lat: 0.1, lng: 180, broadcast: 'live', channelId: 'UCcams', categoryId: '1' },
      { id: 'new', publishedAt: '2026-01-02T00:00:00Z', hiddenBy: 'strict' },
    ],
  });

test.each([
  ['search?part=snippet&type=video&location=1,2', 'invalidLocation'],
  ['search?part=snippet&type=video&location=1,181&locationRadius=1km', 'invalidLocation'],
  ['search?part=snippet&type=video&location=1,2&locationRadius=1001km', 'invalidLocation'],
  ['search?part=snippet&type=video&location=1e-7,2&locationRadius=1km', 'invalidParameter'],
  ['search?part=snippet&location=1,2&locationRadius=1km', 'invalidSearchFilter'],
  ['search?part=snippet&type=video&videoCategoryId=10,17', 'invalidParameter'],
  ['search?part=snippet&publishedAfter=2026-01-01', 'invalidParameter'],
  ['search?part=snippet&maxResults=51', 'invalidParameter'],
  ['search?part=snippet&pageToken=x', 'invalidPageToken'],
  ['search?part=statistics', 'unknownPart'],
  ['videos?part=snippet&id=a&fields=items(id', 'invalidParameter'],
  ['videos?part=snippet&id=a&fields=items/snippet/name', 'invalidParameter'],
  [`videos?part=id&id=${'a,'.repeat(50)}a`, 'invalidFilters'],
])('refuses %s as %s', async (path, reason) => {
  expect((await get(standIn(), path)).error).toMatchObject({ code: 400, errors: [{ reason }] });
});

test.each([
  [{ q: 'rice|fair' }, ['fish', 'fair']],
  [{ q: 'HARBOUR -rice' }, ['fair']],
  [{ location: '0,180', locationRadius: '5km' }, ['fish', 'fair']],
  [{ eventType: 'live' }, ['cam']],
  [{ channelId: 'UCcams' }, ['cam']],
  [{ videoCategoryId: '1' }, ['cam']],
  [{ videoDuration: 'long' }, ['fish']],
  [{ publishedAfter: '2026-01-01T00:00:00Z' }, ['new']],
  [{ safeSearch: 'strict' }, ['fish', 'fair', 'cam']],
  [{ order: 'date' }, ['new', 'fish', 'fair', 'cam']],
  [{ relevanceLanguage: 'pt' }, ['fair', 'fish', 'cam', 'new']],
])('a search for %j finds %j', async (params, ids) => {
  expect((await clientFor(standIn()).search(params)).items).toEqual(ids);
});

test('a search reaches past its radius until it is told to be tidy', async () => {
  const youtube = standIn();
  const search = () => clientFor(youtube).search({ location: '0,180', locationRadius: '10km' });
  expect((await search()).items).toContain('cam');
  youtube.set({ untidy: false });
  expect((await search()).items).not.toContain('cam');
});

test('a field mask keeps only what it names, and search escapes titles', async () => {
  expect(await get(standIn(), 'search?part=snippet&q=rice&fields=items/snippet/title')).toEqual({
    items: [{ snippet: { title: 'Harbour&#39;s Fish &amp; Rice' } }],
  });
});

test('a held call is overtaken, and answered once released', async () => {
  const youtube = standIn();
  const hold = youtube.holdNext('search');
  const held = clientFor(youtube).search({ q: 'rice' });
  await clientFor(youtube).search({ q: 'fair' });
  expect(youtube.requests.map(({ status }) => status)).toEqual([null, 200]);
  hold.release();
  expect((await held).items).toEqual(['fish']);
});

test.each([
  ['by its id', (youtube: YouTubeStandIn) => youtube.restartStream('cam')],
  ['with all others', (youtube: YouTubeStandIn) => youtube.restartAllStreams()],
])("a cam restarted %s ends, and heads its channel's uploads anew", async (_, restart) => {
  const youtube = standIn();
  const client = clientFor(youtube);
  restart(youtube);
  const { items } = await client.playlistItems('UUcams');
  expect((await client.videoDetails(items)).found).toMatchObject([
    { isLive: true, lat: 0.1 },
    { videoId: 'cam', isLive: false, streamEnded: true },
  ]);
  expect((await client.search({ eventType: 'live' })).items).toEqual([items[0]]);
});
