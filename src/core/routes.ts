import type { MapFocus } from './map-focus';
import { packParam } from './route-param';

/** The paths through which features reach each other. */
export const routes = {
  map: (focus?: MapFocus): string => (focus ? `/?focus=${packParam(focus)}` : '/'),
  placeSearch: (name?: string): string => (name ? `/search?name=${packParam(name)}` : '/search'),
  filters: '/filters',
  filtersOverShared: '/filters?shared=1',
  video: (videoId: string, startSec?: number): string =>
    `/video/${videoId}${startSec ? `?t=${startSec}` : ''}`,
  channel: (channelId: string): string => `/channel/${channelId}`,
  playlist: (playlistId: string): string => `/playlist/${playlistId}`,
  trails: '/trails',
  trail: (trailId: string): string => `/trails/${trailId}`,
  import: '/import',
  privacy: '/privacy',
  about: '/about',
} as const;
