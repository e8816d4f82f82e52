import { useEffect } from 'react';
import { Platform } from 'react-native';

const warn = (event: BeforeUnloadEvent): void => event.preventDefault();

/** Has a browser ask before the page is closed, reloaded or left for another site. */
export function useUnloadWarning(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasUnsavedWork]);
}
