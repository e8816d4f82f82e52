import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { basemapStyles } from './style';
import { TILE_FOLDER } from './tile-set';

export const TILES_PATH = join(__dirname, '..', 'public', TILE_FOLDER);

/** Stands in for a street map's host: answers for its light and dark styles, and for their tiles. */
export async function answerBasemap(
  address: string,
): Promise<{ contentType: string; body: Buffer | string }> {
  const { origin, pathname } = new URL(address);
  const name = basename(pathname);
  if (name.endsWith('.pbf')) {
    return { contentType: 'application/x-protobuf', body: await readFile(join(TILES_PATH, name)) };
  }
  const style = basemapStyles(origin)[name === 'dark' ? 'dark' : 'light'];
  return { contentType: 'application/json', body: JSON.stringify(style) };
}
