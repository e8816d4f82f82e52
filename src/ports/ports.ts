import type { Clock } from '@/core/freshness';

import type { AdSlot } from './ad-slot';
import type { Connectivity, DeviceLocation } from './device';
import type { MapComponent } from './map';
import type { PlaceSearch } from './place-search';
import type { Player } from './player';
import type { Sharing } from './sharing';
import type { Databases } from './sql';
import type { ThumbnailCache } from './thumbnails';
import type { YouTubeAccess } from './youtube';

/** Everything that an entry point hands to the app. */
export interface Ports {
  databases: Databases;
  youtube: YouTubeAccess;
  placeSearch: PlaceSearch;
  Map: MapComponent;
  Player: Player;
  AdSlot?: AdSlot;
  connectivity: Connectivity;
  location: DeviceLocation;
  sharing: Sharing;
  thumbnails?: ThumbnailCache;
  /** Where the web build is hosted. Null when `EXPO_PUBLIC_WEB_URL` is not set. */
  webUrl: string | null;
  newId: () => string;
  now: Clock;
}
