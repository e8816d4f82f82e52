import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeDatabases } from '../../../dev/node/sqlite';
import { shifted, startExploring, viewOf } from '../../../test/support/exploring';
import { LISBON, PORTO, videosAround } from '../../../test/support/towns';
import { MAX_CACHED_VIDEOS } from './cached-videos';

const HOUR = 3_600_000;
const videos = [...videosAround('lisbon', LISBON, 50), ...videosAround('porto', PORTO, 40)];

let folder;
const file = () => join(folder, 'cache.db');
const launch = () => startExploring({ videos, databases: createNodeDatabases(folder) });
const run = async ({ databases }, sql) =>
  (await databases.openCache()).withConnection((query) => query(sql));

beforeEach(() => {
  jest.useFakeTimers();
  folder = mkdtempSync(join(tmpdir(), 'search-cache-'));
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(folder, { recursive: true });
});

it('opens no file until it is used', () => {
  launch();
  expect(() => statSync(file())).toThrow('ENOENT');
});

it('answers after a relaunch, for the map and for other screens', async () => {
  await launch().pan(viewOf(LISBON));
  const map = launch();
  expect(await map.cache.videos(['porto0', 'lisbon3'])).toMatchObject([{ videoId: 'lisbon3' }]);
  await map.pan(shifted(viewOf(LISBON), 10));
  expect([map.listed().length, map.calls()]).toEqual([50, []]);
});

it('purges what is 24 hours old or from the future, and keeps the rest', async () => {
  const map = launch();
  const count = async () => (await run(map, 'SELECT videoId FROM CachedVideo')).length;
  await map.pan(viewOf(LISBON));
  jest.setSystemTime(Date.now() + 24 * HOUR);
  await map.pan(viewOf(PORTO));
  await map.cache.purge();
  expect(await run(map, 'SELECT lat FROM ApiCacheEntry')).toEqual([{ lat: PORTO.lat }]);
  expect(await count()).toBe(40);

  jest.setSystemTime(Date.now() - HOUR);
  await map.cache.purge();
  expect([await count(), await map.cache.sizeInBytes()]).toEqual([0, 0]);
});

it('reports the size of its file, and 0 once cleared', async () => {
  const map = launch();
  expect(await map.cache.sizeInBytes()).toBe(0);
  await map.pan(viewOf(LISBON));
  expect(await map.cache.sizeInBytes()).toBe(statSync(file()).size);

  await map.cache.clear();
  expect([await map.cache.sizeInBytes(), await map.cache.videos(['lisbon0'])]).toEqual([0, []]);
  await map.pan(viewOf(LISBON));
  expect(map.calls()).toEqual(['search', 'videos', 'search', 'videos']);
});

it('drops the oldest videos beyond its cap', async () => {
  const map = launch();
  await map.pan(viewOf(LISBON));
  jest.setSystemTime(Date.now() + HOUR);
  map.cache.details.put(
    new Map(Array.from({ length: MAX_CACHED_VIDEOS }, (_, id) => [`v${id}`, null])),
  );
  await map.cache.sizeInBytes();
  const left = await run(
    map,
    "SELECT count(*) AS held, sum(videoId LIKE 'lisbon%') AS old FROM CachedVideo",
  );
  expect(left).toEqual([{ held: MAX_CACHED_VIDEOS, old: 0 }]);
});

it.each([
  ['is no database', () => writeFileSync(file(), 'not a database'.repeat(99))],
  ['has damaged pages', () => writeFileSync(file(), readFileSync(file()).fill(0xff, 4096))],
  ['has a damaged row', (map) => run(map, "UPDATE ApiCacheEntry SET body = '{cut'")],
  ['is from a newer release', (map) => run(map, 'PRAGMA user_version = 99')],
])('starts a new file when the old one %s', async (_, damage) => {
  const before = launch();
  await before.pan(viewOf(LISBON));
  await damage(before);

  const map = launch();
  await map.pan(viewOf(LISBON));
  expect([map.results().failure, map.listed().length, map.searches().length]).toEqual([
    null,
    50,
    1,
  ]);
  expect(await launch().cache.videos(['lisbon0'])).toHaveLength(1);
});

it('shows and reuses results on a full disk, and keeps what it had', async () => {
  const map = launch();
  await map.pan(viewOf(LISBON));
  await run(map, 'PRAGMA max_page_count = 1');
  await run(
    map,
    `CREATE TEMP TRIGGER full BEFORE INSERT ON ApiCacheEntry
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );

  await map.pan(viewOf(PORTO));
  await map.pan(shifted(viewOf(PORTO), 20));
  expect([map.results().failure, map.listed().length, map.calls().length]).toEqual([null, 40, 4]);
  expect(await launch().cache.videos(['lisbon0', 'porto0'])).toMatchObject([
    { videoId: 'lisbon0' },
  ]);
});
