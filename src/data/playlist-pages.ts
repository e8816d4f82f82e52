import type { VideoEntry } from '@/core/entry';

import { readSummaries, type Sources } from './search/summaries';
import type { Page } from './youtube/page';

async function readIds(
  { youtube, cache, now }: Sources,
  playlistId: string,
  pageToken?: string,
): Promise<Page<string>> {
  const key = JSON.stringify(['playlist', playlistId, pageToken]);
  const cached = await cache.answers.get(key);
  if (cached) return { items: cached.videoIds, nextPageToken: cached.nextPageToken };

  const page = await youtube.playlistItems(playlistId, pageToken);
  const { items: videoIds, nextPageToken } = page;
  const createdAt = new Date(now()).toISOString();
  cache.answers.put({
    key,
    scope: 'playlist',
    circle: null,
    videoIds,
    nextPageToken,
    createdAt,
  });
  return page;
}

/** One page of a playlist, through the 24-hour cache. Private and deleted rows come as `gone`. */
export async function readPlaylistPage(
  sources: Sources,
  playlistId: string,
  pageToken?: string,
): Promise<Page<VideoEntry>> {
  const page = await readIds(sources, playlistId, pageToken);
  const videos = await readSummaries(sources, page.items);
  const items = page.items.map((refId): VideoEntry => {
    const video = videos.get(refId) ?? null;
    return { kind: 'video', refId, video, state: video ? 'available' : 'gone' };
  });
  return { ...page, items };
}
