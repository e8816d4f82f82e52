import fc from 'fast-check';

import { DEFAULT_FILTERS } from '@/core/filters';
import { summaryRow, writeVideoRows } from '@/data/library/video-rows';

import { createNodeDatabases, openNodeSqlFile } from '../../dev/node/sqlite';
import { openDevice } from './device';

const video = (videoId, rest = {}) => ({ kind: 'video', videoId, ...rest });
const videos = (prefix, count, rest) =>
  Array.from({ length: count }, (_, index) => video(`${prefix}${index}`, rest));
const belem = { kind: 'place', place: { name: 'Belém', lat: 38.6916, lng: -9.216, radiusKm: 3 } };
const LISBON = {
  name: 'Lisbon',
  items: [
    video('tram', { note: 'Sit left', startSec: 90 }),
    belem,
    { kind: 'playlist', playlistId: 'PL1' },
  ],
};

/** A device with one Trail, and a backup made before anything else happens. */
async function backedUp(draft = LISBON) {
  const device = await openDevice();
  const { id } = await device.trails.create(draft);
  const { items } = await device.trails.get(id);
  return { device, id, items, backup: await device.backUp() };
}

function learnOfCam(device, videoId) {
  const cam = { videoId, title: 'Harbour cam', channelId: 'UCcam', lat: 12.3456, isLive: true };
  const row = summaryRow({ ...cam, fetchedAt: new Date(device.now()).toISOString() });
  return device.db.write((query) => writeVideoRows(query, [row]));
}

const recentIds = async (device) => (await device.recent.list()).map(({ refId }) => refId);

test("a new phone gets everything of the user's, and nothing of YouTube's but ids", async () => {
  const { device: old } = await backedUp();
  const filters = { ...DEFAULT_FILTERS, radiusKm: 5 };
  await old.trails.create({ name: 'Empty', items: [] });
  await old.recent.add(video('seen'));
  await old.recent.add(belem);
  await old.hiddenChannels.hide({ channelId: 'UCloud', title: 'Loud channel' });
  await old.settings.update({ agreed: true, adConsent: 'granted', filters, showTrailsOnMap: true });
  await learnOfCam(old, 'tram');
  const backup = await old.backUp();
  expect(backup).not.toMatch(/Harbour|12\.3456|Loud|agreed|adConsent/);

  const fresh = await openDevice();
  await fresh.restore(backup);
  expect(await fresh.drafts()).toEqual([{ name: 'Empty', items: [] }, LISBON]);
  expect(await fresh.recent.list()).toEqual(await old.recent.list());
  expect(await fresh.hiddenChannels.list()).toEqual([{ channelId: 'UCloud', title: null }]);
  expect(await fresh.videos.known(['tram'])).toMatchObject([
    { video: null, wasLive: true, channelId: 'UCcam' },
  ]);
  expect(await fresh.settings.get()).toMatchObject({
    agreed: false,
    adConsent: 'unknown',
    filters,
    showTrailsOnMap: true,
  });
});

test('restoring, adding an item and restoring again makes no duplicate and keeps the item', async () => {
  const { backup, id } = await backedUp();
  const device = await openDevice();
  await device.restore(backup);
  await device.trailItems.add(id, video('new'));
  await device.restore(backup);
  expect(await device.drafts()).toEqual([{ ...LISBON, items: [...LISBON.items, video('new')] }]);
});

test('a renamed Trail keeps its new name and order, and gets a removed item back', async () => {
  const { device, id, items, backup } = await backedUp();
  await device.trails.rename(id, 'Portugal');
  await device.trailItems.move(items[2].id, 0);
  await device.trailItems.remove(items[0].id);
  const { trails } = await device.restore(backup);
  expect(trails).toMatchObject([{ name: 'Portugal', nameInBackup: 'Lisbon', itemsAdded: 1 }]);
  expect(await device.drafts()).toEqual([{ name: 'Portugal', items: LISBON.items.toReversed() }]);
});

test('notes and start times that differ are both kept', async () => {
  const { device, items, backup } = await backedUp();
  await device.trailItems.setNote(items[0].id, 'Go early');
  await device.trailItems.setStart(items[0].id, 5);
  await device.restore(backup);
  expect((await device.drafts())[0].items[0]).toEqual(
    video('tram', {
      startSec: 5,
      note: 'Go early\n\nSit left\n\nStart time in the backup: 0:01:30',
    }),
  );
});

test('a cam that was swapped for its successor is kept beside it', async () => {
  const { device, backup } = await backedUp({
    name: 'Cams',
    items: [video('ended', { note: 'Dawn' })],
  });
  await device.trailItems.replaceVideo('ended', 'live');
  await device.restore(backup);
  expect((await device.drafts())[0].items).toEqual([
    video('live', { note: 'Dawn' }),
    video('ended', { note: 'Dawn' }),
  ]);
});

