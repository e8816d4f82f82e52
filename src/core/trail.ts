import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Entry } from './entry';
import { Refusal } from './refusal';
import type { ItemDraft, TrailDraft } from './trail-draft';

export const MAX_TRAIL_ITEMS = 500;
/** In characters as people count them: a flag or a family emoji is one. */
export const MAX_TRAIL_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 10_000;

export interface Trail {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

/** A Trail as lists show it. Its cover is its first video that has a thumbnail. */
export interface TrailOverview extends Trail {
  itemCount: number;
  coverVideoId: string | null;
  coverUrl: string | null;
}

export type TrailItem = Entry & {
  id: string;
  trailId: string;
  position: number;
  addedAt: string;
  note: string | null;
  startSec: number | null;
};

export interface TrailWithItems extends Trail {
  items: TrailItem[];
}

/** Tidies the spacing, or throws a `Refusal`. */
export function cleanTrailName(typed: string): string {
  const name = typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (/^[\s\p{Cf}]*$/u.test(name)) throw new Refusal('Give the Trail a name.');
  if (countGraphemes(name) > MAX_TRAIL_NAME_LENGTH) {
    throw new Refusal(`A Trail's name can have at most ${MAX_TRAIL_NAME_LENGTH} characters.`);
  }
  return name;
}

/** Null for a blank note. Throws a `Refusal` rather than cut a long one short. */
export function cleanNote(typed = ''): string | null {
  const note = typed.trim();
  if (note.length > MAX_NOTE_LENGTH) {
    const limit = MAX_NOTE_LENGTH.toLocaleString('en-US');
    throw new Refusal(`A note can have at most ${limit} characters.`);
  }
  return note || null;
}

/** With its kind, what makes an item a duplicate. Two shops at one address are two places. */
export function refIdOf(draft: ItemDraft): string {
  if (draft.kind === 'video') return draft.videoId;
  if (draft.kind === 'playlist') return draft.playlistId;
  const { lat, lng, name } = draft.place;
  return `${lat.toFixed(5)},${lng.toFixed(5)},${name.toLowerCase()}`;
}

export function toItemDraft(
  item: Entry & Partial<Pick<TrailItem, 'note' | 'startSec'>>,
): ItemDraft {
  const note = item.note ? { note: item.note } : {};
  if (item.kind === 'place') return { kind: 'place', place: item.place, ...note };
  if (item.kind === 'playlist') return { kind: 'playlist', playlistId: item.refId, ...note };
  const start = item.startSec ? { startSec: item.startSec } : {};
  return { kind: 'video', videoId: item.refId, ...start, ...note };
}

export function toTrailDraft({ name, items }: TrailWithItems): TrailDraft {
  return { name, items: items.map(toItemDraft) };
}

/** Keeps the first of each. */
export function withoutDuplicates<T extends ItemDraft>(drafts: readonly T[]): T[] {
  const firsts = new Map<string, T>();
  for (const draft of drafts) {
    const key = `${draft.kind} ${refIdOf(draft)}`;
    if (!firsts.has(key)) firsts.set(key, draft);
  }
  return [...firsts.values()];
}
