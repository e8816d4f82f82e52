import type { Migration } from '@/data/migrate';

/** The user's database. Once released, a migration never changes: add another. */
export const USER_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE Setting (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,

    `CREATE TABLE Trail (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,

    // Title and position are set for places only. YouTube's are joined in, so that they can expire.
    `CREATE TABLE TrailItem (
      id TEXT PRIMARY KEY,
      trailId TEXT NOT NULL REFERENCES Trail (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('video', 'place', 'playlist')),
      refId TEXT NOT NULL,
      title TEXT,
      lat REAL,
      lng REAL,
      radiusKm REAL,
      note TEXT,
      startSec INTEGER,
      position INTEGER NOT NULL,
      addedAt TEXT NOT NULL,
      UNIQUE (kind, refId, trailId)
    )`,
    `CREATE INDEX TrailItemOrder ON TrailItem (trailId, position)`,

    `CREATE TABLE RecentActivity (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL CHECK (kind IN ('video', 'place')),
      refId TEXT NOT NULL,
      title TEXT,
      lat REAL,
      lng REAL,
      radiusKm REAL,
      viewedAt TEXT NOT NULL,
      UNIQUE (kind, refId)
    )`,

    // Saved and viewed videos. `summary` is JSON; it and `description` are null once blanked.
    `CREATE TABLE VideoSummary (
      videoId TEXT PRIMARY KEY,
      channelId TEXT,
      state TEXT NOT NULL CHECK (state IN ('available', 'ended', 'gone')),
      wasLive INTEGER NOT NULL DEFAULT 0,
      fetchedAt TEXT NOT NULL,
      title TEXT AS (summary ->> 'title') STORED,
      lat REAL AS (summary ->> 'lat') STORED,
      lng REAL AS (summary ->> 'lng') STORED,
      summary TEXT,
      description TEXT
    )`,
    `CREATE INDEX VideoSummaryAge ON VideoSummary (fetchedAt)`,
    `CREATE INDEX VideoSummaryPosition ON VideoSummary (videoId, lat, lng)`,

    `CREATE TABLE PlaylistRef (
      playlistId TEXT PRIMARY KEY,
      state TEXT NOT NULL CHECK (state IN ('available', 'gone')),
      title TEXT,
      itemCount INTEGER,
      thumbnailUrl TEXT,
      titleFetchedAt TEXT NOT NULL
    )`,

    `CREATE TABLE HiddenChannel (
      channelId TEXT PRIMARY KEY,
      title TEXT,
      titleFetchedAt TEXT
    )`,
  ],
];
