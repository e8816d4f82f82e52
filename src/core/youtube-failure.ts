import { Refusal } from './refusal';

const BUSY = 'Video search is busy, try later';

/** Every way in which a call to YouTube can fail, with what the user is told. */
export const FAILURE_MESSAGES = {
  offline: "You're offline. Connect to load new videos.",
  timeout: 'YouTube took too long to answer. Try again.',
  network: "Couldn't reach YouTube. Check your connection.",
  searchesSpent: BUSY,
  unitsSpent: BUSY,
  burst: BUSY,
  missingKey: 'No YouTube key. Set EXPO_PUBLIC_YOUTUBE_API_KEY and rebuild.',
  badKey: "YouTube rejected this app's key.",
  restrictedKey: "YouTube rejected this app's key: it is restricted to another app.",
  apiDisabled: "The YouTube Data API is switched off for this app's key.",
  notFound: 'Video unavailable',
  playlistNotFound: "This playlist doesn't exist, or has been deleted.",
  playlistPrivate: 'This playlist is private.',
  invalidRequest: "YouTube didn't accept that request. Check the address or the filters.",
  serverError: 'YouTube is having trouble. Try again in a moment.',
  badResponse: "YouTube's answer couldn't be read. If this Wi-Fi needs a sign-in, do that first.",
} as const;

export type YouTubeFailure = keyof typeof FAILURE_MESSAGES;

export class YouTubeError extends Refusal {
  constructor(readonly failure: YouTubeFailure) {
    super(FAILURE_MESSAGES[failure]);
  }
}

export function failureOf(error: unknown): YouTubeFailure | null {
  return error instanceof YouTubeError ? error.failure : null;
}
