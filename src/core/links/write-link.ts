import type { Destination } from '@/core/destination';
import { DEFAULT_FILTERS, type FilterSettings } from '@/core/filters';
import type { Place } from '@/core/place';
import { packParam } from '@/core/route-param';
import { routes } from '@/core/routes';
import { youtubeUrls } from '@/core/youtube-urls';

import { packTrail } from './trail-payload';

export function appLink(destination: Destination): string {
  return `app:/${linkPath(destination)}`;
}

/** The link for someone without the app: our own site's, or else a public one where there is any. */
export function webLink(destination: Destination, webUrl: string | null): string | null {
  if (webUrl) return `${webUrl}${linkPath(destination)}`;
  switch (destination.kind) {
    case 'place': {
      const [lat, lng] = [destination.place.lat, destination.place.lng].map(degrees);
      return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=15/${lat}/${lng}`;
    }
    case 'video':
      return youtubeUrls.video(destination.videoId, destination.startSec);
    case 'playlist':
      return youtubeUrls.playlist(destination.playlistId);
    case 'trail':
      return null;
  }
}

/** The path that an `app://` link and its web twin have in common. */
export function linkPath(destination: Destination): string {
  switch (destination.kind) {
    case 'place':
      return `/place?${placeQuery(destination.place, destination.filters)}`;
    case 'video':
      return routes.video(destination.videoId, destination.startSec);
    case 'playlist':
      return routes.playlist(destination.playlistId);
    case 'trail':
      return `/trail#${packTrail(destination.trail)}`;
  }
}

function placeQuery({ lat, lng, name, radiusKm }: Place, filters?: FilterSettings): string {
  const query = new URLSearchParams({ lat: degrees(lat), lng: degrees(lng) });
  if (name) query.set('name', name);
  if (radiusKm) query.set('radius', String(radiusKm));
  if (filters) query.set('filters', packParam(changedFilters(filters)));
  // Messaging apps take "*" for emphasis, and leave a last mark out of the link.
  return query
    .toString()
    .replaceAll('+', '%20')
    .replace(/\*|[._-]$/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
}

/** Six decimals are a hand's width, and never need an exponent. */
function degrees(value: number): string {
  return String(Number(value.toFixed(6)));
}

function changedFilters(filters: FilterSettings): Partial<FilterSettings> {
  const defaults: Record<string, unknown> = DEFAULT_FILTERS;
  return Object.fromEntries(
    Object.entries(filters).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
    ),
  );
}
