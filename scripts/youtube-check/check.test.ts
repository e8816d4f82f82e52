import type { VideoSpec } from '../../dev/youtube/listed-catalogue';
import { createYouTubeStandIn, type YouTubeStandIn } from '../../dev/youtube/service';
import { checkYouTube } from './check';

const yesterday = new Date(Date.now() - 86_400_000).toISOString();
const inLisbon = (videos: VideoSpec[]) =>
  createYouTubeStandIn({
    apiKey: 'secret',
    videos: videos.map((video) => ({ lat: 38.72, lng: -9.14, ...video })),
  });

async function run({ fetch }: Pick<YouTubeStandIn, 'fetch'>, apiKey = 'secret') {
  const lines: string[] = [];
  const passed = await checkYouTube({ fetch, apiKey, headers: {} }, (text) => lines.push(text));
  return { passed, report: lines.join('\n') };
}

test('five searches answer every question, and the key is never printed', async () => {
  const youtube = inLisbon([
    { id: 'a', title: 'Travel', publishedAt: yesterday },
    { id: 'b', geotag: null, publishedAt: yesterday },
    { id: 'c', topics: ['Food'] },
    { id: 'd', title: 'Food for thought' },
  ]);
  const { passed, report } = await run(youtube);

  expect(passed).toBe(true);
  expect(youtube.requestsTo('search')).toHaveLength(5);
  expect(report).toContain('Yes. Lisbon gave 4 videos without one, and 1 with q=travel.');
  expect(report).toContain('3 of 4 (75%)');
  expect(report).toContain('Yes. 1 of 2 (50%) from the past 30 days');
  expect(report).toContain('No. YouTube files under Food 1 of 1 (100%) found by topic, and 1 of 2');
  expect(report).toContain('Yes: those for search, videos');
  expect(report).not.toContain('secret');
});

test('it says so when searches need a keyword and new uploads have no coordinates', async () => {
  const youtube = inLisbon([
    { id: 'old', title: 'Travel' },
    { id: 'new', title: 'Travel', geotag: null, publishedAt: yesterday },
  ]);
  youtube.set({ ignoresDates: true });
  const isBare = (url: string) => url.includes('/search') && !url.includes('&q=');
  const { report } = await run({
    fetch: (url) => (isBare(url) ? inLisbon([]) : youtube).fetch(url),
  });
  expect(report).toContain('No. Lisbon gave 0 videos without one, and 2 with q=travel.');
  expect(report).toContain('No. 0 of 1 (0%) from the past 30 days');
});

test('with no results it claims nothing', async () => {
  const { report } = await run(inLisbon([]));
  expect(report.match(/Can't tell/g)).toHaveLength(4);
  expect(report).toContain('The others could not be tried');
});

test('a rejected key stops it after one search', async () => {
  const { passed, report } = await run(inLisbon([]), 'wrong');
  expect(passed).toBe(false);
  expect(report).toMatch(/rejected this app's key[\s\S]*Searches sent: 1$/);
});

test('a refused call is named, and the findings before it are kept', async () => {
  const youtube = inLisbon([{ id: 'a' }]);
  youtube.failNext('invalidRequest', 'channels');
  const { passed, report } = await run(youtube);
  expect(passed).toBe(false);
  expect(report).toMatch(/Lisbon gave 1 video[\s\S]*Stopped at channels\.list/);
});
