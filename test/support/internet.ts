import type { BrowserContext, Route } from '@playwright/test';

import { answerBasemap } from '../../dev/basemap/answer';
import type { YouTubeStandIn } from '../../dev/youtube/service';
import { thumbnailSvg } from '../../dev/youtube/thumbnail';
import { embedPage, IFRAME_API_SCRIPT } from './iframe-player';
import { thumbnailPng } from './thumbnails';

interface SentRequest {
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

const BLANK_STYLE = { version: 8, sources: {}, layers: [] };

const isLocal = ({ hostname }: URL) => hostname === 'localhost';
const isRemote = (url: URL) => url.protocol.startsWith('http') && !isLocal(url);

async function answerFrom(server: Pick<YouTubeStandIn, 'fetch'>, route: Route) {
  const request = route.request();
  const response = await server
    .fetch(request.url(), { headers: request.headers() })
    .catch(() => null);
  if (!response) return route.abort('failed');
  const headers = Object.fromEntries(response.headers);
  return route.fulfill({
    status: response.status,
    headers,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Stands between a browser profile and everything but localhost. No request gets past it. */
export async function standInForInternet(
  context: BrowserContext,
  youtube: YouTubeStandIn,
  { basemap = true } = {},
) {
  const requests: SentRequest[] = [];
  let offline = false;
  let tilesFail = false;

  async function answer(route: Route) {
    const request = route.request();
    requests.push({ url: request.url(), headers: request.headers(), body: request.postData() });
    const { hostname, pathname } = new URL(request.url());
    const [, section, videoId = ''] = pathname.split('/');
    const send = (contentType: string, body: Buffer | string) =>
      route.fulfill({ contentType, body });

    if (offline) return route.abort('internetdisconnected');
    if (hostname === 'www.googleapis.com') return answerFrom(youtube, route);
    if (hostname === 'i.ytimg.com') return send('image/png', thumbnailPng(videoId));
    if (hostname === 'tiles.openfreemap.org' && !tilesFail) {
      return route.fulfill(basemap ? await answerBasemap(request.url()) : { json: BLANK_STYLE });
    }
    if (/^www\.youtube(-nocookie)?\.com$/.test(hostname)) {
      if (section === 'iframe_api') return send('text/javascript', IFRAME_API_SCRIPT);
      if (section === 'embed') return send('text/html', embedPage(thumbnailSvg(videoId)));
    }
    // So that a link to another site opens a page whose address a test can read.
    if (request.isNavigationRequest()) return send('text/html', '<title>Another site</title>');
    return route.abort('failed');
  }

  await context.route(isRemote, answer);

  return {
    /** Every request to another host so far, answered or not. */
    requests,
    failTiles(failing = true) {
      tilesFail = failing;
    },
    async goOffline() {
      offline = true;
      // The app's own files stay within reach, as those of an installed app do.
      await context.route(isLocal, (route) => answerFrom({ fetch }, route));
      await context.setOffline(true);
    },
    async goOnline() {
      offline = false;
      await context.setOffline(false);
    },
  };
}
