import { router } from 'expo-router';

import type { Destination } from '@/core/destination';
import { routeOf } from '@/core/links/route-of';
import { focusOn } from '@/data/places/focus-on';
import type { PlaceSuggestion } from '@/ports/place-search';
import { goToMap } from '@/ui/navigation';

export function leaveForSuggestion(suggestion: PlaceSuggestion): void {
  goToMap(focusOn(suggestion));
}

/** Place Search leaves the stack either way, so Back from a pasted video leads to the Map. */
export function leaveFor(destination: Destination): void {
  if (destination.kind === 'place') router.dismissTo(routeOf(destination));
  else router.replace(routeOf(destination));
}
