import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { type LatLng, wrapLongitude } from '@/core/geo';
import { PLACE_KINDS } from '@/core/places/kinds';

import type { Entry } from './entry';
import { extentOf } from './extent';

export interface Shape {
  /** A province's country, or a feature's kind. */
  group: string;
  name: string;
  aliases: string[];
  /** The middle of each side of its box. */
  outline: LatLng[];
  rank: number;
}

function readShapes(file: string): Shape[] {
  return readFileSync(join(__dirname, 'sources', file), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => {
      const [group = '', names = '', ...numbers] = line.split(';');
      const [name = '', ...aliases] = names.split('|');
      const [west = 0, south = 0, east = 0, north = 0, rank = 0] = numbers.map(Number);
      const lat = (south + north) / 2;
      const lng = wrapLongitude((west + east) / 2 + (east < west ? 180 : 0));
      const outline = [
        { lat: north, lng },
        { lat: south, lng },
        { lat, lng: west },
        { lat, lng: east },
      ];
      return { group, name, aliases, outline, rank };
    });
}

export function readProvinces(): Shape[] {
  return readShapes('natural-earth-regions.txt');
}

/** Islands, ranges, deserts, lakes and seas. */
export function readNaturalFeatures(): Entry[] {
  return readShapes('natural-earth-features.txt').map(
    ({ group, name, aliases, outline, rank }) => ({
      name,
      aliases,
      kind: v.parse(v.picklist(PLACE_KINDS), group),
      fame: group === 'continent' ? 100 : 66 - 3 * rank,
      ...extentOf(outline),
    }),
  );
}
