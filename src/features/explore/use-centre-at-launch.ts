import { useEffect, useEffectEvent } from 'react';

import type { LatLng } from '@/core/geo';
import { useServices } from '@/hooks/services';

import type { MapCamera } from './use-camera';
import type { MapActions } from './use-map-actions';

/** Starts at the user's position if they have already allowed that. It never asks. */
export function useCentreAtLaunch(isReady: boolean, camera: MapCamera, actions: MapActions): void {
  const { locator } = useServices();

  // A fix can take seconds, by when a link or a pan may have chosen somewhere else.
  const centre = useEffectEvent((position: LatLng | null) => {
    if (position && !camera.hasMoved()) actions.centreOn(position, 0);
  });

  useEffect(() => {
    if (!isReady) return;
    void locator
      .locateIfPermitted()
      .catch(() => null)
      .then((position) => centre(position));
  }, [isReady, locator]);
}
