import { createYouTubeClient, type YouTubeClient } from '@/data/youtube/client';
import type { YouTubeAccess } from '@/ports/youtube';

type Access = Pick<YouTubeAccess, 'fetch'> & Partial<YouTubeAccess>;

interface Device {
  isOnline?: () => boolean;
  now?: () => number;
}

/** The app's real client over a stand-in, for tests. */
export function clientFor(
  { fetch, apiKey = 'test-key', headers = {} }: Access,
  { isOnline = () => true, now = () => Date.now() }: Device = {},
): YouTubeClient {
  const connectivity = { isOnline, subscribe: () => () => {} };
  return createYouTubeClient({ fetch, apiKey, headers }, connectivity, now);
}
