import { isFresh, LIFETIME_MS } from '@/core/freshness';

import type { Services } from './services';

type Stores = Pick<Services, 'db' | 'cache' | 'thumbnails'>;

export async function cacheSizeInBytes({ cache, thumbnails }: Stores): Promise<number> {
  return (await cache.sizeInBytes()) + ((await thumbnails?.sizeInBytes()) ?? 0);
}

/** Responses and thumbnails, and never Trails or Recent. */
export async function clearCache({ cache, thumbnails }: Stores): Promise<void> {
  await cache.clear();
  await thumbnails?.clear();
}

/** A phone's image cache has no age limit of its own, and thumbnails come under the 30-day rule. */
export async function expireThumbnails({
  thumbnails,
  settings,
  now,
}: Pick<Services, 'thumbnails' | 'settings' | 'now'>): Promise<void> {
  const { thumbnailsClearedAt } = await settings.get();
  if (!thumbnails || isFresh(thumbnailsClearedAt, LIFETIME_MS.metadata, now())) return;
  await thumbnails.clear();
  await settings.update({ thumbnailsClearedAt: now() });
}

/** Leaves the app as it was when first installed. */
export async function deleteAllData(stores: Stores): Promise<void> {
  await clearCache(stores);
  await stores.db.write(async (query) => {
    const tables = await query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) await query(`DELETE FROM ${name}`);
  });
  // Deleted rows stay readable in the file's free pages and its log until both are rewritten.
  await stores.db.read(async (query) => {
    await query('VACUUM');
    await query('PRAGMA wal_checkpoint(TRUNCATE)');
  });
}
