import { belongsTo, type Categorisable } from '@/core/categories';
import type { FilterSettings } from '@/core/filters';
import type { VideoSummary } from '@/core/video';

import { topicsOf } from './question';
import { uploadWindow } from './upload-window';

export type FoundVideo = VideoSummary & Categorisable;

/** YouTube's own limits: under 4 minutes, 4 to 20, and over 20. */
function lengthOf(durationSec: number | null): FilterSettings['length'] | null {
  if (durationSec === null) return null;
  if (durationSec < 4 * 60) return 'short';
  return durationSec <= 20 * 60 ? 'medium' : 'long';
}

const SORT_VALUE: Record<FilterSettings['order'], (video: VideoSummary) => number> = {
  relevance: () => 0,
  viewCount: (video) => video.viewCount ?? -1,
  date: (video) => Date.parse(video.publishedAt),
};

/** Enforces the filters and the order on the device, since YouTube has been known to ignore them. */
export function narrow(
  videos: readonly FoundVideo[],
  filters: FilterSettings,
  hiddenChannels: ReadonlySet<string>,
  now: number,
): FoundVideo[] {
  const topics = topicsOf(filters);
  const liveOnly = filters.categories.includes('live');
  const { from, to } = uploadWindow(filters.uploaded, now);
  const inWindow = (time: number): boolean => time >= from && time <= to;

  return videos
    .filter(
      (video) =>
        !hiddenChannels.has(video.channelId) &&
        (topics.length === 0 || topics.some((topic) => belongsTo(video, topic))) &&
        (!liveOnly || belongsTo(video, 'live')) &&
        (filters.length === 'any' || filters.length === lengthOf(video.durationSec)) &&
        (filters.uploaded === 'any' || inWindow(Date.parse(video.publishedAt))),
    )
    .map((video) => ({ video, value: SORT_VALUE[filters.order](video) }))
    .sort((a, b) => b.value - a.value)
    .map(({ video }) => video);
}
