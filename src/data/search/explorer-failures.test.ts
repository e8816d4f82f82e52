import { pass, shifted, startExploring, viewOf } from '../../../test/support/exploring';
import { LISBON, PORTO, videosAround } from '../../../test/support/towns';

const videos = [...videosAround('lisbon', LISBON, 2), ...videosAround('porto', PORTO, 2)];
const IN_LISBON = ['lisbon0', 'lisbon1'];
const IN_PORTO = ['porto0', 'porto1'];

async function lookAtLisbon() {
  const map = startExploring({ videos });
  await map.pan(viewOf(LISBON));
  return map;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['serverError', 'serverError'],
  ['html', 'badResponse'],
  ['cutOff', 'badResponse'],
  ['network', 'network'],
  ['hang', 'timeout'],
  ['hangInBody', 'timeout'],
  ['searchesSpent', 'searchesSpent'],
  ['badKey', 'badKey'],
])('keeps the pins after %s, and caches no error', async (fault, failure) => {
  const map = await lookAtLisbon();
  map.youtube.failNext(fault);
  await map.pan(viewOf(LISBON, 5), 11_000);
  expect(map.results()).toMatchObject({ failure, loading: false });
  expect([map.listed(), map.pinned()]).toEqual([IN_LISBON, IN_LISBON]);

  await map.press('refresh');
  expect(map.results().failure).toBe(failure);
  await map.press(fault === 'searchesSpent' ? 'searchThisArea' : 'retry');
  expect(map.results().failure).toBeNull();
  expect(map.listed()).toEqual([...IN_LISBON, ...IN_PORTO]);
});

it('says that the key is missing, and sends nothing', async () => {
  const map = startExploring({ videos, appKey: null });
  await map.pan(viewOf(LISBON));
  expect(map.results()).toMatchObject({ failure: 'missingKey', answeredAt: null });
  expect(map.calls()).toEqual([]);
});

it('keeps a search whose details failed, and asks only for them again', async () => {
  const map = startExploring({ videos });
  map.youtube.failNext('serverError', 'videos');
  await map.pan(viewOf(LISBON));
  expect(map.results().failure).toBe('serverError');
  await map.pan(shifted(viewOf(LISBON), 10));
  expect(map.calls()).toEqual(['search', 'videos', 'videos']);
  expect(map.listed()).toEqual(IN_LISBON);
});

it('asks only once for a video that went private after the search', async () => {
  const map = startExploring({ videos });
  const details = map.youtube.holdNext('videos');
  await map.pan(viewOf(LISBON));
  map.youtube.removeVideo('lisbon0');
  details.release();
  await map.pan(shifted(viewOf(LISBON), 10));
  expect(map.calls()).toEqual(['search', 'videos']);
  expect(map.listed()).toEqual(['lisbon1']);
});

it.each(['search', 'videos'])('keeps page 1 when the %s call of page 2 fails', async (call) => {
  const map = startExploring({ videos: videosAround('v', LISBON, 130) });
  await map.pan(viewOf(LISBON));
  map.youtube.failNext('serverError', call);
  await map.press('loadMore');
  expect(map.results()).toMatchObject({ failure: 'serverError', hasMore: true });
  expect(map.listed()).toHaveLength(50);
  await map.press('loadMore');
  expect(map.listed()).toHaveLength(100);
});

it('keeps the old list while an answer is slow', async () => {
  const map = await lookAtLisbon();
  map.youtube.set({ latencyMs: 4000 });
  await map.pan(viewOf(PORTO));
  expect(map.results()).toMatchObject({ loading: true, heldOver: true });
  expect(map.listed()).toEqual(IN_LISBON);
  await pass(8001);
  expect(map.listed()).toEqual(IN_PORTO);
});

it('lets a late answer fill the cache, and nothing else', async () => {
  const map = startExploring({ videos });
  const late = map.youtube.holdNext('search');
  await map.open({ place: LISBON });
  await map.open({ place: PORTO });
  const shown = map.explorer.getSnapshot();
  late.release();
  await pass();
  expect(map.explorer.getSnapshot()).toBe(shown);

  await map.open({ place: LISBON });
  expect(map.listed()).toEqual(IN_LISBON);
  expect(map.calls()).toHaveLength(4);
});

it('shows no error for a request that has been overtaken', async () => {
  const map = startExploring({ videos });
  map.youtube.failNext('hang');
  await map.pan(viewOf(LISBON));
  await map.pan(viewOf(PORTO), 11_000);
  expect(map.results()).toMatchObject({ failure: null, loading: false });
});

it('serves the cache offline, and catches up when the connection returns', async () => {
  const map = await lookAtLisbon();
  map.device.online = false;
  await map.pan(viewOf(PORTO));
  expect(map.results().failure).toBe('offline');
  await map.pan(shifted(viewOf(LISBON), 25, 15));
  expect([map.results().failure, map.pinned()]).toEqual([null, IN_LISBON]);

  await map.pan(viewOf(PORTO));
  for (const online of [true, false, true]) {
    map.device.online = online;
    await map.press('reconnected');
  }
  expect(map.listed()).toEqual(IN_PORTO);
  expect(map.searches()).toHaveLength(2);
});

describe('spent quota', () => {
  it.each([
    ['in winter', '2027-01-08T12:00:00Z', '2027-01-09T08:00:00Z'],
    ['on the day that the clocks go forward', '2027-03-14T08:30:00Z', '2027-03-15T07:00:00Z'],
  ])('pauses pans until midnight Pacific %s, across a relaunch', async (_, spentAt, reset) => {
    jest.setSystemTime(Date.parse(spentAt));
    const before = startExploring({ videos, outOfQuota: true });
    await before.pan(viewOf(LISBON));

    const map = startExploring({ videos, databases: before.databases });
    jest.setSystemTime(Date.parse(reset) - 1000);
    await map.pan(viewOf(PORTO));
    expect([map.results().failure, map.calls()]).toEqual(['searchesSpent', []]);
    await map.pan(viewOf(LISBON));
    expect(map.listed()).toEqual(IN_LISBON);
  });

  it('keeps the pins under a tap that fails, and lifts the pause when one works', async () => {
    const map = await lookAtLisbon();
    map.youtube.failNext('unitsSpent');
    await map.open({ place: PORTO });
    expect([map.listed(), map.pinned()]).toEqual([[], IN_LISBON]);
    await map.open({ place: PORTO });
    await map.pan(viewOf({ lat: 40, lng: 0 }));
    expect([map.results().failure, map.searches().length]).toEqual([null, 4]);
  });

  it('pauses only briefly after a burst', async () => {
    const map = startExploring({ videos });
    map.youtube.failNext('burst');
    await map.pan(viewOf(LISBON));
    await map.pan(viewOf(PORTO), 30_000);
    expect(map.searches()).toHaveLength(1);
    await map.pan(viewOf(LISBON));
    expect(map.listed()).toEqual(IN_LISBON);
  });
});
