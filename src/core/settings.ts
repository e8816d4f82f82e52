import * as v from 'valibot';

import { DEFAULT_FILTERS, FilterSettingsSchema } from './filters';

/** A value that is missing or unreadable takes its default, and costs no other its own. */
export const AppSettingsSchema = v.object({
  agreed: v.fallback(v.boolean(), false),
  adConsent: v.fallback(v.picklist(['unknown', 'granted', 'denied']), 'unknown'),
  filters: v.fallback(FilterSettingsSchema, DEFAULT_FILTERS),
  showTrailsOnMap: v.fallback(v.boolean(), false),
  thumbnailsClearedAt: v.fallback(v.number(), 0),
});

export type AppSettings = v.InferOutput<typeof AppSettingsSchema>;
