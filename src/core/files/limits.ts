import { countOf } from '@/core/format';
import { Refusal } from '@/core/refusal';

const MEGABYTE = 1024 * 1024;

/** For another app's file, and for what a KMZ unpacks to. */
export const MAX_FOREIGN_BYTES = 20 * MEGABYTE;
const MAX_FOREIGN_PLACES = 10_000;

/** XML elements or GeoJSON features. Each costs memory, and 20 MB has room for millions. */
const MAX_ELEMENTS = 250_000;

/** For writing as for reading, so that the app never makes a backup that it can't restore. */
export const MAX_OWN_BYTES = 200 * MEGABYTE;

export function inMegabytes(bytes: number): string {
  return `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;
}

export const FOREIGN_LIMITS = `${inMegabytes(MAX_FOREIGN_BYTES)} and ${countOf(MAX_FOREIGN_PLACES, 'place')}`;

export function pastLimit(finding: string): Refusal {
  return new Refusal(
    `This file ${finding}. The limit for another app's file is ${FOREIGN_LIMITS}, so export it in smaller parts.`,
  );
}

export function checkPlaceCount(count: number): void {
  if (count > MAX_FOREIGN_PLACES) throw pastLimit(`holds ${countOf(count, 'place')}`);
}

export function checkElementCount(count: number): void {
  if (count <= MAX_ELEMENTS) return;
  throw new Refusal(
    `This file has more than ${countOf(MAX_ELEMENTS, 'element')}, which is too many to read. Export it in smaller parts.`,
  );
}
