import type { Entry } from '@/core/entry';
import type { ItemDraft } from '@/core/trail-draft';
import type { Query } from '@/ports/sql';

import { timestamp, type LibraryDependencies } from './dependencies';
import { entryColumns, selectEntries, toEntry, type EntryRow } from './entry-rows';

export const MAX_RECENT = 200;

export type RecentActivity = Entry & { id: number; viewedAt: string };
export type Viewed = Exclude<ItemDraft, { kind: 'playlist' }>;

export interface RecentStore {
  /** Newest first, by a counter, so that a clock change can't reorder it. */
  list: () => Promise<RecentActivity[]>;
  /** A repeat moves to the top. */
  add: (viewed: Viewed) => Promise<void>;
  remove: (id: number) => Promise<void>;
  clear: () => Promise<void>;
}

export async function recordView(query: Query, viewed: Viewed, viewedAt: string): Promise<void> {
  const { kind, refId, title, lat, lng, radiusKm } = entryColumns(viewed);
  await query(
    `REPLACE INTO RecentActivity (kind, refId, title, lat, lng, radiusKm, viewedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [kind, refId, title, lat, lng, radiusKm, viewedAt],
  );
  await query(
    `DELETE FROM RecentActivity
     WHERE id <= (SELECT id FROM RecentActivity ORDER BY id DESC LIMIT 1 OFFSET ${MAX_RECENT})`,
  );
}

export function createRecentStore({ db, now }: LibraryDependencies): RecentStore {
  return {
    async list() {
      const sql = `${selectEntries('RecentActivity')} ORDER BY entry.id DESC`;
      const rows = await db.query<EntryRow & { id: number; viewedAt: string }>(sql);
      return rows.map((row) => ({ ...toEntry(row, now()), id: row.id, viewedAt: row.viewedAt }));
    },
    add: (viewed) => db.write((query) => recordView(query, viewed, timestamp(now))),
    async remove(id) {
      await db.write((query) => query('DELETE FROM RecentActivity WHERE id = ?', [id]));
    },
    async clear() {
      await db.write((query) => query('DELETE FROM RecentActivity'));
    },
  };
}
