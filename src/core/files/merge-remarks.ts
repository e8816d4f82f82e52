import { formatDuration } from '@/core/format';
import { MAX_NOTE_LENGTH, type TrailItem } from '@/core/trail';

/** What the user adds to an item. */
export type Remarks = Pick<TrailItem, 'note' | 'startSec'>;

function paragraphsOf(note: string | null): string[] {
  return note?.split(/\n\s*\n/).map((paragraph) => paragraph.trim()) ?? [];
}

function joinNotes(first: string | null, second: string | null): string | null {
  if (!first || first === second) return second;
  const known = new Set(paragraphsOf(first));
  return [first, ...paragraphsOf(second).filter((paragraph) => !known.has(paragraph))].join('\n\n');
}

/**
 * Keeps all that either side says, with the device's first. Merging the same backup again changes
 * nothing. Null where one note couldn't hold it all.
 */
export function mergeRemarks(here: Remarks, backedUp: Remarks): Remarks | null {
  const startSec = here.startSec ?? backedUp.startSec;
  const otherStart =
    backedUp.startSec && backedUp.startSec !== startSec
      ? `Start time in the backup: ${formatDuration(backedUp.startSec)}`
      : null;
  const note = joinNotes(joinNotes(here.note, backedUp.note), otherStart);
  return note && note.length > MAX_NOTE_LENGTH ? null : { note, startSec };
}
