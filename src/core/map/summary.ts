import { countOf } from '@/core/format';

import type { Group } from './clusters';
import type { Marks } from './marks';
import { viewContains, type MapView } from './view';

/** What a map shows, for someone who can't see it: "Map, 23 videos, marker with a 5 km radius". */
export function summarise({ pins, stops, currentStop, marker }: Marks, view: MapView): string {
  const countInView = (groups: readonly Group<unknown>[]): number =>
    groups.reduce((sum, group) => sum + (viewContains(view, group) ? group.count : 0), 0);
  const videoCount = countInView(pins);
  const stopCount = countInView(stops);

  const parts = ['Map'];
  if (videoCount + stopCount === 0) parts.push('no videos');
  if (videoCount > 0) parts.push(countOf(videoCount, 'video'));
  if (stopCount > 0) parts.push(countOf(stopCount, 'stop'));
  if (currentStop && viewContains(view, currentStop)) parts.push(`at stop ${currentStop.number}`);
  if (marker && viewContains(view, marker)) {
    const { radiusKm } = marker;
    parts.push(radiusKm ? `marker with a ${Math.ceil(radiusKm)} km radius` : 'marker');
  }
  return parts.join(', ');
}
