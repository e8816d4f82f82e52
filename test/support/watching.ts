import type { VideoSummary } from '@/core/video';
import { createDatabase } from '@/data/database';
import { createLibrary } from '@/data/library/library';
import { USER_MIGRATIONS } from '@/data/library/schema';
import { migrate } from '@/data/migrate';
import { createSearchCache } from '@/data/search/cache';

import { createNodeDatabases } from '../../dev/node/sqlite';
import { clientFor } from '../../dev/youtube/client';
import type { VideoSpec } from '../../dev/youtube/listed-catalogue';
import { createYouTubeStandIn } from '../../dev/youtube/service';

export function videoSummary(videoId: string, changes?: Partial<VideoSummary>): VideoSummary {
  return {
    videoId,
    title: `Video ${videoId}`,
    channelId: 'UCsample',
    channelTitle: 'Sample Channel',
    thumbnailUrl: null,
    viewCount: 1200,
    durationSec: 245,
    publishedAt: '2024-05-01T12:00:00Z',
    categoryId: '19',
    topics: [],
    lat: null,
    lng: null,
    placeLabel: null,
    isLive: false,
    embeddable: true,
    madeForKids: false,
    fetchedAt: '2026-01-01T12:00:00Z',
    ...changes,
  };
}

/** The library and the cache on real SQLite, with the stand-in for YouTube and a clock to move. */
export async function openStores(videos: VideoSpec[]) {
  let time = Date.parse('2026-01-01T12:00:00Z');
  let ids = 0;
  const now = () => time;
  const standIn = createYouTubeStandIn({ videos, now, untidy: false });
  const youtube = clientFor(standIn, { now });
  const databases = createNodeDatabases();
  const db = createDatabase(await databases.openUser());
  await migrate(db, USER_MIGRATIONS);
  const cache = createSearchCache(databases, now);
  const newId = () => `id-${(ids += 1)}`;
  const library = createLibrary({ db, now, newId, youtube, cache });
  return {
    ...library,
    db,
    youtube,
    cache,
    now,
    standIn,
    pass: (ms: number) => (time += ms),
    /** The calls made since it was last asked. */
    takeCalls: () => standIn.requests.splice(0).map(({ resource }) => resource),
  };
}
