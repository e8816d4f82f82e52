// For each Expo package, the functions that `device` answers in place of the phone.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { APP_ID } from '../settings';
import { device, listen } from './device';

async function position() {
  if (device.locationPermission !== 'granted') throw new Error('Not authorized to use location');
  return { coords: { latitude: device.position.lat, longitude: device.position.lng } };
}

export const EXPO_MODULES = {
  'expo-application': { applicationId: APP_ID },
  'expo-crypto': { randomUUID },
  'expo-linking': {
    getLinkingURL: () => device.launchUrl,
    createURL: (path: string) => `app://${path}`,
  },
  'expo-network': {
    getNetworkStateAsync: async () => ({ isConnected: device.online }),
    addNetworkStateListener: (listener: () => void) => listen('network', listener),
  },
  'expo-location': {
    getForegroundPermissionsAsync: async () => ({ status: device.locationPermission }),
    async requestForegroundPermissionsAsync() {
      if (device.locationPermission === 'undetermined')
        device.locationPermission = device.locationAnswer;
      return { status: device.locationPermission };
    },
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: position,
  },
  'expo-sharing': {
    async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
      const file = new File(uri);
      device.sharedFiles.push({ name: file.name, mimeType, text: await file.text() });
    },
    getSharedPayloads: () =>
      device.incomingText === null
        ? []
        : [{ value: device.incomingText, shareType: 'text', mimeType: 'text/plain' }],
    clearSharedPayloads() {
      device.incomingText = null;
    },
  },
  'expo-document-picker': {
    async getDocumentAsync() {
      if (!device.fileToPick) return { canceled: true, assets: null };
      const copy = new File(Paths.cache, randomUUID());
      copy.write(device.fileToPick.content);
      return { canceled: false, assets: [{ name: device.fileToPick.name, uri: copy.uri }] };
    },
  },
};
