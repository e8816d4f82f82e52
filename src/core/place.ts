import * as v from 'valibot';

import { LatLngSchema } from './geo';

export const PlaceSchema = v.object({
  ...LatLngSchema.entries,
  /** Absent for a bare point, which the gazetteer names. */
  name: v.optional(v.string()),
  /** The reach of a country, region or island. A point takes the filter's radius instead. */
  radiusKm: v.optional(v.pipe(v.number(), v.gtValue(0), v.maxValue(20_000))),
});

/** What a Place Sheet is about. */
export type Place = v.InferOutput<typeof PlaceSchema>;

export type NamedPlace = Place & { name: string };
