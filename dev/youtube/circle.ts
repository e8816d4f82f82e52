import type { Circle, LatLng } from '@/core/geo';

export const KM_PER_DEGREE = 111.195;
export const RADIANS = Math.PI / 180;

const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;

/** Apart from the app's own distance, so that a fault there can't cancel out in a test. */
export function contains({ lat, lng, radiusKm }: Circle, point: LatLng | null): boolean {
  const degrees = radiusKm / KM_PER_DEGREE;
  // Latitude alone rules out most of a large catalogue, with no trigonometry.
  if (!point || Math.abs(point.lat - lat) > degrees) return false;
  const squeeze = Math.cos(lat * RADIANS) * Math.cos(point.lat * RADIANS);
  return haversine(point.lat - lat) + squeeze * haversine(point.lng - lng) <= haversine(degrees);
}
