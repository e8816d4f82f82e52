import { distanceKm, isLocated } from './geo';
import type { VideoSummary } from './video';

/** A stream that may have taken the place of one that ended. */
export interface Successor {
  video: VideoSummary;
  /** From the one that ended. Null when either has no position. */
  distanceKm: number | null;
}

/**
 * The nearest first. A restarted cam often keeps its title and loses its geotag, so that counts as
 * the same spot. Of a stream that vanished nothing is kept, and then the newest comes first.
 */
export function rankSuccessors(
  streams: readonly VideoSummary[],
  ended: VideoSummary | null,
): Successor[] {
  const isNamesake = ({ video }: Successor): boolean => video.title === ended?.title;
  const reach = (each: Successor): number =>
    each.distanceKm ?? (isNamesake(each) ? 0 : Number.MAX_VALUE);
  return streams
    .map((video) => ({
      video,
      distanceKm: ended && isLocated(ended) && isLocated(video) ? distanceKm(ended, video) : null,
    }))
    .sort(
      (a, b) =>
        reach(a) - reach(b) ||
        Number(isNamesake(b)) - Number(isNamesake(a)) ||
        Date.parse(b.video.publishedAt) - Date.parse(a.video.publishedAt),
    );
}

export function describeDistance(km: number): string {
  if (km < 0.05) return 'At the same spot';
  return `${km < 10 ? km.toFixed(1) : Math.round(km).toLocaleString('en-US')} km away`;
}
