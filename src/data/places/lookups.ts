import { KM_PER_DEGREE, type LatLng } from '@/core/geo';
import { cellsAround, kmPerDegreeOfLongitude } from '@/core/places/grid';
import { PLACE_KINDS } from '@/core/places/kinds';
import { NEAR_KM, type Namesake } from '@/core/places/namesake';
import type { Match } from '@/core/places/readings';
import type { Query } from '@/ports/sql';

import { bestMatches, matches, ONE_PREFIX } from './ranking';
import { NAME_FORM, UNITS_PER_DEGREE, UNITS_PER_KM } from './schema';

export interface PlaceRow extends Namesake {
  name: string;
  city: string | null;
  region: string | null;
  country: string | null;
}

const KINDS = PLACE_KINDS.map((kind, index) => `WHEN ${index} THEN '${kind}'`).join(' ');

const SPOT_COLUMNS = `p.name, CASE p.kind ${KINDS} END AS kind,
  p.lat / ${UNITS_PER_DEGREE}.0 AS lat, p.lng / ${UNITS_PER_DEGREE}.0 AS lng,
  p.reach / ${UNITS_PER_KM}.0 AS reachKm`;

/** SQL for a `Match` from each `place`, `fit` and `score` that `found` gives. */
function asMatches(found: string): string {
  return `
    SELECT ${SPOT_COLUMNS}, p.id, p.region AS regionId, p.country AS countryId, fit, score
    FROM (${found}) AS found CROSS JOIN place AS p ON p.id = found.place`;
}

/** SQL for a `PlaceRow` from each `place` that `found` gives. */
function asPlaces(found: string): string {
  return `
    SELECT ${SPOT_COLUMNS}, p.fame,
      (SELECT name FROM place WHERE id = p.city) AS city,
      (SELECT name FROM place WHERE id = p.region AND id != p.id) AS region,
      (SELECT name FROM place WHERE id = p.country) AS country
    FROM (${found}) AS found CROSS JOIN place AS p ON p.id = found.place`;
}

const STORED = asMatches('SELECT place, fit, score FROM common_prefix WHERE prefix = ?');
const RANKED = asMatches(bestMatches(ONE_PREFIX));
const STARTING_WITH_ANY = asMatches(bestMatches('json_each(?)'));
const NAMED = asMatches(
  matches(ONE_PREFIX, `name.key = prefix.value AND form != ${NAME_FORM.laterWords}`),
);

const BY_ID = `${asPlaces('SELECT key, value AS place FROM json_each(?)')} ORDER BY found.key`;
const HIGHLIGHT = asPlaces('SELECT place FROM highlight ORDER BY random() LIMIT 1');

// Crowded squares hold thousands of towns. Only those closest for their size can name a point.
const AROUND = asPlaces(`
  SELECT place.id AS place,
    (lat - pointLat) * ${KM_PER_DEGREE} AS north,
    min(abs(lng - pointLng), ${360 * UNITS_PER_DEGREE} - abs(lng - pointLng)) * kmPerDegree AS east
  FROM (SELECT ? AS pointLat, ? AS pointLng, ? AS kmPerDegree)
  CROSS JOIN json_each(?) AS wanted
  CROSS JOIN cell ON cell.id = wanted.value
  CROSS JOIN place ON place.id BETWEEN cell.first AND cell.last
  ORDER BY (north * north + east * east) / (reach * reach) LIMIT 100`);

export async function bestStartingWith(query: Query, prefix: string): Promise<Match[]> {
  const stored = await query<Match>(STORED, [prefix]);
  return stored.length > 0 ? stored : query<Match>(RANKED, [prefix]);
}

export function bestStartingWithAny(query: Query, prefixes: string[]): Promise<Match[]> {
  return query<Match>(STARTING_WITH_ANY, [JSON.stringify(prefixes)]);
}

export function allNamed(query: Query, key: string): Promise<Match[]> {
  return query<Match>(NAMED, [key]);
}

export function placesById(query: Query, ids: number[]): Promise<PlaceRow[]> {
  return query<PlaceRow>(BY_ID, [JSON.stringify(ids)]);
}

export function placesAround(query: Query, point: LatLng): Promise<PlaceRow[]> {
  return query<PlaceRow>(AROUND, [
    point.lat * UNITS_PER_DEGREE,
    point.lng * UNITS_PER_DEGREE,
    kmPerDegreeOfLongitude(point.lat),
    JSON.stringify(cellsAround(point, NEAR_KM)),
  ]);
}

export async function randomHighlight(query: Query): Promise<PlaceRow> {
  const [row] = await query<PlaceRow>(HIGHLIGHT);
  if (!row) throw new Error('The gazetteer has no highlights');
  return row;
}
