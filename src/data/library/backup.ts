import type { Backup } from '@/core/files/backup-file';

import { readRecent, readTrails } from './backup-rows';
import { timestamp, type LibraryDependencies } from './dependencies';
import { isHeld } from './entry-rows';
import { readSettings } from './settings';

const HIDDEN_CHANNELS = 'SELECT channelId FROM HiddenChannel ORDER BY rowid';

const LIVE_CAMS = `
  SELECT videoId, channelId FROM VideoSummary
  WHERE wasLive AND channelId IS NOT NULL AND ${isHeld('video', 'videoId')} ORDER BY videoId`;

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
