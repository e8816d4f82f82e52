import { Directory, File, Paths } from 'expo-file-system';

import { createDatabase, DamagedDatabaseError } from '@/data/database';
import { createPhoneDatabases, openBundledFile } from '@/platform/phone/databases';

import { closeDatabases } from '../support/native/op-sqlite';

const openUser = async (name = 'app') =>
  createDatabase(await createPhoneDatabases(name).openUser());
const namesIn = (folder: Directory) => folder.list().map(({ name }) => name);

test('deleting a row deletes those that refer to it', async () => {
  const db = await openUser();
  await db.write(async (query) => {
    await query('CREATE TABLE trail (id PRIMARY KEY)');
    await query('CREATE TABLE item (trail REFERENCES trail ON DELETE CASCADE)');
    await query('INSERT INTO trail VALUES (?)', ['a']);
    await query('INSERT INTO item VALUES (?)', ['a']);
    await query('DELETE FROM trail');
  });
  expect(await db.query('SELECT * FROM item')).toEqual([]);
});

test('writes to the user’s file are synced in full', async () => {
  const db = await openUser();
  expect(await db.query('PRAGMA synchronous')).toEqual([{ synchronous: 3 }]);
  expect(await db.query('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
});

test('the user’s file outlasts the cache and a relaunch, and no other storage sees it', async () => {
  const databases = createPhoneDatabases('app');
  await createDatabase(await databases.openUser()).write(async (query) => {
    await query('CREATE TABLE note (text)');
    await query("INSERT INTO note VALUES ('kept')");
  });
  await databases.openCache();
  expect(namesIn(Paths.document)).toEqual(['app.db']);
  expect(namesIn(new Directory(Paths.cache, 'app'))).toEqual(['cache.db']);

  await databases.deleteCache();
  closeDatabases();

  expect(namesIn(Paths.cache)).toEqual([]);
  expect(await (await openUser()).query('SELECT * FROM note')).toEqual([{ text: 'kept' }]);
  expect(await (await openUser('sample')).query('SELECT * FROM sqlite_schema')).toEqual([]);
});

test('a damaged cache can be deleted and started anew', async () => {
  const file = new File(Paths.cache, 'app', 'cache.db');
  file.create({ intermediates: true });
  file.write('not a database '.repeat(100));
  const databases = createPhoneDatabases('app');
  const tables = async () =>
    createDatabase(await databases.openCache()).query('SELECT * FROM sqlite_schema');

  await expect(tables()).rejects.toBeInstanceOf(DamagedDatabaseError);
  await databases.deleteCache();
  expect(await tables()).toEqual([]);
});

test('a bundled file is read where the asset lies, and can’t be written', async () => {
  const db = createDatabase(await openBundledFile(1));
  expect(await db.query('SELECT name FROM sqlite_schema')).not.toEqual([]);
  await expect(db.query('CREATE TABLE extra (id)')).rejects.toMatchObject({
    code: 'SQLITE_READONLY',
  });
});
