import { distanceKm, MAX_SEARCH_RADIUS_KM, type Circle, type LatLng } from '@/core/geo';
import type { Place } from '@/core/place';

export function isInside(circle: Circle, point: LatLng): boolean {
  return distanceKm(circle, point) <= circle.radiusKm;
}

/** How unlike two circles are: the widest gap between their rims, as a share of the larger radius. */
export function mismatch(a: Circle, b: Circle): number {
  const gapKm = distanceKm(a, b) + Math.abs(a.radiusKm - b.radiusKm);
  return gapKm / Math.max(a.radiusKm, b.radiusKm);
}

/** A country or region is searched to its extent, and a point to the filter's radius. */
export function placeCircle({ lat, lng, radiusKm }: Place, filterRadiusKm: number): Circle {
  return { lat, lng, radiusKm: Math.min(radiusKm ?? filterRadiusKm, MAX_SEARCH_RADIUS_KM) };
}
