import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';
import { pauseAfter } from '@/core/search/pause';
import type { VideoSummary } from '@/core/video';
import { failureOf } from '@/core/youtube-failure';
import type { YouTubeClient } from '@/data/youtube/client';

import type { SearchCache } from './cache';
import type { HeldVideos } from './cached-videos';

/** What it takes to call YouTube through the cache. */
export interface Sources {
  youtube: YouTubeClient;
  cache: SearchCache;
  now: Clock;
}

/** Awaits a call. If it finds the quota spent, automatic searches are paused. */
export async function notingPause<T>({ cache, now }: Sources, call: Promise<T>): Promise<T> {
  try {
    return await call;
  } catch (error) {
    const pause = pauseAfter(failureOf(error), now());
    if (pause) await cache.pause.set(pause);
    throw error;
  }
}

export function mayHaveEnded(video: VideoSummary, now: number): boolean {
  return video.isLive && !isFresh(video.fetchedAt, LIFETIME_MS.liveStatus, now);
}

/** Asks YouTube about these, and caches what it says. */
export async function fetchSummaries(
  sources: Sources,
  videoIds: readonly string[],
): Promise<HeldVideos> {
  const fetched: HeldVideos = new Map(videoIds.map((id) => [id, null]));
  if (fetched.size === 0) return fetched;
  const { found } = await notingPause(sources, sources.youtube.videoSummaries(videoIds));
  for (const video of found) fetched.set(video.videoId, video);
  sources.cache.details.put(fetched);
  return fetched;
}

/** From the cache, but for those that it lacks and streams that may have ended. */
export async function readSummaries(
  sources: Sources,
  videoIds: readonly string[],
): Promise<HeldVideos> {
  const held = await sources.cache.details.get(videoIds);
  const due = videoIds.filter((id) => {
    const video = held.get(id);
    return video ? mayHaveEnded(video, sources.now()) : !held.has(id);
  });
  try {
    return new Map([...held, ...(await fetchSummaries(sources, due))]);
  } catch (error) {
    // A live badge that can't be rechecked is no reason to withhold the list.
    if (due.every((id) => held.has(id))) return held;
    throw error;
  }
}
