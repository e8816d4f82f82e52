import type { Backup, BackupItem } from '@/core/files/backup-file';
import { DEFAULT_FILTERS } from '@/core/filters';
import type { Database } from '@/data/database';
import { restore } from '@/data/library/backup';
import type { LibraryDependencies } from '@/data/library/dependencies';
import { USER_MIGRATIONS } from '@/data/library/schema';
import { createTrailItemStore } from '@/data/library/trail-items';
import { createTrailStore } from '@/data/library/trails';
import { migrate, type Migration } from '@/data/migrate';

export const KINDS = ['save', 'reorder', 'import', 'restore', 'migration'] as const;
export type Kind = (typeof KINDS)[number];

interface Step {
  kind: Kind;
  run: (dependencies: LibraryDependencies) => Promise<unknown>;
}

const AT = '2026-05-01T10:00:00.000Z';

/** Ids are a step's number and a count, so that any process that runs a step writes the same rows. */
const FIRST_TRAIL = '1-0';
const itemOfFirstTrail = (position: number): string => `1-${position + 1}`;

function items(label: string, count: number): BackupItem[] {
  return Array.from({ length: count }, (_, index) => ({
    ...(index % 2
      ? { kind: 'video', videoId: `video${index}`, startSec: index }
      : { kind: 'place', place: { name: `${label} ${index}`, lat: index / 10, lng: 1 } }),
    note: `${label} note ${index}`,
    addedAt: AT,
  }));
}

const BACKUP: Backup = {
  createdAt: AT,
  trails: [FIRST_TRAIL, 'north', 'south'].map((id) => ({
    id,
    name: `Restored ${id}`,
    createdAt: AT,
    updatedAt: AT,
    items: items('Restored', 500),
  })),
  recent: ['video1', 'video3'].map((videoId) => ({ kind: 'video', videoId, viewedAt: AT })),
  hiddenChannels: ['UChidden'],
  liveCams: [{ videoId: 'video1', channelId: 'UCcam' }],
  settings: { filters: { ...DEFAULT_FILTERS, radiusKm: 5 }, showTrailsOnMap: true },
};

/** Stands for a later release's migration, which has a full file to rewrite. */
const LATER_MIGRATION: Migration = [
  'ALTER TABLE TrailItem ADD COLUMN rehearsal TEXT',
  'UPDATE TrailItem SET rehearsal = upper(note)',
  'CREATE INDEX Rehearsal ON TrailItem (rehearsal)',
];

/** The life of one database, from an empty file. Each step is one write that the app confirms. */
export const STEPS: readonly Step[] = [
  { kind: 'migration', run: ({ db }) => migrate(db, USER_MIGRATIONS) },
  {
    kind: 'save',
    run: (app) => createTrailStore(app).create({ name: 'First', items: items('First', 400) }),
  },
  { kind: 'reorder', run: (app) => createTrailItemStore(app).move(itemOfFirstTrail(399), 0) },
  {
    kind: 'import',
    run: (app) =>
      createTrailStore(app).createAll(
        ['One', 'Two', 'Three'].map((name) => ({ name, items: items(name, 500) })),
      ),
  },
  {
    kind: 'save',
    run: (app) => createTrailItemStore(app).add(FIRST_TRAIL, { kind: 'video', videoId: 'added' }),
  },
  { kind: 'restore', run: (app) => restore(app, BACKUP) },
  { kind: 'reorder', run: (app) => createTrailItemStore(app).move(itemOfFirstTrail(0), 450) },
  { kind: 'migration', run: ({ db }) => migrate(db, [...USER_MIGRATIONS, LATER_MIGRATION]) },
];

export async function runStep(db: Database, step: number): Promise<void> {
  let ids = 0;
  await STEPS[step]?.run({ db, now: () => Date.parse(AT) + step, newId: () => `${step}-${ids++}` });
}