test('what would pass 500 items goes to a numbered Trail, once', async () => {
  const { device, id, items, backup } = await backedUp({ name: 'Full', items: videos('v', 500) });
  await device.trailItems.remove(items[7].id);
  await device.trailItems.add(id, video('new'));
  expect((await device.restore(backup)).trails).toMatchObject([{ continuedIn: ['Full 2'] }]);
  expect((await device.restore(backup)).trails).toMatchObject([{ itemsAdded: 0, continuedIn: [] }]);
  const [second, first] = await device.drafts();
  expect(second).toEqual({ name: 'Full 2', items: [video('v7')] });
  expect(first.items).toHaveLength(500);
});

test('two notes too long to join are kept whole, in two Trails', async () => {
  const [theirs, ours] = ['a', 'b'].map((letter) => video('v', { note: letter.repeat(6000) }));
  const { device, items, backup } = await backedUp({ name: 'Long', items: [theirs] });
  await device.trailItems.setNote(items[0].id, ours.note);
  await device.restore(backup);
  expect(await device.drafts()).toEqual([
    { name: 'Long 2', items: [theirs] },
    { name: 'Long', items: [ours] },
  ]);
});

test("Recent merges by time into the room that is left, and the device's settings stand", async () => {
  const [old, device] = [await openDevice(), await openDevice()];
  await old.recent.add(video('oldest'));
  for (const seen of videos('own', 198)) await device.recent.add(seen);
  await old.recent.add(video('between'));
  await device.recent.add(video('latest'));
  await old.settings.update({ filters: { ...DEFAULT_FILTERS, radiusKm: 5 } });
  await device.settings.update({ filters: { ...DEFAULT_FILTERS, radiusKm: 50 } });
  const [latest, ...earlier] = await recentIds(device);

  expect((await device.restore(await old.backUp())).recent).toEqual({ added: 1, leftOut: 1 });
  expect(await recentIds(device)).toEqual([latest, 'between', ...earlier]);
  expect((await device.settings.get()).filters.radiusKm).toBe(50);
});

test('whatever two devices did to a Trail, a restore loses nothing and twice is as once', async () => {
  const note = fc.constantFrom('', 'x', 'y', 'x\n\ny', 'z\n\n\n x', 'l'.repeat(9999));
  const ids = fc.constantFrom('v0', 'v1', 'a', 'b', 'c');
  const edits = fc.array(
    fc.record({ videoId: ids, note, startSec: fc.nat(2), keep: fc.boolean() }),
  );
  const { backup: shared, id } = await backedUp({ name: 'Shared', items: videos('v', 499) });

  async function deviceAfter(changes) {
    const device = await openDevice();
    await device.restore(shared);
    for (const { videoId, keep, ...rest } of changes) {
      await device.recent.add(video(videoId));
      await device.trailItems.removeVideo(videoId);
      const [{ itemCount }] = await device.trails.list();
      if (keep && itemCount < 500) await device.trailItems.add(id, video(videoId, rest));
    }
    return device;
  }
  const factsOf = async (device) =>
    (await device.drafts())
      .flatMap(({ items }) => items)
      .flatMap(({ videoId, note = '', startSec }) =>
        ['saved', ...note.split(/\n+ ?/), startSec && `Start time in the backup: 0:00:0${startSec}`]
          .filter(Boolean)
          .map((fact) => `${videoId} ${fact}`),
      );

  await fc.assert(
    fc.asyncProperty(edits, edits, async (ours, theirs) => {
      const [here, there] = [await deviceAfter(ours), await deviceAfter(theirs)];
      const facts = new Set([...(await factsOf(here)), ...(await factsOf(there))]);
      const backup = await there.backUp();
      await here.restore(backup);
      expect(new Set(await factsOf(here))).toEqual(facts);
      const once = await here.dump();
      await here.restore(backup);
      await here.restore(await here.backUp());
      expect(await here.dump()).toBe(once);
    }),
    { seed: 5, numRuns: 25 },
  );
}, 60_000);

test('200 full Trails come back whole, in a few statements each', async () => {
  const old = await openDevice();
  const note = 'A note long enough to take the backup past the limit for other files. '
    .repeat(2)
    .trim();
  await old.trails.createAll(
    Array.from({ length: 200 }, (_, n) => ({
      name: `Trail ${n}`,
      items: videos(`t${n}v`, 500, { note }),
    })),
  );
  const backup = await old.backUp();
  expect(backup.length).toBeGreaterThan(20 * 1024 * 1024);

  let statements = 0;
  const file = openNodeSqlFile();
  const counted = (query) => (sql, params) => (statements++, query(sql, params));
  const withConnection = (work) => file.withConnection((query) => work(counted(query)));
  const fresh = await openDevice({
    ...createNodeDatabases(),
    openUser: async () => ({ withConnection }),
  });
  await fresh.restore(backup);
  expect(statements).toBeLessThan(200 * 4);

  const trailsIn = (text) => text.slice(text.indexOf('"trails"'));
  expect(trailsIn(await fresh.backUp()) === trailsIn(backup)).toBe(true);
}, 120_000);
