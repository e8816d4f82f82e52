import { base64urlnopad } from '@scure/base';
import { strFromU8, strToU8, Unzlib, unzlibSync, zlibSync } from 'fflate';
import * as v from 'valibot';

import { LatitudeSchema, LongitudeSchema } from '@/core/geo';
import { PlaceSchema } from '@/core/place';
import { Refusal } from '@/core/refusal';
import { cleanTrailName, MAX_NOTE_LENGTH, MAX_TRAIL_ITEMS } from '@/core/trail';
import type { ItemDraft, TrailDraft } from '@/core/trail-draft';
import { YouTubeIdSchema } from '@/core/youtube-id';

import { LINK_TOO_LONG, MAX_LINK_LENGTH, MAX_UNPACKED_BYTES } from './limits';
import { notRecognised } from './not-recognised';

const VERSION = 1;
/** Shows that nothing was cut, and keeps a last `-` or `_` from being taken for punctuation. */
const END = '.end';
const ASK_FOR_FILE = 'Ask the sender for the Trail as a file.';

const NoteSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));
const StartSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const RadiusSchema = v.union([v.literal(0), v.unwrap(PlaceSchema.entries.radiusKm)]);
const RowSchema = v.union([
  v.tuple([v.literal('v'), YouTubeIdSchema, NoteSchema, StartSchema]),
  v.tuple([v.literal('l'), YouTubeIdSchema, NoteSchema]),
  v.tuple([v.literal('p'), v.string(), NoteSchema, RadiusSchema, LatitudeSchema, LongitudeSchema]),
]);
const PayloadSchema = v.tuple([
  v.string(),
  v.pipe(v.array(RowSchema), v.maxLength(MAX_TRAIL_ITEMS)),
]);
type Row = v.InferOutput<typeof RowSchema>;

/** What follows the `#` of a Trail link. docs/links.md describes the format. */
export function packTrail({ name, items }: TrailDraft): string {
  const json = JSON.stringify([name, items.map(rowOf)]);
  return `${VERSION}.${base64urlnopad.encode(zlibSync(strToU8(json), { level: 9 }))}${END}`;
}

/** Gives the whole Trail, or refuses with the cause. */
export function unpackTrail(payload: string): TrailDraft {
  if (payload.length > MAX_LINK_LENGTH) throw new Refusal(LINK_TOO_LONG);
  const version = /^[1-9]\d*(?=\.|$)/.exec(payload)?.[0];
  if (!version) throw notRecognised();
  if (Number(version) > VERSION) {
    throw new Refusal(
      'This Trail comes from a newer version of the app. Update it to open the link.',
    );
  }
  if (!payload.endsWith(END)) throw notRecognised(`it was cut short. ${ASK_FOR_FILE}`);
  try {
    const json = inflate(base64urlnopad.decode(payload.slice(version.length + 1, -END.length)));
    const [name, rows] = v.parse(PayloadSchema, JSON.parse(json), { abortEarly: true });
    return { name: cleanTrailName(name), items: rows.map(itemOf) };
  } catch {
    throw notRecognised(`it was damaged on its way. ${ASK_FOR_FILE}`);
  }
}

function rowOf(item: ItemDraft): Row {
  const note = item.note ?? '';
  switch (item.kind) {
    case 'video':
      return ['v', item.videoId, note, item.startSec ?? 0];
    case 'playlist':
      return ['l', item.playlistId, note];
    case 'place': {
      const { name, lat, lng, radiusKm = 0 } = item.place;
      return ['p', name, note, radiusKm, lat, lng];
    }
  }
}

function itemOf(row: Row): ItemDraft {
  const note = row[2] ? { note: row[2] } : {};
  switch (row[0]) {
    case 'v':
      return { kind: 'video', videoId: row[1], ...(row[3] ? { startSec: row[3] } : {}), ...note };
    case 'l':
      return { kind: 'playlist', playlistId: row[1], ...note };
    case 'p': {
      const [, name, , radiusKm, lat, lng] = row;
      return {
        kind: 'place',
        place: { name, lat, lng, ...(radiusKm ? { radiusKm } : {}) },
        ...note,
      };
    }
  }
}

function inflate(packed: Uint8Array): string {
  // Measured a kilobyte at a time, since a short link can unpack a thousandfold.
  let size = 0;
  const meter = new Unzlib((chunk) => (size += chunk.length));
  for (let start = 0; start < packed.length; start += 1024) {
    meter.push(packed.subarray(start, start + 1024));
    if (size > MAX_UNPACKED_BYTES) throw new Error('The payload unpacks past the limit');
  }
  const bytes = unzlibSync(packed);
  // fflate writes zlib's checksum but never checks one.
  const checksum = zlibSync(bytes, { level: 0 }).subarray(-4);
  if (checksum.join() !== packed.subarray(-4).join()) throw new Error('The checksum differs');
  return strFromU8(bytes);
}
