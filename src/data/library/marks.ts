import type { VideoMarks } from '@/core/video';
import type { Database } from '@/data/database';

/** Which of these videos are in a Trail or in Recent. Those in neither are left out. */
export async function readMarks(
  db: Database,
  videoIds: readonly string[],
): Promise<(VideoMarks & { videoId: string })[]> {
  const among = "kind = 'video' AND refId IN (SELECT value FROM json_each(?))";
  const ids = JSON.stringify(videoIds);
  const rows = await db.query<{ refId: string; saved: number; watched: number }>(
    `SELECT refId, max(saved) AS saved, max(NOT saved) AS watched FROM (
       SELECT refId, 1 AS saved FROM TrailItem WHERE ${among}
       UNION ALL SELECT refId, 0 FROM RecentActivity WHERE ${among}
     ) GROUP BY refId`,
    [ids, ids],
  );
  return rows.map((row) => ({ videoId: row.refId, saved: !!row.saved, watched: !!row.watched }));
}
