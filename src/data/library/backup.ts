import * as v from 'valibot';

import type { Backup } from '@/core/files/backup-file';
import { AppSettingsSchema } from '@/core/settings';
import type { Query } from '@/ports/sql';

import { readRecent, readTrails } from './backup-rows';
import { timestamp, type LibraryDependencies } from './dependencies';
import { isHeld } from './entry-rows';
import { restoreRecent, type RecentOutcome } from './restore-recent';
import { restoreTrail, type TrailOutcome } from './restore-trail';
import { readSettings, writeSettings } from './settings';

export interface RestoreOutcome {
  trails: TrailOutcome[];
  recent: RecentOutcome;
  channelsHidden: number;
  settingsChanged: boolean;
}

const HIDDEN_CHANNELS = 'SELECT channelId FROM HiddenChannel ORDER BY rowid';

const LIVE_CAMS = `
  SELECT videoId, channelId FROM VideoSummary
  WHERE wasLive AND channelId IS NOT NULL AND ${isHeld('video', 'videoId')} ORDER BY videoId`;

const HIDE_CHANNELS = `
  INSERT OR IGNORE INTO HiddenChannel (channelId) SELECT value FROM json_each(?) RETURNING channelId`;

// Dated long ago, so that upkeep fetches each of them.
const REMEMBER_CAMS = `
  INSERT INTO VideoSummary (videoId, channelId, state, wasLive, fetchedAt)
  SELECT value ->> 'videoId', value ->> 'channelId', 'available', 1, '1970-01-01T00:00:00.000Z'
  FROM json_each(?) WHERE ${isHeld('video', "value ->> 'videoId'")}
  ON CONFLICT DO UPDATE SET wasLive = 1, channelId = coalesce(channelId, excluded.channelId)`;

export function backUp({ db, now }: LibraryDependencies): Promise<Backup> {
  return db.read(async (query) => {
    const { filters, showTrailsOnMap } = await readSettings(query);
    const hidden = await query<{ channelId: string }>(HIDDEN_CHANNELS);
    return {
      createdAt: timestamp(now),
      trails: await readTrails(query),
      recent: await readRecent(query),
      hiddenChannels: hidden.map(({ channelId }) => channelId),
      liveCams: await query<Backup['liveCams'][number]>(LIVE_CAMS),
      settings: { filters, showTrailsOnMap },
    };
  });
}

/** Merges a backup into what the device has, in one transaction. docs/files.md gives the rules. */
export function restore(
  dependencies: LibraryDependencies,
  backup: Backup,
): Promise<RestoreOutcome> {
  return dependencies.db.write(async (query) => {
    const trails: TrailOutcome[] = [];
    for (const trail of backup.trails) trails.push(await restoreTrail(query, trail, dependencies));
    const recent = await restoreRecent(query, backup.recent);
    const hidden = await query(HIDE_CHANNELS, [JSON.stringify(backup.hiddenChannels)]);
    await query(REMEMBER_CAMS, [JSON.stringify(backup.liveCams)]);
    const settingsChanged = await restoreSettings(query, backup.settings);
    return { trails, recent, channelsHidden: hidden.length, settingsChanged };
  });
}

/** Takes each setting that is still at its default here. */
async function restoreSettings(query: Query, backedUp: Backup['settings']): Promise<boolean> {
  const defaults = v.parse(AppSettingsSchema, {});
  const here = await readSettings(query);
  const taken = (['filters', 'showTrailsOnMap'] as const).filter((name) => {
    const isDefault = (value: unknown): boolean =>
      JSON.stringify(value) === JSON.stringify(defaults[name]);
    return isDefault(here[name]) && !isDefault(backedUp[name]);
  });
  await writeSettings(query, Object.fromEntries(taken.map((name) => [name, backedUp[name]])));
  return taken.length > 0;
}
