import { router } from 'expo-router';

import { routeTo } from '@/core/entry';
import type { MapFocus } from '@/core/map-focus';
import { routes } from '@/core/routes';

/** Goes back down to the tabs, which a plain `navigate` would stack a second copy of. */
function goToTab(route: string): void {
  if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

export function goToMap(focus?: MapFocus): void {
  goToTab(routes.map(focus));
}

/** A screen opened from a link may have nothing behind it, and then Back leads to the Map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.map());
}

export function openEntry(entry: Parameters<typeof routeTo>[0]): void {
  if (entry.kind === 'place') goToTab(routeTo(entry));
  else router.navigate(routeTo(entry));
}
