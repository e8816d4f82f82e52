import type { SqlValue } from '@/ports/sql';

export type SqliteRequest =
  /** Opens a file in the browser's private storage, which locks it against every other tab. */
  | { type: 'openStored'; name: string }
  /** Downloads a file into memory, read-only. */
  | { type: 'openDownloaded'; url: string }
  | { type: 'query'; sql: string; params: readonly SqlValue[] }
  /** Swaps the open stored file for an empty one. */
  | { type: 'erase' }
  | { type: 'close' };

/** Every request gets one reply, in the order asked. */
export type SqliteReply = { rows: unknown[] } | { error: string };
