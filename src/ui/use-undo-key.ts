import { useEffect } from 'react';
import { Platform } from 'react-native';

function asksToUndo({ key, ctrlKey, metaKey, shiftKey, target }: KeyboardEvent): boolean {
  const isTyping = target instanceof Element && target.matches('input, textarea');
  return !isTyping && (ctrlKey || metaKey) && !shiftKey && key.toLowerCase() === 'z';
}

/** Ctrl+Z or ⌘Z in a browser, since Tab can't cross a long list before a toast has gone. */
export function useUndoKey(undo: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !undo) return;
    const onKeyDown = (event: KeyboardEvent): void => {
      if (!asksToUndo(event)) return;
      event.preventDefault();
      undo();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [undo]);
}
