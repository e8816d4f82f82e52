import * as v from 'valibot';

import { FilterSettingsSchema } from './filters';
import { LatLngSchema } from './geo';
import { PlaceSchema } from './place';

export const MapFocusSchema = v.variant('kind', [
  v.object({
    kind: v.literal('place'),
    place: PlaceSchema,
    /** How much to show around a place that has no radius: a square needs less than a city. */
    viewKm: v.optional(v.pipe(v.number(), v.gtValue(0))),
    /** A sender's filters, used for this place only. */
    filters: v.optional(FilterSettingsSchema),
  }),
  v.object({ kind: v.literal('video'), videoId: v.string(), ...LatLngSchema.entries }),
]);

/** What another screen asks the Map to show. */
export type MapFocus = v.InferOutput<typeof MapFocusSchema>;
