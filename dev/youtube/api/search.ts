import type { Video } from '../catalogue';
import { pageOf } from './paging';
import type { Item, Resource, World } from './resource';
import { findMatches } from './search-matches';
import { checkVideoFilters, SEARCH_PARAMS } from './search-params';
import { THUMBNAIL_FIELDS, thumbnailsOf } from './thumbnails';
import { liveBroadcastContent } from './videos';

/** YouTube stops paging at about this many, whatever `totalResults` says. */
const MAX_RESULTS = 500;
/** Where an untidy search lists a channel, though it was asked for videos alone. */
const STRAY_ROW = 7;
const EXCERPT_LENGTH = 156;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  "'": '&#39;',
  '"': '&quot;',
  '<': '&lt;',
  '>': '&gt;',
};

function toItem(video: Video, isStray: boolean, world: World): Item {
  return {
    kind: 'youtube#searchResult',
    id: isStray
      ? { kind: 'youtube#channel', channelId: video.channelId }
      : { kind: 'youtube#video', videoId: video.id },
    snippet: {
      publishedAt: video.publishedAt,
      channelId: video.channelId,
      title: video.title.replace(/[&'"<>]/g, (character) => ENTITIES[character] ?? character),
      description: `${video.description.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')} ...`,
      thumbnails: thumbnailsOf(video, world, 3),
      channelTitle: video.channelTitle,
      liveBroadcastContent: liveBroadcastContent(video),
    },
  };
}

export const search: Resource = {
  kind: 'youtube#searchListResponse',
  params: SEARCH_PARAMS,
  parts: {
    id: 'kind,videoId,channelId,playlistId',
    snippet: `publishedAt,channelId,title,description,${THUMBNAIL_FIELDS},channelTitle,
      liveBroadcastContent`,
  },
  list(params, world) {
    checkVideoFilters(params);
    const all = findMatches(params, world)
      .slice(0, MAX_RESULTS)
      .map((video) => ({ video, isStray: false }));
    const neighbour = all[STRAY_ROW];
    if (world.untidy && neighbour) all.splice(STRAY_ROW, 0, { ...neighbour, isStray: true });

    const { rows, nextPageToken, pageInfo } = pageOf(all, params, world.untidy);
    const items = rows.map(({ video, isStray }) => toItem(video, isStray, world));
    return { nextPageToken, regionCode: 'US', pageInfo, items };
  },
};
