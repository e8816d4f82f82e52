import { alpha2ToAlpha3, getAlpha2Codes, getName, getSupportedLanguages } from 'i18n-iso-countries';

import { type Entry, fameOfPopulation } from './entry';
import { extentAtHome, extentOf, populationOf, withoutOutliers } from './extent';
import { groupBy } from './group-by';
import type { Shape } from './natural-earth';
import type { Town } from './towns';

/** Where ISO's English name isn't the one in daily use. The first is shown. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  BN: ['Brunei'],
  BQ: ['Caribbean Netherlands'],
  CD: ['DR Congo', 'DRC'],
  CI: ["Côte d'Ivoire"],
  CN: ['China'],
  FK: ['Falkland Islands'],
  FM: ['Micronesia'],
  GB: ['United Kingdom', 'Britain'],
  GM: ['Gambia'],
  IR: ['Iran'],
  LA: ['Laos'],
  MD: ['Moldova'],
  MF: ['Saint Martin'],
  MK: ['North Macedonia'],
  MM: ['Myanmar', 'Burma'],
  NL: ['Netherlands', 'Holland'],
  PS: ['Palestine'],
  RU: ['Russia'],
  SX: ['Sint Maarten'],
  SY: ['Syria'],
  TL: ['Timor-Leste', 'East Timor'],
  TW: ['Taiwan'],
  TZ: ['Tanzania'],
  US: ['United States', 'America'],
  VA: ['Vatican City'],
  VG: ['British Virgin Islands', 'BVI'],
  VI: ['US Virgin Islands'],
};

/** A country is about as well known as its capital. */
const COUNTRY_FAME = 30;

export function readCountries(towns: Town[], provinces: Shape[]): Entry[] {
  const townsByCountry = groupBy(towns, (town) => town.countryCode);
  return Object.keys(getAlpha2Codes()).flatMap((code): Entry[] => {
    const own = townsByCountry.get(code) ?? [];
    const outlines = provinces.filter(({ group }) => group === code).map(({ outline }) => outline);
    const points = outlines[0] ?? own;
    if (points.length === 0) return [];
    // Videos are made where people live, so towns mark out a country better than its borders do.
    const extent = own.length > 1 ? extentAtHome(withoutOutliers(own), towns) : extentOf(points);

    const [name = code, ...aliases] = [
      ...(EVERYDAY_NAMES[code] ?? []),
      ...['en', ...getSupportedLanguages()].flatMap(
        (language) => getName(code, language, { select: 'all' }) ?? [],
      ),
    ];
    const minorNames = [code, alpha2ToAlpha3(code) ?? code];
    const fame = fameOfPopulation(populationOf(own)) + COUNTRY_FAME;
    return [{ name, aliases, minorNames, kind: 'country', countryCode: code, fame, ...extent }];
  });
}
