import { cleanNote, refIdOf, type Trail } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import type { Query } from '@/ports/sql';

import { timestamp, type LibraryDependencies } from './dependencies';
import {
  deleteRow,
  insertRow,
  insertTrail,
  requireItem,
  toRow,
  touchTrail,
  type ItemRow,
} from './trail-rows';

/** Each change is one transaction. One that a rule forbids throws a `Refusal` and changes nothing. */
export interface TrailItemStore {
  /** The ids of the Trails that hold it. */
  holders: (draft: ItemDraft) => Promise<string[]>;
  add: (trailId: string, draft: ItemDraft) => Promise<void>;
  /** Gives what `restore` needs to undo it. */
  remove: (itemId: string) => Promise<ItemRow[]>;
  /** Takes a video out of every Trail, and gives what `restore` needs to undo it. */
  removeVideo: (videoId: string) => Promise<ItemRow[]>;
  restore: (removed: readonly ItemRow[]) => Promise<void>;
  move: (itemId: string, position: number) => Promise<void>;
  /** To the end of another Trail, with its note and start time. */
  moveToTrail: (itemId: string, trailId: string) => Promise<void>;
  moveToNewTrail: (itemId: string, name: string) => Promise<Trail>;
  setNote: (itemId: string, note: string) => Promise<void>;
  /** Gives the start that it had. */
  setStart: (itemId: string, startSec: number | null) => Promise<number | null>;
  /**
   * Swaps a new stream in for one that has ended, keeping its position and note, in every Trail that
   * doesn't hold the new one already. Gives what `restoreVideo` needs to undo it.
   */
  replaceVideo: (endedId: string, liveId: string) => Promise<ItemRow[]>;
  restoreVideo: (replaced: readonly ItemRow[]) => Promise<void>;
}

const rowsOfVideo = (query: Query, videoId: string): Promise<ItemRow[]> =>
  query("SELECT * FROM TrailItem WHERE kind = 'video' AND refId = ?", [videoId]);

export function createTrailItemStore({ db, now, newId }: LibraryDependencies): TrailItemStore {
  const touch = (query: Query, trailId: string): Promise<void> =>
    touchTrail(query, trailId, timestamp(now));

  function change<T>(itemId: string, work: (query: Query, row: ItemRow) => Promise<T>): Promise<T> {
    return db.write(async (query) => {
      const row = await requireItem(query, itemId);
      await touch(query, row.trailId);
      return work(query, row);
    });
  }

  async function setVideo(
    query: Query,
    row: ItemRow,
    { refId, startSec }: Pick<ItemRow, 'refId' | 'startSec'>,
  ): Promise<void> {
    await touch(query, row.trailId);
    await deleteRow(query, row);
    await insertRow(query, row.trailId, { ...row, refId, startSec }, row.position);
  }

  return {
    async holders(draft) {
      const sql = 'SELECT trailId FROM TrailItem WHERE kind = ? AND refId = ?';
      const rows = await db.query<{ trailId: string }>(sql, [draft.kind, refIdOf(draft)]);
      return rows.map(({ trailId }) => trailId);
    },

    add: (trailId, draft) =>
      db.write(async (query) => {
        await touch(query, trailId);
        await insertRow(query, trailId, toRow(draft, newId(), timestamp(now)));
      }),

    remove: (itemId) =>
      change(itemId, async (query, row) => {
        await deleteRow(query, row);
        return [row];
      }),

    removeVideo: (videoId) =>
      db.write(async (query) => {
        const rows = await rowsOfVideo(query, videoId);
        for (const row of rows) {
          await touch(query, row.trailId);
          await deleteRow(query, row);
        }
        return rows;
      }),

    restore: (removed) =>
      db.write(async (query) => {
        for (const row of removed) {
          await touch(query, row.trailId);
          await insertRow(query, row.trailId, row, row.position);
        }
      }),

    move: (itemId, position) =>
      change(itemId, async (query, row) => {
        await deleteRow(query, row);
        await insertRow(query, row.trailId, row, position);
      }),

    moveToTrail: (itemId, trailId) =>
      change(itemId, async (query, row) => {
        await touch(query, trailId);
        await deleteRow(query, row);
        await insertRow(query, trailId, row);
      }),

    moveToNewTrail: (itemId, name) =>
      change(itemId, async (query, row) => {
        const at = timestamp(now);
        const trail = await insertTrail(query, { id: newId(), name, createdAt: at, updatedAt: at });
        await deleteRow(query, row);
        await insertRow(query, trail.id, row);
        return trail;
      }),

    setNote: (itemId, note) =>
      change(itemId, async (query) => {
        await query('UPDATE TrailItem SET note = ? WHERE id = ?', [cleanNote(note), itemId]);
      }),

    setStart: (itemId, startSec) =>
      change(itemId, async (query, row) => {
        const whole = Math.floor(startSec ?? 0) || null;
        await query('UPDATE TrailItem SET startSec = ? WHERE id = ?', [whole, itemId]);
        return row.startSec;
      }),

    replaceVideo: (endedId, liveId) =>
      db.write(async (query) => {
        const holders = (await rowsOfVideo(query, liveId)).map(({ trailId }) => trailId);
        const ended = await rowsOfVideo(query, endedId);
        const replaced = ended.filter(({ trailId }) => !holders.includes(trailId));
        for (const row of replaced) await setVideo(query, row, { refId: liveId, startSec: null });
        return replaced;
      }),

    restoreVideo: (replaced) =>
      db.write(async (query) => {
        for (const row of replaced) await setVideo(query, await requireItem(query, row.id), row);
      }),
  };
}
