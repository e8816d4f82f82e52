import type { LatLng } from '@/core/geo';
import { cellsAround, KM_PER_DEGREE, kmPerDegreeOfLongitude } from '@/core/places/grid';
import { PLACE_KINDS } from '@/core/places/kinds';
import { NEAR_KM } from '@/core/places/namesake';
import type { Match } from '@/core/places/readings';
import type { Query } from '@/ports/sql';

import { bestMatches, matches, ONE_PREFIX } from './ranking';
import { UNITS_PER_DEGREE, UNITS_PER_KM } from './schema';

export interface MatchRow extends Match {
  city: string | null;
  region: string | null;
  country: string | null;
}

export type PlaceRow = Omit<MatchRow, 'fit' | 'score'>;

/** SQL: adds to each row of `found` the details of its `place`. */
function described(found: string): string {
  const kinds = PLACE_KINDS.map((kind, index) => `WHEN ${index} THEN '${kind}'`).join(' ');
  return `
    SELECT found.*, p.id, p.name, p.fame, CASE p.kind ${kinds} END AS kind,
      p.lat / ${UNITS_PER_DEGREE}.0 AS lat, p.lng / ${UNITS_PER_DEGREE}.0 AS lng,
      p.reach / ${UNITS_PER_KM}.0 AS reachKm, p.region AS regionId, p.country AS countryId,
      (SELECT name FROM place WHERE id = p.city) AS city,
      (SELECT name FROM place WHERE id = p.region AND id != p.id) AS region,
      (SELECT name FROM place WHERE id = p.country) AS country
    FROM (${found}) AS found CROSS JOIN place AS p ON p.id = found.place`;
}

const STORED = described('SELECT place, fit, score FROM common_prefix WHERE prefix = ?');
const RANKED = described(bestMatches(ONE_PREFIX));
const STARTING_WITH_ANY = described(bestMatches('json_each(?)'));
const NAMED = described(matches(ONE_PREFIX, 'name.key = prefix.value'));
const HIGHLIGHT = described('SELECT place FROM highlight ORDER BY random() LIMIT 1');

// Crowded squares hold thousands of towns. Only those closest for their size can name a point.
const AROUND = described(`
  SELECT place FROM (
    SELECT place.id AS place, reach,
      (lat - pointLat) * ${KM_PER_DEGREE} AS north,
      min(abs(lng - pointLng), ${360 * UNITS_PER_DEGREE} - abs(lng - pointLng)) * kmPerDegree AS east
    FROM (SELECT ? AS pointLat, ? AS pointLng, ? AS kmPerDegree)
    CROSS JOIN json_each(?) AS wanted
    CROSS JOIN cell ON cell.id = wanted.value
    CROSS JOIN place ON place.id BETWEEN cell.first AND cell.last
  ) ORDER BY (north * north + east * east) / (reach * reach) LIMIT 60`);

export async function bestStartingWith(query: Query, prefix: string): Promise<MatchRow[]> {
  const stored = await query<MatchRow>(STORED, [prefix]);
  return stored.length > 0 ? stored : query<MatchRow>(RANKED, [prefix]);
}

export function bestStartingWithAny(query: Query, prefixes: string[]): Promise<MatchRow[]> {
  return query<MatchRow>(STARTING_WITH_ANY, [JSON.stringify(prefixes)]);
}

export function allNamed(query: Query, key: string): Promise<MatchRow[]> {
  return query<MatchRow>(NAMED, [key]);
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
