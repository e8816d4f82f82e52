import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { DeviceLocation } from '@/ports/device';

/** Android renews a coarse position only about this often, so a newer one can be long in coming. */
const RECENT_FIX_MS = 10 * 60_000;

/** With location turned off, Android would otherwise open Google's own dialog at every launch. */
const ROUGH_FIX = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false };

export const phoneLocation: DeviceLocation = {
  permission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async exactPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await getCurrentPositionAsync(ROUGH_FIX));
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
