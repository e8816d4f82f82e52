import { DOMParser, ParseError, type Element } from '@xmldom/xmldom';

import { Refusal } from '@/core/refusal';

import { checkElementCount, checkPlaceCount } from './limits';
import type { PlaceList } from './place-list';
import { readGpx } from './read-gpx';
import { readKml } from './read-kml';

/** Prefixes that exporters use without declaring them. */
const USUAL_PREFIXES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  mwm: 'https://omaps.app',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

/** CDATA or a comment, where what looks like a tag is none. */
const LITERAL = /<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)/;
const BULK = /<(trkseg|extensions|gx:Track|mwm:\w+)>[^]*?(?=<\/\1\s*>|$)/;
const LITERAL_OR_BULK = new RegExp(`${LITERAL.source}|${BULK.source}`, 'g');
const NODE = new RegExp(`${LITERAL.source}|<(?!/)`, 'g');
const POINT = /<(\w+:)?(Point|wpt)[\s>]/g;

/**
 * Empties tracks and apps' own extensions, which no reader looks into. As a DOM, 20 MB of track
 * points takes over 500 MB. Line breaks stay, for the line numbers of errors.
 */
function withoutBulk(text: string): string {
  return text.replace(LITERAL_OR_BULK, (found, name: string | undefined) =>
    name && !/<(wpt|Placemark)\b/.test(found) ? `<${name}>${found.replace(/.+/g, '')}` : found,
  );
}

/** A bare `&` stays as it was typed. Any other fault may have cost a place. */
function stopAtDamage(level: string, message: string): void {
  if (level !== 'warning' && !/^entity/i.test(message)) throw new Error(message);
}

/** Gives the root element. Entities that a file defines are neither expanded nor fetched. */
function parseXml(text: string): Element | null {
  try {
    const parser = new DOMParser({ xmlns: USUAL_PREFIXES, onError: stopAtDamage });
    return parser.parseFromString(text, 'text/xml').documentElement;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const line: number = error.locator?.lineNumber || 1;
    throw new Refusal(`This file is damaged or cut short near line ${line}. Export it again.`);
  }
}

/** Reads KML and GPX files that share the limits. Null if one is XML of another kind. */
export function readXml(
  files: readonly string[],
  isPacked?: (href: string) => boolean,
): PlaceList[] | null {
  // A web page is seldom well-formed, and shouldn't be called a damaged map.
  if (!files.every((text) => /<(\w+:)?(kml|gpx)\b/.test(text))) return null;

  const texts = files.map(withoutBulk);
  // Counted in the text, since parsing is the slow part.
  const count = (pattern: RegExp): number =>
    texts.reduce((sum, text) => sum + (text.match(pattern)?.length ?? 0), 0);
  checkPlaceCount(count(POINT));
  checkElementCount(count(NODE));

  const lists: PlaceList[] = [];
  for (const text of texts) {
    const root = parseXml(text);
    if (root?.localName === 'kml') lists.push(readKml(root, isPacked));
    else if (root?.localName === 'gpx') lists.push(readGpx(root));
    else return null;
  }
  return lists;
}
