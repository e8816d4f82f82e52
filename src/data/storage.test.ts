import { millisecondsInDay as DAY } from 'date-fns/constants';

import { openStores } from '../../test/support/watching';
import { readPlaylistPage } from './playlist-pages';
import { cacheSizeInBytes, clearCache, deleteAllData, expireThumbnails } from './storage';

async function openUsedStores() {
  const stores = await openStores([{ id: 'tram' }]);
  let thumbnailBytes = 5_000_000;
  const thumbnails = {
    sizeInBytes: async () => thumbnailBytes,
    clear: jest.fn(async () => void (thumbnailBytes = 0)),
  };
  await stores.settings.update({ agreed: true });
  await stores.trails.create({ name: 'Lisbon', items: [{ kind: 'video', videoId: 'tram' }] });
  await stores.recent.add({ kind: 'video', videoId: 'tram' });
  await stores.upkeep.refresh();
  await readPlaylistPage(stores, 'UUsampleChannel000000001');
  return { ...stores, thumbnails };
}

test('clearing the cache removes responses and thumbnails, and leaves Trails and Recent', async () => {
  const stores = await openUsedStores();
  expect(await cacheSizeInBytes(stores)).toBeGreaterThan(5_000_000);
  await clearCache(stores);
  expect(await cacheSizeInBytes(stores)).toBe(0);
  expect(await stores.trails.list()).toMatchObject([{ name: 'Lisbon', coverVideoId: 'tram' }]);
  expect(await stores.recent.list()).toMatchObject([{ video: { title: 'Video tram' } }]);
});

test('deleting all data leaves no row and no free page', async () => {
  const stores = await openUsedStores();
  await deleteAllData(stores);
  const tables = await stores.db.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) expect(await stores.db.query(`SELECT * FROM ${name}`)).toEqual([]);
  expect(await stores.db.query('SELECT * FROM pragma_freelist_count')).toEqual([
    { freelist_count: 0 },
  ]);
  expect(await cacheSizeInBytes(stores)).toBe(0);
});

test('thumbnails are cleared every 30 days', async () => {
  const stores = await openUsedStores();
  const clearsAfter = async (days: number) => {
    stores.pass(days * DAY);
    await expireThumbnails(stores);
    return stores.thumbnails.clear.mock.calls.length;
  };
  expect([await clearsAfter(0), await clearsAfter(29), await clearsAfter(1)]).toEqual([1, 1, 2]);
});
