import { readFileSync } from 'node:fs';

import type { FeatureCollection, MultiLineString, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { wrapLongitude } from '@/core/geo';
import { collection, pointFeature, shapeFeature } from '@/core/map/geojson';

import { readTowns } from '../../scripts/gazetteer/towns';

type Atlas = Topology<{ countries: GeometryCollection }>;

/** The fame that a town needs to be named at each zoom, from 0. */
const FAME_BY_ZOOM = [Infinity, 96, 90, 84, 78, 72, 65, 58, 52, 46, 41, 36];

/** The atlas's lines jump from 180 to -180, which a flat map would draw right across the world. */
function unwrap(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous += wrapLongitude(lng - previous);
    return [previous, lat];
  });
}

/** Antarctica's ring goes once round the world, and so has to be closed through the pole. */
function closeRing(ring: Position[]): Position[] {
  const [start = 0, lat = 0] = ring[0] ?? [];
  const [end = 0] = ring.at(-1) ?? [];
  return Math.abs(end - start) < 180 ? ring : [...ring, [end, -90], [start, -90], [start, lat]];
}

function lines({ coordinates }: MultiLineString): FeatureCollection {
  return collection(
    coordinates.map((line) => shapeFeature({ type: 'LineString', coordinates: unwrap(line) })),
  );
}

export function readOutlines(): Record<'land' | 'coasts' | 'borders', FeatureCollection> {
  const file = require.resolve('world-atlas/countries-10m.json');
  const atlas = JSON.parse(readFileSync(file, 'utf8')) as Atlas;
  const { countries } = atlas.objects;
  const land = feature(atlas, countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .map((rings) =>
      shapeFeature({ type: 'Polygon', coordinates: rings.map(unwrap).map(closeRing) }),
    );
  return {
    land: collection(land),
    coasts: lines(mesh(atlas, countries, (a, b) => a === b)),
    borders: lines(mesh(atlas, countries, (a, b) => a !== b)),
  };
}

/** Each with the zoom `from` which it is named, the best known first. */
export function readTownNames(): FeatureCollection {
  const towns = readTowns()
    .sort((a, b) => b.fame - a.fame)
    .flatMap((town) => {
      const earned = FAME_BY_ZOOM.findIndex((needed) => town.fame >= needed);
      const from = town.kind === 'neighbourhood' ? FAME_BY_ZOOM.length - 1 : earned;
      return earned < 0 ? [] : [pointFeature(town, { name: town.name, from })];
    });
  return collection(towns);
}
