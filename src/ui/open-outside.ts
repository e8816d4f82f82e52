import { Linking } from 'react-native';

import { showToast } from './toast';

/** Hands an address to the system: another app on a phone, a new tab in a browser. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this device can open that.'));
}
