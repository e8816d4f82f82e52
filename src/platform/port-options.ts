import type { MapStyles } from '@/ports/map';

export interface PortOptions {
  /** In place of the street map. */
  mapStyles?: MapStyles;
  /** Names the database files. Two apps with different names share no data. */
  storageName?: string;
}

export const DEFAULT_STORAGE_NAME = 'map-video-discovery';
