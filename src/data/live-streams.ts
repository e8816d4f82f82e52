import type { VideoSummary } from '@/core/video';
import { failureOf, YouTubeError } from '@/core/youtube-failure';

import { timestamp } from './library/dependencies';
import { notingPause, readSummaries, type Sources } from './search/summaries';

/** A restarted cam is among a channel's newest uploads. */
const UPLOAD_PAGES = 2;

async function liveAmong(sources: Sources, videoIds: string[]): Promise<VideoSummary[]> {
  const videos = await readSummaries(sources, videoIds);
  return [...videos.values()].flatMap((video) => (video?.isLive ? video : []));
}

async function latestUploads({ youtube }: Sources, channelId: string): Promise<string[]> {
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
export async function liveInUploads(sources: Sources, channelId: string): Promise<VideoSummary[]> {
  const videoIds = await latestUploads(sources, channelId).catch((error: unknown) => {
    // A channel with nothing public has no uploads playlist.
    if (failureOf(error) === 'playlistNotFound') return [];
    throw error;
  });
  return liveAmong(sources, videoIds);
}

async function searchLive(sources: Sources, channelId: string): Promise<string[]> {
  const paused = await sources.cache.pause.get();
  if (paused) throw new YouTubeError(paused.failure);
  const search = sources.youtube.search({ channelId, eventType: 'live' });
  return (await notingPause(sources, search)).items;
}

/** All that a channel has live, however long ago it began. It spends at most one search a day. */
export async function liveBySearch(sources: Sources, channelId: string): Promise<VideoSummary[]> {
  const { cache, now } = sources;
  const key = `live on ${channelId}`;
  let videoIds = (await cache.answers.get(key))?.videoIds;
  if (!videoIds) {
    videoIds = await searchLive(sources, channelId);
    const answer = { key, scope: key, circle: null, videoIds, nextPageToken: null };
    cache.answers.put({ ...answer, createdAt: timestamp(now) });
  }
  return liveAmong(sources, videoIds);
}
