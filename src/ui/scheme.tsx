import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import type { Scheme } from '@/core/scheme';
import type { Unsubscribe } from '@/core/signal';

const SchemeContext = createContext<Scheme>('light');

function subscribe(listener: () => void): Unsubscribe {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/**
 * The one reader of the system's scheme. A browser tells nobody of a change that was read before
 * its event, so with many readers some would turn dark and the rest stay light.
 */
export function SchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useSyncExternalStore(subscribe, Appearance.getColorScheme);
  return <SchemeContext value={scheme === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}
