import { millisecondsInDay } from 'date-fns/constants';

import { LIFETIME_MS } from '@/core/freshness';
import type { YouTubeClient } from '@/data/youtube/client';
import type { Query } from '@/ports/sql';

import { timestamp, type LibraryDependencies } from './dependencies';
import { isHeld } from './entry-rows';
import type { PlaylistStore } from './playlists';
import type { VideoStore } from './videos';

/** Early enough that whoever leaves on a trip has three weeks of offline titles ahead. */
const REFRESH_AFTER_MS = 7 * millisecondsInDay;

/** 40 calls. All installs share 10,000 a day, so a huge library catches up over several launches. */
const MAX_REFRESHED_PER_RUN = 2000;

export interface Upkeep {
  /** Blanks YouTube's data at 30 days, and drops what no Trail or Recent holds. Makes no call. */
  expire: () => Promise<void>;
  /** Fetches what is missing or a week old, oldest first. Throws a `YouTubeError` when it can't. */
  refresh: () => Promise<void>;
}

interface UpkeepDependencies extends LibraryDependencies {
  youtube: YouTubeClient;
  videos: VideoStore;
  playlists: PlaylistStore;
}

/** The two ends for a `BETWEEN`. It reaches forward too, since the clock may have been set back. */
function within(ageMs: number, now: number): string[] {
  return [now - ageMs + 1, now + ageMs - 1].map((time) => new Date(time).toISOString());
}

async function expire(query: Query, now: number): Promise<void> {
  const keepable = within(LIFETIME_MS.metadata, now);
  await query(
    `DELETE FROM VideoSummary WHERE videoId IN (
       SELECT videoId FROM VideoSummary WHERE NOT ${isHeld('video', 'videoId')})`,
  );
  await query(
    `DELETE FROM PlaylistRef
     WHERE titleFetchedAt NOT BETWEEN ? AND ? AND NOT ${isHeld('playlist', 'playlistId')}`,
    within(LIFETIME_MS.response, now),
  );
  await query(
    `UPDATE VideoSummary SET summary = NULL, description = NULL
     WHERE (fetchedAt < ? OR fetchedAt > ?) AND summary IS NOT NULL`,
    keepable,
  );
  await query(
    `UPDATE PlaylistRef SET title = NULL, itemCount = NULL, thumbnailUrl = NULL
     WHERE titleFetchedAt NOT BETWEEN ? AND ?`,
    keepable,
  );
  await query(
    'UPDATE HiddenChannel SET title = NULL WHERE titleFetchedAt NOT BETWEEN ? AND ?',
    keepable,
  );
}

// Among those never fetched, the top of each Trail comes first, so that covers appear early.
const DUE_VIDEOS = `
  SELECT refId FROM (
    SELECT refId, position FROM TrailItem WHERE kind = 'video'
    UNION ALL SELECT refId, 0 FROM RecentActivity WHERE kind = 'video'
  ) LEFT JOIN VideoSummary ON videoId = refId
  WHERE fetchedAt IS NULL OR fetchedAt NOT BETWEEN ? AND ?
    OR (state != 'gone' AND description IS NULL)
  ORDER BY fetchedAt, position LIMIT ${MAX_REFRESHED_PER_RUN}`;

const SAVED_PLAYLISTS = "SELECT DISTINCT refId FROM TrailItem WHERE kind = 'playlist'";

const DUE_CHANNELS = `
  SELECT channelId AS refId FROM HiddenChannel
  WHERE titleFetchedAt IS NULL OR titleFetchedAt NOT BETWEEN ? AND ?`;

export function createUpkeep({ db, now, youtube, videos, playlists }: UpkeepDependencies): Upkeep {
  let running: Promise<void> | null = null;

  async function idsOf(sql: string, params?: string[]): Promise<string[]> {
    return (await db.query<{ refId: string }>(sql, params)).map(({ refId }) => refId);
  }

  async function refresh(): Promise<void> {
    const recent = within(REFRESH_AFTER_MS, now());
    await videos.refresh(await idsOf(DUE_VIDEOS, recent));
    await playlists.refresh(await idsOf(SAVED_PLAYLISTS));
    for (const channelId of await idsOf(DUE_CHANNELS, recent)) {
      const values = [(await youtube.channel(channelId))?.title ?? null, timestamp(now), channelId];
      const sql = 'UPDATE HiddenChannel SET title = ?, titleFetchedAt = ? WHERE channelId = ?';
      await db.write((query) => query(sql, values));
    }
  }

  return {
    expire: () => db.write((query) => expire(query, now())),
    refresh: () => (running ??= refresh().finally(() => (running = null))),
  };
}
