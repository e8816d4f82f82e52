/** The gazetteer stores a kind as its position in this list. */
export const PLACE_KINDS = [
  'town',
  'city',
  'neighbourhood',
  'landmark',
  'country',
  'region',
  'continent',
  'island',
  'islands',
  'mountains',
  'desert',
  'lake',
  'sea',
  'park',
  'area',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export function isSettlement(kind: PlaceKind): boolean {
  return kind === 'city' || kind === 'town' || kind === 'neighbourhood';
}

/** Whether a search there covers the whole place, rather than a radius round its centre. */
export function isArea(kind: PlaceKind): boolean {
  return kind !== 'landmark' && !isSettlement(kind);
}
