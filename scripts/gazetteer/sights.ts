import { MAX_LATITUDE } from '@/core/map/mercator';
import type { PlaceKind } from '@/core/places/kinds';

import type { Entry } from './entry';
import { type Landmark, readLandmarks } from './landmarks';

const FAME: Record<Landmark['fame'], number> = { 1: 96, 2: 82, 3: 68 };

/** How close a tap must be to take a single sight's name. */
const REACH_KM: Record<Landmark['fame'], number> = { 1: 0.4, 2: 0.3, 3: 0.2 };

/** The lists file the Alps under one country. For areas this wide, the towns inside decide. */
const CROSSES_BORDERS_KM = 400;

/** The lists give no kinds, but many names do. */
const KIND_IN_NAME: [RegExp, PlaceKind][] = [
  [/\b(Park|Reserve)$/, 'park'],
  [/\b(Islands|Isles|Archipelago)$/, 'islands'],
  [/\bIsland$|^(Isle|Isla|Koh?) /, 'island'],
  [/\b(Mountains|Alps|Range)$/, 'mountains'],
  [/\bDesert$/, 'desert'],
  [/\bLake$|^(Lake|Loch) (?!District)/, 'lake'],
];

function kindOfArea(name: string): PlaceKind {
  return KIND_IN_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'area';
}

/** The landmark lists, on the scale of every other place. */
export function readSights(): Entry[] {
  return readLandmarks().map(({ name, aliases, country, lat, lng, fame, radiusKm }) => ({
    name,
    aliases,
    kind: radiusKm ? kindOfArea(name) : 'landmark',
    lat,
    lng,
    reachKm: radiusKm ?? REACH_KM[fame],
    fame: FAME[fame],
    countryCode: (radiusKm ?? 0) < CROSSES_BORDERS_KM ? country : undefined,
    // The South Pole is past the map's edge.
    highlight: fame === 1 && Math.abs(lat) < MAX_LATITUDE,
  }));
}
