import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { BasemapHealth } from '@/core/map/basemap-health';

/** Tries a failed basemap again when the device is back online, or the user is back in the app. */
export function useBasemapRetry(health: BasemapHealth, online: boolean, retry: () => void): void {
  const retryIfFailing = useEffectEvent(() => {
    if (health.beginRetry()) retry();
  });

  useEffect(() => {
    if (!online) return;
    retryIfFailing();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') retryIfFailing();
    });
    return () => subscription.remove();
  }, [online]);
}
