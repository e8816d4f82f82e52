import type { PlaylistEntry } from '@/core/entry';
import { isFresh, LIFETIME_MS } from '@/core/freshness';
import type { PlaylistRef } from '@/core/playlist';
import type { YouTubeClient } from '@/data/youtube/client';

import { timestamp, type LibraryDependencies } from './dependencies';
import { PLAYLIST_COLUMNS, toPlaylistEntry, type PlaylistColumns } from './entry-rows';

/** Playlists' titles and counts. Every screen reads them from here, so they change together. */
export interface PlaylistStore {
  /** What the device knows. One for each id, and never a call. */
  known: (playlistIds: readonly string[]) => Promise<PlaylistEntry[]>;
  /** The same, after fetching those that are unknown or over 24 hours old. */
  refresh: (playlistIds: readonly string[]) => Promise<PlaylistEntry[]>;
}

interface PlaylistRow extends PlaylistColumns {
  playlistId: string;
  titleFetchedAt: string;
}

const WRITE = `
  REPLACE INTO PlaylistRef
  SELECT value ->> 'playlistId', value ->> 'playlistState', value ->> 'playlistTitle',
    value ->> 'itemCount', value ->> 'thumbnailUrl', value ->> 'titleFetchedAt'
  FROM json_each(?)`;

function foundRow({ title, ...playlist }: PlaylistRef): PlaylistRow {
  return { ...playlist, playlistTitle: title, playlistState: 'available' };
}

function goneRow(playlistId: string, titleFetchedAt: string): PlaylistRow {
  const blank = { playlistTitle: null, itemCount: null, thumbnailUrl: null };
  return { ...blank, playlistId, playlistState: 'gone', titleFetchedAt };
}

export function createPlaylistStore({
  db,
  now,
  youtube,
}: LibraryDependencies & { youtube: YouTubeClient }): PlaylistStore {
  async function read(playlistIds: readonly string[]): Promise<Map<string, PlaylistRow>> {
    const rows = await db.query<PlaylistRow>(
      `SELECT playlistId, ${PLAYLIST_COLUMNS} FROM PlaylistRef playlist
       WHERE playlistId IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(playlistIds)],
    );
    return new Map(rows.map((row) => [row.playlistId, row]));
  }

  return {
    async known(playlistIds) {
      const rows = await read(playlistIds);
      return playlistIds.map((id) => toPlaylistEntry(id, rows.get(id), now()));
    },

    async refresh(playlistIds) {
      const rows = await read(playlistIds);
      const due = playlistIds.filter((id) => {
        const row = rows.get(id);
        return !row || !isFresh(row.titleFetchedAt, LIFETIME_MS.response, now());
      });
      if (due.length > 0) {
        const { found, gone } = await youtube.playlists(due);
        const fetched = [...found.map(foundRow), ...gone.map((id) => goneRow(id, timestamp(now)))];
        for (const row of fetched) rows.set(row.playlistId, row);
        // This is only a copy of YouTube's data: a full disk should not stop a playlist from opening.
        await db.write((query) => query(WRITE, [JSON.stringify(fetched)])).catch(() => undefined);
      }
      return playlistIds.map((id) => toPlaylistEntry(id, rows.get(id), now()));
    },
  };
}
