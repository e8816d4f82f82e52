import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';

import { Refusal } from '@/core/refusal';
import type { AppSettings } from '@/core/settings';
import type { Trail } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';

import { inMegabytes, MAX_OWN_BYTES } from './limits';
import { ownText } from './own-format';
import type { TextFile } from './text-file';

export type BackupItem = ItemDraft & { addedAt: string };
export type BackupTrail = Trail & { items: BackupItem[] };
export type BackupView = Exclude<ItemDraft, { kind: 'playlist' }> & { viewedAt: string };

/** All that is the user's. Of YouTube's there are only ids. */
export interface Backup {
  createdAt: string;
  /** Oldest first. */
  trails: BackupTrail[];
  /** Newest first. */
  recent: BackupView[];
  hiddenChannels: string[];
  /** Whose each saved stream is, which is the only way to its successor once it has gone. */
  liveCams: { videoId: string; channelId: string }[];
  /** Never the agreement or ad consent, which each device asks for itself. */
  settings: Pick<AppSettings, 'filters' | 'showTrailsOnMap'>;
}

export function backupFile(backup: Backup): TextFile {
  const text = ownText('backup', backup);
  if (strToU8(text).length > MAX_OWN_BYTES) {
    throw new Refusal(
      `A backup holds at most ${inMegabytes(MAX_OWN_BYTES)}. Share your largest Trails as files instead.`,
    );
  }
  const day = lightFormat(backup.createdAt, 'yyyy-MM-dd');
  return { name: `Map Video Discovery ${day}.backup.json`, mimeType: 'application/json', text };
}
