import { millisecondsInMinute } from 'date-fns/constants';

import { CATEGORY_TABLE } from '@/core/categories';
import { activeFilterCount, DEFAULT_FILTERS, type FilterSettings } from '@/core/filters';
import { countOf, formatCoordinates, joinDetails } from '@/core/format';
import type { Place } from '@/core/place';

const NEAR = 'Near ';

/** What a tapped point is called, given the gazetteer's nearest place. */
export function nameForPoint(point: Place, nearest: string | undefined): string {
  return nearest ? `${NEAR}${nearest}` : formatCoordinates(point);
}

/** The words for "Videos about <name>". Null for a point that has only its coordinates. */
export function searchableName(name: string): string | null {
  if (!/\p{L}/u.test(name)) return null;
  return name.startsWith(NEAR) ? name.slice(NEAR.length) : name;
}

export function describeAge(since: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(since)) / millisecondsInMinute);
  if (minutes < 1) return 'Updated just now';
  return `Updated ${minutes < 60 ? `${minutes} min` : countOf(Math.floor(minutes / 60), 'hour')} ago`;
}

/** `Food · Past week · 2 km`: the filters that shape a list most, and a count of any others. */
export function describeFilters(filters: FilterSettings): string {
  const { categories, keyword, uploaded, radiusKm } = filters;
  const named = [
    ...categories.map((category) => CATEGORY_TABLE[category].label),
    keyword.trim() && `“${keyword.trim()}”`,
    typeof uploaded === 'string' && uploaded !== 'any' && `Past ${uploaded}`,
    radiusKm !== DEFAULT_FILTERS.radiusKm && `${radiusKm} km`,
  ].filter(Boolean);
  const others = activeFilterCount(filters) - named.length;
  const rest = named.length > 0 ? `${others} more` : countOf(others, 'filter');
  return joinDetails(...named, others > 0 && rest) || 'none';
}
