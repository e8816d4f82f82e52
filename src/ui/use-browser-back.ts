import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Takes a browser's Back for as long as there is a handler, as a dialog or a form takes Android's.
 * The browser grants one such press for each time that the user has touched the page, and none
 * that leads to another site.
 */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !onBack) return;
    const onNavigate = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    };
    // In an older browser, which has no `navigation`, Back leaves the screen.
    window.navigation?.addEventListener('navigate', onNavigate);
    return () => window.navigation?.removeEventListener('navigate', onNavigate);
  }, [onBack]);
}
