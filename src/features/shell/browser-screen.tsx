import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type FocusEvent, type ReactNode } from 'react';

/**
 * Does for a browser what a phone's navigator does by itself. A covered screen is out of sight and
 * reach, and one that comes to the front takes the focus, where it last had it.
 */
export function BrowserScreen({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const start = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isInFront) return;
    for (const candidate of [lastFocused.current, start.current]) {
      if (screen.current?.contains(document.activeElement)) return;
      candidate?.focus({ preventScroll: true });
    }
  }, [isInFront]);

  function remember({ target }: FocusEvent<HTMLElement>): void {
    // Returning to a field would raise a touch screen's keyboard.
    lastFocused.current = target.matches('input, textarea') ? null : target;
  }

  return (
    <div
      ref={screen}
      inert={!isInFront}
      onFocus={remember}
      style={{ display: 'contents', visibility: isInFront ? undefined : 'hidden' }}
    >
      <div ref={start} tabIndex={-1} style={{ outline: 'none' }} />
      {children}
    </div>
  );
}
