// Cuts the local basemap into vector tiles, so that a map loads only what it shows.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

import { TILES_PATH } from './answer';
import { readOutlines, readTownNames } from './features';
import { DEEPEST_ZOOM, GRID } from './tile-set';

const EXTENT = 8192;
const GRID_SQUARES = 32;
const FINGERPRINT_PATH = join(TILES_PATH, 'inputs.txt');

function writeTile(name: string, layers: Record<string, GeoJSONVTTile>): void {
  writeFileSync(join(TILES_PATH, name), fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}

function writeWorld(): void {
  const options = { extent: EXTENT, maxZoom: DEEPEST_ZOOM, tolerance: 8, buffer: 64 };
  const indexes = Object.entries({ ...readOutlines(), towns: readTownNames() }).map(
    ([name, features]) => ({ name, index: new GeoJSONVT(features, options) }),
  );
  for (let z = 0; z <= DEEPEST_ZOOM; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const layers = indexes.map(({ name, index }) => {
          const all = index.getTile(z, x, y)?.features ?? [];
          const features = all.filter(({ tags }) => z === DEEPEST_ZOOM || (tags?.from ?? 0) <= z);
          return [name, { features }] as const;
        });
        writeTile(`${z}-${x}-${y}.pbf`, Object.fromEntries(layers));
      }
    }
  }
}

function writeGrid(): void {
  const ends = [0, EXTENT];
  const offsets = Array.from(
    { length: GRID_SQUARES },
    (_, n) => ((n + 0.5) * EXTENT) / GRID_SQUARES,
  );
  const geometry = offsets.flatMap((offset): [number, number][][] => [
    ends.map((end) => [offset, end]),
    ends.map((end) => [end, offset]),
  ]);
  writeTile(GRID.file, { grid: { features: [{ type: 2, tags: {}, geometry }] } });
}

function fingerprintInputs(): string {
  const hash = createHash('sha256');
  for (const file of [
    'build.ts',
    'features.ts',
    'tile-set.ts',
    '../../scripts/gazetteer/towns.ts',
  ]) {
    hash.update(readFileSync(join(__dirname, file)));
  }
  return hash.digest('hex');
}

const fingerprint = fingerprintInputs();
if (!existsSync(FINGERPRINT_PATH) || readFileSync(FINGERPRINT_PATH, 'utf8') !== fingerprint) {
  mkdirSync(TILES_PATH, { recursive: true });
  writeWorld();
  writeGrid();
  writeFileSync(FINGERPRINT_PATH, fingerprint);
  console.log('Built the local basemap.');
}
