import { IFRAME_API_URL } from '@/platform/embed';

export interface IframePlayer {
  playVideo: () => void;
  pauseVideo: () => void;
  seekTo: (seconds: number, allowSeekAhead: boolean) => void;
  getCurrentTime: () => number;
}

export interface IframePlayerEvents {
  onReady: (event: { target: IframePlayer }) => void;
  onStateChange: (event: { data: number }) => void;
  onError: (event: { data: number }) => void;
}

interface IframeApi {
  /** A player gains its other methods only once it is ready. */
  Player: new (
    frame: HTMLIFrameElement,
    options: { events: IframePlayerEvents },
  ) => { destroy: () => void };
}

declare global {
  interface Window {
    YT: IframeApi;
    onYouTubeIframeAPIReady: () => void;
  }
}

/** Gives a function that fetches YouTube's script on its first call, and again after a failure. */
export function createIframeApiLoader(): () => Promise<IframeApi> {
  let loading: Promise<IframeApi> | null = null;
  return () =>
    (loading ??= new Promise((resolve, reject) => {
      window.onYouTubeIframeAPIReady = () => resolve(window.YT);
      const script = document.createElement('script');
      script.src = IFRAME_API_URL;
      script.onerror = () => {
        loading = null;
        script.remove();
        reject(new Error('The IFrame API did not load'));
      };
      document.head.append(script);
    }));
}
