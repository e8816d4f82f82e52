// A stand-in for YouTube's IFrame API and its embed page. Its clock moves only when a test says so.
import type { Page } from '@playwright/test';

interface Playback {
  /** The API's numbers: 0 is ended, 1 playing and 2 paused. */
  state: number;
  seconds: number;
  error?: number;
}

type Events = Record<string, (event: { target: unknown; data?: number }) => void>;

/** Runs in the app's page. */
function installApi() {
  function Player(this: object, frame: HTMLIFrameElement, { events }: { events: Events }) {
    const send = (message: unknown) => frame.contentWindow?.postMessage(message, '*');
    const greeting = setInterval(() => send('listening'), 30);
    let known: Playback | undefined;

    const onMessage = ({ source, data }: MessageEvent<Playback>) => {
      if (source !== frame.contentWindow) return;
      const before = known;
      known = data;
      if (!before) {
        clearInterval(greeting);
        // As in the real API, these don't exist until the player is ready.
        Object.assign(this, {
          playVideo: () => send({ state: 1 }),
          pauseVideo: () => send({ state: 2 }),
          seekTo: (seconds: number) => send({ seconds }),
          getCurrentTime: () => known?.seconds,
        });
        events.onReady?.({ target: this });
      }
      if (data.error) events.onError?.({ target: this, data: data.error });
      else if (data.state !== before?.state)
        events.onStateChange?.({ target: this, data: data.state });
    };

    window.addEventListener('message', onMessage);
    Object.assign(this, {
      destroy() {
        clearInterval(greeting);
        window.removeEventListener('message', onMessage);
        frame.remove();
      },
    });
  }
  Object.assign(window, { YT: { Player } });
  window.onYouTubeIframeAPIReady();
}

/** Runs in the frame. */
function runEmbed() {
  const options = new URLSearchParams(location.search);
  const playback: Playback = {
    state: options.get('autoplay') === '1' ? 1 : 2,
    seconds: Number(options.get('start')),
  };
  window.addEventListener('message', ({ data }) => {
    if (data !== 'listening') Object.assign(playback, data);
    const { state, seconds, error } = playback;
    const clock = new Date(seconds * 1000).toISOString().slice(11, 19);
    const bar = document.querySelector('footer')!;
    bar.textContent = error
      ? `Error ${error}`
      : `${['Ended', 'Playing', 'Paused'][state]} · ${clock}`;
    bar.dataset.playback = JSON.stringify({
      videoId: location.pathname.split('/').pop(),
      host: location.host,
      playing: state === 1 && !error,
      seconds,
    });
    // The real player talks only to the origin that its address names.
    if (options.get('enablejsapi') === '1') parent.postMessage(playback, options.get('origin')!);
  });
}

export const IFRAME_API_SCRIPT = `(${installApi})()`;

export const embedPage = (posterSvg: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Player</title>
<style>
  body { margin: 0; height: 100vh; color: white; font: 13px sans-serif;
    background: black center / cover url(data:image/svg+xml;base64,${Buffer.from(posterSvg).toString('base64')}) }
  footer { position: fixed; inset: auto 0 0; padding: 10px 12px; background: #111;
    border-top: 3px solid; border-image: linear-gradient(to right, red 20%, grey 20%) 1 }
</style>
<footer></footer>
<script>(${runEmbed})()</script>`;

/** Each of these first waits for the page's player to be ready. */
export function drivePlayer(page: Page) {
  const frame = page.getByTitle('YouTube video player');
  const bar = frame.contentFrame().locator('[data-playback]');
  const change = (playback: Partial<Playback>) =>
    bar.evaluate((_, message) => window.postMessage(message), playback);
  return {
    frame,
    state: async (): Promise<{
      videoId: string;
      host: string;
      playing: boolean;
      seconds: number;
    }> => JSON.parse((await bar.getAttribute('data-playback'))!),
    playTo: (seconds: number) => change({ state: 1, seconds }),
    end: () => change({ state: 0 }),
    fail: (code: number) => change({ error: code }),
  };
}
