import { readMapLink } from '@/core/links/map-link';
import type { Place } from '@/core/place';

import { descriptionToText } from './html-text';
import { checkElementCount, checkPlaceCount } from './limits';
import {
  isPosition,
  spotAt,
  type FileRow,
  type PlaceList,
  type PositionOrReason,
} from './place-list';

type Fields = Map<string, unknown>;

const NOTE_FIELDS = ['usercomment', 'note', 'notes', 'comment', 'reviewtextpublished'];

/** Takeout's own remark on a row at 0, 0, which is no note of the user's. */
const NO_LOCATION = /^No location information is available/;

/** Keys lose case and spacing, so `Google Maps URL` and `google_maps_url` are one. */
function fieldsOf(value: unknown): Fields {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return new Map();
  const entries = Object.entries(value);
  return new Map(entries.map(([key, field]) => [key.toLowerCase().replace(/[\s_-]/g, ''), field]));
}

function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function firstText(fields: Fields, ...keys: string[]): string {
  return keys.map((key) => textOf(fields.get(key))).find(Boolean) ?? '';
}

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const typeOf = (fields: Fields): string => firstText(fields, 'type').toLowerCase();
const isFeature = (value: unknown): boolean => typeOf(fieldsOf(value)) === 'feature';

/** Null for JSON of any other kind. */
export function readGeoJson(json: unknown): PlaceList | null {
  const features = featuresOf(json);
  if (!features) return null;
  checkElementCount(features.length);
  return { title: firstText(fieldsOf(json), 'name'), rows: features.map(toRow) };
}

function featuresOf(json: unknown): unknown[] | null {
  if (Array.isArray(json)) return json.some(isFeature) ? json : null;
  if (isFeature(json)) return [json];
  const features = fieldsOf(json).get('features');
  if (Array.isArray(features)) return features;
  return spotsOf(json).length > 0 ? [{ geometry: json }] : null;
}

function toRow(json: unknown): FileRow {
  const feature = fieldsOf(json);
  const properties = fieldsOf(feature.get('properties'));
  const location = fieldsOf(properties.get('location'));
  const stated = fieldsOf(location.get('geocoordinates') ?? properties.get('location'));
  const linked = placeAt(firstText(properties, 'googlemapsurl', 'url'));

  const spots = spotsOf(feature.get('geometry'));
  const elsewhere = [
    spotAt(stated.get('latitude'), stated.get('longitude')),
    spotAt(linked.lat, linked.lng),
  ].find(isPosition);
  const address = firstText(properties, 'address') || firstText(location, 'address');
  return {
    name:
      firstText(properties, 'name', 'title') ||
      firstText(location, 'name', 'businessname') ||
      (linked.name ?? ''),
    address,
    notes: notesOf(properties),
    spots: elsewhere && spots.every((spot) => spot === 'noPosition') ? [elsewhere] : spots,
  };
}

function notesOf(properties: Fields): string[] {
  const notes = NOTE_FIELDS.map((key) => firstText(properties, key));
  notes.push(descriptionToText(firstText(properties, 'description', 'desc')));
  const tags = [properties.get('tags')]
    .flat()
    .map((tag) => textOf(tag) || firstText(fieldsOf(tag), 'name'))
    .filter(Boolean);
  if (tags.length > 0) notes.push(`Tags: ${tags.join(', ')}`);
  return notes.filter((note) => !NO_LOCATION.test(note));
}

function placeAt(link: string): Partial<Place> {
  if (!link) return {};
  try {
    const found = readMapLink(new URL(link));
    return typeof found === 'string' ? { name: found } : (found ?? {});
  } catch {
    // The row is then reported as having no position.
    return {};
  }
}

function spotsOf(json: unknown): PositionOrReason[] {
  const geometry = fieldsOf(json);
  const isCollection = typeOf(geometry) === 'geometrycollection';
  const parts = isCollection ? listOf(geometry.get('geometries')).map(fieldsOf) : [geometry];
  return parts.flatMap((part): PositionOrReason | PositionOrReason[] => {
    const type = typeOf(part);
    const coordinates = part.get('coordinates');
    if (type.endsWith('linestring')) return 'line';
    if (type.endsWith('polygon')) return 'area';
    if (type !== 'multipoint') return coordinates ? pointAt(coordinates) : [];
    checkPlaceCount(listOf(coordinates).length);
    return listOf(coordinates).map(pointAt);
  });
}

function pointAt(coordinates: unknown): PositionOrReason {
  return Array.isArray(coordinates) ? spotAt(coordinates[1], coordinates[0]) : 'badPosition';
}
