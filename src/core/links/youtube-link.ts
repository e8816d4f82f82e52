import type { Destination } from '@/core/destination';
import { Refusal } from '@/core/refusal';
import { isYouTubeId } from '@/core/youtube-id';

import { notRecognised } from './not-recognised';
import { readStartTime } from './start-time';

const HOST = /(^|\.)(youtube(-nocookie)?\.com|youtu\.be)$/i;
const VIDEO_PATH = /^\/(?:shorts|live|embed|watch|v|e)\/(?!videoseries|live_stream)([^/&]+)/i;
const SHORT_PATH = /^\/([^/&]+)/;
const PLAYLIST_PATH = /^\/(?:browse|show)\/VL([^/]+)/;
/** A Mix never ends. `RDCLAK` lists, of YouTube Music, do. The id may hold the Mix's first video. */
const MIX = /^RD(?!CLAK)(?:(?:MM|AMVM)?([\w-]{11})$)?/;
const PRIVATE_LISTS = ['WL', 'LL', 'LM'];

export type YouTubeDestination = Extract<Destination, { kind: 'video' | 'playlist' }>;

/** Null for another site. `prefer` settles a link that names a video inside a playlist. */
export function readYouTubeLink(
  url: URL,
  prefer: YouTubeDestination['kind'],
): YouTubeDestination | null {
  if (!HOST.test(url.hostname)) return null;
  // People append "?t=" to a link that has a query, "&t=" to one without, and "#t=" to either.
  const params = new URLSearchParams(
    `${url.pathname}${url.search}${url.hash}`.replace(/[?#]/g, '&'),
  );
  const list = params.get('list') ?? PLAYLIST_PATH.exec(url.pathname)?.[1] ?? '';
  const found = { video: videoIn(url, params, list), playlist: playlistIn(list) };
  const destination = found[prefer] ?? found.video ?? found.playlist;
  if (destination) return destination;
  if (MIX.test(list)) {
    throw new Refusal('YouTube makes a Mix for each viewer. Use a link to one of its videos.');
  }
  if (PRIVATE_LISTS.includes(list)) {
    throw new Refusal(
      'Watch Later and Liked videos are private to a YouTube account. Use a public or unlisted playlist.',
    );
  }
  throw notRecognised('this YouTube link names no video or playlist.');
}

function videoIn(url: URL, params: URLSearchParams, list: string): YouTubeDestination | null {
  const path = /\.be$/i.test(url.hostname) ? SHORT_PATH : VIDEO_PATH;
  const videoId = path.exec(url.pathname)?.[1] ?? params.get('v') ?? MIX.exec(list)?.[1];
  if (!isYouTubeId(videoId)) return null;
  const time = params.get('t') ?? params.get('start') ?? params.get('time_continue');
  return { kind: 'video', videoId, ...readStartTime(time) };
}

function playlistIn(list: string): YouTubeDestination | null {
  const readable = isYouTubeId(list) && !MIX.test(list) && !PRIVATE_LISTS.includes(list);
  return readable ? { kind: 'playlist', playlistId: list } : null;
}
