import { isFresh, LIFETIME_MS, type Clock } from '@/core/freshness';
import type { VideoSummary } from '@/core/video';

import { keepNewest, type CacheFile } from './cache-file';

/** The cache's size cap: about 15 MB. The oldest go first. */
export const MAX_CACHED_VIDEOS = 25_000;
/** A little more than one view can hold, so that a pan reads only what has come into it. */
const MAX_IN_MEMORY = 1500;

/** By id. Null stands for a video that YouTube left out, and an id that isn't held is absent. */
export type HeldVideos = Map<string, VideoSummary | null>;

export interface CachedVideos {
  get: (videoIds: readonly string[]) => Promise<HeldVideos>;
  /** Answers from memory, which holds the videos around the view, so no call waits for the disk. */
  isAtHand: (videoId: string) => boolean;
  /** They can be read at once, and reach the disk in their turn. */
  put: (videos: HeldVideos) => void;
  forget: () => void;
}

interface Entry {
  videoId: string;
  createdAt: number;
  video: VideoSummary | null;
}

export function createCachedVideos(file: CacheFile, now: Clock): CachedVideos {
  /** In order of last use. It also holds what a full disk wouldn't take. */
  const memory = new Map<string, Entry>();

  const fresh = (entry: Entry): boolean => isFresh(entry.createdAt, LIFETIME_MS.response, now());

  function atHand(videoId: string): Entry | undefined {
    const entry = memory.get(videoId);
    if (!entry || fresh(entry)) return entry;
    memory.delete(videoId);
  }

  function remember(entries: Entry[]): void {
    for (const entry of entries) {
      memory.delete(entry.videoId);
      memory.set(entry.videoId, entry);
    }
    for (const videoId of memory.keys()) {
      if (memory.size <= MAX_IN_MEMORY) break;
      memory.delete(videoId);
    }
  }

  async function load(videoIds: string[]): Promise<Entry[]> {
    if (videoIds.length === 0) return [];
    const entries = await file.attempt(async (db) => {
      const rows = await db.query<{ videoId: string; createdAt: string; summary: string }>(
        'SELECT * FROM CachedVideo WHERE videoId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(videoIds)],
      );
      return rows.map(({ videoId, createdAt, summary }) => ({
        videoId,
        createdAt: Date.parse(createdAt),
        video: JSON.parse(summary),
      }));
    });
    return entries ?? [];
  }

  return {
    async get(videoIds) {
      const entries: Entry[] = [];
      const missing: string[] = [];
      for (const videoId of videoIds) {
        const entry = atHand(videoId);
        if (entry) entries.push(entry);
        else missing.push(videoId);
      }
      entries.push(...(await load(missing)).filter(fresh));
      // Details that arrived during the read are newer than what it found.
      const newest = entries.map((entry) => memory.get(entry.videoId) ?? entry);
      remember(newest);
      return new Map(newest.map(({ videoId, video }) => [videoId, video]));
    },

    isAtHand: (videoId) => atHand(videoId) !== undefined,

    put(videos) {
      const createdAt = now();
      remember([...videos].map(([videoId, video]) => ({ videoId, createdAt, video })));
      void file.attempt((db) =>
        db.write(async (query) => {
          await query(
            'REPLACE INTO CachedVideo SELECT value ->> 0, ?, value -> 1 FROM json_each(?)',
            [new Date(createdAt).toISOString(), JSON.stringify([...videos])],
          );
          await keepNewest(query, 'CachedVideo', MAX_CACHED_VIDEOS);
        }),
      );
    },

    forget: () => memory.clear(),
  };
}
