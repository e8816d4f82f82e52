import { fold } from '@/core/places/fold';
import type { TrailItem } from '@/core/trail';

import type { LibraryDependencies } from './dependencies';
import { selectEntries } from './entry-rows';
import { toTrailItem, type TrailItemRow } from './trails';

export const MAX_MATCHES = 100;

/** Latin, Greek and Cyrillic, with their accented letters. */
const ALPHABETS = [
  [0x41, 0x24f],
  [0x370, 0x52f],
  [0x1e00, 0x1eff],
] as const;

let spellings: Map<string, string> | undefined;

/** Every letter that folds to this one: `a` gives `AaÀÁ…`. */
function spellingsOf(letter: string): string {
  if (!spellings) {
    spellings = new Map();
    for (const [first, last] of ALPHABETS) {
      for (let code: number = first; code <= last; code++) {
        const written = String.fromCharCode(code);
        const folded = fold(written);
        spellings.set(folded, (spellings.get(folded) ?? '') + written);
      }
    }
  }
  return spellings.get(fold(letter)) ?? letter;
}

/** A set that holds those and others, and is short: `AaÀÁ…ặ` gives `AaÀ-ặ`. */
function rangeOf(letter: string): string {
  return spellingsOf(letter).replace(/([^A-Za-z]).+(.)/u, '$1-$2');
}

/**
 * SQLite folds only ASCII, so each letter of a word becomes the set of its spellings. It reads a set
 * through at every character of every title, so a pattern of ranges first rules most titles out.
 */
function toGlobs(typed: string): string[] {
  const words = typed.normalize('NFKC').match(/[\p{L}\p{M}\p{N}]+|\p{So}/gu) ?? [];
  return [rangeOf, spellingsOf].flatMap((setOf) =>
    words.map((word) => `*${word.replace(/\p{Lu}|\p{Ll}/gu, (letter) => `[${setOf(letter)}]`)}*`),
  );
}

export interface TrailMatches {
  trailIds: string[];
  /** The first `MAX_MATCHES`. */
  items: TrailItem[];
}

const ITEM_TEXT =
  "coalesce(entry.title, video.title, playlist.title, '') || ' ' || coalesce(entry.note, '')";

/** Trails by name, and their items by title and note. Every word must occur, in any order. */
export async function searchTrails(
  { db, now }: Pick<LibraryDependencies, 'db' | 'now'>,
  typed: string,
): Promise<TrailMatches> {
  const globs = toGlobs(typed);
  if (globs.length === 0) return { trailIds: [], items: [] };
  const matches = (text: string): string => globs.map(() => `${text} GLOB ?`).join(' AND ');

  return db.read(async (query) => {
    const trails = await query<{ id: string }>(
      `SELECT id FROM Trail WHERE ${matches('name')}`,
      globs,
    );
    const rows = await query<TrailItemRow>(
      `${selectEntries('TrailItem')} WHERE ${matches(ITEM_TEXT)} LIMIT ${MAX_MATCHES}`,
      globs,
    );
    return {
      trailIds: trails.map(({ id }) => id),
      items: rows.map((row) => toTrailItem(row, now())),
    };
  });
}
