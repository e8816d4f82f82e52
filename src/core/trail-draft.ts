import type { NamedPlace } from './place';

/** Something that can be saved to a Trail: the user's own data, and nothing of YouTube's but ids. */
export type ItemDraft = { note?: string } & (
  | { kind: 'video'; videoId: string; startSec?: number }
  | { kind: 'playlist'; playlistId: string }
  | { kind: 'place'; place: NamedPlace }
);

/** A Trail outside the database: in a link, in a file, or about to be saved. */
export interface TrailDraft {
  name: string;
  items: ItemDraft[];
}
