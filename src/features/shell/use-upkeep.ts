import { useEffect } from 'react';

import { useServices } from '@/hooks/services';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';

/** Nobody asked for upkeep, so nobody is told when it fails. It runs again at the next chance. */
const ignoreFailure = (): void => undefined;

/** Expires old data at launch and on each return to the app, and refreshes it whenever online. */
export function useUpkeep(): void {
  const { cache, upkeep } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground) return;
    cache.purge().catch(ignoreFailure);
    upkeep.expire().catch(ignoreFailure);
  }, [cache, upkeep, isForeground]);

  useEffect(() => {
    if (isForeground && isOnline) upkeep.refresh().catch(ignoreFailure);
  }, [upkeep, isForeground, isOnline]);
}
