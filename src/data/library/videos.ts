import { chunk } from '@/core/chunk';
import type { VideoEntry } from '@/core/entry';
import { isFresh, LIFETIME_MS } from '@/core/freshness';
import { readSummaries, type Sources } from '@/data/search/summaries';
import { PAGE_SIZE } from '@/data/youtube/client';

import { timestamp, type LibraryDependencies } from './dependencies';
import { toVideoEntry } from './entry-rows';
import {
  detailsRow,
  goneRow,
  readVideoRows,
  succeed,
  summaryRow,
  writeVideoRows,
  type VideoRow,
} from './video-rows';

export interface KnownVideo extends VideoEntry {
  /** Null until the video has been opened or saved while online. */
  description: string | null;
  channelId: string | null;
  /** It has been seen live on this device. */
  wasLive: boolean;
}

/** YouTube's data about saved and viewed videos, kept for offline use. */
export interface VideoStore {
  /** What the device knows, from the library or the cache. One for each id, and never a call. */
  known: (videoIds: readonly string[]) => Promise<KnownVideo[]>;
  /** The same, with what is unknown or stale read through the cache. For a list that isn't stored. */
  summaries: (videoIds: readonly string[]) => Promise<KnownVideo[]>;
  /**
   * The same, after fetching those that are unknown or stale, 50 at a time. What it learns is kept
   * for those that a Trail or Recent holds. Throws a `YouTubeError` at the first batch that fails.
   * With `doubtedAt`, whatever was fetched by then counts as stale.
   */
  refresh: (videoIds: readonly string[], doubtedAt?: number) => Promise<KnownVideo[]>;
  /** Gives videos that were just saved the titles that the cache has. Never a call, or a failure. */
  keepCached: (videoIds: readonly string[]) => Promise<void>;
}

export type VideoStoreDependencies = LibraryDependencies & Sources;

type Rows = Map<string, VideoRow>;

export function createVideoStore(dependencies: VideoStoreDependencies): VideoStore {
  const { db, now, youtube, cache } = dependencies;

  /** Lays newer rows over `rows`, and gives them as they should be stored. */
  function merge(rows: Rows, newer: VideoRow[]): VideoRow[] {
    const merged = newer.map((row) => succeed(rows.get(row.videoId), row));
    for (const row of merged) rows.set(row.videoId, row);
    return merged;
  }

  async function readLocal(videoIds: readonly string[]): Promise<[Rows, fromCache: VideoRow[]]> {
    const rows = await db.read((query) => readVideoRows(query, videoIds));
    const unknown = videoIds.filter((id) => {
      const { video, state } = toVideoEntry(id, rows.get(id), now());
      return !video && state !== 'gone';
    });
    const cached = unknown.length > 0 ? await cache.videos(unknown) : [];
    return [rows, merge(rows, cached.map(summaryRow))];
  }

  async function keep(rows: VideoRow[]): Promise<void> {
    if (rows.length === 0) return;
    // This is only a copy of YouTube's data: a full disk should not stop a video from opening.
    await db.write((query) => writeVideoRows(query, rows)).catch(() => undefined);
  }

  function toKnown(videoId: string, row: VideoRow | undefined): KnownVideo {
    const entry = toVideoEntry(videoId, row, now());
    return {
      ...entry,
      description: entry.video && (row?.description ?? null),
      channelId: row?.channelId ?? null,
      wasLive: row?.wasLive === 1,
    };
  }

  function isCurrent(row: VideoRow | undefined, doubtedAt = -Infinity): boolean {
    if (!row || Date.parse(row.fetchedAt) <= doubtedAt) return false;
    const { video, state, description } = toKnown(row.videoId, row);
    if (state !== 'gone' && description === null) return false;
    const lifetime = video?.isLive ? LIFETIME_MS.liveStatus : LIFETIME_MS.response;
    return isFresh(row.fetchedAt, lifetime, now());
  }

  return {
    async known(videoIds) {
      const [rows] = await readLocal(videoIds);
      return videoIds.map((id) => toKnown(id, rows.get(id)));
    },

    async summaries(videoIds) {
      const rows = await db.read((query) => readVideoRows(query, videoIds));
      const due = videoIds.filter((id) => !isCurrent(rows.get(id)));
      const read = [...(await readSummaries(dependencies, due))];
      merge(
        rows,
        read.map(([id, video]) => (video ? summaryRow(video) : goneRow(id, timestamp(now)))),
      );
      return videoIds.map((id) => toKnown(id, rows.get(id)));
    },

    keepCached: (videoIds) =>
      readLocal(videoIds).then(
        ([, fromCache]) => keep(fromCache),
        () => undefined,
      ),

    async refresh(videoIds, doubtedAt) {
      const [rows, fromCache] = await readLocal(videoIds);
      await keep(fromCache);
      const due = [...new Set(videoIds)].filter((id) => !isCurrent(rows.get(id), doubtedAt));
      for (const batch of chunk(due, PAGE_SIZE)) {
        const { found, gone } = await youtube.videoDetails(batch);
        const goneRows = gone.map((id) => goneRow(id, timestamp(now)));
        await keep(merge(rows, [...found.map(detailsRow), ...goneRows]));
      }
      return videoIds.map((id) => toKnown(id, rows.get(id)));
    },
  };
}
