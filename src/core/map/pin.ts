import { categoryOf, type Categorisable } from '@/core/categories';
import { isLocated, type LatLng } from '@/core/geo';
import type { VideoMarks, VideoSummary } from '@/core/video';

import type { PinCategory } from './mark-image';

export interface Pin extends LatLng, Partial<VideoMarks> {
  /** The video's id. */
  id: string;
  category: PinCategory;
  video: VideoSummary;
}

/** One pin for each located video, sorted by id so that re-sorting a list regroups nothing. */
export function toPins(
  videos: readonly (VideoSummary & Categorisable)[],
  marksOf?: (videoId: string) => VideoMarks | undefined,
): Pin[] {
  const pins = new Map<string, Pin>();
  for (const video of videos.filter(isLocated)) {
    const { videoId: id, lat, lng } = video;
    pins.set(id, { id, lat, lng, category: categoryOf(video), video, ...marksOf?.(id) });
  }
  return [...pins.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
