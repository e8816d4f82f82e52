import type { LatLng } from '@/core/geo';
import type { Database } from '@/data/database';

export interface TrailPath {
  trailId: string;
  /** The items that have a position, in order. `number` counts every item, as Trail Detail does. */
  stops: (LatLng & { number: number })[];
}

/** Every Trail as a line, for the main map. */
export async function readTrailPaths(db: Database): Promise<TrailPath[]> {
  const rows = await db.query<{ trailId: string; stops: string }>(`
    SELECT trail.id AS trailId, (
      SELECT json_group_array(json_object('number', position + 1, 'lat', lat, 'lng', lng)) FROM (
        SELECT position, coalesce(item.lat, video.lat) AS lat, coalesce(item.lng, video.lng) AS lng
        FROM TrailItem item LEFT JOIN VideoSummary video ON kind = 'video' AND videoId = refId
        WHERE trailId = trail.id ORDER BY position
      ) WHERE lat IS NOT NULL
    ) AS stops FROM Trail trail`);
  return rows
    .map((row) => ({ ...row, stops: JSON.parse(row.stops) as TrailPath['stops'] }))
    .filter(({ stops }) => stops.length > 0);
}
