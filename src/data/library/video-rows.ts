import type { Availability } from '@/core/entry';
import type { VideoDetails, VideoSummary } from '@/core/video';
import type { Query } from '@/ports/sql';

import { isHeld, VIDEO_COLUMNS, type VideoColumns } from './entry-rows';

export interface VideoRow extends VideoColumns {
  videoId: string;
  videoState: Availability;
  fetchedAt: string;
  channelId: string | null;
  wasLive: 0 | 1;
  description: string | null;
}

export function summaryRow(video: VideoSummary): VideoRow {
  return {
    videoId: video.videoId,
    videoState: 'available',
    fetchedAt: video.fetchedAt,
    channelId: video.channelId,
    wasLive: video.isLive ? 1 : 0,
    summary: JSON.stringify(video),
    description: null,
  };
}

export function detailsRow({ description, streamEnded, ...video }: VideoDetails): VideoRow {
  return { ...summaryRow(video), description, videoState: streamEnded ? 'ended' : 'available' };
}

export function goneRow(videoId: string, fetchedAt: string): VideoRow {
  const blank = { channelId: null, summary: null, description: null };
  return { ...blank, videoId, videoState: 'gone', fetchedAt, wasLive: 0 };
}

/** A stream's channel, and that it was live, outlast the video: they lead to its successor. */
export function succeed(earlier: VideoRow | undefined, row: VideoRow): VideoRow {
  if (!earlier) return row;
  const channelId = row.channelId ?? earlier.channelId;
  return { ...row, channelId, wasLive: row.wasLive || earlier.wasLive };
}

export async function readVideoRows(
  query: Query,
  videoIds: readonly string[],
): Promise<Map<string, VideoRow>> {
  const rows = await query<VideoRow>(
    `SELECT videoId, channelId, wasLive, description, ${VIDEO_COLUMNS} FROM VideoSummary video
     WHERE videoId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(videoIds)],
  );
  return new Map(rows.map((row) => [row.videoId, row]));
}

/** Writes those that a Trail or Recent holds, so a late answer can't bring back what was deleted. */
export async function writeVideoRows(query: Query, rows: readonly VideoRow[]): Promise<void> {
  await query(
    `REPLACE INTO VideoSummary (videoId, channelId, state, wasLive, fetchedAt, summary, description)
     SELECT value ->> 'videoId', value ->> 'channelId', value ->> 'videoState', value ->> 'wasLive',
       value ->> 'fetchedAt', value ->> 'summary', value ->> 'description'
     FROM json_each(?) WHERE ${isHeld('video', "value ->> 'videoId'")}`,
    [JSON.stringify(rows)],
  );
}
