import { DEFAULT_FILTERS } from '@/core/filters';
import { viewCircle } from '@/core/map/view';

import { pass, shifted, startExploring, viewOf } from '../../../test/support/exploring';
import { kmFrom, LISBON, PORTO, videosAround } from '../../../test/support/towns';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const TWO_TOWNS = [...videosAround('lisbon', LISBON, 2), ...videosAround('porto', PORTO, 2)];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('a pan', () => {
  it('searches the centre and half the diagonal once the map has rested for 600 ms', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.pan(viewOf(PORTO), 599);
    await map.pan(viewOf(LISBON), 599);
    expect(map.calls()).toEqual([]);

    await pass(2);
    expect(map.calls()).toEqual(['search', 'videos']);
    expect(map.searches()[0].location).toBe('38.72510,-9.14980');
    expect(parseFloat(map.searches()[0].locationRadius)).toBeCloseTo(11.93, 1);
    expect(map.listed()).toEqual(['lisbon0', 'lisbon1']);
    expect(map.explorer.getSnapshot().offersSearch).toBe(false);
  });

  it.each([0, 3000])(
    'spends one search on 20 nudges, with answers taking %d ms',
    async (latencyMs) => {
      const videos = videosAround('v', LISBON, 400, { radiusKm: 20 });
      const map = startExploring({ videos, latencyMs, untidy: true });
      for (let step = 0; step < 20; step++)
        await map.pan(shifted(viewOf(LISBON), 4 * step, 2 * step));
      expect(map.calls()).toEqual(['search', 'videos']);
    },
  );

  it('shows known pins before the settle, and sends nothing for a covered view', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.pan(viewOf(LISBON));
    await map.pan(viewOf(PORTO));
    const listOfPorto = map.results();

    await map.pan(shifted(viewOf(LISBON), 30, -20), 0);
    expect(map.pinned()).toEqual(['lisbon0', 'lisbon1']);
    expect(map.results()).toBe(listOfPorto);

    await pass(601);
    expect(map.listed()).toEqual(['lisbon0', 'lisbon1']);
    expect(map.calls()).toHaveLength(4);
    expect(map.explorer.getSnapshot().offersSearch).toBe(true);
  });

  it('searches again on zooming into a busy town, asking only for details that it lacks', async () => {
    const map = startExploring({ videos: videosAround('v', LISBON, 2000, { radiusKm: 12 }) });
    await map.pan(viewOf(LISBON));
    await map.pan(viewOf(LISBON, 12.5));
    const [first, second] = map.youtube
      .requestsTo('videos')
      .map(({ params }) => params.id.split(','));
    expect(second.length).toBeLessThan(50);
    expect(second.filter((id) => first.includes(id))).toEqual([]);
  });

  it.each([
    ['that has given all it has', videosAround('v', LISBON, 20)],
    ['whose videos share one spot', videosAround('v', LISBON, 200, { radiusKm: 0 })],
  ])('zooms for free into a town %s, but not out to its country', async (_, videos) => {
    const map = startExploring({ videos });
    await map.pan(viewOf(LISBON));
    await map.pan(viewOf(LISBON, 14));
    expect(map.searches()).toHaveLength(1);
    await map.pan(viewOf(LISBON, 8));
    expect(map.searches()).toHaveLength(2);
  });

  it('reuses an answer across the antimeridian', async () => {
    const map = startExploring({ videos: videosAround('v', { lat: -16.8, lng: 180 }, 10) });
    await map.pan(viewOf({ lat: -16.8, lng: 179.995 }));
    await map.pan(viewOf({ lat: -16.8, lng: -179.995 }));
    expect(map.searches()).toHaveLength(1);
    expect(map.listed()).toHaveLength(10);
  });

  it.each([LISBON, { lat: 85, lng: 0 }])(
    'needs only 1000 km of a world view covered',
    async (at) => {
      const map = startExploring({ videos: TWO_TOWNS });
      await map.pan(viewOf(at, 1));
      await map.pan(shifted(viewOf(at, 1), 4));
      expect(map.searches().map((search) => search.locationRadius)).toEqual(['1000km']);
    },
  );

  it('remembers an empty answer', async () => {
    const map = startExploring({ videos: [] });
    await map.pan(viewOf(LISBON));
    await map.pan(shifted(viewOf(LISBON), 20));
    expect(map.calls()).toEqual(['search']);
    expect(map.results()).toMatchObject({ failure: null, answeredAt: expect.any(String) });
  });
});

describe('"Search this area"', () => {
  it('searches a covered view, but not the same one twice', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    const nearby = shifted(viewOf(LISBON), 20);
    await map.pan(viewOf(LISBON));
    await map.pan(nearby);
    await map.press('searchThisArea');
    await map.press('searchThisArea');
    expect(map.searches()).toHaveLength(2);
    expect(map.searches()[1].location).toContain(viewCircle(nearby).lng.toFixed(5));
    expect(map.explorer.getSnapshot().offersSearch).toBe(false);
  });
});

describe('a move made by the app', () => {
  it.each([
    ['app', 2],
    ['locator', 1],
  ])(
    'by the %s keeps the list and cancels the settle. Apply then leaves %d searches made',
    async (cause, searches) => {
      const map = startExploring({ videos: TWO_TOWNS });
      await map.pan(viewOf(LISBON));
      await map.pan(shifted(viewOf(LISBON), 900), 300);
      map.explorer.viewChanged({ view: viewOf(PORTO), cause });
      await pass(5000);
      expect(map.listed()).toEqual(['lisbon0', 'lisbon1']);
      expect(map.explorer.getSnapshot()).toMatchObject({ offersSearch: true, strayed: true });

      await map.apply({ categories: ['food'] });
      expect(map.searches()).toHaveLength(searches);
    },
  );
});

