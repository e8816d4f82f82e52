import { isFresh, LIFETIME_MS } from '@/core/freshness';
import { pauseAfter } from '@/core/search/pause';
import type { VideoSummary } from '@/core/video';
import { failureOf, YouTubeError } from '@/core/youtube-failure';

import { timestamp } from './library/dependencies';
import type { Services } from './services';

type Dependencies = Pick<Services, 'youtube' | 'cache' | 'now'>;

/** A restarted cam is among a channel's newest uploads. */
const UPLOAD_PAGES = 2;

async function liveAmong(
  { youtube, cache, now }: Dependencies,
  videoIds: string[],
): Promise<VideoSummary[]> {
  const checked = (await cache.videos(videoIds)).filter(({ fetchedAt }) =>
    isFresh(fetchedAt, LIFETIME_MS.liveStatus, now()),
  );
  const due = videoIds.filter((id) => !checked.some(({ videoId }) => videoId === id));
  const { found } = await youtube.videoSummaries(due);
  await cache.details.put(new Map(found.map((video) => [video.videoId, video])));
  return [...checked, ...found].filter(({ isLive }) => isLive);
}

async function latestUploads({ youtube }: Dependencies, channelId: string): Promise<string[]> {
  const channel = await youtube.channel(channelId);
  if (!channel) return [];
  const videoIds: string[] = [];
  let pageToken: string | undefined;
  for (let count = 0; count < UPLOAD_PAGES; count += 1) {
    const page = await youtube.playlistItems(channel.uploadsPlaylistId, pageToken);
    videoIds.push(...page.items);
    if (!page.nextPageToken) break;
    pageToken = page.nextPageToken;
  }
  return [...new Set(videoIds)];
}

/** What is live among a channel's latest uploads. It spends no search. */
export async function liveInUploads(
  dependencies: Dependencies,
  channelId: string,
): Promise<VideoSummary[]> {
  const videoIds = await latestUploads(dependencies, channelId).catch((error: unknown) => {
    // A channel with nothing public has no uploads playlist.
    if (failureOf(error) === 'playlistNotFound') return [];
    throw error;
  });
  return liveAmong(dependencies, videoIds);
}

async function searchLive(
  { youtube, cache, now }: Dependencies,
  channelId: string,
): Promise<string[]> {
  const paused = await cache.pause.get();
  if (paused) throw new YouTubeError(paused.failure);
  try {
    return (await youtube.search({ channelId, eventType: 'live' })).items;
  } catch (error) {
    const pause = pauseAfter(failureOf(error), now());
    if (pause) await cache.pause.set(pause);
    throw error;
  }
}

/** All that a channel has live, however long ago it began. It spends at most one search a day. */
export async function liveBySearch(
  dependencies: Dependencies,
  channelId: string,
): Promise<VideoSummary[]> {
  const { cache, now } = dependencies;
  const key = `live on ${channelId}`;
  let videoIds = (await cache.answers.get(key))?.videoIds;
  if (!videoIds) {
    videoIds = await searchLive(dependencies, channelId);
    const answer = { key, scope: key, circle: null, videoIds, nextPageToken: null };
    await cache.answers.put({ ...answer, createdAt: timestamp(now) });
  }
  return liveAmong(dependencies, videoIds);
}
