import { open, type DB } from '@op-engineering/op-sqlite';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { Databases, Query, SqlFile, SqlValue } from '@/ports/sql';

import { deletePassingFiles } from './passing-files';

/** Android may give SQLite no folder for temporary files, which VACUUM and a large sort need. */
const NO_TEMPORARY_FILES = 'temp_store = MEMORY';

/** op-sqlite leaves them off. */
const FOREIGN_KEYS = 'foreign_keys = ON';

/** A confirmed write survives a loss of power. On iOS only a full sync reaches the disk. */
const DURABLE_WRITES = ['synchronous = EXTRA', 'fullfsync = ON'];

/** op-sqlite takes a plain path, where Expo gives a URI. */
const pathOf = ({ uri }: Directory): string => decodeURIComponent(new URL(uri).pathname);

async function toSqlFile(connection: DB, pragmas: readonly string[] = []): Promise<SqlFile> {
  const query: Query = async <Row>(sql: string, params: readonly SqlValue[] = []) =>
    (await connection.execute(sql, [...params])).rows as Row[];
  for (const pragma of [NO_TEMPORARY_FILES, ...pragmas]) await query(`PRAGMA ${pragma}`);
  return { withConnection: (work) => work(query) };
}

export function createPhoneDatabases(storageName: string): Databases {
  // Neither system backs up its cache folder. Both back up the folder that op-sqlite defaults to.
  const cacheFolder = new Directory(Paths.cache, storageName);
  let user: DB | null = null;
  let cache: DB | null = null;

  return {
    async openUser() {
      user ??= open({ name: `${storageName}.db` });
      return toSqlFile(user, [FOREIGN_KEYS, ...DURABLE_WRITES]);
    },
    async openCache() {
      cache ??= open({ name: 'cache.db', location: pathOf(cacheFolder) });
      return toSqlFile(cache, [FOREIGN_KEYS]);
    },
    async deleteCache() {
      cache?.close();
      cache = null;
      if (cacheFolder.exists) cacheFolder.delete();
      deletePassingFiles();
    },
  };
}

/** Opens a SQLite file that ships inside the app, read-only. */
export async function openBundledFile(assetId: number): Promise<SqlFile> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  const { name, parentDirectory } = new File(localUri ?? uri);
  return toSqlFile(open({ name, location: pathOf(parentDirectory), readOnly: true }));
}
