import { distanceKm, KM_PER_DEGREE, type LatLng, wrapLongitude } from '@/core/geo';
import { NEAR_KM } from '@/core/places/namesake';

import type { Town } from './towns';

export interface Extent extends LatLng {
  reachKm: number;
}

const MIN_REACH_KM = 5;

/** The points given are towns or the middles of a box's sides, and the land goes on past them. */
const MARGIN = 1.1;

/** The share of people who may be left out for living overseas. */
const OUTLYING_SHARE = 0.1;

export function populationOf(towns: Town[]): number {
  return towns.reduce((sum, town) => sum + town.population, 0);
}

/** Latitudes and longitudes in order, the longitudes continuing past 180° where the points do. */
function axesOf(points: LatLng[]): [number[], number[]] {
  const origin = points[0]?.lng ?? 0;
  const ascending = (a: number, b: number): number => a - b;
  return [
    points.map(({ lat }) => lat).sort(ascending),
    points.map(({ lng }) => origin + wrapLongitude(lng - origin)).sort(ascending),
  ];
}

function centreOf(points: LatLng[], pick: (sorted: number[]) => number): LatLng {
  const [lats, lngs] = axesOf(points);
  return { lat: pick(lats), lng: wrapLongitude(pick(lngs)) };
}

const median = (sorted: number[]): number => sorted[sorted.length >> 1] ?? 0;
const midpoint = (sorted: number[]): number => ((sorted[0] ?? 0) + (sorted.at(-1) ?? 0)) / 2;

export function extentOf(points: LatLng[], centre = centreOf(points, midpoint)): Extent {
  const farthestKm = points.reduce((km, point) => Math.max(km, distanceKm(centre, point)), 0);
  return { ...centre, reachKm: Math.max(MIN_REACH_KM, Math.round(farthestKm * MARGIN)) };
}

/** The middle of a bent country can lie abroad, as Croatia's does. Its closest town then stands in. */
export function extentAtHome(own: Town[], everywhere: Town[]): Extent {
  const middle = extentOf(own);
  const { town, km } = own
    .map((each) => ({ town: each, km: distanceKm(middle, each) }))
    .reduce((best, next) => (next.km < best.km ? next : best));
  // Further than this from any town, it is at sea between the country's parts, and serves them all.
  const withinKm = Math.min(km, NEAR_KM);
  const isAbroad = everywhere.some(
    (other) =>
      Math.abs(other.lat - middle.lat) * KM_PER_DEGREE < withinKm &&
      distanceKm(middle, other) < withinKm,
  );
  return isAbroad ? extentOf(own, { lat: town.lat, lng: town.lng }) : middle;
}

/** Without the few towns beyond a wide gap, so that the Azores don't pull Portugal out to sea. */
export function withoutOutliers(towns: Town[]): Town[] {
  const centre = centreOf(towns, median);
  const outwards = towns
    .map((town) => ({ town, km: distanceKm(centre, town) }))
    .sort((a, b) => a.km - b.km);
  const total = populationOf(towns);
  const kept: Town[] = [];
  let beyond = total;
  let edgeKm = 0;
  for (const { town, km } of outwards) {
    const wideGapKm = Math.min(300, Math.max(100, edgeKm / 2));
    if (km - edgeKm > wideGapKm && beyond < total * OUTLYING_SHARE) break;
    kept.push(town);
    beyond -= town.population;
    edgeKm = km;
  }
  return kept;
}
