import { createQueue } from '@/core/queue';
import { Refusal } from '@/core/refusal';
import { createSignal, type Unsubscribe } from '@/core/signal';
import type { Query, SqlFile } from '@/ports/sql';

export interface Database {
  /** One statement that only reads. */
  query: Query;
  /** Several reads that see one state of the file. */
  read: <T>(work: (query: Query) => Promise<T>) => Promise<T>;
  /** One transaction. Inside, use only the `query` handed to `work`: the queue is held. */
  write: <T>(work: (query: Query) => Promise<T>) => Promise<T>;
  /** Resolves once all that is in the queue now has ended. */
  whenFree: () => Promise<unknown>;
  /** Fires after each committed write, in this tab or another. */
  onChange: (listener: () => void) => Unsubscribe;
}

export class DamagedDatabaseError extends Refusal {
  constructor(cause: unknown) {
    super(
      "The file that holds your data is damaged. It has been left exactly as it is. To start again, or from a backup, clear the app's data or reinstall it.",
      { cause },
    );
  }
}

/** By SQLite's own words, which are all that its three drivers have in common. */
export function nameDamage(error: unknown): never {
  const isDamage =
    /is not a database|image is malformed|malformed database|unsupported file format/;
  throw isDamage.test(String(error)) ? new DamagedDatabaseError(error) : error;
}

async function inTransaction<T>(query: Query, work: (query: Query) => Promise<T>): Promise<T> {
  await query('BEGIN IMMEDIATE');
  try {
    const result = await work(query);
    await query('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so twice.
    await query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Puts all use of a file in one queue, since a statement joins whatever transaction is open. */
export function createDatabase(file: SqlFile): Database {
  const changed = createSignal();
  file.otherTabs?.onWrite(changed.emit);
  const queue = createQueue();
  const read: Database['read'] = (work) =>
    queue.add(() => file.withConnection(work)).catch(nameDamage);

  return {
    query: (sql, params) => read((query) => query(sql, params)),
    read,
    async write(work) {
      const result = await read((query) => inTransaction(query, work));
      file.otherTabs?.announceWrite();
      changed.emit();
      return result;
    },
    whenFree: queue.whenFree,
    onChange: changed.subscribe,
  };
}
