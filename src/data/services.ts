import type { Ports } from '@/ports/ports';

import { createDatabase, nameDamage, type Database } from './database';
import { createLibrary, type Library } from './library/library';
import { USER_MIGRATIONS } from './library/schema';
import { createLocator, type Locator } from './locate';
import { migrate, requireIntact } from './migrate';
import { createSearchCache, type SearchCache } from './search/cache';
import { createYouTubeClient, type YouTubeClient } from './youtube/client';

/** What screens work with: the ports that need no wrapping, and the services built on the others. */
export interface Services extends Omit<Ports, 'databases' | 'youtube' | 'location'>, Library {
  /** The user's database. */
  db: Database;
  youtube: YouTubeClient;
  cache: SearchCache;
  locator: Locator;
}

/** Sends nothing. If the user's database is damaged or too new it throws, and leaves it untouched. */
export async function openServices(ports: Ports): Promise<Services> {
  const { databases, youtube: access, location, ...passedOn } = ports;
  const { connectivity, now, newId } = ports;

  const db = createDatabase(await databases.openUser().catch(nameDamage));
  await db.read(requireIntact);
  await migrate(db, USER_MIGRATIONS);

  const youtube = createYouTubeClient(access, connectivity, now);
  const cache = createSearchCache(databases, now);
  const library = createLibrary({ db, now, newId, youtube, cache });
  return { ...passedOn, ...library, db, youtube, cache, locator: createLocator(location) };
}
