import { distanceKm, type LatLng } from '@/core/geo';

import { isArea, isSettlement, type PlaceKind } from './kinds';

/** Beyond this, a point isn't near a place in any useful sense. */
export const NEAR_KM = 60;

/** A town this close names a point better than the park or island around both. */
const OUTSKIRTS_KM = 8;

/** The fame that a place loses from its centre to its edge, so that twin cities each keep their own. */
const FAME_LOST_AT_EDGE = 30;

export interface Namesake extends LatLng {
  kind: PlaceKind;
  /** About 30 for a village, 65 for a town of 100,000 and 105 for Paris. */
  fame: number;
  /** From its centre to its edge. */
  reachKm: number;
}

interface Measured<T> {
  spot: T;
  km: number;
}

function measure<T extends Namesake>(point: LatLng, spots: T[]): Measured<T>[] {
  return spots.map((spot) => ({ spot, km: distanceKm(point, spot) }));
}

function standing({ spot, km }: Measured<Namesake>): number {
  return spot.fame - (FAME_LOST_AT_EDGE * km) / spot.reachKm;
}

/** Of the places that reach a point, the best known: Lisbon, not the parish whose centre is closer. */
export function bestKnownAround<T extends Namesake>(point: LatLng, spots: T[]): T | undefined {
  return measure(point, spots)
    .filter(({ spot, km }) => km <= spot.reachKm)
    .sort((a, b) => standing(b) - standing(a))[0]?.spot;
}

/** The place that someone standing at a point would say they were near. */
export function namesakeOf<T extends Namesake>(point: LatLng, spots: T[]): T | undefined {
  const sights = spots.filter(({ kind }) => kind === 'landmark');
  const towns = spots.filter(({ kind }) => isSettlement(kind));
  const here = bestKnownAround(point, sights) ?? bestKnownAround(point, towns);
  if (here) return here;

  const [closest] = measure(point, towns)
    .filter(({ km }) => km <= NEAR_KM)
    .map(({ spot, km }) => ({ spot, km: km - spot.reachKm }))
    .sort((a, b) => a.km - b.km);
  if (closest && closest.km <= OUTSKIRTS_KM) return closest.spot;

  const areas = spots.filter(({ kind }) => isArea(kind));
  return bestKnownAround(point, areas) ?? closest?.spot;
}
