import * as v from 'valibot';

import { LatLngSchema, type LatLng } from '@/core/geo';

import type { SkipReason } from './skipped';

/** Where a row is, or why it can't be a place. */
export type PositionOrReason = LatLng | SkipReason;

/** One placemark, waypoint or feature, untidied. */
export interface FileRow {
  name: string;
  address?: string;
  notes?: string[];
  /** One for each of its geometries. */
  spots: PositionOrReason[];
}

/** What each reader makes of another app's file. */
export interface PlaceList {
  title: string;
  rows: FileRow[];
}

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|\.\d+)(e[+-]?\d+)?$/i;

function toDegrees(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.trim().replace('−', '-');
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function spotAt(lat: unknown, lng: unknown): PositionOrReason {
  if (!lat && !lng) return 'noPosition';
  const position = { lat: toDegrees(lat), lng: toDegrees(lng) };
  if (!v.is(LatLngSchema, position)) return 'badPosition';
  // Exporters write 0, 0 for a position that they don't know.
  return position.lat === 0 && position.lng === 0 ? 'noPosition' : position;
}

export function isPosition(spot: PositionOrReason): spot is LatLng {
  return typeof spot !== 'string';
}
