import { createYouTubeClient, type YouTubeClient } from '@/data/youtube/client';
import type { YouTubeAccess } from '@/ports/youtube';

type Access = Pick<YouTubeAccess, 'fetch'> & Partial<YouTubeAccess>;

/** The app's real client over a stand-in, for tests. */
export function clientFor(
  { fetch, apiKey = 'test-key', headers = {} }: Access,
  isOnline = true,
): YouTubeClient {
  const connectivity = { isOnline: () => isOnline, subscribe: () => () => {} };
  return createYouTubeClient({ fetch, apiKey, headers }, connectivity, () => Date.now());
}
