import type { MaybeLocated } from './geo';

/** What a card or a pin needs to know of a video. Times are ISO strings. */
export interface VideoSummary extends MaybeLocated {
  videoId: string;
  title: string;
  channelId: string;
  channelTitle: string;
  thumbnailUrl: string | null;
  /** Null when the uploader hides it. */
  viewCount: number | null;
  /** Null for a live stream or a premiere. */
  durationSec: number | null;
  publishedAt: string;
  categoryId: string;
  /** Wikipedia article names, such as `Food` and `Tourism`. */
  topics: string[];
  /** The uploader's own words for the place. */
  placeLabel: string | null;
  isLive: boolean;
  embeddable: boolean;
  madeForKids: boolean;
  fetchedAt: string;
}

/** A summary with the parts that only Video Detail shows, which lists don't download. */
export interface VideoDetails extends VideoSummary {
  description: string;
  /** It was a live stream, and is over. */
  streamEnded: boolean;
}

/** What the user has done with a video. These are the app's marks, not YouTube's. */
export interface VideoMarks {
  saved: boolean;
  watched: boolean;
}
