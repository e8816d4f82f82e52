import Coordinates from 'coordinate-parser';
import * as v from 'valibot';

import { LatitudeSchema, LongitudeSchema, type LatLng } from '@/core/geo';
import { Refusal } from '@/core/refusal';

/** One half of a pair: degrees, then any minutes and seconds. */
interface Angle {
  parts: string[];
  negative: boolean;
  hemisphere: string | undefined;
  hasUnit: boolean;
}

const LONGEST_PAIR = 120;
const LABEL = /"?\b(?:LAT(?:ITUDE)?|LNG|LON(?:G(?:ITUDE)?)?|GPS|COORDINATES)\b\.?"? ?[:=]?/g;
const MINOR = String.raw`(\d{1,2}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])? ?(\d+[.,]\d+|\d{1,3})` +
    `(?:(?: ?[°:D] ?| )${MINOR}(?:(?: ?[':] ?| )${MINOR}(?: ?")?| ?')?| ?°)?` +
    ' ?([NSEW])?$',
);

/** Refuses a point that is not on Earth, naming the half that is wrong. */
export function checkedPosition(lat: number, lng: number): LatLng {
  if (!v.is(LatitudeSchema, lat)) {
    throw new Refusal('The latitude is out of range: it comes first, and runs from -90 to 90.');
  }
  if (!v.is(LongitudeSchema, lng)) {
    throw new Refusal('The longitude is out of range: it runs from -180 to 180.');
  }
  return { lat, lng };
}

/** Null when the text is not a pair of coordinates. Refuses a pair that is wrong or ambiguous. */
export function readCoordinates(typed: string): LatLng | null {
  if (typed.length > LONGEST_PAIR) return null;
  const [pair, other] = readings(tidy(typed));
  if (!pair) return null;
  if (other) {
    throw new Refusal('These coordinates can be read in two ways. Write them as 48.8584, 2.2945.');
  }
  const longitudeFirst = isEastOrWest(pair[0]) || /^\W*(lng|lon)/i.test(typed);
  const [lat, lng] = longitudeFirst ? [pair[1], pair[0]] : pair;
  if (lat.hemisphere && (isEastOrWest(lat) || !isEastOrWest(lng))) {
    throw new Refusal('Coordinates need one of N and S, and one of E and W.');
  }
  if (pair.some(({ parts }) => parts.slice(1).some((part) => Number(part) > 60))) {
    throw new Refusal('The minutes or seconds are out of range: they run from 0 to 60.');
  }
  // Checked first, because the library would take 4851 for 48°51′.
  checkedPosition(Number(lat.parts[0]), Number(lng.parts[0]));
  // Signs are given as letters, because the library loses the minus of -0°7′.
  const parsed = new Coordinates(
    `${lat.parts.join(' ')} ${lat.negative ? 'S' : 'N'}, ${lng.parts.join(' ')} ${lng.negative ? 'W' : 'E'}`,
  );
  return checkedPosition(parsed.getLatitude(), parsed.getLongitude());
}

function isEastOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

/** Brings the marks that keyboards, editors and other scripts produce down to one of each. */
function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−‐‒–—]/g, '-')
    .replace(/[、،]/g, ',')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(LABEL, ' ')
    .replace(/[\s()[\]{}<>@]+/g, ' ')
    .replace(/^[ "']+|[ .,;"']+$/g, '');
}

/** Every way of cutting the text into two angles. A comma may be the cut, or a decimal point. */
function readings(text: string): [Angle, Angle][] {
  const cuts = text.matchAll(/ ?[,;/|] ?| |(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW]\d)/g);
  return [...cuts].flatMap((cut): [Angle, Angle][] => {
    const first = readAngle(text.slice(0, cut.index));
    const second = readAngle(text.slice(cut.index + cut[0].length));
    return first && second && belongTogether(first, second)
      ? [[padded(first), padded(second)]]
      : [];
  });
}

function readAngle(text: string): Angle | null {
  const [matched, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  if (!matched || (before && after)) return null;
  const parts = [degrees, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  const hemisphere = before ?? after;
  const negative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { parts, negative, hemisphere, hasUnit: Boolean(hemisphere) || text.includes('°') };
}

/** Keeps an address such as "10 E 23", or any three numbers, from passing for a position. */
function belongTogether(first: Angle, second: Angle): boolean {
  if (!first.hemisphere !== !second.hemisphere) return false;
  return first.parts.length === second.parts.length || (first.hasUnit && second.hasUnit);
}

/** The library gives each half the same count of numbers. */
function padded(angle: Angle): Angle {
  return { ...angle, parts: [...angle.parts, '0', '0'].slice(0, 3) };
}
