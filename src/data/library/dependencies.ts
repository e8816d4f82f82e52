import type { Clock } from '@/core/freshness';
import type { Database } from '@/data/database';

/** What every store over the user's database needs. */
export interface LibraryDependencies {
  db: Database;
  now: Clock;
  newId: () => string;
}

export function timestamp(now: Clock): string {
  return new Date(now()).toISOString();
}
