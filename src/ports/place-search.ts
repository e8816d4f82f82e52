import type { LatLng } from '@/core/geo';
import type { PlaceKind } from '@/core/places/kinds';

export interface PlaceSuggestion extends LatLng {
  name: string;
  kind: PlaceKind;
  /** The town that a landmark or neighbourhood is in. */
  city: string | null;
  region: string | null;
  country: string | null;
  /** The reach of a country, region or other area. Null for a town or a single sight. */
  radiusKm: number | null;
  /** How far around it a map should show. */
  viewKm: number;
}

export interface PlaceSearch {
  search: (query: string, limit?: number) => Promise<PlaceSuggestion[]>;
  /** The place to name a point after, or null far from everything. */
  nearest: (point: LatLng) => Promise<PlaceSuggestion | null>;
  /** A well-known place, chosen at random. */
  surprise: () => Promise<PlaceSuggestion>;
}
