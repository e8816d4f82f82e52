import { openStores } from '../../../test/support/watching';
import { readMarks } from './marks';
import { readTrailPaths } from './trail-paths';

const video = (videoId: string) => ({ kind: 'video', videoId }) as const;
const videos = (count: number) => Array.from({ length: count }, (_, index) => video(`v${index}`));
const messages = (results: PromiseSettledResult<unknown>[]) =>
  results.map((result) => (result.status === 'rejected' ? result.reason.message : 'saved'));

test('the duplicate rule and the limit hold under double taps', async () => {
  const { trails, trailItems } = await openStores([]);
  const { id } = await trails.create({ name: 'Long', items: videos(499) });
  const taps = ['a', 'a', 'b'].map((videoId) => trailItems.add(id, video(videoId)));
  expect(messages(await Promise.allSettled(taps))).toEqual([
    'saved',
    'Already in this Trail',
    expect.stringContaining('at most 500'),
  ]);
  expect(await trails.list()).toMatchObject([{ itemCount: 500 }]);
});

test('a new Trail whose items are refused is not created', async () => {
  const { trails } = await openStores([]);
  const wordy = { ...video('a'), note: 'x'.repeat(10_001) };
  await expect(trails.create({ name: 'Wordy', items: [wordy] })).rejects.toThrow('10,000');
  await expect(
    trails.createAll([
      { name: 'Long', items: videos(501) },
      { name: 'Fine', items: [] },
    ]),
  ).rejects.toThrow('at most 500');
  expect(await trails.list()).toEqual([]);
});

test('Trails keep the order that they are moved to, and their items', async () => {
  const { trails, db } = await openStores([]);
  const [a, , c] = await trails.createAll([...'abc'].map((name) => ({ name, items: videos(2) })));
  await trails.move(c.id, 0);
  await trails.move(a.id, 2);
  await db.query('VACUUM');
  await trails.create({ name: 'new', items: [] });
  const listed = (await trails.list()).map(({ name, itemCount }) => `${name} ${itemCount}`);
  expect(listed).toEqual(['new 0', 'c 2', 'b 2', 'a 2']);
});

test('an item moves to a new Trail with its note, or stays where it was', async () => {
  const { trails, trailItems } = await openStores([]);
  const { id } = await trails.create({ name: 'Old', items: [{ ...video('a'), note: 'Go early' }] });
  const [item] = (await trails.get(id))!.items;
  await expect(trailItems.moveToNewTrail(item.id, ' ')).rejects.toThrow('Give the Trail a name.');

  const created = await trailItems.moveToNewTrail(item.id, 'New');
  expect((await trails.get(created.id))!.items).toMatchObject([{ refId: 'a', note: 'Go early' }]);
  expect(await trails.list()).toMatchObject([
    { name: 'New', itemCount: 1 },
    { name: 'Old', itemCount: 0 },
  ]);
});

test('a swap leaves alone a Trail that holds the new stream, and can be undone', async () => {
  const { trails, trailItems } = await openStores([]);
  const cam = { ...video('ended'), startSec: 30, note: 'Dawn' };
  const ids = await trails.createAll([
    { name: 'One', items: [cam, video('a')] },
    { name: 'Both', items: [cam, video('live')] },
  ]);
  const read = () => Promise.all(ids.map(async ({ id }) => (await trails.get(id))!.items));
  const before = await read();

  const replaced = await trailItems.replaceVideo('ended', 'live');
  expect(await read()).toMatchObject([
    [{ refId: 'live', startSec: null, note: 'Dawn' }, { refId: 'a' }],
    before[1],
  ]);
  await trailItems.restoreVideo(replaced);
  expect(await read()).toEqual(before);
});

test('the cover, the line on the map and the marks follow from the items', async () => {
  const { trails, recent, upkeep, db } = await openStores([
    { id: 'bare', hasThumbnails: false },
    { id: 'tram', lat: 0, lng: 32.04 },
  ]);
  const place = { kind: 'place', place: { name: 'Belém', lat: 38.69, lng: -9.21 } } as const;
  await trails.create({ name: 'Lisbon', items: [place, video('bare'), video('tram')] });
  await recent.add(video('tram'));
  await recent.add(video('seen'));
  await upkeep.refresh();

  expect(await trails.list()).toMatchObject([
    { coverVideoId: 'tram', coverUrl: expect.stringContaining('tram') },
  ]);
  expect((await readTrailPaths(db))[0].stops).toEqual([
    { number: 1, lat: 38.69, lng: -9.21 },
    { number: 3, lat: 0, lng: 32.04 },
  ]);
  expect(await readMarks(db, ['bare', 'tram', 'seen', 'other'])).toEqual([
    { videoId: 'bare', saved: true, watched: false },
    { videoId: 'seen', saved: false, watched: true },
    { videoId: 'tram', saved: true, watched: true },
  ]);
});
