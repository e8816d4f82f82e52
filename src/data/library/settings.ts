import * as v from 'valibot';

import { AppSettingsSchema, type AppSettings } from '@/core/settings';
import type { Database } from '@/data/database';
import type { Query } from '@/ports/sql';

export interface SettingsStore {
  get: () => Promise<AppSettings>;
  update: (changes: Partial<AppSettings>) => Promise<void>;
}

export async function readSettings(query: Query): Promise<AppSettings> {
  const rows = await query<{ name: string; value: string }>(
    'SELECT name, value FROM Setting WHERE json_valid(value)',
  );
  const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  return v.parse(AppSettingsSchema, stored);
}

export async function writeSettings(query: Query, changes: Partial<AppSettings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await query('REPLACE INTO Setting VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}

export function createSettingsStore(db: Database): SettingsStore {
  return {
    get: () => db.read(readSettings),
    update: (changes) => db.write((query) => writeSettings(query, changes)),
  };
}
