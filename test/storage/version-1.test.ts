// What the first release wrote, which every later one must open. Never regenerate these fixtures.
import { DEFAULT_FILTERS } from '@/core/filters';
import { toItemDraft } from '@/core/trail';

import { createNodeDatabases } from '../../dev/node/sqlite';
import { fixture, readContent } from '../support/files';
import { openDevice } from './device';

const PORTUGAL = { kind: 'place', place: { name: 'Portugal', lat: 39.6, lng: -8, radiusKm: 300 } };
const LISBON = {
  name: 'Lisboa 🇵🇹',
  items: [
    {
      kind: 'video',
      videoId: 'tram28ride_',
      startSec: 90,
      note: "Sit on the left.\nIt's the view.",
    },
    { kind: 'place', place: { name: 'Sé', lat: 38.7099, lng: -9.1326 }, note: '大聖堂' },
    { kind: 'playlist', playlistId: 'PLwalks' },
    PORTUGAL,
    { kind: 'video', videoId: 'harbour-cam' },
  ],
};

async function expectEverything(device) {
  expect(await device.drafts()).toEqual([{ name: 'Some day', items: [] }, LISBON]);
  expect((await device.recent.list()).map(toItemDraft)).toEqual([
    PORTUGAL,
    { kind: 'video', videoId: 'tram28ride_' },
  ]);
  expect(await device.hiddenChannels.list()).toMatchObject([{ channelId: 'UChidden' }]);
  expect(await device.videos.known(['harbour-cam'])).toMatchObject([
    { wasLive: true, channelId: 'UCharbour' },
  ]);
  expect(await device.settings.get()).toMatchObject({
    filters: { ...DEFAULT_FILTERS, categories: ['food'], radiusKm: 5 },
    showTrailsOnMap: true,
  });
}

test('a version 1 Trail file opens whole', async () => {
  const content = await readContent(fixture('version-1/trail.json'));
  expect(content).toEqual({ kind: 'trails', trails: [LISBON], skipped: [] });
});

test('a version 1 backup restores whole', async () => {
  const device = await openDevice();
  await device.restore(fixture('version-1/backup.json'));
  await expectEverything(device);
});

test('a version 1 database opens whole', async () => {
  const databases = createNodeDatabases();
  const file = await databases.openUser();
  for (const statement of fixture('version-1/user.sql').split(';\n').filter(Boolean)) {
    await file.withConnection((query) => query(statement));
  }
  const device = await openDevice(databases);
  await expectEverything(device);
  expect(await device.settings.get()).toMatchObject({ agreed: true, adConsent: 'denied' });
  expect(await device.videos.known(['harbour-cam'])).toMatchObject([
    { video: { title: 'Harbour cam' } },
  ]);
  expect(await device.playlists.known(['PLwalks'])).toMatchObject([
    { playlist: { title: 'Walks' } },
  ]);
});
