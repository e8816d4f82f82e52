// op-sqlite's native half, answered by better-sqlite3. Closed files lie in expo-file-system's mock.
import Sqlite from 'better-sqlite3';
import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import type { SqlValue } from '@/ports/sql';

interface OpenOptions {
  name: string;
  location?: string;
  readOnly?: boolean;
}

const closers = new Set<() => void>();

/** op-sqlite binds a number as an integer only if it fits 32 bits. */
const bind = (value: SqlValue) =>
  typeof value === 'number' && value === (value | 0) ? BigInt(value) : value;

function open(options: OpenOptions) {
  if ('location' in options && options.location === undefined)
    throw new Error('Value is undefined, expected a String');
  const { name, location, readOnly } = options;
  const file = new File(location ? `file://${location}` : Paths.document, name);
  if (!readOnly && !file.exists) file.create({ intermediates: true });

  // Only what ships with the app is read-only, and that lies on the real disk.
  const connection = readOnly
    ? new Sqlite(`${location}/${name}`, { readonly: true })
    : new Sqlite(Buffer.from(file.bytesSync()));
  connection.pragma('foreign_keys = OFF');
  let changed = false;

  function close() {
    if (connection.inTransaction) connection.exec('ROLLBACK');
    if (changed) file.write(new Uint8Array(connection.serialize()));
    connection.close();
    closers.delete(close);
  }
  closers.add(close);

  return {
    close,
    async execute(sql: string, params: SqlValue[] = []) {
      // The app that asks was ended with its connection, and hears nothing more.
      if (!connection.open) return new Promise(() => undefined);
      const statement = connection.prepare(sql).bind(...params.map(bind));
      changed ||= !statement.readonly;
      if (statement.reader) return { rows: statement.all().map((row) => ({ ...(row as object) })) };
      return { rows: [], rowsAffected: statement.run().changes };
    },
  };
}

export function installOpSqlite() {
  NativeModules.OPSQLite = {};
  globalThis.__OPSQLiteProxy = { open };
}

/** What the end of the app's process does. */
export const closeDatabases = () => closers.forEach((close) => close());
