import * as v from 'valibot';

import { PlaceSchema } from '@/core/place';
import { MAX_NOTE_LENGTH } from '@/core/trail';
import { YouTubeIdSchema } from '@/core/youtube-id';

// What the app's two kinds of file share. docs/files.md describes both.

export const OWN_FORMAT = 'map-video-discovery';
export const OWN_VERSION = 1;

const note = v.optional(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)));

export const ItemSchema = v.variant('kind', [
  v.object({
    kind: v.literal('video'),
    videoId: YouTubeIdSchema,
    startSec: v.optional(v.pipe(v.number(), v.finite(), v.minValue(0))),
    note,
  }),
  v.object({
    kind: v.literal('place'),
    place: v.object({ ...PlaceSchema.entries, name: v.string() }),
    note,
  }),
  v.object({ kind: v.literal('playlist'), playlistId: YouTubeIdSchema, note }),
]);

/** The format's name comes first, so that a large file can be told from its opening bytes. */
export function ownText(kind: 'trail' | 'backup', content: object): string {
  return JSON.stringify({ format: OWN_FORMAT, kind, version: OWN_VERSION, ...content });
}
