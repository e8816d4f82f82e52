import { Refusal } from '@/core/refusal';
import type { Query } from '@/ports/sql';

import { DamagedDatabaseError, type Database } from './database';

/** The statements that take a file from one version to the next. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Refusal {
  constructor() {
    super('Your data was saved by a newer version of this app. Update the app to open it.');
  }
}

async function versionOf(query: Query): Promise<number> {
  const [row] = await query<{ user_version: number }>('SELECT * FROM pragma_user_version');
  return row?.user_version ?? 0;
}

/** SQLite notices damage only in the pages that it reads, and would go on writing to the others. */
export async function requireIntact(query: Query): Promise<void> {
  const [row] = await query<{ quick_check: string }>('SELECT * FROM pragma_quick_check LIMIT 1');
  if (row?.quick_check !== 'ok') throw new DamagedDatabaseError(row?.quick_check);
}

/** Brings a file up to date in one transaction. One that is too new is left untouched. */
export async function migrate(db: Database, migrations: readonly Migration[]): Promise<void> {
  if ((await db.read(versionOf)) === migrations.length) return;
  await db.write(async (query) => {
    // Read again, since another tab may have got here first.
    const version = await versionOf(query);
    if (version > migrations.length) throw new NewerDatabaseError();
    for (const statement of migrations.slice(version).flat()) await query(statement);
    await query(`PRAGMA user_version = ${migrations.length}`);
  });
}
