import { useEffect } from 'react';

import { expireThumbnails } from '@/data/storage';
import { useServices } from '@/hooks/services';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';

/** Nobody asked for upkeep, so nobody is told when it fails. It runs again at the next chance. */
const ignoreFailure = (): void => undefined;

/** Expires old data at launch and on each return to the app, and refreshes it whenever online. */
export function useUpkeep(): void {
  const services = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground) return;
    services.cache.purge().catch(ignoreFailure);
    services.upkeep.expire().catch(ignoreFailure);
    expireThumbnails(services).catch(ignoreFailure);
  }, [services, isForeground]);

  useEffect(() => {
    if (isForeground && isOnline) services.upkeep.refresh().catch(ignoreFailure);
  }, [services, isForeground, isOnline]);
}
