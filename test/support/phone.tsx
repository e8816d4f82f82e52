// Renders the whole app through the real phone adapters. `docs/testing.md` shows how to use it.
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { createPorts } from '@/platform/create-ports';
import type { Ports } from '@/ports/ports';
import { Root } from '@/root';

import { createYouTubeStandIn, type StandInOptions } from '../../dev/youtube/service';
import { device, system, type Device } from './native/device';
import { driveMapbox } from './native/mapbox';
import { closeDatabases } from './native/op-sqlite';
import { driveWebViewPlayer } from './native/web-view';
import { API_KEY } from './settings';

configure({ asyncUtilTimeout: 15_000 });

interface PhoneOptions extends Partial<Device> {
  standIn?: StandInOptions;
  /** Handed in over the real ones: a clock, say, or an ad slot. */
  ports?: Partial<Ports>;
}

/** Launches a fresh install. */
export async function launchPhone({ standIn, ports, ...state }: PhoneOptions = {}) {
  Object.assign(device, state);
  const youtube = createYouTubeStandIn({ apiKey: API_KEY, ...standIn });
  Object.assign(globalThis, { fetch: youtube.fetch });

  async function launch() {
    render(<Root ports={{ ...createPorts(), ...ports }} />);
    await act(async () => undefined);
  }
  await launch();
  // A toast waits for a host, so an earlier test's last one would show here.
  await act(async () => Toast.hide());

  return {
    youtube,
    device,
    map: driveMapbox(),
    player: driveWebViewPlayer(),
    async agree() {
      const name = 'Agree and continue';
      await userEvent.press(await screen.findByRole('button', { name }));
      await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
    },
    /** Ends the app and launches it again on the same storage, by a link if one is given. */
    async relaunch(launchUrl: string | null = null) {
      screen.unmount();
      closeDatabases();
      device.launchUrl = launchUrl;
      await launch();
    },
    openLink: (url: string) => act(async () => system.openLink(url)),
    setOnline: (online: boolean) => act(async () => system.setOnline(online)),
    setAppState: (next: 'active' | 'background') => act(async () => system.setAppState(next)),
  };
}
