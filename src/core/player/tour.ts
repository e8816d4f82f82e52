import { countByKind } from '@/core/count-by-kind';
import { locationOf, titleOf, type Entry, type VideoEntry } from '@/core/entry';
import { countOf } from '@/core/format';
import type { Stop } from '@/core/map/marks';

import { obstacleOfEntry } from './obstacle';

interface Annotations {
  note?: string | null;
  startSec?: number | null;
}

export type TourEntry = Entry & Annotations;
export type TourVideo = VideoEntry & Annotations;

/** Indexes among a tour's videos. Each is null where there is none. */
export interface TourPosition {
  current: number | null;
  previous: number | null;
  next: number | null;
  /** What was passed over on the way here. */
  skipped: TourVideo[];
}

/** Where a tour stands once it is sent to `target`. `refused` are those that the player turned down. */
export function tourPosition(
  videos: readonly TourVideo[],
  target: number,
  refused: ReadonlySet<string>,
): TourPosition {
  const playable = videos.flatMap((video, index) =>
    obstacleOfEntry(video) || refused.has(video.refId) ? [] : index,
  );
  const [current = null, next = null] = playable.filter((index) => index >= target);
  const previous = playable.findLast((index) => index < target) ?? null;
  return { current, previous, next, skipped: videos.slice(target, current ?? undefined) };
}

export function describeSkipped(skipped: readonly TourVideo[]): string | null {
  const [first] = skipped;
  if (!first) return null;
  if (skipped.length > 1) return `Skipped ${countOf(skipped.length, 'video')} that can't play here`;
  return first.video
    ? `Skipped “${first.video.title}”, which can't play here`
    : 'Skipped a video that is unavailable';
}

/** A word on the places and playlists that lie between the last video and this one. */
export function describePassed(
  entries: readonly TourEntry[],
  { previous, current }: Pick<TourPosition, 'previous' | 'current'>,
): string | null {
  const videoRows = entries.flatMap(({ kind }, row) => (kind === 'video' ? row : []));
  const [from, to] = [previous, current].map((at) => (at === null ? undefined : videoRows[at]));
  const passed = entries.slice(from, to).filter(({ kind }) => kind !== 'video');
  const [first] = passed;
  if (!first) return null;
  const what = passed.length > 1 ? countByKind(passed) : `the ${first.kind} “${titleOf(first)}”`;
  return `Passed ${what} on the way`;
}

/** The videos' stops, numbered as in their list. Each id is an index among the videos. */
export function tourStops(entries: readonly TourEntry[]): Stop[] {
  return entries
    .map((entry, index) => ({ entry, number: index + 1 }))
    .filter(({ entry }) => entry.kind === 'video')
    .flatMap(({ entry, number }, index) => {
      const location = locationOf(entry);
      return location ? { ...location, id: String(index), number } : [];
    });
}
