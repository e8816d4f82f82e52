import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { PlayerEvent } from '@/ports/player';

import type { EmbedMessage } from './embed';

const ENDED = 0;
const PLAYING = 1;
const PAUSED = 2;

/** A frame that fails to load says nothing at all. */
const LOAD_TIMEOUT_MS = 20_000;

interface Handlers {
  onEvent: (event: PlayerEvent) => void;
  pause: () => void;
}

interface Watch {
  receive: (message: EmbedMessage) => void;
  stop: () => void;
}

function watchEmbed({ onEvent, pause }: Handlers): Watch {
  const fail = (code: number | null): void => onEvent({ type: 'error', code });
  const loadTimer = setTimeout(() => fail(null), LOAD_TIMEOUT_MS);

  // YouTube forbids background play, and its player doesn't stop by itself.
  const pauseInBackground = (state: string): void => {
    if (state === 'background') pause();
  };
  const appState = AppState.addEventListener('change', pauseInBackground);

  let hasPlayed = false;
  let lastSecond: number | null = null;

  function onState(state: number): void {
    if (state === ENDED) onEvent({ type: 'ended' });
    // A pause in the background is the app's, not the user's.
    if (state === PAUSED && AppState.currentState !== 'background') onEvent({ type: 'paused' });
    if (state !== PLAYING) return;
    hasPlayed = true;
    onEvent({ type: 'playing' });
    pauseInBackground(AppState.currentState);
  }

  function onTime(seconds: number): void {
    // Until it plays, the player reads 0 wherever it was told to start.
    if (!hasPlayed || seconds === lastSecond) return;
    lastSecond = seconds;
    onEvent({ type: 'time', seconds });
  }

  return {
    receive(message) {
      clearTimeout(loadTimer);
      switch (message.name) {
        case 'ready':
          return onEvent({ type: 'ready' });
        case 'state':
          return onState(message.value);
        case 'time':
          return onTime(Math.floor(message.value));
        case 'error':
          return fail(message.value);
        case 'failed':
          return fail(null);
      }
    },
    stop() {
      clearTimeout(loadTimer);
      appState.remove();
    },
  };
}

/** Gives the function that turns what the player at `url` reports into the port's events. */
export function useEmbedEvents(url: string, handlers: Handlers): Watch['receive'] {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });

  const watch = useRef<Watch>(null);
  useEffect(() => {
    watch.current = watchEmbed({
      onEvent: (event) => latest.current.onEvent(event),
      pause: () => latest.current.pause(),
    });
    return watch.current.stop;
  }, [url]);

  return useCallback((message) => watch.current?.receive(message), []);
}
