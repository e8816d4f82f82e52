import type { MapFocus } from '@/core/map-focus';
import type { PlaceSuggestion } from '@/ports/place-search';

export function focusOn({ name, lat, lng, radiusKm, viewKm }: PlaceSuggestion): MapFocus {
  return { kind: 'place', place: { name, lat, lng, radiusKm: radiusKm ?? undefined }, viewKm };
}
