import { Refusal } from '@/core/refusal';
import { cleanNote, cleanTrailName, MAX_TRAIL_ITEMS, type Trail } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import type { Query } from '@/ports/sql';

import { entryColumns, type EntryColumns } from './entry-rows';

// The steps that Trail transactions are made of. Each keeps positions at 0, 1, 2… with no gaps.

export interface ItemRow extends EntryColumns {
  id: string;
  trailId: string;
  note: string | null;
  startSec: number | null;
  position: number;
  addedAt: string;
}

export type UnplacedRow = Omit<ItemRow, 'trailId' | 'position'>;

const COLUMNS = [
  'id',
  'trailId',
  'kind',
  'refId',
  'title',
  'lat',
  'lng',
  'radiusKm',
  'note',
  'startSec',
  'position',
  'addedAt',
] as const;

const FULL = `A Trail holds at most ${MAX_TRAIL_ITEMS} items. Start another for more.`;

export class DuplicateItemError extends Refusal {
  constructor(readonly itemId: string) {
    super('Already in this Trail');
  }
}

export function toRow(draft: ItemDraft, id: string, addedAt: string): UnplacedRow {
  return {
    ...entryColumns(draft),
    id,
    note: cleanNote(draft.note),
    startSec: (draft.kind === 'video' && Math.floor(draft.startSec ?? 0)) || null,
    addedAt,
  };
}

export async function insertTrail(query: Query, trail: Trail): Promise<Trail> {
  const { id, createdAt, updatedAt } = trail;
  const name = cleanTrailName(trail.name);
  await query('INSERT INTO Trail VALUES (?, ?, ?, ?)', [id, name, createdAt, updatedAt]);
  return { id, name, createdAt, updatedAt };
}

/** Marks a Trail as changed. Refuses if it has gone, as it can from another tab. */
export async function touchTrail(query: Query, trailId: string, at: string): Promise<void> {
  const sql = 'UPDATE Trail SET updatedAt = ? WHERE id = ? RETURNING id';
  const touched = await query(sql, [at, trailId]);
  if (touched.length === 0) throw new Refusal('That Trail has been deleted.');
}

export async function requireItem(query: Query, itemId: string): Promise<ItemRow> {
  const [row] = await query<ItemRow>('SELECT * FROM TrailItem WHERE id = ?', [itemId]);
  if (!row) throw new Refusal('That item is no longer in the Trail.');
  return row;
}

async function countItems(query: Query, trailId: string): Promise<number> {
  const sql = 'SELECT count(*) AS count FROM TrailItem WHERE trailId = ?';
  const [row] = await query<{ count: number }>(sql, [trailId]);
  return row?.count ?? 0;
}

/** Writes rows at `first` and the positions after it, which must be free. */
export async function writeRows(
  query: Query,
  trailId: string,
  rows: readonly UnplacedRow[],
  first: number,
): Promise<void> {
  if (first + rows.length > MAX_TRAIL_ITEMS) throw new Refusal(FULL);
  if (rows.length === 0) return;
  const placeholders = `(${COLUMNS.map(() => '?').join()})`;
  const placed = rows.map((row, index): ItemRow => ({ ...row, trailId, position: first + index }));
  await query(
    `INSERT INTO TrailItem (${COLUMNS.join()}) VALUES ${rows.map(() => placeholders).join()}`,
    placed.flatMap((row) => COLUMNS.map((column) => row[column])),
  );
}

/** Inserts one row at `position`, or at the end, under the duplicate rule and the limit. */
export async function insertRow(
  query: Query,
  trailId: string,
  row: UnplacedRow,
  position = Infinity,
): Promise<void> {
  const [twin] = await query<{ id: string }>(
    'SELECT id FROM TrailItem WHERE kind = ? AND refId = ? AND trailId = ?',
    [row.kind, row.refId, trailId],
  );
  if (twin) throw new DuplicateItemError(twin.id);
  const count = await countItems(query, trailId);
  if (count >= MAX_TRAIL_ITEMS) throw new Refusal(FULL);

  const at = Math.max(0, Math.min(position, count));
  await shift(query, trailId, at, 1);
  await writeRows(query, trailId, [row], at);
}

export async function deleteRow(query: Query, row: ItemRow): Promise<void> {
  await query('DELETE FROM TrailItem WHERE id = ?', [row.id]);
  await shift(query, row.trailId, row.position, -1);
}

async function shift(query: Query, trailId: string, from: number, by: number): Promise<void> {
  const sql = 'UPDATE TrailItem SET position = position + ? WHERE trailId = ? AND position >= ?';
  await query(sql, [by, trailId, from]);
}
