import { wrapLongitude, type LatLng } from '@/core/geo';
import type { Place } from '@/core/place';
import { Refusal } from '@/core/refusal';

import { checkedPosition, readCoordinates } from './coordinates';

type Clue = string | null | undefined;

/** What a link says about its place, most telling first. A position is `lat,lng`. */
interface Clues {
  positions: Clue[];
  names: Clue[];
  /** Words that were searched for, which name no one place. */
  search?: Clue;
}

const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl\/maps|g\.co\/kgs|g\.page|share\.google|maps\.apple(\.com)?\/p)\//;
const GOOGLE = /^(maps\.google(\.[a-z]{2,3}){1,2}\/|(www\.)?google(\.[a-z]{2,3}){1,2}\/maps\b)/;
const APPLE = /^(beta\.)?maps\.apple(\.com)?\//;
const OPEN_STREET_MAP = /^(www\.)?(openstreetmap|osm)\.org\//;
/** `1.5,2.5`, as it comes after `loc:` or `Name@`, or before an altitude or a `(label)`. */
const POSITION = /(?:^|^loc:|@) *([+-]?\d+(?:\.\d+)?) *, *([+-]?\d+(?:\.\d+)?) *(?:$|[,;(])/;

/**
 * Reads a `geo:` URI or a link to Google Maps, Apple Maps or OpenStreetMap. Gives its place, or the
 * words to look for where it has no position, or null for another site.
 */
export function readMapLink(url: URL): Place | string | null {
  const clues = cluesIn(url);
  if (!clues) return null;
  const name = clues.names.map(nameIn).find(Boolean);
  for (const clue of clues.positions) {
    const position = positionIn(clue);
    if (position) return name ? { ...position, name } : position;
  }
  const words = name ?? nameIn(clues.search);
  if (words) return words;
  throw new Refusal('This map link holds no position. Paste the place’s coordinates or its name.');
}

function cluesIn(url: URL): Clues | null {
  if (url.protocol === 'geo:') return geoClues(url);
  const address = `${url.hostname}${url.pathname}`.toLowerCase();
  if (SHORT_LINK.test(address)) {
    throw new Refusal(
      'A short link holds no position. Open it in a browser and paste the full address, or the place’s coordinates.',
    );
  }
  if (GOOGLE.test(address)) return googleClues(url);
  if (APPLE.test(address)) return appleClues(url);
  return OPEN_STREET_MAP.test(address) ? openStreetMapClues(url) : null;
}

function geoClues(url: URL): Clues {
  const query = url.searchParams.get('q');
  // With a query, 0,0 is Android's way of giving no position.
  const point = query && /^[0.]+,[0.]+$/.test(url.pathname) ? null : decoded(url.pathname);
  return { positions: [query, point], names: [query] };
}

function googleClues(url: URL): Clues {
  const [, kind, subject] = /\/(place|search)\/([^/@][^/]*)/.exec(url.pathname) ?? [];
  const inPath = subject?.startsWith('data=') ? null : decoded(subject);
  const asked = params(url, 'q', 'query', 'destination', 'daddr');
  // Earlier pins are those of an earlier search, or of the stops on a route.
  const pin = [...url.href.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)].pop();
  const stop = [
    ...url.href.matchAll(/!(?:1d(-?[\d.]+)!2d|2d(-?[\d.]+)!3d)(-?[\d.]+)(?![\d.]|!3d)/g),
  ].pop();
  const viewport = /\/(@[^/]+)/.exec(url.pathname)?.[1];
  return {
    positions: [
      pin && `${pin[1]},${pin[2]}`,
      ...asked,
      inPath,
      stop && `${stop[3]},${stop[1] ?? stop[2]}`,
      viewport,
      ...params(url, 'll', 'center', 'viewpoint', 'sll'),
    ],
    names: [kind === 'place' ? inPath : null, ...asked],
    search: inPath,
  };
}

function appleClues(url: URL): Clues {
  return {
    positions: params(url, 'coordinate', 'll', 'q', 'destination', 'daddr', 'center', 'sll'),
    names: params(url, 'name', 'q', 'address', 'destination', 'daddr'),
    search: url.searchParams.get('query'),
  };
}

function openStreetMapClues(url: URL): Clues {
  const query = url.searchParams.get('query');
  const view = /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(url.hash);
  const code = /^\/go\/([\w~@]{1,16})/.exec(url.pathname)?.[1];
  return {
    positions: [
      params(url, 'mlat', 'mlon').join(),
      query,
      params(url, 'lat', 'lon').join(),
      view && `${view[1]},${wrapLongitude(Number(view[2]))}`,
      code && positionInShortCode(code),
    ],
    names: [],
    search: query,
  };
}

/** OpenStreetMap's short links do hold a position: each bit halves the longitude or the latitude. */
function positionInShortCode(code: string): string {
  const digits = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';
  const bits = [...code.replaceAll('@', '~')].flatMap((digit) =>
    [5, 4, 3, 2, 1, 0].map((shift) => (digits.indexOf(digit) >> shift) & 1),
  );
  const fraction = (axis: number): number =>
    bits.filter((_, index) => index % 2 === axis).reduceRight((sum, bit) => (sum + bit) / 2, 0);
  return `${(fraction(1) * 180 - 90).toFixed(5)},${(fraction(0) * 360 - 180).toFixed(5)}`;
}

function params(url: URL, ...names: string[]): Clue[] {
  return names.map((name) => url.searchParams.get(name));
}

/** Unlike `decodeURIComponent`, reads `+` as a space and lets a stray `%` be. */
function decoded(segment = ''): Clue {
  return new URLSearchParams(`text=${segment.replaceAll('&', '%26')}`).get('text');
}

function positionIn(clue: Clue): LatLng | null {
  if (!clue) return null;
  const match = POSITION.exec(clue);
  if (match) return checkedPosition(Number(match[1]), Number(match[2]));
  return clue.includes('°') ? readCoordinates(clue) : null;
}

function nameIn(clue: Clue): string | undefined {
  if (!clue || !positionIn(clue)) return clue?.trim();
  const label = /^([^@]+)@|^[^(]*\((.+)\)/.exec(clue);
  return (label?.[1] ?? label?.[2])?.trim();
}
