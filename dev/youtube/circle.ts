import { distanceKm, type Circle, type LatLng } from '@/core/geo';

export const KM_PER_DEGREE = 111.195;

export function contains(circle: Circle, point: LatLng | null): boolean {
  // Latitude alone rules out most of a large catalogue, with no trigonometry.
  if (!point || Math.abs(point.lat - circle.lat) * KM_PER_DEGREE > circle.radiusKm) return false;
  return distanceKm(circle, point) <= circle.radiusKm;
}
