import { distance } from '@turf/distance';
import * as v from 'valibot';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Circle extends LatLng {
  radiusKm: number;
}

/** Something that may have no place on the map, as the data model writes it. */
export interface MaybeLocated {
  lat: number | null;
  lng: number | null;
}

/** Of latitude. Rounded down, so that a span in degrees errs on the wide side. */
export const KM_PER_DEGREE = 111.19;

/** The widest circle that YouTube searches. */
export const MAX_SEARCH_RADIUS_KM = 1000;

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const LatLngSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });

export function isLocated<T extends MaybeLocated>(item: T): item is T & LatLng {
  return item.lat !== null && item.lng !== null;
}

export function distanceKm(from: LatLng, to: LatLng): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Brings a longitude from any copy of the world into -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
