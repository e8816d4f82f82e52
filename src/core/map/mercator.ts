import { wrapLongitude, type LatLng } from '@/core/geo';

export interface Point {
  x: number;
  y: number;
}

/** Where Web Mercator's square world ends. */
export const MAX_LATITUDE = 85.051129;
const TILE_SIZE = 512;
export const RADIANS = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The side of the whole world, in points. */
export function worldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** A position in a world whose side is 1, measured from its north-west corner. */
export function toWorld({ lat, lng }: LatLng): Point {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Point): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}
