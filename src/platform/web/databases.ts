import { Refusal } from '@/core/refusal';
import type { Databases, SqlFile } from '@/ports/sql';

import { connectOtherTabs } from './other-tabs';
import { startSqliteThread, type SqliteThread } from './sqlite-thread';
import { takeTurns } from './tab-turns';

interface StoredFile {
  open: () => Promise<SqlFile>;
  erase: () => Promise<void>;
}

async function requireStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new Refusal(
      'This browser window doesn’t let the app save anything. Open this page over https, outside private browsing, with site data allowed.',
    );
  }
}

function createStoredFile(name: string): StoredFile {
  let thread: SqliteThread | null = null;

  const inTurn = takeTurns<SqliteThread>(name, {
    async open() {
      const opening = (thread ??= startSqliteThread());
      await opening.send({ type: 'openStored', name });
      return opening;
    },
    close: ({ send }) => send({ type: 'close' }),
    // An unfinished transaction leaves its journal, which the next tab to read rolls back.
    abandon() {
      thread?.stop();
      thread = null;
    },
  });
  const otherTabs = connectOtherTabs(name);

  return {
    async open() {
      await requireStorage();
      return { withConnection: (work) => inTurn(({ query }) => work(query)), otherTabs };
    },
    async erase() {
      await inTurn(({ send }) => send({ type: 'erase' }));
    },
  };
}

export function createWebDatabases(storageName: string): Databases {
  const user = createStoredFile(`${storageName}-user`);
  const cache = createStoredFile(`${storageName}-cache`);
  return { openUser: user.open, openCache: cache.open, deleteCache: cache.erase };
}

/** Fetches a SQLite file, and reads it from the memory of a worker of its own. */
export async function openDownloadedFile(url: string): Promise<SqlFile> {
  const { send, query, stop } = startSqliteThread();
  try {
    await send({ type: 'openDownloaded', url });
  } catch (error) {
    stop();
    throw error;
  }
  return { withConnection: (work) => work(query) };
}
