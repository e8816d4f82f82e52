import { router } from 'expo-router';

import { routeTo } from '@/core/entry';

/** A place goes back down to the Map, which a plain `navigate` would stack a second copy of. */
export function openEntry(entry: Parameters<typeof routeTo>[0]): void {
  if (entry.kind === 'place' && router.canDismiss()) router.dismissTo(routeTo(entry));
  else router.navigate(routeTo(entry));
}
