import type { Unsubscribe } from '@/core/signal';

export type SqlValue = string | number | null;

/** Runs one statement and gives its rows. The caller vouches for their type. */
export type Query = <Row = never>(sql: string, params?: readonly SqlValue[]) => Promise<Row[]>;

/** An open SQLite file, with foreign keys on. `data/database` queues all use of it. */
export interface SqlFile {
  /** Runs `work` while no other browser tab can touch the file. */
  withConnection: <T>(work: (query: Query) => Promise<T>) => Promise<T>;
  /** Present where another tab can have the same file open. */
  otherTabs?: {
    announceWrite: () => void;
    onWrite: (listener: () => void) => Unsubscribe;
  };
}

export interface Databases {
  /** Trails, Recent and settings. The phone's backups include it. */
  openUser: () => Promise<SqlFile>;
  /** YouTube's responses. Disposable, and outside the phone's backups. */
  openCache: () => Promise<SqlFile>;
  /** Closes and removes the cache file, whatever state it is in. */
  deleteCache: () => Promise<void>;
}
