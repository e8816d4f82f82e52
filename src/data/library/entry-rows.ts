import type { Availability, Entry, PlaylistEntry, VideoEntry } from '@/core/entry';
import { LIFETIME_MS } from '@/core/freshness';
import { refIdOf } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import type { VideoSummary } from '@/core/video';

/** The columns that `TrailItem` and `RecentActivity` share. */
export interface EntryColumns {
  kind: Entry['kind'];
  refId: string;
  title: string | null;
  lat: number | null;
  lng: number | null;
  radiusKm: number | null;
}

export function entryColumns(draft: ItemDraft): EntryColumns {
  const place = draft.kind === 'place' ? draft.place : null;
  return {
    kind: draft.kind,
    refId: refIdOf(draft),
    title: place?.name ?? null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    radiusKm: place?.radiusKm ?? null,
  };
}

export interface VideoColumns {
  videoState: Availability | null;
  fetchedAt: string | null;
  summary: string | null;
}

export interface PlaylistColumns {
  playlistState: Availability | null;
  playlistTitle: string | null;
  itemCount: number | null;
  thumbnailUrl: string | null;
  titleFetchedAt: string | null;
}

interface PlaceColumns {
  title: string;
  lat: number;
  lng: number;
  radiusKm: number | null;
}

export type EntryRow = { refId: string } & (
  | ({ kind: 'video' } & VideoColumns)
  | ({ kind: 'playlist' } & PlaylistColumns)
  | ({ kind: 'place' } & PlaceColumns)
);

export const VIDEO_COLUMNS = 'video.state AS videoState, video.fetchedAt, video.summary';
export const PLAYLIST_COLUMNS = `playlist.state AS playlistState, playlist.title AS playlistTitle,
  playlist.itemCount, playlist.thumbnailUrl, playlist.titleFetchedAt`;

/** Selects `EntryRow`s: the table's rows, named `entry`, with YouTube's data joined in. */
export function selectEntries(table: 'TrailItem' | 'RecentActivity'): string {
  return `SELECT entry.*, ${VIDEO_COLUMNS}, ${PLAYLIST_COLUMNS} FROM ${table} entry
    LEFT JOIN VideoSummary video ON entry.kind = 'video' AND video.videoId = entry.refId
    LEFT JOIN PlaylistRef playlist ON entry.kind = 'playlist' AND playlist.playlistId = entry.refId`;
}

/** SQL that is true while a Trail or Recent holds the id in `column`. */
export function isHeld(kind: 'video' | 'playlist', column: string): string {
  const heldIn = (table: string): string =>
    `EXISTS (SELECT 1 FROM ${table} held WHERE held.kind = '${kind}' AND held.refId = ${column})`;
  return `(${heldIn('TrailItem')} OR ${heldIn('RecentActivity')})`;
}

/**
 * The 30-day rule, applied on every read since upkeep may not have run yet. It allows a clock that
 * was set back, which should not cost an offline traveller their titles.
 */
export function mayKeep(fetchedAt: string | null, now: number): fetchedAt is string {
  return fetchedAt !== null && Math.abs(now - Date.parse(fetchedAt)) < LIFETIME_MS.metadata;
}

export function toVideoEntry(
  refId: string,
  row: VideoColumns | undefined,
  now: number,
): VideoEntry {
  const json = row && mayKeep(row.fetchedAt, now) ? row.summary : null;
  const video = json ? (JSON.parse(json) as VideoSummary) : null;
  return { kind: 'video', refId, state: row?.videoState ?? 'available', video };
}

export function toPlaylistEntry(
  playlistId: string,
  row: PlaylistColumns | undefined,
  now: number,
): PlaylistEntry {
  const state = row?.playlistState ?? 'available';
  const entry: PlaylistEntry = { kind: 'playlist', refId: playlistId, state, playlist: null };
  if (!row) return entry;
  const { playlistTitle: title, itemCount, thumbnailUrl, titleFetchedAt } = row;
  if (title === null || !mayKeep(titleFetchedAt, now)) return entry;
  return { ...entry, playlist: { playlistId, title, itemCount, thumbnailUrl, titleFetchedAt } };
}

export function toEntry(row: EntryRow, now: number): Entry {
  if (row.kind === 'video') return toVideoEntry(row.refId, row, now);
  if (row.kind === 'playlist') return toPlaylistEntry(row.refId, row, now);
  const { refId, title: name, lat, lng, radiusKm } = row;
  return { kind: 'place', refId, place: { name, lat, lng, ...(radiusKm ? { radiusKm } : {}) } };
}
