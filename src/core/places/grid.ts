import { KM_PER_DEGREE, type LatLng } from '@/core/geo';

/** The number of the one-degree square that holds a point. */
export function cellOf({ lat, lng }: LatLng): number {
  const column = ((Math.floor(lng) % 360) + 360) % 360;
  return (Math.floor(lat) + 90) * 360 + column;
}

export function kmPerDegreeOfLongitude(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The squares that hold everything within `km` of a point, on both sides of 180°. */
export function cellsAround(point: LatLng, km: number): number[] {
  const height = km / KM_PER_DEGREE;
  const width = Math.min(180, km / kmPerDegreeOfLongitude(point.lat));
  const cells = new Set<number>();
  for (let lat = Math.floor(point.lat - height); lat <= point.lat + height; lat++) {
    for (let lng = Math.floor(point.lng - width); lng <= point.lng + width; lng++) {
      cells.add(cellOf({ lat, lng }));
    }
  }
  return [...cells];
}
