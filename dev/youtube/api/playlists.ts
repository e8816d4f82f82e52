import type { Catalogue, Playlist } from '../catalogue';
import { onePage } from './paging';
import { ANY_TEXT, readIds, UP_TO_50 } from './params';
import type { Item, Resource, World } from './resource';
import { THUMBNAIL_FIELDS, thumbnailsOf } from './thumbnails';

export const CREATED_AT = '2023-03-01T09:00:00Z';

/** One of the catalogue's playlists, or a channel's uploads. */
export function findPlaylist(id: string, catalogue: Catalogue): Playlist | undefined {
  const listed = catalogue.playlist(id);
  if (listed || !id.startsWith('UU')) return listed;
  const channel = catalogue.channel(`UC${id.slice(2)}`) ?? catalogue.channel(id.slice(2));
  if (!channel) return undefined;
  return {
    id,
    title: `Uploads from ${channel.title}`,
    channelId: channel.id,
    channelTitle: channel.title,
    videoIds: channel.videoIds.filter((videoId) => catalogue.video(videoId)?.isPrivate === false),
    isPrivate: false,
  };
}

function toItem({ id, title, channelId, channelTitle, videoIds }: Playlist, world: World): Item {
  return {
    kind: 'youtube#playlist',
    id,
    snippet: {
      publishedAt: CREATED_AT,
      channelId,
      title,
      description: '',
      thumbnails: thumbnailsOf(world.catalogue.video(videoIds[0] ?? ''), world),
      channelTitle,
      localized: { title, description: '' },
    },
    status: { privacyStatus: 'public' },
    contentDetails: { itemCount: videoIds.length },
  };
}

export const playlists: Resource = {
  kind: 'youtube#playlistListResponse',
  params: { id: ANY_TEXT, hl: ANY_TEXT, maxResults: UP_TO_50 },
  parts: {
    id: '*',
    snippet: `publishedAt,channelId,title,description,${THUMBNAIL_FIELDS},channelTitle,
      localized(title,description)`,
    status: 'privacyStatus',
    contentDetails: 'itemCount',
  },
  list: (params, world) =>
    onePage(
      readIds(params)
        .flatMap((id) => findPlaylist(id, world.catalogue) ?? [])
        .filter((playlist) => !playlist.isPrivate)
        .slice(0, Number(params.maxResults ?? 5))
        .map((playlist) => toItem(playlist, world)),
    ),
};
