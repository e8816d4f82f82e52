import { clientFor } from '../../../dev/youtube/client';
import { createYouTubeStandIn } from '../../../dev/youtube/service';

const HERE = { location: '38.7200,-9.1400', locationRadius: '10km' };
const idsUpTo = (count: number) => Array.from({ length: count }, (_, index) => `v${index}`);
const standInWith = (ids: string[]) =>
  createYouTubeStandIn({ videos: ids.map((id) => ({ id, lat: 38.72, lng: -9.14 })) });
const answering = (body: unknown) => clientFor({ fetch: async () => Response.json(body) });
const snippet = { title: 'Good', channelId: 'UC1', publishedAt: '2024-05-01T12:00:00Z' };

test('paging gets every video through repeats, stray rows, and short and empty pages', async () => {
  const client = clientFor(standInWith(idsUpTo(200)));
  const pages: string[][] = [];
  let pageToken: string | undefined;
  do {
    const page = await client.search({ ...HERE, pageToken });
    pages.push(page.items);
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);

  expect(pages).toContainEqual([]);
  expect([...new Set(pages.flat())]).toEqual(idsUpTo(200));
});

test('an answer with no items at all is an empty page', async () => {
  const page = await answering({ kind: 'youtube#searchListResponse' }).search(HERE);
  expect(page).toEqual({ items: [], nextPageToken: null });
});

test('ids are looked up once each, fifty to a call, and none costs no call', async () => {
  const youtube = standInWith(idsUpTo(120));
  await clientFor(youtube).videoSummaries([]);
  const { found } = await clientFor(youtube).videoSummaries([...idsUpTo(120), 'v0']);
  expect(found).toHaveLength(120);
  expect(youtube.requests.map(({ params }) => params.id?.split(',').length)).toEqual([50, 50, 20]);
});

test('a bad item is dropped without its page, and is not called gone', async () => {
  const client = answering({
    items: [
      { id: 'bad', snippet: { title: 7 } },
      { id: 'good', snippet },
    ],
  });
  expect(await client.videoSummaries(['good', 'bad', 'removed'])).toMatchObject({
    found: [{ videoId: 'good' }],
    gone: ['removed'],
  });
});

test.each([null, { snippet }])(
  'beside the nameless item %j, nothing is called gone',
  async (item) => {
    const client = answering({ items: [item, { id: 'good', snippet }] });
    expect(await client.videoSummaries(['unknown', 'good'])).toMatchObject({
      found: [{ videoId: 'good' }],
      gone: [],
    });
  },
);

test('a 404 means gone for one video, and nothing about several', async () => {
  const youtube = standInWith(['a', 'b']);
  youtube.failAll('notFound');
  expect(await clientFor(youtube).videoDetails(['a'])).toEqual({ found: [], gone: ['a'] });
  await expect(clientFor(youtube).videoDetails(['a', 'b'])).rejects.toMatchObject({
    failure: 'serverError',
  });
});

test('a playlist of five with two private gives five rows, three with their own details', async () => {
  const videoIds = idsUpTo(5);
  const client = clientFor(
    createYouTubeStandIn({
      videos: videoIds.map((id, at) => ({ id, channelTitle: `By ${id}`, isPrivate: at % 2 === 1 })),
      playlists: [{ id: 'PLfive', title: 'Five', channelTitle: 'Curator', videoIds }],
    }),
  );

  expect(await client.playlists(['PLfive', 'PLmissing'])).toMatchObject({
    found: [{ playlistId: 'PLfive', title: 'Five', itemCount: 5 }],
    gone: ['PLmissing'],
  });
  const { items } = await client.playlistItems('PLfive');
  expect(items).toEqual(videoIds);
  const { found, gone } = await client.videoSummaries(items);
  expect(found.map(({ channelTitle }) => channelTitle)).toEqual(['By v0', 'By v2', 'By v4']);
  expect(gone).toEqual(['v1', 'v3']);
});

test('a playlist keeps its order and its repeats across pages', async () => {
  const videoIds = ['v3', ...idsUpTo(60)];
  const client = clientFor(createYouTubeStandIn({ playlists: [{ id: 'PLlong', videoIds }] }));
  const first = await client.playlistItems('PLlong');
  const second = await client.playlistItems('PLlong', first.nextPageToken!);
  expect([...first.items, ...second.items]).toEqual(videoIds);
  expect(second.nextPageToken).toBeNull();
});

test("a channel's uploads cost no search, and a missing channel is null", async () => {
  const youtube = createYouTubeStandIn({
    videos: [{ id: 'a', channelId: 'UCwalks', channelTitle: 'Walks' }, { id: 'b' }],
  });
  const client = clientFor(youtube);
  expect(await client.channel('UCwalks')).toEqual({ title: 'Walks', uploadsPlaylistId: 'UUwalks' });
  expect((await client.playlistItems('UUwalks')).items).toEqual(['a']);
  expect(await client.channel('UCnobody')).toBeNull();
  expect(youtube.requestsTo('search')).toEqual([]);
});
