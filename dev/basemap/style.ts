import type { StyleSpecification } from 'maplibre-gl';

import type { Scheme } from '@/core/scheme';
import { PALETTE } from '@/ui/palette';

import { DEEPEST_ZOOM, GRID, TILE_FOLDER } from './tile-set';

const PALETTES = {
  light: { sea: '#B9D9E3', coast: '#9CC3D0', line: '#A9B5A6', name: '#43554C' },
  dark: { sea: '#0B1820', coast: '#24404A', line: '#485A51', name: '#A9BAB1' },
};

function basemapStyle(origin: string, scheme: Scheme): StyleSpecification {
  const { sea, coast, line, name } = PALETTES[scheme];
  const { land } = PALETTE[scheme];
  const folder = `${origin}/${TILE_FOLDER}`;
  return {
    version: 8,
    sources: {
      world: {
        type: 'vector',
        tiles: [`${folder}/{z}-{x}-{y}.pbf`],
        maxzoom: DEEPEST_ZOOM,
        attribution: 'Natural Earth · GeoNames',
      },
      grid: {
        type: 'vector',
        tiles: [`${folder}/${GRID.file}`],
        minzoom: GRID.zoom,
        maxzoom: GRID.zoom,
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': sea } },
      {
        id: 'land',
        type: 'fill',
        source: 'world',
        'source-layer': 'land',
        paint: { 'fill-color': land, 'fill-antialias': false },
      },
      {
        id: 'grid',
        type: 'line',
        source: 'grid',
        'source-layer': 'grid',
        paint: { 'line-color': line, 'line-opacity': 0.15 },
      },
      {
        id: 'coasts',
        type: 'line',
        source: 'world',
        'source-layer': 'coasts',
        paint: { 'line-color': coast },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'world',
        'source-layer': 'borders',
        paint: {
          'line-color': line,
          'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.5, 8, 1.4],
        },
      },
      {
        id: 'towns',
        type: 'symbol',
        source: 'world',
        'source-layer': 'towns',
        filter: ['<=', ['get', 'from'], ['zoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['system-ui'],
          'text-size': [
            'interpolate',
            ['linear'],
            ['zoom'],
            2,
            11,
            11,
            ['interpolate', ['linear'], ['get', 'from'], 3, 19, 10, 12],
          ],
          'text-max-width': 8,
          'text-padding': 12,
          'symbol-sort-key': ['get', 'from'],
        },
        paint: { 'text-color': name, 'text-halo-color': land, 'text-halo-width': 1.2 },
      },
    ],
  };
}

/** A basemap that needs no network: its tiles come from `origin`, such as the dev server's. */
export function basemapStyles(origin: string): Record<Scheme, StyleSpecification> {
  return { light: basemapStyle(origin, 'light'), dark: basemapStyle(origin, 'dark') };
}
