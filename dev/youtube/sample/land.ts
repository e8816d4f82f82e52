import { readFileSync } from 'node:fs';
import { mesh } from 'topojson-client';

import type { LatLng } from '@/core/geo';

const COLUMNS_PER_DEGREE = 400;

/** For Node. Land is where a line from the North Pole has crossed an odd number of coasts. */
export function readLand(): (point: LatLng) => boolean {
  const atlas = JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'));
  const crossings = new Map<number, number[]>();

  function addCoast([lngA = 0, latA = 0]: number[], [lngB = 0, latB = 0]: number[]): void {
    // Such an edge is the short way across 180°, and not a coast round the world.
    if (Math.abs(lngA - lngB) > 180) return;
    const first = Math.ceil(Math.min(lngA, lngB) * COLUMNS_PER_DEGREE);
    for (let column = first; column < Math.max(lngA, lngB) * COLUMNS_PER_DEGREE; column++) {
      const along = (column / COLUMNS_PER_DEGREE - lngA) / (lngB - lngA);
      if (!crossings.has(column)) crossings.set(column, []);
      crossings.get(column)?.push(latA + along * (latB - latA));
    }
  }

  for (const line of mesh(atlas).coordinates) {
    line.forEach((point, index) => addCoast(line[index - 1] ?? point, point));
  }

  return ({ lat, lng }) => {
    const column = crossings.get(Math.round(lng * COLUMNS_PER_DEGREE)) ?? [];
    return column.reduce((isLand, coast) => (coast > lat ? !isLand : isLand), false);
  };
}
