import type { BackupTrail, BackupView } from '@/core/files/backup-file';
import { toItemDraft, type Trail } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import type { Query } from '@/ports/sql';

import { toEntry, type EntryRow } from './entry-rows';
import type { ItemRow } from './trail-rows';

/** These rows are read without YouTube's data, so nothing in them has an age to judge. */
function toDraft(row: EntryRow & Partial<ItemRow>): ItemDraft {
  return toItemDraft({ ...toEntry(row, 0), note: row.note, startSec: row.startSec });
}

export async function readTrails(query: Query): Promise<BackupTrail[]> {
  const trails: BackupTrail[] = [];
  for (const trail of await query<Trail>('SELECT * FROM Trail ORDER BY rowid')) {
    const sql = 'SELECT * FROM TrailItem WHERE trailId = ? ORDER BY position';
    const rows = await query<EntryRow & ItemRow>(sql, [trail.id]);
    trails.push({
      ...trail,
      items: rows.map((row) => ({ ...toDraft(row), addedAt: row.addedAt })),
    });
  }
  return trails;
}

export async function readRecent(query: Query): Promise<BackupView[]> {
  const sql = 'SELECT * FROM RecentActivity ORDER BY id DESC';
  const rows = await query<EntryRow & { viewedAt: string }>(sql);
  return rows
    .map((row) => ({ ...toDraft(row), viewedAt: row.viewedAt }))
    .filter((view) => view.kind !== 'playlist');
}
