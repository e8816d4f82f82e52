import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { BrowserScreen } from './browser-screen';
import { ScreenBoundary } from './screen-boundary';

/** What both navigators put round each of their screens. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  const screen = <ScreenBoundary>{children}</ScreenBoundary>;
  return Platform.OS === 'web' ? <BrowserScreen>{screen}</BrowserScreen> : screen;
}
