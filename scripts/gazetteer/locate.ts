import { distanceKm, KM_PER_DEGREE } from '@/core/geo';
import { cellOf, cellsAround } from '@/core/places/grid';
import { bestKnownAround, NEAR_KM } from '@/core/places/namesake';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import type { Town } from './towns';

/** No town reaches farther, and nothing wider than `IN_TOWN_KM` lies inside one. */
const TOWN_SEARCH_KM = 15;
const IN_TOWN_KM = 4;

/** Anything wider is a sea or a continent, in no one country. */
const IN_COUNTRY_KM = 700;

const MAX_FAME_FROM_SIGHTS = 12;

/** The value that all share, if they do. */
function unanimous<T>(values: T[]): T | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Fills in the town, region and country of places that come without, from the towns around them. */
export function locate(places: Entry[], towns: Town[]): void {
  const townsByCell = groupBy(
    towns.filter(({ kind }) => kind !== 'neighbourhood'),
    cellOf,
  );

  function townsAround(place: Entry, km: number): Town[] {
    return cellsAround(place, km)
      .flatMap((cell) => townsByCell.get(cell) ?? [])
      .filter((town) => Math.abs(town.lat - place.lat) * KM_PER_DEGREE <= km)
      .filter((town) => !place.countryCode || town.countryCode === place.countryCode);
  }

  /** The towns inside a place, and at least the closest three, since one may be over a border. */
  function witnessesOf(place: Entry): Town[] {
    return townsAround(place, Math.max(NEAR_KM, place.reachKm))
      .map((town) => ({ town, km: distanceKm(place, town) }))
      .sort((a, b) => a.km - b.km)
      .filter(({ km }, position) => position < 3 || km <= place.reachKm * 0.7)
      .map(({ town }) => town);
  }

  for (const place of places.filter(({ reachKm }) => reachKm <= IN_COUNTRY_KM)) {
    if (place.reachKm <= IN_TOWN_KM) {
      place.city = bestKnownAround(place, townsAround(place, TOWN_SEARCH_KM));
    }
    if (place.regionCode) continue;
    const witnesses = witnessesOf(place);
    place.countryCode ??= unanimous(witnesses.map((town) => town.countryCode));
    if (place.reachKm <= NEAR_KM) {
      place.regionCode =
        place.city?.regionCode ?? unanimous(witnesses.map((town) => town.regionCode));
    }
  }
}

/** Travellers mean the town with the sights: Valencia in Spain, though Venezuela's is larger. */
export function creditTownsWithSights(sights: Entry[]): void {
  for (const [town, own] of groupBy(sights, (sight) => sight.city)) {
    if (town) town.fame += Math.min(MAX_FAME_FROM_SIGHTS, 4 * Math.log2(1 + own.length));
  }
}
