import { parse, toSeconds } from 'iso8601-duration';

import type { Circle, LatLng } from '@/core/geo';

export interface Video {
  id: string;
  /** Where a search by location finds it. Null for a video that only words find. */
  position: LatLng | null;
  /** The coordinates that `videos` reports, which can be missing or wrong. */
  geotag: LatLng | null;
  placeLabel: string | null;
  title: string;
  description: string;
  tags: readonly string[];
  channelId: string;
  channelTitle: string;
  publishedAt: string;
  categoryId: string;
  /** Wikipedia article names, such as `Food` and `Tourism`. */
  topics: readonly string[];
  language: string;
  /** Null when hidden. */
  viewCount: number | null;
  /** ISO 8601. A live stream reports `P0D` instead, and a premiere nothing. */
  duration: string;
  /** `upcoming` is a premiere, and `completed` a stream that has ended. */
  broadcast: 'none' | 'live' | 'upcoming' | 'completed';
  hasThumbnails: boolean;
  embeddable: boolean;
  madeForKids: boolean;
  isPrivate: boolean;
  /** The mildest safe search that leaves it out. */
  hiddenBy: 'moderate' | 'strict' | null;
}

export interface Playlist {
  id: string;
  title: string;
  channelId: string;
  channelTitle: string;
  videoIds: readonly string[];
  isPrivate: boolean;
}

export interface Channel {
  id: string;
  title: string;
  /** Newest first. */
  videoIds: readonly string[];
}

/** Everything that the stand-in knows of. Lists come in rank order. */
export interface Catalogue {
  video: (id: string) => Video | undefined;
  playlist: (id: string) => Playlist | undefined;
  channel: (id: string) => Channel | undefined;
  within: (circle: Circle) => Video[];
  /** The videos worth matching against a search that has no location. */
  candidatesFor: (words: string) => Video[];
}

export function uploadsPlaylistId(channelId: string): string {
  return `UU${channelId.replace(/^UC/, '')}`;
}

export function lengthInSeconds({ duration }: Video): number {
  return toSeconds(parse(duration), new Date(0));
}

export function newestFirst(a: Video, b: Video): number {
  return Date.parse(b.publishedAt) - Date.parse(a.publishedAt);
}
