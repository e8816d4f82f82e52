import type { LatLng } from '@/core/geo';
import type { DeviceLocation } from '@/ports/device';

const TIMEOUT_MS = 10_000;

export type LocateResult =
  { status: 'located'; position: LatLng } | { status: 'denied' } | { status: 'unavailable' };

/** The app's only way to the device's position, which it sees to two decimals and never stores. */
export interface Locator extends Omit<DeviceLocation, 'exactPosition'> {
  /** Asks for permission if it has not been given. */
  locate: () => Promise<LocateResult>;
  /** Never asks. Null without permission or without a fix. */
  locateIfPermitted: () => Promise<LatLng | null>;
}

const toTwoDecimals = (degrees: number): number => Math.round(degrees * 100) / 100;

export function createLocator({ exactPosition, ...permissions }: DeviceLocation): Locator {
  function roughPosition(): Promise<LatLng | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
      exactPosition()
        .then(({ lat, lng }) => resolve({ lat: toTwoDecimals(lat), lng: toTwoDecimals(lng) }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    ...permissions,
    async locate() {
      if ((await permissions.requestPermission()) !== 'granted') return { status: 'denied' };
      const position = await roughPosition();
      return position ? { status: 'located', position } : { status: 'unavailable' };
    },
    locateIfPermitted: async () =>
      (await permissions.permission()) === 'granted' ? roughPosition() : null,
  };
}
