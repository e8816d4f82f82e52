// The phone around the app: what its system reports, and what the app has handed to it.
import { EventEmitter } from 'node:events';

import type { LatLng } from '@/core/geo';
import type { LocationPermission } from '@/ports/device';
import type { TextFile } from '@/core/files/text-file';

const newDevice = () => ({
  online: true,
  locationPermission: 'undetermined' as LocationPermission,
  /** What the user answers when asked for their location. */
  locationAnswer: 'granted' as LocationPermission,
  position: { lat: 38.713912, lng: -9.133456 } as LatLng,
  /** The link that the app was launched by. */
  launchUrl: null as string | null,
  /** Text that another app has shared to this one. */
  incomingText: null as string | null,
  /** What the user will pick, when asked for a file. */
  fileToPick: null as { name: string; content: string | Uint8Array } | null,
  openedUrls: [] as string[],
  sharedTexts: [] as string[],
  sharedFiles: [] as TextFile[],
});

export type Device = ReturnType<typeof newDevice>;

/** Shared with the module mocks, which Jest gives no other way to reach a test. */
export const device = newDevice();

const events = new EventEmitter().setMaxListeners(0);

export function resetDevice() {
  Object.assign(device, newDevice());
  events.removeAllListeners();
}

export function listen<Event>(name: string, listener: (event: Event) => void) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}

/** What the system tells a running app. */
export const system = {
  setOnline(online: boolean) {
    device.online = online;
    events.emit('network', { isConnected: online });
  },
  setAppState: (state: 'active' | 'inactive' | 'background') => void events.emit('change', state),
  openLink: (url: string) => void events.emit('url', { url }),
};
