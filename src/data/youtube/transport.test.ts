import { FAILURE_MESSAGES } from '@/core/youtube-failure';

import { clientFor } from '../../../dev/youtube/client';
import { createYouTubeStandIn, type StandInOptions } from '../../../dev/youtube/service';

const standIn = (options?: StandInOptions) =>
  createYouTubeStandIn({
    videos: [{ id: 'a' }],
    playlists: [
      { id: 'PLopen', videoIds: ['a'] },
      { id: 'PLshut', videoIds: ['a'], isPrivate: true },
    ],
    ...options,
  });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test.each([
  ['searchesSpent', 'searchesSpent'],
  ['burst', 'burst'],
  ['burst403', 'burst'],
  ['unitsSpent', 'unitsSpent'],
  ['badKey', 'badKey'],
  ['badKeyLegacy', 'badKey'],
  ['restrictedKey', 'restrictedKey'],
  ['apiDisabled', 'apiDisabled'],
  ['invalidRequest', 'invalidRequest'],
  ['serverError', 'serverError'],
  ['network', 'network'],
  ['html', 'badResponse'],
  ['cutOff', 'badResponse'],
] as const)('the fault %s is told as %s, in our own words', async (fault, failure) => {
  const youtube = standIn();
  youtube.failNext(fault);
  await expect(clientFor(youtube).search({})).rejects.toMatchObject({
    failure,
    message: FAILURE_MESSAGES[failure],
  });
  expect(youtube.requests).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['PL0123456789abcdef', 'playlistNotFound'],
  ['PLshut', 'playlistPrivate'],
  ['nonsense', 'invalidRequest'],
])('opening the playlist %s fails as %s', async (id, failure) => {
  await expect(clientFor(standIn()).playlistItems(id)).rejects.toMatchObject({ failure });
});

test.each([
  [404, '<h1>Not found</h1>', 'badResponse'],
  [429, '<h1>Slow down</h1>', 'burst'],
  [502, '<h1>Bad gateway</h1>', 'serverError'],
  [200, '{"login":"required"}', 'badResponse'],
  [200, '', 'badResponse'],
])("a proxy's %d with %j is %s, and never a removed video", async (status, body, failure) => {
  const client = clientFor({ fetch: async () => new Response(body, { status }) });
  await expect(client.videoSummaries(['a'])).rejects.toMatchObject({ failure });
});

test('with no key, or no connection, it says which and sends nothing', async () => {
  const youtube = standIn();
  await expect(clientFor({ ...youtube, apiKey: null }).search({})).rejects.toThrow(
    'EXPO_PUBLIC_YOUTUBE_API_KEY',
  );
  await expect(clientFor(youtube, { isOnline: () => false }).search({})).rejects.toMatchObject({
    failure: 'offline',
  });
  expect(youtube.requests).toEqual([]);
});

test("videos and playlists still open when the day's searches are spent", async () => {
  const client = clientFor(standIn({ outOfQuota: true }));
  await expect(client.search({})).rejects.toThrow('Video search is busy, try later');
  expect((await client.videoDetails(['a'])).found).toHaveLength(1);
  expect((await client.playlistItems('PLopen')).items).toEqual(['a']);
});

test.each<Record<string, string>>([
  { 'X-Ios-Bundle-Identifier': 'org.example.app' },
  { 'X-Android-Package': 'org.example.app', 'X-Android-Cert': 'A1B2' },
])('a restricted key works only with the headers %j', async (headers) => {
  const youtube = standIn({ requiredHeaders: headers });
  await expect(clientFor(youtube).search({})).rejects.toMatchObject({ failure: 'restrictedKey' });
  expect((await clientFor({ ...youtube, headers }).search({})).items).toEqual(['a']);
});

test.each(['hang', 'hangInBody'] as const)('%s times out at ten seconds in all', async (fault) => {
  const youtube = standIn({ latencyMs: 6000 });
  youtube.failNext(fault);
  const failed = jest.fn();
  clientFor(youtube).search({}).catch(failed);

  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

test('a late request is aborted, and times out even if fetch takes no notice', async () => {
  const fetch = jest.fn((_url: string, _init: RequestInit) => new Promise<Response>(() => {}));
  const outcome = clientFor({ fetch })
    .search({})
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toMatchObject({ failure: 'timeout' });
  expect(fetch.mock.calls[0]?.[1].signal?.aborted).toBe(true);
});

test('a keyword reaches YouTube as typed, and empty parameters are left out', async () => {
  const youtube = standIn();
  const q = 'fish & chips+50% #1 &key=x 東京';
  await clientFor(youtube).search({ q, order: undefined, pageToken: '' });
  expect(youtube.requests[0]?.params).toMatchObject({ q, key: 'test-key' });
  expect(youtube.requests[0]?.url).not.toMatch(/order=|pageToken=/);
});
