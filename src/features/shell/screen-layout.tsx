import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { BrowserFocus } from './browser-focus';
import { ScreenBoundary } from './screen-boundary';

/** What both navigators put round each of their screens. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  const screen = <ScreenBoundary>{children}</ScreenBoundary>;
  return Platform.OS === 'web' ? <BrowserFocus>{screen}</BrowserFocus> : screen;
}
