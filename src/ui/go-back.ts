import { router } from 'expo-router';

import { routes } from '@/core/routes';

/** A screen opened from a link may have nothing behind it, and then Back leads to the Map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.map());
}
