import type { LatLng } from '@/core/geo';

import type { VideoSpec } from '../../dev/youtube/listed-catalogue';

export const LISBON = { lat: 38.7251, lng: -9.1498 };
export const PORTO = { lat: 41.1496, lng: -8.6109 };

export function kmFrom({ lat, lng }: LatLng, east: number, north: number): LatLng {
  const squeeze = Math.cos((lat * Math.PI) / 180);
  return { lat: lat + north / 111.195, lng: ((lng + east / 111.195 / squeeze + 540) % 360) - 180 };
}

/** Videos `name0`, `name1`… in a spiral that fills a circle evenly. */
export function videosAround(
  name: string,
  centre: LatLng,
  count: number,
  { radiusKm = 2, ...spec }: Partial<VideoSpec> & { radiusKm?: number } = {},
): VideoSpec[] {
  return Array.from({ length: count }, (_, index) => {
    const km = radiusKm * Math.sqrt(((index + 1) * 0.754877) % 1);
    const angle = index * 2 * Math.PI * 0.56984;
    const position = kmFrom(centre, km * Math.cos(angle), km * Math.sin(angle));
    return { id: `${name}${index}`, ...position, ...spec };
  });
}
