import { countOf, formatCoordinates, joinDetails } from '@/core/format';
import { MAX_SEARCH_RADIUS_KM } from '@/core/geo';
import { viewCircle } from '@/core/map/view';
import type { Results } from '@/core/search/results';
import { describeAge } from '@/core/search/wording';

import type { Selection } from './use-selection';

/** All that the sheet has to tell. */
export interface SheetState {
  results: Results;
  /** The app has taken the map away from the area that is listed. */
  strayed: boolean;
  selection: Selection | null;
  placeName: string | null;
  /** How far around the open place was searched. */
  radiusKm: number | undefined;
}

export interface SheetWords {
  title: string;
  detail: string;
}

const WORLD_ZOOM = 3;

export function isWorldView({ subject }: Results): boolean {
  return !subject || (subject.kind === 'area' && subject.view.zoom < WORLD_ZOOM);
}

/** What was found and how fresh it is, for the sheet at its lowest. */
export function sheetWords(state: SheetState, now: number): SheetWords {
  const { results, selection, placeName, radiusKm } = state;
  const { subject, videos, loading, failure, answeredAt } = results;
  const count = countOf(videos.length, 'video');
  const age = answeredAt && describeAge(answeredAt, now);

  if (selection?.kind === 'stack') {
    const label = selection.videos.find(({ placeLabel }) => placeLabel)?.placeLabel;
    return {
      title: `${countOf(selection.videos.length, 'video')} here`,
      detail: `Tagged at ${label ?? formatCoordinates(selection.position)}`,
    };
  }

  if (subject?.kind === 'place') {
    const reach = radiusKm ? `within ${Math.ceil(radiusKm)} km` : 'found by name, not by position';
    const found = (videos.length > 0 || (!failure && answeredAt)) && `${count} ${reach}`;
    return {
      title: subject.about ? `Videos about ${subject.about}` : (placeName ?? 'Dropped pin'),
      detail: loading ? 'Searching…' : joinDetails(found, age),
    };
  }

  const tooWide = subject && viewCircle(subject.view).radiusKm === MAX_SEARCH_RADIUS_KM;
  const freshness = joinDetails(age, tooWide && 'Zoom in to find more');
  if (videos.length > 0) {
    const elsewhere = results.heldOver || state.strayed;
    const detail = elsewhere ? 'From where you last looked' : freshness;
    return {
      title: elsewhere ? count : `${count} in this area`,
      detail: loading ? 'Searching…' : detail,
    };
  }
  if (loading) return { title: 'Searching…', detail: 'Looking for videos filmed here' };
  if (failure) return { title: "Couldn't load this area", detail: '' };
  if (answeredAt && !state.strayed) return { title: 'No videos in this area', detail: freshness };
  return isWorldView(results)
    ? { title: 'Where to?', detail: 'Move or tap the map to see videos filmed there' }
    : { title: 'Explore this area', detail: 'Move or tap the map to see videos filmed here' };
}
