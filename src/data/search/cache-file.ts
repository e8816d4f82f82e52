import { createQueue } from '@/core/queue';
import { createDatabase, DamagedDatabaseError, nameDamage, type Database } from '@/data/database';
import { migrate, NewerDatabaseError, type Migration } from '@/data/migrate';
import type { Databases, Query } from '@/ports/sql';

const MIGRATIONS: readonly Migration[] = [
  [
    // `sizeKm` is the radius rounded up to a size class, and null for a search by name.
    `CREATE TABLE ApiCacheEntry (
      key TEXT PRIMARY KEY,
      scope TEXT NOT NULL,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      radiusKm REAL NOT NULL,
      sizeKm INTEGER,
      createdAt TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
    `CREATE INDEX ApiCacheEntryArea ON ApiCacheEntry (scope, sizeKm, lat)`,
    `CREATE INDEX ApiCacheEntryAge ON ApiCacheEntry (createdAt)`,

    // `summary` is JSON: `null` for a video that YouTube left out, so that it isn't asked for again.
    `CREATE TABLE CachedVideo (videoId TEXT PRIMARY KEY, createdAt TEXT NOT NULL, summary TEXT NOT NULL)`,
    `CREATE INDEX CachedVideoAge ON CachedVideo (createdAt)`,

    `CREATE TABLE Pause (failure TEXT NOT NULL, since INTEGER NOT NULL, lengthMs INTEGER NOT NULL)`,
  ],
];

export const RESPONSE_TABLES = ['ApiCacheEntry', 'CachedVideo'] as const;

export async function keepNewest(
  query: Query,
  table: (typeof RESPONSE_TABLES)[number],
  limit: number,
): Promise<void> {
  await query(
    `DELETE FROM ${table} WHERE rowid IN (
      SELECT rowid FROM ${table} ORDER BY createdAt LIMIT max(0, (SELECT count(*) FROM ${table}) - ${limit})
    )`,
  );
}

/** Anything else, such as a full disk or a frozen tab, is trouble that a new file wouldn't cure. */
function isUnusable(error: unknown): boolean {
  const isKnown = error instanceof DamagedDatabaseError || error instanceof NewerDatabaseError;
  return isKnown || /no such (table|column)|^(Syntax|Type)Error|malformed JSON/.test(String(error));
}

/** The cache's database. It opens on first use, and is replaced whenever it shows damage. */
export interface CacheFile {
  /** Gives null where the file can't do the work. Nothing that the user sees depends on it. */
  attempt: <T>(work: (db: Database) => Promise<T>) => Promise<T | null>;
  remove: () => Promise<void>;
}

export function createCacheFile(databases: Databases): CacheFile {
  let opened: Database | null = null;
  // One at a time, so that the file is never removed from under other work.
  const inTurn = createQueue().add;

  async function open(): Promise<Database> {
    if (opened) return opened;
    const db = createDatabase(await databases.openCache().catch(nameDamage));
    await migrate(db, MIGRATIONS);
    return (opened = db);
  }

  function remove(): Promise<void> {
    opened = null;
    return databases.deleteCache();
  }

  async function runOrReplace<T>(work: (db: Database) => Promise<T>): Promise<T> {
    try {
      return await work(await open());
    } catch (error) {
      if (!isUnusable(error)) throw error;
      await remove();
      return work(await open());
    }
  }

  return {
    attempt: (work) => inTurn(() => runOrReplace(work)).catch(() => null),
    remove: () => inTurn(remove),
  };
}
