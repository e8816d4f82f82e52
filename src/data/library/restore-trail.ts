import type { BackupTrail } from '@/core/files/backup-file';
import { mergeRemarks } from '@/core/files/merge-remarks';
import { trailNameFrom } from '@/core/files/trail-names';
import { MAX_TRAIL_ITEMS, type Trail } from '@/core/trail';
import type { Query } from '@/ports/sql';

import { timestamp, type LibraryDependencies } from './dependencies';
import { insertTrail, toRow, touchTrail, writeRows, type UnplacedRow } from './trail-rows';

export interface TrailOutcome {
  /** Its name on this device. */
  name: string;
  nameInBackup: string;
  isNew: boolean;
  itemsAdded: number;
  /** Items that were here already, and gained a note or a start time. */
  itemsMerged: number;
  /** The numbered Trails that took what it had no room for. */
  continuedIn: string[];
}

/** A Trail, or one of the numbered Trails that continue it, as the merge leaves it. */
interface Part {
  id: string;
  stored: Trail | undefined;
  rows: Map<string, UnplacedRow>;
  added: UnplacedRow[];
  merged: UnplacedRow[];
}

const keyOf = ({ kind, refId }: UnplacedRow): string => `${kind} ${refId}`;

/** A continuation's id follows from its Trail's, so that the next restore finds it. */
async function readPart(query: Query, trailId: string, index: number): Promise<Part> {
  const id = index === 0 ? trailId : `${trailId}_${index + 1}`;
  const [stored] = await query<Trail>('SELECT * FROM Trail WHERE id = ?', [id]);
  const sql = 'SELECT * FROM TrailItem WHERE trailId = ?';
  const rows = stored ? await query<UnplacedRow>(sql, [id]) : [];
  return { id, stored, rows: new Map(rows.map((row) => [keyOf(row), row])), added: [], merged: [] };
}

/** Folds the row into its twin, or adds it where there is room. False where no part can take it. */
function place(row: UnplacedRow, parts: readonly Part[]): boolean {
  const merges = parts.flatMap((part) => {
    const twin = part.rows.get(keyOf(row));
    const remarks = twin && mergeRemarks(twin, row);
    if (!remarks) return [];
    const isChange = remarks.note !== twin.note || remarks.startSec !== twin.startSec;
    return { part, twin, remarks, isChange };
  });
  const [merge] = merges;
  if (merge) {
    if (merges.every(({ isChange }) => isChange)) {
      merge.part.merged.push(Object.assign(merge.twin, merge.remarks));
    }
    return true;
  }
  const roomy = parts.find(({ rows }) => rows.size < MAX_TRAIL_ITEMS && !rows.has(keyOf(row)));
  roomy?.rows.set(keyOf(row), row);
  roomy?.added.push(row);
  return roomy !== undefined;
}

async function writePart(query: Query, { id, rows, added, merged }: Part): Promise<void> {
  await writeRows(query, id, added, rows.size - added.length);
  for (const row of merged) {
    const sql = 'UPDATE TrailItem SET note = ?, startSec = ? WHERE id = ?';
    await query(sql, [row.note, row.startSec, row.id]);
  }
}

/** Merges one Trail of a backup, as a step of the restore's transaction. */
export async function restoreTrail(
  query: Query,
  trail: BackupTrail,
  { now, newId }: Omit<LibraryDependencies, 'db'>,
): Promise<TrailOutcome> {
  const parts: Part[] = [];

  /** Reads up to and including a part that is not stored yet, which can take any row. */
  async function readOn(): Promise<void> {
    do parts.push(await readPart(query, trail.id, parts.length));
    while (parts.at(-1)?.stored);
  }

  await readOn();
  for (const item of trail.items) {
    const row = toRow(item, newId(), item.addedAt);
    while (!place(row, parts)) await readOn();
  }

  const name = parts[0]?.stored?.name ?? trail.name;
  const continuedIn: string[] = [];
  for (const [index, part] of parts.entries()) {
    const isChanged = part.added.length + part.merged.length > 0;
    if (!isChanged && (part.stored || index > 0)) continue;
    const partName = part.stored?.name ?? (index === 0 ? name : trailNameFrom(name, index + 1));
    if (part.stored) await touchTrail(query, part.id, timestamp(now));
    else await insertTrail(query, { ...trail, id: part.id, name: partName });
    await writePart(query, part);
    if (index > 0 && part.added.length > 0) continuedIn.push(partName);
  }

  return {
    name,
    nameInBackup: trail.name,
    isNew: !parts[0]?.stored,
    itemsAdded: parts.flatMap(({ added }) => added).length,
    itemsMerged: parts.flatMap(({ merged }) => merged).length,
    continuedIn,
  };
}
