import type { Circle, LatLng } from '@/core/geo';

import { clamp, RADIANS } from './mercator';

const EARTH_RADIUS_KM = 6371.0088;
const HALF_STEPS = 48;

/**
 * A closed ring whose longitudes run on past ±180 rather than jump. Round a pole it spans the
 * whole world, and closes along the map's edge.
 */
export function circleOutline({ lat, lng, radiusKm }: Circle): LatLng[] {
  const reach = radiusKm / EARTH_RADIUS_KM;
  const sinLat = Math.sin(lat * RADIANS);
  const cosLat = Math.cos(lat * RADIANS);

  const half = Array.from({ length: HALF_STEPS + 1 }, (_, step) => {
    const bearing = (step / HALF_STEPS) * Math.PI;
    const north = Math.sin(reach) * Math.cos(bearing);
    const east = Math.sin(reach) * Math.sin(bearing);
    return {
      lat: Math.asin(clamp(sinLat * Math.cos(reach) + cosLat * north, -1, 1)) / RADIANS,
      turn: Math.atan2(east, cosLat * Math.cos(reach) - sinLat * north) / RADIANS,
    };
  });
  if (lat + reach / RADIANS > 90) half.unshift({ lat: 90, turn: 0 }, { lat: 90, turn: 180 });
  if (lat - reach / RADIANS < -90) half.push({ lat: -90, turn: 180 }, { lat: -90, turn: 0 });

  const western = half.map((point) => ({ lat: point.lat, lng: lng - point.turn }));
  const eastern = half.map((point) => ({ lat: point.lat, lng: lng + point.turn }));
  return [...western, ...eastern.reverse().slice(1)];
}
