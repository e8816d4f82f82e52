import { strFromU8 } from 'fflate';

import { Refusal } from '@/core/refusal';

import type { Backup } from './backup-file';
import { inMegabytes, MAX_FOREIGN_BYTES, MAX_OWN_BYTES, pastLimit } from './limits';
import { OWN_FORMAT } from './own-format';
import type { PlaceList } from './place-list';
import { planImport, type ImportPlan } from './plan-import';
import { readGeoJson } from './read-geojson';
import { readOwn } from './read-own';
import { readXml } from './read-xml';
import { isZip, unpackKmz } from './unpack-kmz';

export type FileContent = ({ kind: 'trails' } & ImportPlan) | { kind: 'backup'; backup: Backup };

export interface UnreadFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  size: number;
  read: () => Promise<Uint8Array>;
}

const CHOOSE = 'Choose a KML, KMZ, GPX or GeoJSON file, or a backup or Trail file from this app.';
const OWN_OPENING = new RegExp(`"format"\\s*:\\s*"${OWN_FORMAT}"`);

/** Tells a file's format by its content, and reads it. Throws a `Refusal` that names the cause. */
export async function readFile({ name, size, read }: UnreadFile): Promise<FileContent> {
  const mayBeOurs = size <= MAX_OWN_BYTES && !/\.(km[lz]|gpx|geojson|zip)$/i.test(name);
  if (size > MAX_FOREIGN_BYTES && !mayBeOurs) throw pastLimit(`is ${inMegabytes(size)}`);

  const bytes = await read();
  if (bytes.length > MAX_FOREIGN_BYTES && !OWN_OPENING.test(strFromU8(bytes.subarray(0, 100)))) {
    throw pastLimit(`is ${inMegabytes(bytes.length)}`);
  }
  if (isZip(bytes)) return fromLists(readKmz(bytes), name);

  const text = toText(bytes);
  if (!text) throw new Refusal('This file is empty. Export it again.');
  if (text.startsWith('<')) return fromLists(readXml([text]), name);

  const json = parseJson(text);
  const own = readOwn(json, name);
  if (own)
    return own.kind === 'backup' ? own : { kind: 'trails', trails: [own.trail], skipped: [] };
  const list = readGeoJson(json);
  return fromLists(list && [list], name);
}

function unknownFormat(): Refusal {
  return new Refusal(`This isn't a kind of file that the app reads. ${CHOOSE}`);
}

function fromLists(lists: readonly PlaceList[] | null, fileName: string): FileContent {
  if (!lists) throw unknownFormat();
  const stem = fileName.replace(/\.\w+$/, '');
  const titled = lists.map(({ title, rows }) => ({ title: title || stem, rows }));
  return { kind: 'trails', ...planImport(titled) };
}

function toText(bytes: Uint8Array): string {
  try {
    // The phone's decoder knows no other encoding. `fatal` keeps one from garbling names unseen.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    throw new Refusal(`This file isn't UTF-8 text. ${CHOOSE} If it is one, save it as UTF-8.`);
  }
}

function parseJson(text: string): unknown {
  if (!/^[[{]/.test(text)) throw unknownFormat();
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("This file is damaged or cut short: it isn't valid JSON. Export it again.");
  }
}

/** Organic Maps packs each list as a KML of its own, with a `doc.kml` that only links to them. */
function readKmz(zip: Uint8Array): PlaceList[] | null {
  const files = unpackKmz(zip);
  if (files.size === 0) {
    throw new Refusal(
      "This zip holds no KML. Unpack it and choose a file from inside, such as Takeout's Saved Places.json.",
    );
  }
  return readXml([...files.values()].map(toText), (href) => files.has(href));
}
