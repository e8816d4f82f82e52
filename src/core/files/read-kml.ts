import type { Element } from '@xmldom/xmldom';

import { spotAt, type FileRow, type PlaceList, type PositionOrReason } from './place-list';
import { childrenOf, findAll, proseIn, textIn } from './xml-elements';

const FEATURES = ['Placemark', 'NetworkLink', 'GroundOverlay', 'PhotoOverlay', 'ScreenOverlay'];
const GEOMETRIES = ['Point', 'LineString', 'LinearRing', 'Track', 'Polygon'];

/** Google My Maps lists a place's photos under this name. */
const PHOTOS = 'gx_media_links';

/** `isPacked` tells a link to another file of the same KMZ, which is read in its own turn. */
export function readKml(root: Element, isPacked?: (href: string) => boolean): PlaceList {
  const leadsToPacked = (feature: Element): boolean =>
    feature.localName === 'NetworkLink' &&
    findAll(feature, ['href']).some((href) => isPacked?.(href.textContent?.trim() ?? ''));
  return {
    title: textIn(findAll(root, ['Document', 'Folder'])[0], 'name'),
    rows: findAll(root, FEATURES)
      .filter((feature) => !leadsToPacked(feature))
      .map(toRow),
  };
}

function toRow(feature: Element): FileRow {
  const name = textIn(feature, 'name');
  if (feature.localName === 'NetworkLink') return { name, spots: ['networkLink'] };
  if (feature.localName !== 'Placemark') return { name, spots: ['overlay'] };
  const description = proseIn(feature, 'description').trim();
  return {
    name,
    address: textIn(feature, 'address'),
    // A description repeats the columns, in files that have both.
    notes: description ? [description] : columnsOf(feature),
    spots: findAll(feature, GEOMETRIES).map(toSpot),
  };
}

function columnsOf(placemark: Element): string[] {
  return findAll(placemark, ['Data', 'SimpleData']).flatMap((column) => {
    const label = column.getAttribute('name');
    const value = (childrenOf(column, 'value')[0] ?? column).textContent?.trim();
    return label && value && label !== PHOTOS ? `${label}: ${value}` : [];
  });
}

function toSpot(geometry: Element): PositionOrReason {
  if (geometry.localName === 'Polygon') return 'area';
  if (geometry.localName !== 'Point') return 'line';
  // More than a longitude, a latitude and an altitude means decimal commas, which have no one reading.
  const [lng, lat, ...rest] = textIn(geometry, 'coordinates').split(',');
  return rest.length > 1 ? 'badPosition' : spotAt(lat, lng);
}
