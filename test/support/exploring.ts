import { DEFAULT_FILTERS, type FilterSettings } from '@/core/filters';
import type { LatLng } from '@/core/geo';
import { unproject, type MapView } from '@/core/map/view';
import { createSearchCache } from '@/data/search/cache';
import { createExplorer, SETTLE_MS } from '@/data/search/explorer';
import type { Databases } from '@/ports/sql';

import { createNodeDatabases } from '../../dev/node/sqlite';
import { clientFor } from '../../dev/youtube/client';
import { createYouTubeStandIn, type StandInOptions } from '../../dev/youtube/service';

export const viewOf = (centre: LatLng, zoom = 11): MapView => ({
  lat: centre.lat,
  lng: centre.lng,
  zoom,
  width: 390,
  height: 700,
});

export function shifted(view: MapView, x: number, y = 0): MapView {
  return { ...view, ...unproject(view, { x: view.width / 2 + x, y: view.height / 2 + y }) };
}

/** Lets every promise run, and the clock move on by this much. Needs Jest's fake timers. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

interface Options extends StandInOptions {
  filters?: Partial<FilterSettings>;
  databases?: Databases;
  appKey?: string | null;
}

/** An explorer on real SQLite, with the stand-in for YouTube. */
export function startExploring(options: Options) {
  const { databases = createNodeDatabases(), appKey = 'key', filters, ...standIn } = options;
  const now = () => Date.now();
  const youtube = createYouTubeStandIn({ untidy: false, ...standIn });
  const device = { online: true };
  const client = clientFor(
    { fetch: youtube.fetch, apiKey: appKey },
    { isOnline: () => device.online },
  );
  const cache = createSearchCache(databases, now);
  const explorer = createExplorer(
    { youtube: client, cache, now },
    { ...DEFAULT_FILTERS, ...filters },
  );

  return {
    youtube,
    device,
    cache,
    databases,
    explorer,
    searches: () => youtube.requestsTo('search').map(({ params }) => params),
    calls: () => youtube.requests.map(({ resource }) => resource),
    results: () => explorer.getSnapshot().results,
    listed: () => explorer.getSnapshot().results.videos.map(({ videoId }) => videoId),
    pinned: () => explorer.getSnapshot().pins.map(({ videoId }) => videoId),
    async pan(view: MapView, waitMs = SETTLE_MS) {
      explorer.viewChanged({ view, cause: 'user' });
      await pass(waitMs);
      await pass();
    },
    async open(...args: Parameters<typeof explorer.openPlace>) {
      explorer.openPlace(...args);
      await pass();
    },
    async apply(changes: Partial<FilterSettings>) {
      explorer.setFilters({ ...DEFAULT_FILTERS, ...changes });
      await pass();
    },
    async press(button: 'searchThisArea' | 'loadMore' | 'retry' | 'refresh' | 'reconnected') {
      explorer[button]();
      await pass();
    },
  };
}
