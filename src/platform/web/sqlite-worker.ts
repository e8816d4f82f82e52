// The entry of a worker that holds one SQLite file. `scripts/copy-web-libraries.ts` bundles it.
import loadSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';

import type { SqliteReply, SqliteRequest } from './sqlite-messages';

const RETRY_MS = 50;
const MAX_RETRIES = 200;

const loading = loadSqlite();
let pool: SAHPoolUtil | undefined;
let connection: Database | undefined;

/** `opfs-sahpool` is the one lasting storage that works without COEP, which blocks the player. */
async function takePool(sqlite: Sqlite3Static, name: string): Promise<SAHPoolUtil> {
  const options = {
    name,
    initialCapacity: 4,
    // By default, a pool that fails to open is deleted with all that it holds.
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let retries = 0; ; retries++) {
    try {
      return await (pool ? pool.unpauseVfs() : sqlite.installOpfsSAHPoolVfs(options));
    } catch (error) {
      // A tab that closes lets go of its Web Lock a moment before its files.
      const stillHeld =
        error instanceof DOMException &&
        ['NoModificationAllowedError', 'InvalidStateError'].includes(error.name);
      if (!stillHeld || retries === MAX_RETRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

function openStored({ OpfsSAHPoolDb }: SAHPoolUtil): Database {
  return new OpfsSAHPoolDb('/main.db').exec('PRAGMA foreign_keys = ON');
}

async function openDownloaded({ oo1, capi, wasm }: Sqlite3Static, url: string): Promise<Database> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const db = new oo1.DB();
  const flags = capi.SQLITE_DESERIALIZE_READONLY | capi.SQLITE_DESERIALIZE_FREEONCLOSE;
  const pointer = wasm.allocFromTypedArray(bytes);
  db.checkRc(capi.sqlite3_deserialize(db, 'main', pointer, bytes.length, bytes.length, flags));
  return db;
}

async function perform(request: SqliteRequest): Promise<unknown[]> {
  const sqlite = await loading;
  switch (request.type) {
    case 'query':
      if (!connection) throw new Error('No file is open');
      return connection.selectObjects(request.sql, [...request.params]);
    case 'openStored':
      pool = await takePool(sqlite, request.name);
      connection = openStored(pool);
      return [];
    case 'openDownloaded':
      connection = await openDownloaded(sqlite, request.url);
      return [];
    case 'erase':
      connection?.close();
      await pool?.wipeFiles();
      connection = pool && openStored(pool);
      return [];
    case 'close':
      connection?.close();
      pool?.pauseVfs();
      return [];
  }
}

const reply = (message: SqliteReply): void => self.postMessage(message);

let queue = Promise.resolve();
self.onmessage = ({ data }: MessageEvent<SqliteRequest>) => {
  queue = queue
    .then(() => perform(data))
    .then(
      (rows) => reply({ rows }),
      (error: unknown) => reply({ error: String(error) }),
    );
};
