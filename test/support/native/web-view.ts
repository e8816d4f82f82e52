import { act, waitFor } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';

import { nativeViews } from './views';

type Events = Record<'onReady' | 'onStateChange' | 'onError', (event: object) => void>;
type View = ReturnType<typeof nativeViews>[number];

const { dispatchCommand } = jest.requireMock<{ dispatchCommand: jest.Mock }>(
  'react-native/Libraries/ReactNative/RendererProxy',
);

/** Runs the script of the page in the WebView, against a stand-in for YouTube's IFrame API. */
function loadPage(view: View) {
  const html: string = view.props.source.html;
  const url = new URL(/<iframe[^>]* src="(.+?)"/.exec(html)![1]!.replaceAll('&amp;', '&'));
  const state = {
    videoId: url.pathname.split('/').pop(),
    host: url.host,
    playing: false,
    seconds: Number(url.searchParams.get('start')),
  };
  let events: Events;
  let tick: () => void;

  function setState(data: number) {
    state.playing = data === 1;
    events.onStateChange({ data });
  }

  const page = {
    YT: {
      Player: function (_frame: unknown, options: { events: Events }) {
        events = options.events;
      },
    },
    ReactNativeWebView: {
      postMessage: (data: string) => view.props.onMessage({ nativeEvent: { data } }),
    },
    document: { getElementById: () => ({}) },
    setInterval: (callback: () => void) => (tick = callback),
  };
  runInNewContext(`${/<script>(.+?)<\/script>/s.exec(html)![1]}; onYouTubeIframeAPIReady()`, page);
  dispatchCommand.mockImplementation((_view, command, [script]) => {
    const mounted = nativeViews('RNCWebView').includes(view);
    if (mounted && command === 'injectJavaScript') runInNewContext(script, page);
  });

  const target = {
    playVideo: () => setState(1),
    pauseVideo: () => setState(2),
    seekTo: (seconds: number) => (state.seconds = seconds),
    getCurrentTime: () => state.seconds,
  };
  return {
    state,
    start() {
      events.onReady({ target });
      if (url.searchParams.get('autoplay') === '1') setState(1);
    },
    playTo(seconds: number) {
      state.seconds = seconds;
      setState(1);
      tick();
    },
    pause: () => setState(2),
    end: () => setState(0),
    fail: (data: number) => events.onError({ data }),
  };
}

type Page = ReturnType<typeof loadPage>;

export const findWebView = () =>
  waitFor(() => {
    const views = nativeViews('RNCWebView');
    if (views.length !== 1) throw new Error(`${views.length} players are mounted`);
    return views[0]!;
  });

/** Each of these first waits for the one player, and lets its page load and start playing. */
export function driveWebViewPlayer() {
  const pages = new WeakMap<View, Page>();

  async function onPage(action?: (page: Page) => void) {
    const view = await findWebView();
    const isNew = !pages.has(view);
    const page = pages.get(view) ?? loadPage(view);
    pages.set(view, page);
    if (isNew) await act(async () => page.start());
    await act(async () => action?.(page));
    return { ...page.state };
  }

  return {
    state: () => onPage(),
    playTo: (seconds: number) => onPage((page) => page.playTo(seconds)),
    pause: () => onPage((page) => page.pause()),
    end: () => onPage((page) => page.end()),
    fail: (code: number) => onPage((page) => page.fail(code)),
  };
}
