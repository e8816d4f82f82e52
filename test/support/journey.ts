// The fixtures of every browser journey. `docs/testing.md` shows how to use them.
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {
  createYouTubeStandIn,
  type StandInOptions,
  type YouTubeStandIn,
} from '../../dev/youtube/service';
import { drivePlayer } from './iframe-player';
import { standInForInternet } from './internet';
import { takeScreenshot, takeScreenshots } from './screenshots';
import { WEB_URL } from './settings';

type Internet = Awaited<ReturnType<typeof standInForInternet>>;

/** The app in one tab. */
export interface App extends Internet {
  page: Page;
  player: ReturnType<typeof drivePlayer>;
  /** Loads a path, or a shared web link. */
  open: (link?: string) => Promise<void>;
  agree: () => Promise<void>;
  /** A first launch: opens, and agrees. */
  start: (link?: string) => Promise<void>;
  /** Ends the app and launches it again on the same storage. */
  relaunch: (link?: string) => Promise<void>;
  /** Another tab of the same profile. */
  newTab: (link?: string) => Promise<App>;
  /** Writes `.build/screenshots/<name>.png`. */
  screenshot: (name: string) => Promise<void>;
  /** Writes one for a phone, a small phone, a desktop and dark mode. */
  screenshots: (name: string) => Promise<void>;
}

function driveApp(page: Page, internet: Internet): App {
  const app: App = {
    ...internet,
    page,
    player: drivePlayer(page),
    async open(link = '/') {
      await page.goto(link.replace(WEB_URL, ''));
    },
    async agree() {
      const button = page.getByRole('button', { name: 'Agree and continue' });
      await button.click();
      await expect(button).toBeHidden();
    },
    async start(link) {
      await app.open(link);
      await app.agree();
    },
    async relaunch(link) {
      await page.goto('about:blank');
      await app.open(link);
    },
    async newTab(link) {
      const tab = driveApp(await page.context().newPage(), internet);
      await tab.open(link);
      return tab;
    },
    screenshot: (name) => takeScreenshot(page, name),
    screenshots: (name) => takeScreenshots(page, name),
  };
  return app;
}

interface Fixtures {
  /** Set with `test.use({ standIn: { videos } })`. */
  standIn: StandInOptions;
  /** Draws coasts and towns under the pins, which is slow with no graphics card. */
  basemap: boolean;
  youtube: YouTubeStandIn;
  /** Uncaught errors of every tab. Any that is left at the end fails the test. */
  pageErrors: Error[];
  setUpProfile: (page: Page) => Promise<App>;
  app: App;
  /** Someone else's browser: the same YouTube, and storage of its own. */
  newProfile: (options?: BrowserContextOptions) => Promise<App>;
}

export const test = base.extend<Fixtures>({
  standIn: [{}, { option: true }],
  basemap: [false, { option: true }],

  youtube: ({ standIn }, provide) => provide(createYouTubeStandIn(standIn)),

  async pageErrors({ context: _context }, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(
      errors.map((error) => error.stack || error.message),
      'Uncaught errors',
    ).toEqual([]);
  },

  setUpProfile: ({ youtube, basemap, pageErrors }, provide) =>
    provide(async (page) => {
      page.context().on('weberror', (webError) => pageErrors.push(webError.error()));
      return driveApp(page, await standInForInternet(page.context(), youtube, { basemap }));
    }),

  app: [
    async ({ page, setUpProfile }, provide) => provide(await setUpProfile(page)),
    { auto: true },
  ],

  async newProfile({ browser, setUpProfile }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return setUpProfile(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
