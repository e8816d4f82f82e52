// Bundled into a blank page, so that a test can reach the web storage with no app around it.
import { createDatabase } from '@/data/database';
import { createWebDatabases } from '@/platform/web/databases';

async function open() {
  const databases = createWebDatabases('test');
  const user = createDatabase(await databases.openUser());
  const cache = createDatabase(await databases.openCache());
  return { user, cache, deleteCache: databases.deleteCache };
}

declare global {
  var openStorage: typeof open;
}

globalThis.openStorage = open;
