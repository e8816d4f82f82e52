import * as v from 'valibot';

import { PlaceSchema } from '@/core/place';
import { Refusal } from '@/core/refusal';
import { AppSettingsSchema } from '@/core/settings';
import { MAX_NOTE_LENGTH, MAX_TRAIL_ITEMS, withoutDuplicates } from '@/core/trail';
import type { TrailDraft } from '@/core/trail-draft';
import { YouTubeIdSchema } from '@/core/youtube-id';

import type { Backup } from './backup-file';
import { OWN_FORMAT, OWN_VERSION } from './own-format';
import { trailNameFrom } from './trail-names';

const note = v.optional(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)));
const video = {
  kind: v.literal('video'),
  videoId: YouTubeIdSchema,
  startSec: v.optional(v.pipe(v.number(), v.finite(), v.minValue(0))),
  note,
};
const place = {
  kind: v.literal('place'),
  place: v.object({ ...PlaceSchema.entries, name: v.string() }),
  note,
};
const playlist = { kind: v.literal('playlist'), playlistId: YouTubeIdSchema, note };

const NameSchema = v.pipe(
  v.string(),
  v.transform((name) => trailNameFrom(name)),
);
const TimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);

const TrailFileSchema = v.object({
  name: NameSchema,
  items: v.pipe(
    v.array(v.variant('kind', [v.object(video), v.object(place), v.object(playlist)])),
    v.maxLength(MAX_TRAIL_ITEMS),
    v.check((items) => withoutDuplicates(items).length === items.length),
  ),
});

const BackupItemSchema = v.variant('kind', [
  v.object({ ...video, addedAt: TimeSchema }),
  v.object({ ...place, addedAt: TimeSchema }),
  v.object({ ...playlist, addedAt: TimeSchema }),
]);

const BackupViewSchema = v.variant('kind', [
  v.object({ ...video, viewedAt: TimeSchema }),
  v.object({ ...place, viewedAt: TimeSchema }),
]);

const BackupTrailSchema = v.object({
  // It becomes part of a path.
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  name: NameSchema,
  createdAt: TimeSchema,
  updatedAt: TimeSchema,
  items: v.pipe(v.array(BackupItemSchema), v.maxLength(MAX_TRAIL_ITEMS)),
});

const BackupSchema = v.object({
  createdAt: TimeSchema,
  trails: v.pipe(
    v.array(BackupTrailSchema),
    v.check((trails) => new Set(trails.map(({ id }) => id)).size === trails.length),
  ),
  recent: v.array(BackupViewSchema),
  hiddenChannels: v.array(YouTubeIdSchema),
  liveCams: v.array(v.object({ videoId: YouTubeIdSchema, channelId: YouTubeIdSchema })),
  settings: v.pick(AppSettingsSchema, ['filters', 'showTrailsOnMap']),
});

const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const KindSchema = v.object({ kind: v.picklist(['trail', 'backup']) });

export type OwnFile = { kind: 'trail'; trail: TrailDraft } | { kind: 'backup'; backup: Backup };

/** Gives the whole file or refuses it. Null for JSON that isn't ours. */
export function readOwn(json: unknown, fileName: string): OwnFile | null {
  if (!v.is(v.object({ format: v.literal(OWN_FORMAT) }), json)) return null;

  function parse<T>(schema: v.GenericSchema<unknown, T>): T {
    const result = v.safeParse(schema, json, { abortEarly: true });
    if (result.success) return result.output;
    const field = v.getDotPath(result.issues[0]);
    throw new Refusal(`This file is damaged at “${field}”. Try another copy of it.`);
  }

  const { version } = parse(VersionSchema);
  if (version > OWN_VERSION) {
    throw new Refusal(
      `“${fileName}” comes from a newer version of this app (file version ${version}). Update the app to open it.`,
    );
  }
  return parse(KindSchema).kind === 'trail'
    ? { kind: 'trail', trail: parse(TrailFileSchema) }
    : { kind: 'backup', backup: parse(BackupSchema) };
}
