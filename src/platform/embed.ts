import type { PlayerProps } from '@/ports/player';

export const IFRAME_API_URL = 'https://www.youtube.com/iframe_api';

/** The IFrame API has no event for the passing of time, so it is asked. */
export const TIME_POLL_MS = 500;

/** What the IFrame API reported, as it reported it. `failed` means that it could not load. */
export type EmbedMessage =
  { name: 'ready' | 'failed' } | { name: 'state' | 'error' | 'time'; value: number };

type Playback = Pick<PlayerProps, 'videoId' | 'startSec' | 'autoplay' | 'madeForKids'>;

/** The address of YouTube's player, for a page at `origin`. */
export function embedUrl(playback: Playback, origin: string): string {
  const { videoId, startSec, autoplay, madeForKids } = playback;
  const host = madeForKids ? 'www.youtube-nocookie.com' : 'www.youtube.com';
  const options = new URLSearchParams({
    autoplay: autoplay ? '1' : '0',
    playsinline: '1',
    rel: '0',
    enablejsapi: '1',
    origin,
  });
  if (startSec > 0) options.set('start', String(Math.floor(startSec)));
  return `https://${host}/embed/${encodeURIComponent(videoId)}?${options.toString()}`;
}

export const FRAME_ATTRIBUTES = {
  title: 'YouTube video player',
  allow: 'autoplay; encrypted-media; fullscreen',
  // Without a referrer the player answers with error 153.
  referrerpolicy: 'strict-origin-when-cross-origin',
  style: 'position: absolute; top: 0; left: 0; width: 100%; height: 100%; border: 0',
} as const;
