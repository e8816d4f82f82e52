import gazetteer from '@assets/generated/gazetteer.db';
import { randomUUID } from 'expo-crypto';

import { createGazetteer } from '@/data/places/gazetteer';
import type { Ports } from '@/ports/ports';

import { readBuildSettings } from './build-settings';
import { createPhoneConnectivity } from './phone/connectivity';
import { createPhoneDatabases, openBundledFile } from './phone/databases';
import { phoneLocation } from './phone/location';
import { createPhoneMap } from './phone/map';
import { PhonePlayer } from './phone/player';
import { phoneSharing } from './phone/sharing';
import { phoneThumbnails } from './phone/thumbnails';
import { youtubeHeaders } from './phone/youtube-headers';
import { DEFAULT_STORAGE_NAME, type PortOptions } from './port-options';

export function createPorts({
  mapStyles,
  storageName = DEFAULT_STORAGE_NAME,
}: PortOptions = {}): Ports {
  const settings = readBuildSettings();
  return {
    databases: createPhoneDatabases(storageName),
    youtube: {
      fetch: (url, init) => fetch(url, init),
      apiKey: settings.youtubeApiKey,
      headers: youtubeHeaders(settings.androidCertSha1),
    },
    placeSearch: createGazetteer(() => openBundledFile(gazetteer)),
    Map: createPhoneMap(settings.mapboxToken, mapStyles),
    Player: PhonePlayer,
    connectivity: createPhoneConnectivity(),
    location: phoneLocation,
    sharing: phoneSharing,
    thumbnails: phoneThumbnails,
    webUrl: settings.webUrl,
    newId: randomUUID,
    now: () => Date.now(),
  };
}
