import * as v from 'valibot';

import { chunk } from '@/core/chunk';
import type { Clock } from '@/core/freshness';
import type { PlaylistRef } from '@/core/playlist';
import type { VideoDetails, VideoSummary } from '@/core/video';
import { failureOf, YouTubeError } from '@/core/youtube-failure';
import { YouTubeIdSchema } from '@/core/youtube-id';
import type { Connectivity } from '@/ports/device';
import type { YouTubeAccess } from '@/ports/youtube';

import { orNull, readPage, ThumbnailSchema, type Page } from './page';
import { createTransport, type Params } from './transport';
import {
  DETAILS_REQUEST,
  SUMMARY_REQUEST,
  toDetails,
  toSummary,
  VideoItemSchema,
} from './video-item';

/** The most ids that one call takes, and the most rows that one page gives. */
export const PAGE_SIZE = 50;

export interface Lookup<T> {
  found: T[];
  /** Ids that YouTube left out: removed or private. One that came back unreadable is in neither list. */
  gone: string[];
}

/** Every method throws a `YouTubeError` when it fails. None of them caches. */
export interface YouTubeClient {
  hasKey: boolean;
  /** Video ids. The one scarce call: a default key has 100 a day for all installs together. */
  search: (params: Params) => Promise<Page<string>>;
  videoSummaries: (videoIds: readonly string[]) => Promise<Lookup<VideoSummary>>;
  videoDetails: (videoIds: readonly string[]) => Promise<Lookup<VideoDetails>>;
  playlists: (playlistIds: readonly string[]) => Promise<Lookup<PlaylistRef>>;
  /** Video ids in the playlist's order, with any repeats. */
  playlistItems: (playlistId: string, pageToken?: string) => Promise<Page<string>>;
  /** Null when there is no such channel. */
  channel: (channelId: string) => Promise<{ title: string; uploadsPlaylistId: string } | null>;
}

const IdentifiedSchema = orNull(v.object({ id: YouTubeIdSchema }));
const SearchRowSchema = v.object({ id: v.object({ videoId: YouTubeIdSchema }) });
const PlaylistRowSchema = v.object({
  snippet: v.object({ resourceId: v.object({ videoId: YouTubeIdSchema }) }),
});
const PlaylistSchema = v.object({
  id: YouTubeIdSchema,
  snippet: v.object({ title: v.string(), thumbnails: ThumbnailSchema }),
  contentDetails: orNull(v.object({ itemCount: v.number() })),
});
const ChannelSchema = v.object({
  snippet: v.object({ title: v.string() }),
  contentDetails: v.object({ relatedPlaylists: v.object({ uploads: YouTubeIdSchema }) }),
});

export function createYouTubeClient(
  access: YouTubeAccess,
  connectivity: Connectivity,
  now: Clock,
): YouTubeClient {
  const get = createTransport(access, connectivity);

  async function lookUp<Item, T>(
    resource: string,
    params: Params,
    ids: readonly string[],
    schema: v.GenericSchema<unknown, Item>,
    convert: (item: Item, fetchedAt: string) => T,
  ): Promise<Lookup<T>> {
    const lookup: Lookup<T> = { found: [], gone: [] };
    for (const batch of chunk([...new Set(ids)], PAGE_SIZE)) {
      const body = await get(resource, { ...params, id: batch.join(',') }).catch((error) => {
        if (failureOf(error) !== 'notFound') throw error;
        // A 404 doesn't say which of several ids it means, and "gone" leads to removal from Trails.
        if (batch.length > 1) throw new YouTubeError('serverError');
        return { items: [] };
      });
      const fetchedAt = new Date(now()).toISOString();
      const answered = new Set(readPage(body, IdentifiedSchema).items.map((item) => item?.id));
      lookup.found.push(...readPage(body, schema).items.map((item) => convert(item, fetchedAt)));
      // An item with no readable id could be any of those that seem to be missing.
      if (!answered.has(undefined)) lookup.gone.push(...batch.filter((id) => !answered.has(id)));
    }
    return lookup;
  }

  return {
    hasKey: access.apiKey !== null,

    async search(params) {
      const body = await get('search', {
        ...params,
        part: 'snippet',
        type: 'video',
        maxResults: String(PAGE_SIZE),
        // Search's titles are HTML-escaped and it has no positions, so only ids are taken.
        fields: 'kind,nextPageToken,items/id/videoId',
      });
      const page = readPage(body, SearchRowSchema);
      return { ...page, items: [...new Set(page.items.map(({ id }) => id.videoId))] };
    },

    videoSummaries: (ids) => lookUp('videos', SUMMARY_REQUEST, ids, VideoItemSchema, toSummary),

    videoDetails: (ids) => lookUp('videos', DETAILS_REQUEST, ids, VideoItemSchema, toDetails),

    playlists(ids) {
      const request = {
        part: 'snippet,contentDetails',
        maxResults: String(PAGE_SIZE),
        fields: 'kind,items(id,snippet(title,thumbnails/medium/url),contentDetails/itemCount)',
      };
      return lookUp('playlists', request, ids, PlaylistSchema, (item, titleFetchedAt) => ({
        playlistId: item.id,
        title: item.snippet.title,
        itemCount: item.contentDetails?.itemCount ?? null,
        thumbnailUrl: item.snippet.thumbnails,
        titleFetchedAt,
      }));
    },

    async playlistItems(playlistId, pageToken) {
      const body = await get('playlistItems', {
        part: 'snippet',
        playlistId,
        pageToken,
        maxResults: String(PAGE_SIZE),
        fields: 'kind,nextPageToken,items/snippet/resourceId/videoId',
      });
      const page = readPage(body, PlaylistRowSchema);
      return { ...page, items: page.items.map(({ snippet }) => snippet.resourceId.videoId) };
    },

    async channel(channelId) {
      const body = await get('channels', {
        part: 'snippet,contentDetails',
        id: channelId,
        fields: 'kind,items(snippet/title,contentDetails/relatedPlaylists/uploads)',
      });
      const [item] = readPage(body, ChannelSchema).items;
      if (!item) return null;
      const { uploads } = item.contentDetails.relatedPlaylists;
      return { title: item.snippet.title, uploadsPlaylistId: uploads };
    },
  };
}
