import gazetteer from '@assets/generated/gazetteer.db';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import { createGazetteer } from '@/data/places/gazetteer';
import type { Ports } from '@/ports/ports';

import { readBuildSettings } from './build-settings';
import { DEFAULT_STORAGE_NAME, type PortOptions } from './port-options';
import { webConnectivity } from './web/connectivity';
import { createWebDatabases, openDownloadedFile } from './web/databases';
import { webLocation } from './web/location';
import { createWebMap } from './web/map';
import { createWebPlayer } from './web/player';
import { webSharing } from './web/sharing';

export function createPorts({
  mapStyles,
  storageName = DEFAULT_STORAGE_NAME,
}: PortOptions = {}): Ports {
  const settings = readBuildSettings();
  return {
    databases: createWebDatabases(storageName),
    // A key restricted to this site needs only the referrer, which the browser sends.
    youtube: {
      fetch: (url, init) => fetch(url, init),
      apiKey: settings.youtubeApiKey,
      headers: {},
    },
    placeSearch: createGazetteer(() => openDownloadedFile(Asset.fromModule(gazetteer).uri)),
    Map: createWebMap(mapStyles),
    Player: createWebPlayer(),
    connectivity: webConnectivity,
    location: webLocation,
    sharing: webSharing,
    webUrl: settings.webUrl,
    newId: randomUUID,
    now: () => Date.now(),
  };
}
