import type { VideoEntry } from '@/core/entry';
import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';

import type { SearchCache } from './search/cache';
import type { HeldVideos } from './search/cached-videos';
import type { YouTubeClient } from './youtube/client';
import type { Page } from './youtube/page';

interface Dependencies {
  youtube: YouTubeClient;
  cache: SearchCache;
  now: Clock;
}

async function readIds(
  { youtube, cache, now }: Dependencies,
  playlistId: string,
  pageToken?: string,
): Promise<Page<string>> {
  const key = JSON.stringify(['playlist', playlistId, pageToken]);
  const cached = await cache.answers.get(key);
  if (cached) return { items: cached.videoIds, nextPageToken: cached.nextPageToken };

  const page = await youtube.playlistItems(playlistId, pageToken);
  const { items: videoIds, nextPageToken } = page;
  const createdAt = new Date(now()).toISOString();
  await cache.answers.put({
    key,
    scope: 'playlist',
    circle: null,
    videoIds,
    nextPageToken,
    createdAt,
  });
  return page;
}

async function readVideos(
  { youtube, cache, now }: Dependencies,
  videoIds: string[],
): Promise<HeldVideos> {
  const held = await cache.details.get(videoIds);
  const due = videoIds.filter((id) => {
    const video = held.get(id);
    return video?.isLive ? !isFresh(video.fetchedAt, LIFETIME_MS.liveStatus, now()) : !held.has(id);
  });
  if (due.length === 0) return held;
  try {
    const { found } = await youtube.videoSummaries(due);
    const fetched: HeldVideos = new Map(due.map((id) => [id, null]));
    for (const video of found) fetched.set(video.videoId, video);
    await cache.details.put(fetched);
    return new Map([...held, ...fetched]);
  } catch (error) {
    // A live badge that can't be rechecked is no reason to withhold the page.
    if (due.every((id) => held.has(id))) return held;
    throw error;
  }
}

/** One page of a playlist, through the 24-hour cache. Private and deleted rows come as `gone`. */
export async function readPlaylistPage(
  dependencies: Dependencies,
  playlistId: string,
  pageToken?: string,
): Promise<Page<VideoEntry>> {
  const page = await readIds(dependencies, playlistId, pageToken);
  const videos = await readVideos(dependencies, page.items);
  const items = page.items.map((refId): VideoEntry => {
    const video = videos.get(refId) ?? null;
    return { kind: 'video', refId, video, state: video ? 'available' : 'gone' };
  });
  return { ...page, items };
}
