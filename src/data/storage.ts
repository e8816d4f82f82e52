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
