import { DOMImplementation, XMLSerializer, type Element } from '@xmldom/xmldom';

import type { ItemDraft, TrailDraft } from '@/core/trail-draft';

import { textToDescription } from './html-text';
import { fileName, type TextFile } from './text-file';

export type ExportFormat = 'kml' | 'gpx';

type PlaceDraft = Extract<ItemDraft, { kind: 'place' }>;

/** An element with no content is left out. */
type Tag = [name: string, content: string | Tag[] | undefined, attributes?: Record<string, string>];

/** Control characters and halves of surrogate pairs, which XML has no way to write. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function toXml(namespace: string, root: Tag): string {
  const document = new DOMImplementation().createDocument(namespace, '');
  function build([name, content, attributes = {}]: Tag, margin: string): Element {
    const element = document.createElementNS(namespace, name);
    const write = (text: string): unknown => element.appendChild(document.createTextNode(text));
    for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
    if (typeof content === 'string') {
      write(content.replace(NOT_XML, ' '));
      return element;
    }
    for (const child of content?.filter(([, inner]) => inner) ?? []) {
      write(`${margin}  `);
      element.appendChild(build(child, `${margin}  `));
    }
    write(margin);
    return element;
  }
  const xml = new XMLSerializer().serializeToString(build(root, '\n'));
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xml}\n`;
}

/** JavaScript writes the smallest numbers with an exponent, which GPX doesn't allow. */
const degrees = (value: number): string => (Math.abs(value) < 1e-6 ? '0' : String(value));

function toKml(title: string, places: PlaceDraft[]): string {
  const placemark = ({ place, note }: PlaceDraft): Tag => [
    'Placemark',
    [
      ['name', place.name],
      ['description', note && textToDescription(note)],
      ['Point', [['coordinates', `${degrees(place.lng)},${degrees(place.lat)}`]]],
    ],
  ];
  const document: Tag = ['Document', [['name', title], ...places.map(placemark)]];
  return toXml('http://www.opengis.net/kml/2.2', ['kml', [document]]);
}

function toGpx(title: string, places: PlaceDraft[]): string {
  const waypoint = ({ place, note }: PlaceDraft): Tag => [
    'wpt',
    [
      ['name', place.name],
      ['desc', note && textToDescription(note)],
    ],
    { lat: degrees(place.lat), lon: degrees(place.lng) },
  ];
  return toXml('http://www.topografix.com/GPX/1/1', [
    'gpx',
    [['metadata', [['name', title]]], ...places.map(waypoint)],
    { version: '1.1', creator: 'Map Video Discovery' },
  ]);
}

const FORMATS = {
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', write: toKml },
  gpx: { mimeType: 'application/gpx+xml', write: toGpx },
};

/** A Trail's places, for other map apps. Videos stay behind, since their positions are YouTube's. */
export function placesFile({ name, items }: TrailDraft, format: ExportFormat): TextFile {
  const { mimeType, write } = FORMATS[format];
  const places = items.filter((item) => item.kind === 'place');
  return { name: fileName(name, format), mimeType, text: write(name, places) };
}
