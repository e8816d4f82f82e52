import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/core/signal';

function subscribe(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
