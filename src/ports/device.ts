import type { LatLng } from '@/core/geo';
import type { Unsubscribe } from '@/core/signal';

export interface Connectivity {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface DeviceLocation {
  permission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** The exact fix, with no timeout. Only `data/locate` calls this, and it rounds the answer. */
  exactPosition: () => Promise<LatLng>;
  /** Absent in a browser, which no page can send to its settings. */
  openSettings?: () => Promise<void>;
}
