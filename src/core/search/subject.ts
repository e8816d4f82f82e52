import type { FilterSettings } from '@/core/filters';
import type { Circle } from '@/core/geo';
import { viewCircle, type MapView } from '@/core/map/view';
import type { Place } from '@/core/place';

import { placeCircle } from './circles';
import { topicsOf } from './question';

export interface PlaceSubject {
  kind: 'place';
  place: Place;
  /** A sender's filters, which stand in for the user's own while this place is open. */
  sharedFilters?: FilterSettings;
  /** Set for "Videos about <name>", which searches by this name and not by position. */
  about?: string;
}

/** What the list is about. */
export type Subject = { kind: 'area'; view: MapView } | PlaceSubject;

/** A subject in the terms of a search. */
export interface Target {
  filters: FilterSettings;
  /** Null for a search by name. */
  circle: Circle | null;
  /** Set when the list is of what a view shows, and not of the whole circle. */
  view: MapView | null;
}

export function targetOf(subject: Subject, ownFilters: FilterSettings): Target {
  if (subject.kind === 'area') {
    return { filters: ownFilters, circle: viewCircle(subject.view), view: subject.view };
  }
  const filters = subject.sharedFilters ?? ownFilters;
  if (!subject.about) {
    return { filters, circle: placeCircle(subject.place, filters.radiusKm), view: null };
  }
  // A name gets one search, which can't be for several topics.
  const categories = filters.categories.filter(
    (category) => category === 'live' || topicsOf(filters).length === 1,
  );
  const keyword = `${subject.about} ${filters.keyword}`;
  return { filters: { ...filters, categories, keyword }, circle: null, view: null };
}
