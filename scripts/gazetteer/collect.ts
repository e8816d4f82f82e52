import { readCountries } from './countries';
import type { Entry } from './entry';
import { creditTownsWithSights, locate } from './locate';
import { merge } from './merge';
import { readNaturalFeatures, readProvinces } from './natural-earth';
import { updateRegionCodes } from './region-codes';
import { readRegions } from './regions';
import { readSights } from './sights';
import { readTowns } from './towns';

/** A thousand people, or fewer with names in other languages. */
const MIN_TOWN_FAME = 30;

/** Every place of the gazetteer, each once. */
export function collectPlaces(): Entry[] {
  const towns = readTowns();
  const provinces = readProvinces();
  const sights = readSights();
  const features = readNaturalFeatures();

  updateRegionCodes(towns);
  locate([...sights, ...features, ...towns.filter(({ kind }) => kind === 'neighbourhood')], towns);
  creditTownsWithSights(sights);

  const official = [
    ...readCountries(towns, provinces),
    ...readRegions(towns, provinces),
    ...towns.filter(({ fame }) => fame >= MIN_TOWN_FAME),
  ];
  return merge(official, merge(sights, features));
}
