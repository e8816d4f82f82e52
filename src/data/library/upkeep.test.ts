import { millisecondsInDay as DAY } from 'date-fns/constants';

import { titleOf } from '@/core/entry';
import { toTrailDraft } from '@/core/trail';
import type { TrailDraft } from '@/core/trail-draft';

import { openStores } from '../../../test/support/watching';

const VIDEOS = [
  { id: 'tram', title: 'Tram 28', description: 'The whole ride', lat: 38.7139, lng: -9.1334 },
  { id: 'fado', title: 'A night of fado' },
];

const LISBON: TrailDraft = {
  name: 'Lisbon',
  items: [
    { kind: 'video', videoId: 'fado', note: 'Book ahead' },
    { kind: 'place', place: { name: 'Belém', lat: 38.69, lng: -9.21 }, note: 'Day two' },
    { kind: 'video', videoId: 'tram', startSec: 90 },
  ],
};

async function saveLisbon() {
  const stores = await openStores(VIDEOS);
  const { id } = await stores.trails.create(LISBON);
  await stores.upkeep.refresh();
  const read = async () => (await stores.trails.get(id))!;
  const titles = async () => (await read()).items.map(titleOf);
  const youTubeRows = async () =>
    JSON.stringify(await stores.db.query('SELECT * FROM VideoSummary'));
  return { ...stores, read, titles, youTubeRows };
}

test('a Trail left for 31 days offline keeps every item and note, in order, and fills in again', async () => {
  const { standIn, pass, upkeep, read, titles, youTubeRows } = await saveLisbon();
  standIn.set({ offline: true });

  pass(29 * DAY);
  await upkeep.expire();
  expect(await titles()).toEqual(['A night of fado', 'Belém', 'Tram 28']);

  pass(2 * DAY);
  expect(await titles()).toEqual(['YouTube video', 'Belém', 'YouTube video']);
  await upkeep.expire();
  await expect(upkeep.refresh()).rejects.toThrow("Couldn't reach YouTube");
  expect(await youTubeRows()).not.toMatch(/Tram 28|whole ride|38\.7139|ytimg/);
  expect(toTrailDraft(await read())).toEqual(LISBON);

  standIn.set({ offline: false });
  await upkeep.refresh();
  expect(await titles()).toEqual(['A night of fado', 'Belém', 'Tram 28']);
  expect(toTrailDraft(await read())).toEqual(LISBON);
});

test('a clock that is set back costs no titles, and brings a refresh forward', async () => {
  const { pass, upkeep, titles, takeCalls } = await saveLisbon();
  takeCalls();
  pass(-10 * DAY);
  await upkeep.expire();
  expect(await titles()).toEqual(['A night of fado', 'Belém', 'Tram 28']);
  await upkeep.refresh();
  expect(takeCalls()).toEqual(['videos']);
});

test('saved and viewed videos are refreshed 50 at a time, once a week', async () => {
  const videos = Array.from({ length: 120 }, (_, index) => ({ id: `v${index}` }));
  const { trails, recent, upkeep, standIn, pass, takeCalls } = await openStores(videos);
  const items = videos.map(({ id }) => ({ kind: 'video', videoId: id }) as const);
  await trails.create({ name: 'Long', items: items.slice(1) });
  await recent.add(items[0]);

  await Promise.all([upkeep.refresh(), upkeep.refresh()]);
  expect(standIn.requests.map(({ params }) => params.id!.split(',').length)).toEqual([50, 50, 20]);

  takeCalls();
  pass(6 * DAY);
  await upkeep.refresh();
  expect(takeCalls()).toEqual([]);
  pass(DAY);
  await upkeep.refresh();
  expect(takeCalls()).toHaveLength(3);
});

test('a removed video stays in its Trail as unavailable, and a failing service removes nothing', async () => {
  const { standIn, pass, upkeep, titles } = await saveLisbon();
  standIn.removeVideo('fado');
  pass(8 * DAY);
  standIn.failNext('html');
  await expect(upkeep.refresh()).rejects.toThrow();
  expect(await titles()).toEqual(['A night of fado', 'Belém', 'Tram 28']);

  await upkeep.refresh();
  expect(await titles()).toEqual(['Video unavailable', 'Belém', 'Tram 28']);
});

test("a deleted Trail's videos are forgotten, unless they are in Recent", async () => {
  const { trails, recent, upkeep, read, youTubeRows } = await saveLisbon();
  await recent.add({ kind: 'video', videoId: 'tram' });
  await trails.remove((await read()).id);
  await upkeep.expire();
  expect(await youTubeRows()).toContain('Tram 28');
  expect(await youTubeRows()).not.toContain('fado');
});

test('a hidden channel stays hidden when its name is blanked, and gets the name back', async () => {
  const channelId = 'UCharbourCams00000000001';
  const { hiddenChannels, upkeep, pass } = await openStores([
    { id: 'cam', channelId, channelTitle: 'Harbour Cams' },
  ]);
  await hiddenChannels.hide({ channelId, title: 'Harbour Cams' });
  pass(30 * DAY);
  await upkeep.expire();
  expect(await hiddenChannels.list()).toEqual([{ channelId, title: null }]);
  await upkeep.refresh();
  expect(await hiddenChannels.list()).toEqual([{ channelId, title: 'Harbour Cams' }]);
});
