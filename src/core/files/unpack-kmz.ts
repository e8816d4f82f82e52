import { unzipSync, type UnzipFileInfo } from 'fflate';

import { Refusal } from '@/core/refusal';

import { inMegabytes, MAX_FOREIGN_BYTES, pastLimit } from './limits';

/** macOS packs a `._` twin beside each file. */
const isKml = (path: string): boolean => /\.kml$/i.test(path) && !/(^|\/)\._/.test(path);

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** The KML files in a KMZ, by path. Icons and photos stay packed. */
export function unpackKmz(zip: Uint8Array): Map<string, Uint8Array> {
  let total = 0;
  // A false size gains nothing, since fflate keeps no more than the zip states.
  function filter({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!isKml(name)) return false;
    total += Math.max(size, originalSize);
    if (total <= MAX_FOREIGN_BYTES) return true;
    throw pastLimit(`unpacks to more than ${inMegabytes(MAX_FOREIGN_BYTES)}`);
  }

  try {
    return new Map(Object.entries(unzipSync(zip, { filter })));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('This KMZ is damaged, cut short or locked with a password. Export it again.');
  }
}
