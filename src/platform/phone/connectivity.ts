import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { createSignal } from '@/core/signal';
import type { Connectivity } from '@/ports/device';

export function createPhoneConnectivity(): Connectivity {
  const changed = createSignal();
  // Unknown counts as online: a request that fails says more than one that is never sent.
  let online = true;
  let reports = 0;

  function report({ isConnected = true }: NetworkState): void {
    reports++;
    if (isConnected === online) return;
    online = isConnected;
    changed.emit();
  }

  async function ask(): Promise<void> {
    const reportsBefore = reports;
    const state = await getNetworkStateAsync().catch(() => ({}));
    if (reports === reportsBefore) report(state);
  }

  addNetworkStateListener(report);
  // A suspended app misses changes.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void ask();
  });
  void ask();

  return { isOnline: () => online, subscribe: changed.subscribe };
}
