import { useDeferredValue, useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import { embedUrl, FRAME_ATTRIBUTES, TIME_POLL_MS } from '@/platform/embed';
import { useEmbedEvents } from '@/platform/use-embed-events';
import type { Player, PlayerProps } from '@/ports/player';

import { createIframeApiLoader, type IframePlayer } from './iframe-api';

const FILL = { position: 'absolute', inset: 0, background: 'black' } as const;

/** Made outside React, because the IFrame API removes the frame when its player is destroyed. */
function createFrame(src: string): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  for (const [name, value] of Object.entries({ ...FRAME_ATTRIBUTES, src })) {
    frame.setAttribute(name, value);
  }
  return frame;
}

export function createWebPlayer(): Player {
  const loadIframeApi = createIframeApiLoader();

  return function WebPlayer({ ref, onEvent, ...playback }: PlayerProps): ReactElement {
    const url = embedUrl(playback, window.location.origin);
    const container = useRef<HTMLDivElement>(null);
    const player = useRef<IframePlayer>(null);

    const pause = (): void => player.current?.pauseVideo();
    const receive = useEmbedEvents(url, { onEvent, pause });
    useImperativeHandle(ref, () => ({
      seekTo(seconds) {
        player.current?.seekTo(seconds, true);
        player.current?.playVideo();
      },
    }));

    // Making a frame holds the page up, so what stands around it is drawn first.
    const isPageDrawn = useDeferredValue(true, false);
    useEffect(() => {
      if (!isPageDrawn) return;
      const frame = createFrame(url);
      container.current?.append(frame);
      let attached: { destroy: () => void } | undefined;

      loadIframeApi().then(
        (api) => {
          if (!frame.isConnected) return;
          attached = new api.Player(frame, {
            events: {
              onReady({ target }) {
                player.current = target;
                receive({ name: 'ready' });
              },
              onStateChange: ({ data }) => receive({ name: 'state', value: data }),
              onError: ({ data }) => receive({ name: 'error', value: data }),
            },
          });
        },
        () => frame.isConnected && receive({ name: 'failed' }),
      );
      const clock = setInterval(() => {
        if (player.current) receive({ name: 'time', value: player.current.getCurrentTime() });
      }, TIME_POLL_MS);

      return () => {
        clearInterval(clock);
        player.current = null;
        attached?.destroy();
        frame.remove();
      };
    }, [isPageDrawn, url, receive]);

    return <div ref={container} style={FILL} />;
  };
}
