export interface YouTubeAccess {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Null when `EXPO_PUBLIC_YOUTUBE_API_KEY` is not set. */
  apiKey: string | null;
  /** What a key restricted to this app needs on every request. */
  headers: Record<string, string>;
}
