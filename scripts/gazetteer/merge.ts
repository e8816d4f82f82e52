import { distanceKm } from '@/core/geo';
import { isArea } from '@/core/places/kinds';
import { nameKey } from '@/core/places/words';

import type { Entry } from './entry';
import { groupBy } from './group-by';

/** Niagara Falls the waterfall is not the city beside it, but a neighbourhood has no one centre. */
const SAME_POINT_KM = 1;
const SAME_NEIGHBOURHOOD_KM = 3;
const SAME_SIZE_RATIO = 4;

function coincide(a: Entry, b: Entry): boolean {
  if (isArea(a.kind) !== isArea(b.kind)) return false;
  if (a.kind === 'neighbourhood') return distanceKm(a, b) <= SAME_NEIGHBOURHOOD_KM;
  if (!isArea(a.kind)) return distanceKm(a, b) <= SAME_POINT_KM;
  const larger = Math.max(a.reachKm, b.reachKm);
  return distanceKm(a, b) <= larger && larger <= SAME_SIZE_RATIO * Math.min(a.reachKm, b.reachKm);
}

/** Adds places from another source. One that is already known lends its names and fame instead. */
export function merge(known: Entry[], additions: Entry[]): Entry[] {
  // A town's other names include those of sights in it, which are places of their own.
  const keysOf = (entry: Entry): string[] =>
    isArea(entry.kind)
      ? [entry.name, ...entry.aliases].map((name) => nameKey(name).replace(/ island$/, ''))
      : [nameKey(entry.name)];
  const byKey = groupBy(
    known.flatMap((entry) => keysOf(entry).map((key) => ({ key, entry }))),
    ({ key }) => key,
  );

  const merged = [...known];
  for (const addition of additions) {
    const twin = keysOf(addition)
      .flatMap((key) => byKey.get(key) ?? [])
      .find(({ entry }) => coincide(entry, addition))?.entry;
    if (twin) absorb(twin, addition);
    else merged.push(addition);
  }
  return merged;
}

function absorb(kept: Entry, twin: Entry): void {
  kept.aliases.push(twin.name, ...twin.aliases);
  kept.fame = Math.max(kept.fame, twin.fame);
  kept.highlight ||= twin.highlight;
  if (kept.kind === 'area') kept.kind = twin.kind;
  // Sagrada Família is a church before it is the neighbourhood around one.
  if (kept.kind === 'neighbourhood' && twin.highlight) {
    Object.assign(kept, { kind: twin.kind, lat: twin.lat, lng: twin.lng, reachKm: twin.reachKm });
  }
}
