// What a restless user, and the world around them, can do to the app. Each action says what it did.
import { readdirSync } from 'node:fs';

import { linkPath } from '@/core/links/write-link';

import type { Fault } from '../../dev/youtube/interceptions';
import type { Random } from '../../dev/youtube/random';
import type { YouTubeStandIn } from '../../dev/youtube/service';
import { dragFinger } from './finger';
import type { App } from './journey';
import { VARIED_TRAIL } from './screens';
import { WEB_URL } from './settings';

export const TRAIL_LINK = linkPath({ kind: 'trail', trail: VARIED_TRAIL });

const LINKS = [
  TRAIL_LINK,
  TRAIL_LINK.slice(0, -9),
  '/place?lat=38.72&lng=-9.15&name=Lisbon',
  '/place?lat=90&lng=-180',
  '/place?lat=NaN',
  '/video/long?t=99999',
  '/video/live',
  '/video/gone',
  '/playlist/PLlisbon?tour=1',
  '/channel/nobody',
  '/trails/none',
  '/?focus=x',
  '/import',
];

const TEXTS = [
  ...[
    '',
    '   ',
    'Lisbon',
    'são',
    '東京',
    'القاهرة',
    '👨‍👩‍👧‍👦🇵🇹',
    '\u202Edesrever',
    'z\u0301'.repeat(400),
  ],
  ...['38.72, -9.15', '91, 181', '100%', '"*(', "';--", '<b>&amp;', '__proto__', 'one\ntwo'],
  ...['youtube.com/playlist?list=PLlisbon', 'app://video/arabic', WEB_URL + TRAIL_LINK],
];

const KEYS = ['Tab', 'Shift+Tab', 'Escape', 'Space', 'ArrowLeft', '+', '-'];
const FAULTS: Fault[] = ['network', 'html', 'cutOff', 'hang', 'searchesSpent', 'burst', 'badKey'];
const WINDOWS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1000, height: 700 },
];
const FILES = ['test/fixtures/files', 'test/fixtures/version-1'].flatMap((folder) =>
  readdirSync(folder).map((name) => `${folder}/${name}`),
);

/** An `app:` link is left alone, since the browser would hand it to the system. */
const CONTROLS = 'button, a:not([href^="app:"]), [role=checkbox], [role=radio], [role=switch]';

/** Runs in the page. */
function withinReach(selector: string) {
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const name = element.ariaLabel ?? element.textContent;
    return element.contains(document.elementFromPoint(x, y)) ? { x, y, name } : [];
  });
}

/** Runs in the page. `history.back` would add to a Back that is under way, and could leave the app. */
async function goBack() {
  if (!navigation.canGoBack) return null;
  await Promise.allSettled(Object.values(navigation.back()));
  return '';
}

/** Gives a function that takes one random action, and resolves to its kind and its detail. */
export function createMonkey(app: App, youtube: YouTubeStandIn, random: Random) {
  const { page } = app;
  const { pick, chance, integer } = random;
  page.on('popup', (popup) => popup.close());
  // The next action may have left the page that asked.
  page.on('filechooser', (chooser) => chooser.setFiles(pick(FILES)).catch(() => undefined));

  /** Below the bar that offers the app. */
  function anywhere() {
    const { width, height } = page.viewportSize()!;
    return { x: integer(0, width - 1), y: integer(50, height - 1) };
  }

  async function tapOne(selector: string, times = 1) {
    const target = pick(await page.evaluate(withinReach, selector));
    if (!target) return null;
    for (let tap = 0; tap < times; tap++) await page.touchscreen.tap(target.x, target.y);
    return target.name;
  }

  async function withOne<T>(choices: readonly T[], act: (choice: T) => unknown) {
    const choice = pick(choices);
    await act(choice);
    return JSON.stringify(choice).slice(0, 80);
  }

  /** Each with its weight. One that gives null found nothing to act on. */
  const actions: Record<string, [number, () => Promise<string | null>]> = {
    tap: [46, () => tapOne(`:is(${CONTROLS}):not([role=tab])`)],
    'double tap': [5, () => tapOne(CONTROLS, 2)],
    tab: [6, () => tapOne('[role=tab]')],
    'tap anywhere': [4, () => withOne([anywhere()], ({ x, y }) => page.touchscreen.tap(x, y))],
    type: [
      30,
      async () =>
        (await tapOne('input, textarea')) &&
        withOne(TEXTS, async (text) => {
          await page.keyboard.press('ControlOrMeta+a');
          await page.keyboard.insertText(text);
          if (chance(0.6)) await page.keyboard.press('Enter');
        }),
    ],
    key: [4, () => withOne(KEYS, (key) => page.keyboard.press(key))],
    drag: [
      8,
      () =>
        withOne([[anywhere(), anywhere()] as const], ([from, to]) =>
          dragFinger(page, from, { x: to.x - from.x, y: to.y - from.y }),
        ),
    ],
    back: [5, () => page.evaluate(goBack)],
    link: [
      3,
      () =>
        withOne(LINKS, async (link) => {
          await app.relaunch(link);
          await page.getByRole('button').first().waitFor();
        }),
    ],
    connection: [
      3,
      () => withOne(['goOffline', 'goOnline', 'goOnline'] as const, (go) => app[go]()),
    ],
    fault: [3, () => withOne(FAULTS, (fault) => youtube.failNext(fault))],
    resize: [2, () => withOne(WINDOWS, (size) => page.setViewportSize(size))],
  };
  const lots = Object.entries(actions).flatMap(([kind, [weight, run]]) =>
    Array.from({ length: weight }, () => ({ kind, run })),
  );

  return async function act(): Promise<{ kind: string; detail: string }> {
    const { kind, run } = pick(lots);
    const detail = await run();
    return detail === null ? act() : { kind, detail };
  };
}