describe('a place', () => {
  it('keeps only what is inside its radius, and videos with no position', async () => {
    const videos = [
      { id: 'inside', ...kmFrom(LISBON, 4.9, 0) },
      { id: 'outside', ...kmFrom(LISBON, 5.3, 0) },
      { id: 'untagged', ...LISBON, geotag: null },
    ];
    const map = startExploring({ videos, untidy: true, filters: { radiusKm: 5 } });
    await map.open({ place: LISBON });
    expect(map.youtube.requestsTo('videos')[0].params.id).toContain('outside');
    expect(map.listed()).toEqual(['inside', 'untagged']);
    expect(map.pinned()).toEqual(['inside']);
  });

  it('pins latitude 0, but no missing, label-only or impossible geotag', async () => {
    const equator = { lat: 0, lng: 32.04 };
    const videos = [
      { id: 'none', ...equator, geotag: null },
      { id: 'label', ...equator, geotag: null, placeLabel: 'Uganda' },
      { id: 'zero', ...equator, title: "Ana's Fish & Rice" },
      { id: 'swapped', ...equator, geotag: { lat: -157.9, lng: 21.3 } },
    ];
    const map = startExploring({ videos });
    await map.pan(viewOf(equator));
    expect(map.listed()).toHaveLength(4);
    expect(map.explorer.getSnapshot().pins).toMatchObject([
      { title: "Ana's Fish & Rice", ...equator },
    ]);
  });

  it('is searched to its extent, up to 1000 km', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.open({ place: { ...LISBON, radiusKm: 300 } });
    await map.open({ place: { ...LISBON, radiusKm: 2500 } });
    expect(map.searches().map((search) => search.locationRadius)).toEqual(['300km', '1000km']);
  });

  it('is searched by name with one search, however many topics are chosen', async () => {
    const videos = [{ id: 'palace', title: 'A day in Sintra', categoryId: '22' }];
    const map = startExploring({ videos, filters: { categories: ['food', 'nature'] } });
    await map.open({ place: LISBON, about: 'Sintra' });
    await map.open({ place: PORTO, about: 'sintra' });
    expect(map.searches()).toEqual([expect.objectContaining({ q: 'sintra' })]);
    expect(map.searches()[0].location).toBeUndefined();
    expect(map.listed()).toEqual(['palace']);
  });

  it('reuses the answer to a tap on almost the same spot', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    for (const north of [0, 0.001, 0.003])
      await map.open({ place: { ...LISBON, lat: LISBON.lat + north } });
    expect([map.searches().length, map.listed()]).toEqual([1, ['lisbon0', 'lisbon1']]);
    await map.open({ place: { ...LISBON, lat: LISBON.lat + 0.02 } });
    expect(map.searches()).toHaveLength(2);
  });

  it("uses a sender's filters until it is panned out of sight", async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.open({
      place: LISBON,
      sharedFilters: { ...DEFAULT_FILTERS, order: 'date', radiusKm: 3 },
    });
    map.explorer.viewChanged({ view: viewOf(LISBON), cause: 'app' });
    await map.pan(shifted(viewOf(LISBON), 100));
    expect(map.results().subject.kind).toBe('place');

    await map.pan(viewOf(PORTO));
    expect(map.listed()).toEqual(['porto0', 'porto1']);
    expect(map.searches()).toMatchObject([
      { order: 'date', locationRadius: '3km' },
      { order: 'relevance' },
    ]);
  });
});

describe('"Load more"', () => {
  it('goes through short, repeating and empty pages, listing each video once', async () => {
    const map = startExploring({ videos: videosAround('v', LISBON, 180), untidy: true });
    await map.pan(viewOf(LISBON));
    expect(map.searches()).toHaveLength(1);
    while (map.results().hasMore) await map.press('loadMore');
    expect(map.listed()).toEqual(Array.from({ length: 180 }, (_, index) => `v${index}`));
  });
});

describe('time', () => {
  it.each([
    ['23 hours on', 23, 1],
    ['24 hours on', 24, 2],
    ['an hour back', -1, 2],
  ])('an answer is reused only while fresh: clock %s', async (_, hours, searches) => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.pan(viewOf(LISBON));
    jest.setSystemTime(Date.now() + hours * HOUR);
    await map.pan(shifted(viewOf(LISBON), 5));
    expect(map.calls()).toHaveLength(2 * searches);
    expect(map.listed()).toHaveLength(2);
  });

  it('shows nothing older than 24 hours, offline too', async () => {
    const map = startExploring({ videos: TWO_TOWNS });
    await map.pan(viewOf(LISBON));
    map.device.online = false;
    await pass(25 * HOUR);
    await map.pan(shifted(viewOf(LISBON), 5));
    expect([map.listed(), map.pinned()]).toEqual([[], []]);
  });

  it('rechecks live streams after 10 minutes, through the details call', async () => {
    const videos = [...TWO_TOWNS, { id: 'cam', ...LISBON, broadcast: 'live' }];
    const map = startExploring({ videos });
    const isLive = () => map.results().videos.find(({ videoId }) => videoId === 'cam').isLive;
    await map.pan(viewOf(LISBON));
    map.youtube.endStream('cam');
    await pass(9 * MINUTE);
    await map.press('refresh');
    expect(isLive()).toBe(true);

    await pass(MINUTE);
    await map.press('refresh');
    expect(isLive()).toBe(false);
    expect(map.youtube.requests.slice(2)).toMatchObject([{ params: { id: 'cam' } }]);
  });
});
