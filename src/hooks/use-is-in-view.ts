import { useIsFocused } from 'expo-router';

import { useIsForeground } from './use-is-foreground';

/** Whether the user can see this screen. As a query's `enabled`, it reads again on each return. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
