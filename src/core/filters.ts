import * as v from 'valibot';

export const CATEGORIES = [
  'travel',
  'food',
  'events',
  'sports',
  'music',
  'nature',
  'live',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const RADIUS_KM = { min: 1, max: 100, default: 10 };
export const MAX_KEYWORD_LENGTH = 100;

const DaySchema = v.nullable(v.pipe(v.string(), v.isoDate()));

/** Every field has its default, so stored settings and links need hold only what differs. */
export const FilterSettingsSchema = v.object({
  /** None means All. */
  categories: v.optional(v.array(v.picklist(CATEGORIES)), []),
  radiusKm: v.optional(
    v.pipe(v.number(), v.minValue(RADIUS_KM.min), v.maxValue(RADIUS_KM.max)),
    RADIUS_KM.default,
  ),
  keyword: v.optional(v.pipe(v.string(), v.maxLength(MAX_KEYWORD_LENGTH)), ''),
  order: v.optional(v.picklist(['relevance', 'viewCount', 'date']), 'relevance'),
  uploaded: v.optional(
    v.union([
      v.picklist(['any', 'day', 'week', 'month', 'year']),
      v.object({ from: DaySchema, to: DaySchema }),
    ]),
    'any',
  ),
  length: v.optional(v.picklist(['any', 'short', 'medium', 'long']), 'any'),
  language: v.optional(v.nullable(v.pipe(v.string(), v.regex(/^[a-z]{2}(-Han[st])?$/))), null),
  safeSearch: v.optional(v.picklist(['none', 'moderate', 'strict']), 'moderate'),
});

export type FilterSettings = v.InferOutput<typeof FilterSettingsSchema>;

export const DEFAULT_FILTERS: FilterSettings = v.parse(FilterSettingsSchema, {});

/** The badge: one for each chip, and one for each other filter that is off its default. */
export function activeFilterCount(filters: FilterSettings): number {
  const { categories, keyword, uploaded } = filters;
  const choices = ['radiusKm', 'order', 'length', 'language', 'safeSearch'] as const;
  const others = [
    keyword.trim() !== '',
    typeof uploaded === 'string' ? uploaded !== 'any' : Boolean(uploaded.from ?? uploaded.to),
    ...choices.map((name) => filters[name] !== DEFAULT_FILTERS[name]),
  ];
  return categories.length + others.filter(Boolean).length;
}

/** Whether any filter could rule out a video that lies within the circle. */
export function narrowsResults(filters: FilterSettings): boolean {
  const { radiusKm, order } = DEFAULT_FILTERS;
  return activeFilterCount({ ...filters, radiusKm, order }) > 0;
}

/** The chosen chips after a press on one. All clears the others. */
export function toggleCategory(chosen: readonly Category[], chip: Category | 'all'): Category[] {
  if (chip === 'all') return [];
  return CATEGORIES.filter((category) => chosen.includes(category) !== (category === chip));
}
