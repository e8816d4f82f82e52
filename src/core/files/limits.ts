const MEGABYTE = 1024 * 1024;

/** For another app's file, and for what a KMZ unpacks to. */
export const MAX_FOREIGN_BYTES = 20 * MEGABYTE;
export const MAX_FOREIGN_PLACES = 10_000;

/** For writing as for reading, so that the app never makes a backup that it can't restore. */
export const MAX_OWN_BYTES = 200 * MEGABYTE;

export function inMegabytes(bytes: number): string {
  return `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;
}
