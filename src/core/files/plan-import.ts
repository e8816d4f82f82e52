import { chunk } from '@/core/chunk';
import { formatCoordinates } from '@/core/format';
import type { NamedPlace } from '@/core/place';
import { MAX_NOTE_LENGTH, MAX_TRAIL_ITEMS, refIdOf } from '@/core/trail';
import type { ItemDraft, TrailDraft } from '@/core/trail-draft';

import { checkPlaceCount } from './limits';
import { isPosition, type FileRow, type PlaceList } from './place-list';
import type { Skipped, SkipReason } from './skipped';
import { oneLine, trailNameFrom } from './trail-names';

/** Exactly what saving will store: every rule of a Trail has been applied already. */
export interface ImportPlan {
  /** None where the file has no places. */
  trails: TrailDraft[];
  skipped: Skipped[];
}

/** A longer name ends in an ellipsis, and goes whole into the note. */
const MAX_NAME_LENGTH = 200;

type Skip = (reason: SkipReason, name: string) => void;

export function planImport(lists: readonly PlaceList[]): ImportPlan {
  const spots = lists.flatMap(({ rows }) => rows.flatMap((row) => row.spots));
  checkPlaceCount(spots.filter(isPosition).length);

  const skipped = new Map<SkipReason, Skipped>();
  const skip: Skip = (reason, name) => {
    const group = skipped.get(reason) ?? { reason, names: [] };
    group.names.push(name);
    skipped.set(reason, group);
  };
  const trails = lists.flatMap(({ title, rows }) =>
    chunk(toItems(rows, skip), MAX_TRAIL_ITEMS).map((items, index, parts) => ({
      name: trailNameFrom(title, parts.length > 1 ? index + 1 : undefined),
      items,
    })),
  );
  return { trails, skipped: [...skipped.values()] };
}

function toItems(rows: readonly FileRow[], skip: Skip): ItemDraft[] {
  const found = new Map<string, { place: NamedPlace; notes: Set<string> }>();
  for (const row of rows) {
    const address = oneLine(row.address ?? '');
    const title = oneLine(row.name) || address;
    const name = title.length > MAX_NAME_LENGTH ? `${cut(title, MAX_NAME_LENGTH - 1)}…` : title;
    // A point beside an outline is its label, and stands for the whole row.
    const positions = row.spots.filter(isPosition);
    if (positions.length === 0) skip(reasonFor(row, address), name);

    const unsaid = [title, address].filter((text) => text !== name);
    const remarks = [...(row.notes ?? []).map(tidyNote), ...unsaid];
    const note = [...new Set(remarks)].filter(Boolean).join('\n');
    for (const position of positions) {
      const place = { name: name || formatCoordinates(position), ...position };
      const refId = refIdOf({ kind: 'place', place });
      if (found.has(refId)) skip('repeat', place.name);
      else found.set(refId, { place, notes: new Set() });
      if (note) found.get(refId)?.notes.add(note);
    }
  }
  return [...found.values()].map(({ place, notes }) => {
    const whole = [...notes].join('\n\n');
    if (whole.length > MAX_NOTE_LENGTH) skip('longNote', place.name);
    const note = cut(whole, MAX_NOTE_LENGTH);
    return { kind: 'place', place, ...(note ? { note } : {}) };
  });
}

function reasonFor({ spots: [spot] }: FileRow, address: string): SkipReason {
  if (typeof spot === 'string' && spot !== 'noPosition') return spot;
  return address ? 'addressOnly' : 'noPosition';
}

/** Never between the halves of a surrogate pair. */
function cut(text: string, length: number): string {
  const splitsPair = (text.codePointAt(length - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? length - 1 : length).trimEnd();
}

function tidyNote(text: string): string {
  const lines = text.split(/\r\n?|[\n\u0085\u2028\u2029]/);
  return lines
    .map((line) => line.replace(/(?!\t)[\p{Cc}\p{Cs}]/gu, ' ').trimEnd())
    .join('\n')
    .trim();
}
