import type { Namesake } from '@/core/places/namesake';

/** A place on its way from a source into the file. */
export interface Entry extends Namesake {
  name: string;
  aliases: string[];
  /** Names that find it, but behind the places that they suit better. */
  minorNames?: string[];
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
  /** GeoNames' code for the first-level region, such as "PT.14". */
  regionCode?: string;
  city?: Entry;
  /** Whether "Surprise me" may choose it. */
  highlight?: boolean;
}

/** "NYC" for New York City. */
export function initialsOf(name: string): string {
  return name.replace(/[^A-Z]/g, '');
}

/** Ten points for each tenfold, which sets the scale for everything else that adds to fame. */
export function fameOfPopulation(population: number): number {
  return 10 * Math.log10(Math.max(population, 200));
}
