import type { Circle } from '@/core/geo';
import { fold } from '@/core/places/fold';

import { contains, KM_PER_DEGREE, RADIANS } from '../circle';
import { cellOf, fameOf, fromLine, spreadKm, type SamplePlace, type TownsFile } from './place';

/** No place's videos lie further from it. */
const WIDEST_SPREAD_KM = 10;
/** A search of half a continent reads only each cell's best-known places, about this many in all. */
const PLACES_READ = 12_000;

export interface Atlas {
  place: (key: string) => SamplePlace | undefined;
  inCell: (cell: string) => SamplePlace[];
  /** The places whose videos may be in the circle, the best known first. */
  reaching: (circle: Circle) => SamplePlace[];
  /** The countries and regions that the words name, and the places named or in those areas. */
  namedIn: (words: string) => { areaNames: string[]; places: SamplePlace[] };
  cities: () => SamplePlace[];
  isCity: (place: SamplePlace) => boolean;
}

function cellsUnder({ lat, lng, radiusKm }: Circle): Set<string> {
  const tall = (radiusKm + WIDEST_SPREAD_KM) / KM_PER_DEGREE;
  const wide = Math.min(180, tall / Math.cos(Math.min(90, Math.abs(lat) + tall) * RADIANS));
  const cells = new Set<string>();
  for (let row = Math.max(-90, Math.floor(lat - tall)); row <= lat + tall; row++) {
    for (let column = Math.floor(lng - wide); column <= lng + wide; column++) {
      cells.add(cellOf({ lat: row, lng: column }));
    }
  }
  return cells;
}

const byFame = (a: SamplePlace, b: SamplePlace): number => fameOf(b) - fameOf(a);

export function openAtlas(): Atlas {
  // Loaded here, so that a test with its own videos needs no `npm run generate`.
  const { cells, cities, areas }: TownsFile = require('../../generated/sample-towns.json');
  const cityKeys = new Set(cities);
  const unpacked = new Map<string, SamplePlace[]>();

  const unpack = (cell: string, limit?: number): SamplePlace[] =>
    cells[cell]?.slice(1).split('\n', limit).map(fromLine) ?? [];

  function inCell(cell: string): SamplePlace[] {
    const places = unpacked.get(cell) ?? unpack(cell);
    unpacked.set(cell, places);
    return places;
  }

  const atlas: Atlas = {
    inCell,
    place: (key) => inCell(key.slice(0, 3)).find((place) => place.key === key),
    cities: () => cities.flatMap((key) => atlas.place(key) ?? []),
    isCity: ({ key }) => cityKeys.has(key),
    reaching(circle) {
      const under = [...cellsUnder(circle)];
      return under
        .flatMap((cell) => unpack(cell, Math.ceil(PLACES_READ / under.length)))
        .filter((place) =>
          contains({ ...circle, radiusKm: circle.radiusKm + spreadKm(place) }, place),
        )
        .sort(byFame);
    },
    namedIn(words) {
      const [lowerCase, folded] = [words.toLowerCase(), ` ${fold(words)} `];
      const isNamed = (name: string): boolean =>
        lowerCase.includes(name.toLowerCase()) && folded.includes(` ${fold(name)} `);
      const areaNames = Object.keys(areas).filter(isNamed);
      const named = Object.values(cells)
        .flatMap((lines) =>
          lines.split('\n').filter((line) => line && isNamed(line.slice(0, line.indexOf(';')))),
        )
        .map(fromLine)
        .sort(byFame)
        .map(({ key }) => key);
      const keys = new Set([...named, ...areaNames.flatMap((name) => areas[name] ?? [])]);
      return { areaNames, places: [...keys].flatMap((key) => atlas.place(key) ?? []) };
    },
  };
  return atlas;
}
