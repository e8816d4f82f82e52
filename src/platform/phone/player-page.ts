import { FRAME_ATTRIBUTES, IFRAME_API_URL, TIME_POLL_MS } from '@/platform/embed';

/** The page that holds the player at `url`, and posts each `EmbedMessage` to the app. */
export function playerPage(url: string): string {
  const attributes = Object.entries({ ...FRAME_ATTRIBUTES, src: url })
    .map(([name, value]) => `${name}="${value.replaceAll('&', '&amp;')}"`)
    .join(' ');

  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin: 0; background: black">
<iframe id="frame" ${attributes}></iframe>
<script>
  var player = null;
  function post(name, value) {
    ReactNativeWebView.postMessage(JSON.stringify({ name, value }));
  }
  function onYouTubeIframeAPIReady() {
    new YT.Player(document.getElementById('frame'), {
      events: {
        onReady(event) {
          player = event.target;
          post('ready');
          setInterval(() => post('time', player.getCurrentTime()), ${TIME_POLL_MS});
        },
        onStateChange: (event) => post('state', event.data),
        onError: (event) => post('error', event.data),
      },
    });
  }
</script>
<script src="${IFRAME_API_URL}" onerror="post('failed')"></script>`;
}

/** Scripts to inject into that page. The WebView wants each to end in `true`. */
export const playerCommands = {
  pause: 'if (player) player.pauseVideo(); true;',
  seekTo: (seconds: number): string =>
    `if (player) { player.seekTo(${seconds}, true); player.playVideo(); } true;`,
};
