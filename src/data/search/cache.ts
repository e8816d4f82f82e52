import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';
import type { Pause } from '@/core/search/pause';
import type { VideoSummary } from '@/core/video';
import type { Database } from '@/data/database';
import type { Databases } from '@/ports/sql';

import { createCacheFile, RESPONSE_TABLES, type CacheFile } from './cache-file';
import { createCachedAnswers, type CachedAnswers } from './cached-answers';
import { createCachedVideos, type CachedVideos } from './cached-videos';

interface StoredPause {
  get: () => Promise<Pause | null>;
  set: (pause: Pause | null) => Promise<void>;
}

/** YouTube's responses of the last 24 hours. Only `clear` can fail: the rest do without the file. */
export interface SearchCache {
  answers: CachedAnswers;
  details: CachedVideos;
  pause: StoredPause;
  /** The fresh summaries that it holds of these. */
  videos: (videoIds: readonly string[]) => Promise<VideoSummary[]>;
  /** Deletes what is no longer fresh. */
  purge: () => Promise<void>;
  clear: () => Promise<void>;
  sizeInBytes: () => Promise<number>;
}

function createStoredPause(file: CacheFile, now: Clock): StoredPause {
  /** Read from the file once. From then on memory is right, even if the disk is full. */
  let latest: Promise<Pause | null | undefined> | undefined;
  const load = async (db: Database): Promise<Pause | undefined> =>
    (await db.query<Pause>('SELECT * FROM Pause'))[0];

  return {
    async get() {
      const pause = await (latest ??= file.attempt(load));
      return pause && isFresh(pause.since, pause.lengthMs, now()) ? pause : null;
    },
    async set(pause) {
      latest = Promise.resolve(pause);
      await file.attempt((db) =>
        db.write(async (query) => {
          await query('DELETE FROM Pause');
          if (!pause) return;
          const { failure, since, lengthMs } = pause;
          await query('INSERT INTO Pause VALUES (?, ?, ?)', [failure, since, lengthMs]);
        }),
      );
    },
  };
}

async function purge(db: Database, now: number): Promise<void> {
  const limits = [now - LIFETIME_MS.response, now].map((time) => new Date(time).toISOString());
  await db.write(async (query) => {
    for (const table of RESPONSE_TABLES) {
      await query(`DELETE FROM ${table} WHERE createdAt <= ? OR createdAt > ?`, limits);
    }
  });
  const mostlyEmpty = await db.query(
    'SELECT 1 FROM pragma_freelist_count, pragma_page_count WHERE freelist_count * 2 > page_count',
  );
  if (mostlyEmpty.length > 0) await db.query('VACUUM');
}

async function sizeInBytes(db: Database): Promise<number> {
  const [size] = await db.query<{ bytes: number }>(
    `SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size
     WHERE ${RESPONSE_TABLES.map((table) => `EXISTS (SELECT 1 FROM ${table})`).join(' OR ')}`,
  );
  return size?.bytes ?? 0;
}

export function createSearchCache(databases: Databases, now: Clock): SearchCache {
  const file = createCacheFile(databases);
  const answers = createCachedAnswers(file, now);
  const details = createCachedVideos(file, now);

  return {
    answers,
    details,
    pause: createStoredPause(file, now),
    async videos(videoIds) {
      const held = await details.get(videoIds);
      return videoIds.flatMap((videoId) => held.get(videoId) ?? []);
    },
    async purge() {
      await file.attempt((db) => purge(db, now()));
    },
    async clear() {
      await file.remove();
      answers.forget();
      details.forget();
    },
    sizeInBytes: async () => (await file.attempt(sizeInBytes)) ?? 0,
  };
}
