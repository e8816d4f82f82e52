import { randomUUID } from 'node:crypto';

import { backupFile } from '@/core/files/backup-file';
import { toTrailDraft } from '@/core/trail';
import { backUp, restore } from '@/data/library/backup';
import { openServices } from '@/data/services';

import { dumpDatabase } from '../../dev/node/dump';
import { createNodeDatabases } from '../../dev/node/sqlite';
import { readContent } from '../support/files';

let clock = Date.parse('2026-05-01T10:00:00Z');

/** The app's services over real SQLite, offline. Each look at the clock moves it a second on. */
export async function openDevice(databases = createNodeDatabases()) {
  const services = await openServices({
    databases,
    youtube: { apiKey: null, headers: {} },
    connectivity: { isOnline: () => false },
    location: {},
    now: () => (clock += 1000),
    newId: randomUUID,
  });
  return {
    ...services,
    dump: () => dumpDatabase(services.db),
    backUp: async () => backupFile(await backUp(services)).text,
    restore: async (text: string) => restore(services, (await readContent(text)).backup),
    /** Every Trail as the screens would read it, newest first. */
    async drafts() {
      const trails = await services.trails.list();
      return Promise.all(trails.map(({ id }) => services.trails.get(id).then(toTrailDraft)));
    },
  };
}
