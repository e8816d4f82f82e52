import { wrapLongitude, type LatLng } from '@/core/geo';

import { KM_PER_DEGREE, RADIANS } from '../circle';
import { toDigits } from '../digits';
import { createRandom, hash } from '../random';

export type PlaceKind = 'town' | 'coast' | 'highland' | 'sight';

/** A town or a sight that has sample videos. */
export interface SamplePlace extends LatLng {
  /** Its cell, and then three digits of its own. */
  key: string;
  name: string;
  country: string;
  kind: PlaceKind;
  /** How many spots are scattered round it, each for one video. */
  size: number;
  /** The spots that fall in the sea, in order. */
  atSea: number[];
}

/** What `build-towns.ts` writes. Cells stay packed as text until a search reaches them. */
export interface TownsFile {
  /** A line for each place, the best known first. */
  cells: Record<string, string>;
  /** The keys of the world's best-known cities. */
  cities: string[];
  /** The keys of the best-known towns in each country and region, by its name. */
  areas: Record<string, string[]>;
}

/** The square of one degree that a point is in. */
export function cellOf({ lat, lng }: LatLng): string {
  return toDigits(Math.floor(lat + 90) * 360 + (Math.floor(wrapLongitude(lng) + 180) % 360), 3);
}

export function keyOf(name: string, point: LatLng): string {
  return cellOf(point) + toDigits(hash(name), 3);
}

const KINDS: PlaceKind[] = ['town', 'coast', 'highland', 'sight'];

export function toLine({ name, country, lat, lng, kind, size, atSea }: SamplePlace): string {
  return [name, country, lat, lng, KINDS.indexOf(kind), size, ...atSea].join(';');
}

export function fromLine(line: string): SamplePlace {
  const [name = '', country = '', ...numbers] = line.split(';');
  const [lat = 0, lng = 0, kind = 0, size = 0, ...atSea] = numbers.map(Number);
  const key = keyOf(name, { lat, lng });
  return { key, name, country, lat, lng, kind: KINDS[kind] ?? 'town', size, atSea };
}

/** How high its videos rank. A sight has few, but they are much watched. */
export function fameOf({ kind, size }: SamplePlace): number {
  return kind === 'sight' ? size * 4 : size;
}

export function spreadKm({ kind, size }: SamplePlace): number {
  return kind === 'sight' ? 0.25 : 0.55 * Math.sqrt(size);
}

export function moveBy({ lat, lng }: LatLng, km: number, bearing: number): LatLng {
  const degrees = km / KM_PER_DEGREE;
  const east = (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS);
  const round = (value: number): number => Math.round(value * 1e5) / 1e5;
  return {
    lat: round(lat + degrees * Math.cos(bearing * RADIANS)),
    lng: round(wrapLongitude(lng + east)),
  };
}

export function spotAt(place: SamplePlace, spot: number): LatLng {
  const random = createRandom(`${place.key} position ${spot}`);
  // Some uploaders tag the whole town, which puts their videos on one point.
  if (random.chance(0.06)) return { lat: place.lat, lng: place.lng };
  // The first stays near the centre, so that even a town on an islet has a video.
  const km = (spot === 0 ? 0.25 : spreadKm(place)) * random.between(0.1, 1) ** 1.5;
  return moveBy(place, km, random.between(0, 360));
}

/** Videos take the spots that are on land, in turn. */
export function positionOf(place: SamplePlace, number: number): LatLng {
  const spot = place.atSea.reduce((next, wet) => (wet <= next ? next + 1 : next), number);
  return spotAt(place, spot);
}

export function videoNumbers({ size, atSea }: SamplePlace): number[] {
  return [...Array(size - atSea.length).keys()];
}
