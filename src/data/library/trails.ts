import type { Trail, TrailItem, TrailOverview, TrailWithItems } from '@/core/trail';
import { cleanTrailName, withoutDuplicates } from '@/core/trail';
import type { TrailDraft } from '@/core/trail-draft';
import type { Query } from '@/ports/sql';

import { timestamp, type LibraryDependencies } from './dependencies';
import { selectEntries, toEntry, toVideoEntry, VIDEO_COLUMNS } from './entry-rows';
import type { EntryRow, VideoColumns } from './entry-rows';
import { insertTrail, toRow, touchTrail, writeRows, type ItemRow } from './trail-rows';

export interface TrailStore {
  /** A new Trail comes first, until the user moves it. */
  list: () => Promise<TrailOverview[]>;
  get: (trailId: string) => Promise<TrailWithItems | null>;
  /** A Trail and its items, in one transaction. */
  create: (draft: TrailDraft) => Promise<Trail>;
  /** All of them, or none. */
  createAll: (drafts: readonly TrailDraft[]) => Promise<Trail[]>;
  rename: (trailId: string, name: string) => Promise<void>;
  /** To this index of the list. */
  move: (trailId: string, to: number) => Promise<void>;
  remove: (trailId: string) => Promise<void>;
}

export type TrailItemRow = EntryRow & ItemRow;

export function toTrailItem(row: TrailItemRow, now: number): TrailItem {
  const { id, trailId, position, addedAt, note, startSec } = row;
  return { ...toEntry(row, now), id, trailId, position, addedAt, note, startSec };
}

const LIST = `
  SELECT trail.*, video.videoId AS coverVideoId, ${VIDEO_COLUMNS},
    (SELECT coalesce(max(position) + 1, 0) FROM TrailItem WHERE trailId = trail.id) AS itemCount
  FROM Trail trail
  LEFT JOIN VideoSummary video ON video.videoId = (
    SELECT refId FROM TrailItem CROSS JOIN VideoSummary ON videoId = refId
    WHERE trailId = trail.id AND +kind = 'video' AND summary ->> 'thumbnailUrl' IS NOT NULL
    ORDER BY position LIMIT 1
  )
  ORDER BY trail.rowid DESC`;

export function createTrailStore({ db, now, newId }: LibraryDependencies): TrailStore {
  async function create(query: Query, { name, items }: TrailDraft): Promise<Trail> {
    const at = timestamp(now);
    const trail = await insertTrail(query, { id: newId(), name, createdAt: at, updatedAt: at });
    const rows = withoutDuplicates(items).map((item) => toRow(item, newId(), at));
    await writeRows(query, trail.id, rows, 0);
    return trail;
  }

  return {
    async list() {
      const rows = await db.query<Omit<TrailOverview, 'coverUrl'> & VideoColumns>(LIST);
      return rows.map(({ videoState, fetchedAt, summary, ...trail }) => {
        const columns = { videoState, fetchedAt, summary };
        const cover = trail.coverVideoId ? toVideoEntry(trail.coverVideoId, columns, now()) : null;
        return { ...trail, coverUrl: cover?.video?.thumbnailUrl ?? null };
      });
    },

    get: (trailId) =>
      db.read(async (query) => {
        const [trail] = await query<Trail>('SELECT * FROM Trail WHERE id = ?', [trailId]);
        if (!trail) return null;
        const sql = `${selectEntries('TrailItem')} WHERE trailId = ? ORDER BY position`;
        const rows = await query<TrailItemRow>(sql, [trailId]);
        return { ...trail, items: rows.map((row) => toTrailItem(row, now())) };
      }),

    create: (draft) => db.write((query) => create(query, draft)),

    createAll: (drafts) =>
      db.write(async (query) => {
        const trails: Trail[] = [];
        // Last first, so that the list shows them in their own order.
        for (const draft of [...drafts].reverse()) trails.unshift(await create(query, draft));
        return trails;
      }),

    rename: (trailId, name) =>
      db.write(async (query) => {
        await touchTrail(query, trailId, timestamp(now));
        await query('UPDATE Trail SET name = ? WHERE id = ?', [cleanTrailName(name), trailId]);
      }),

    move: (trailId, to) =>
      db.write(async (query) => {
        const sql = 'SELECT id FROM Trail WHERE id != ? ORDER BY rowid DESC';
        const ids = (await query<Pick<Trail, 'id'>>(sql, [trailId])).map(({ id }) => id);
        ids.splice(to, 0, trailId);
        // The table's own order is the list's, last first. Its numbers are freed, then given again.
        await query('UPDATE Trail SET rowid = -rowid');
        await query('UPDATE Trail SET rowid = key + 1 FROM json_each(?) WHERE Trail.id = value', [
          JSON.stringify(ids.reverse()),
        ]);
      }),

    async remove(trailId) {
      await db.write((query) => query('DELETE FROM Trail WHERE id = ?', [trailId]));
    },
  };
}
