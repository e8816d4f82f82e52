import type { Playlist, Video } from '../catalogue';
import { opaqueText } from '../random';
import { ApiError, badRequest, ERRORS } from './errors';
import { onePage, pageOf } from './paging';
import { ANY_TEXT, UP_TO_50 } from './params';
import { CREATED_AT, findPlaylist } from './playlists';
import type { Item, Resource, World } from './resource';
import { THUMBNAIL_FIELDS, thumbnailsOf } from './thumbnails';

const WELL_FORMED_ID = /^(PL([\w-]{11}|[\w-]{16}|[\w-]{32})|UU[\w-]{22}|(OLAK5uy_|RD)[\w-]+)$/;

function wording(video: Video | undefined): { title: string; description: string } {
  if (!video) return { title: 'Deleted video', description: 'This video is unavailable.' };
  if (video.isPrivate) return { title: 'Private video', description: 'This video is private.' };
  return { title: video.title, description: video.description };
}

function toItem(playlist: Playlist, videoId: string, position: number, world: World): Item {
  const video = world.catalogue.video(videoId);
  return {
    kind: 'youtube#playlistItem',
    id: opaqueText(`${playlist.id} ${position}`, 68),
    snippet: {
      publishedAt: CREATED_AT,
      // A row names the playlist's owner, and not the video's.
      channelId: playlist.channelId,
      ...wording(video),
      thumbnails: thumbnailsOf(video, world),
      channelTitle: playlist.channelTitle,
      playlistId: playlist.id,
      position,
      resourceId: { kind: 'youtube#video', videoId },
    },
    contentDetails: { videoId },
    status: { privacyStatus: video?.isPrivate ? 'private' : 'public' },
  };
}

export const playlistItems: Resource = {
  kind: 'youtube#playlistItemListResponse',
  params: { playlistId: ANY_TEXT, maxResults: UP_TO_50, pageToken: ANY_TEXT },
  parts: {
    id: '*',
    snippet: `publishedAt,channelId,title,description,${THUMBNAIL_FIELDS},channelTitle,playlistId,
      position,resourceId(kind,videoId)`,
    contentDetails: 'videoId',
    status: 'privacyStatus',
  },
  list(params, world) {
    const { playlistId } = params;
    if (!playlistId) throw badRequest('missingRequiredParameter', 'No filter selected.');
    if (playlistId === 'WL') return onePage([]);
    const playlist = findPlaylist(playlistId, world.catalogue);
    if (!playlist) {
      const isWellFormed = WELL_FORMED_ID.test(playlistId);
      throw new ApiError(isWellFormed ? ERRORS.playlistNotFound : ERRORS.invalidRequest);
    }
    if (playlist.isPrivate) throw new ApiError(ERRORS.playlistPrivate);

    const { rows, offset, ...page } = pageOf(playlist.videoIds, params);
    return { ...page, items: rows.map((id, index) => toItem(playlist, id, offset + index, world)) };
  },
};
