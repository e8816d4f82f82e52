import { pass, shifted, startExploring, viewOf } from '../../../test/support/exploring';
import { LISBON, PORTO } from '../../../test/support/towns';

const SUBJECTS = [
  { id: 'tram', categoryId: '19' },
  { id: 'tasca', categoryId: '22', topics: ['Food'] },
  { id: 'thought', categoryId: '22', title: 'Food for thought' },
  { id: 'derby', categoryId: '17' },
  { id: 'console', categoryId: '20', topics: ['Sports_game'] },
  { id: 'saints', categoryId: '22', title: 'Street festival' },
  { id: 'cam', categoryId: '19', broadcast: 'live', title: 'Harbour cam' },
];
const inLisbon = (videos) => videos.map((video) => ({ ...video, ...LISBON }));

async function lookAtLisbon(videos, options = {}) {
  const map = startExploring({ videos: inLisbon(videos), ...options });
  await map.pan(viewOf(LISBON));
  return map;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('lists only videos whose topic is Food, whatever their titles say', async () => {
  const map = await lookAtLisbon(SUBJECTS);
  await map.apply({ categories: ['food'] });
  expect(map.searches()[1].q).toBe('food');
  expect([map.listed(), map.pinned()]).toEqual([['tasca'], ['tasca']]);
});

it('searches each topic on Apply, so that toggling one back is free', async () => {
  const map = await lookAtLisbon(SUBJECTS);
  await map.apply({ categories: ['food', 'events', 'sports'] });
  expect(map.listed()).toEqual(['tasca', 'saints', 'derby']);
  await map.apply({ categories: ['events'] });
  expect(map.listed()).toEqual(['saints']);
  await map.apply({});
  expect(map.listed()).toHaveLength(SUBJECTS.length);
  expect(map.searches()).toHaveLength(4);
});

it('spends one search without a topic on a pan with several, and narrows it', async () => {
  const map = await lookAtLisbon(SUBJECTS, { filters: { categories: ['food', 'sports'] } });
  expect(map.searches()).toHaveLength(1);
  expect([map.searches()[0].q, map.searches()[0].videoCategoryId]).toEqual([undefined, undefined]);
  expect(map.listed()).toEqual(['tasca', 'derby']);
  expect(map.explorer.getSnapshot().offersSearch).toBe(true);
});

it('spends none on a pan with only Events and Nature, until asked', async () => {
  const map = await lookAtLisbon(SUBJECTS, { filters: { categories: ['events', 'nature'] } });
  expect(map.calls()).toEqual([]);
  await map.press('searchThisArea');
  expect(map.searches()).toHaveLength(2);
  expect(map.listed()).toEqual(['saints']);
});

it('combines a topic, Live and the keyword with AND', async () => {
  const filters = {
    categories: ['travel', 'live'],
    keyword: 'harbour',
    language: 'pt',
    safeSearch: 'strict',
  };
  const map = await lookAtLisbon(SUBJECTS, { filters });
  expect(map.searches()).toMatchObject([
    {
      videoCategoryId: '19',
      eventType: 'live',
      q: 'harbour',
      relevanceLanguage: 'pt',
      safeSearch: 'strict',
    },
  ]);
  expect(map.listed()).toEqual(['cam']);
});

it('takes a keyword as plain words, in any case or spacing', async () => {
  const map = await lookAtLisbon(SUBJECTS, { filters: { keyword: '  Harbour | -CAM ' } });
  await map.apply({ keyword: 'harbour cam' });
  expect(map.searches()).toMatchObject([{ q: 'harbour cam' }]);
});

it('spends no search on a new radius until there is a place to use it', async () => {
  const map = await lookAtLisbon(SUBJECTS);
  await map.pan(shifted(viewOf(LISBON), 20));
  await map.apply({ radiusKm: 5 });
  await map.open({ place: PORTO });
  await map.apply({ radiusKm: 6 });
  expect(map.searches().slice(1)).toMatchObject([
    { locationRadius: '5km' },
    { locationRadius: '6km' },
  ]);
});

describe('when YouTube ignores the order and the dates', () => {
  const DATED = [
    { id: 'old', publishedAt: '2020-06-15T12:00:00Z', viewCount: 900 },
    { id: 'monday', publishedAt: '2027-01-04T12:00:00Z', viewCount: null },
    { id: 'today', publishedAt: '2027-01-08T09:00:00Z', viewCount: 5 },
  ];

  it.each([
    [{ order: 'date' }, ['today', 'monday', 'old']],
    [{ order: 'viewCount' }, ['old', 'today', 'monday']],
    [{ uploaded: 'day' }, ['today']],
    [{ uploaded: 'week', order: 'date' }, ['today', 'monday']],
    [{ uploaded: { from: '2027-01-04', to: '2027-01-05' } }, ['monday']],
    [{ uploaded: { from: null, to: '2021-01-01' } }, ['old']],
  ])('still honours %j', async (filters, expected) => {
    const map = await lookAtLisbon(DATED, { filters, ignoresOrder: true, ignoresDates: true });
    expect(map.listed()).toEqual(expected);
  });

  it('reuses "Past day" as the clock moves, and drops what leaves the window', async () => {
    const map = await lookAtLisbon(DATED, { filters: { uploaded: 'day' } });
    await pass(22 * 3_600_000);
    await map.pan(shifted(viewOf(LISBON), 5));
    expect(map.searches()).toMatchObject([{ publishedAfter: '2027-01-07T12:00:00Z' }]);
    expect(map.listed()).toEqual([]);
  });
});

it('enforces the length on what YouTube returns', async () => {
  const videos = [
    { id: 'clip', duration: 'PT3M59S' },
    { id: 'recut', duration: 'PT3M' },
  ];
  const map = startExploring({ videos: inLisbon(videos), filters: { length: 'short' } });
  const details = map.youtube.holdNext('videos');
  await map.pan(viewOf(LISBON));
  map.youtube.updateVideo('recut', { duration: 'PT4M' });
  details.release();
  await pass();
  expect(map.searches()).toMatchObject([{ videoDuration: 'short' }]);
  expect(map.listed()).toEqual(['clip']);
});

it('hides a channel and shows it again without a call', async () => {
  const map = await lookAtLisbon([{ id: 'flood', channelId: 'UCflood' }, { id: 'other' }]);
  map.explorer.setHiddenChannels(['UCflood']);
  await pass();
  expect([map.listed(), map.pinned()]).toEqual([['other'], ['other']]);
  map.explorer.setHiddenChannels([]);
  await pass();
  expect(map.listed()).toEqual(['flood', 'other']);
  expect(map.calls()).toHaveLength(2);
});
