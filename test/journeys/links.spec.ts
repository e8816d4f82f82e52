import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { DEFAULT_FILTERS } from '@/core/filters';
import { parseInput } from '@/core/links/parse-input';
import { withoutNotes } from '@/core/links/shared-text';
import { appLink, linkPath } from '@/core/links/write-link';

import { expect, test, type App } from '../support/journey';
import { button, copiedLink, CLIPBOARD } from '../support/library';
import { WEB_URL } from '../support/settings';

const NAME = 'Salt & Pepper 50% + No. #1';
const PLACE = { kind: 'place', place: { name: NAME, lat: 38.71, lng: -9.14 } } as const;
const TRAIL = {
  name: 'Café / Sé',
  items: [
    { kind: 'video', videoId: 'abc123', startSec: 90, note: 'Take tram 28 before nine.' },
    PLACE,
    { kind: 'video', videoId: 'belem' },
    { kind: 'playlist', playlistId: 'PLlisbon' },
  ],
};

test.use({
  permissions: CLIPBOARD,
  standIn: {
    videos: [
      { id: 'abc123', lat: 38.712, lng: -9.133 },
      { id: 'belem', lat: 38.6916, lng: -9.216 },
    ],
    playlists: [{ id: 'PLlisbon', videoIds: ['belem'] }],
  },
});

const heading = ({ page }: App, name: string) => page.getByRole('heading', { name, exact: true });
const openInApp = ({ page }: App) => page.getByRole('link', { name: 'Open in app' });

async function shareTrail(app: App, { withNotes }: { withNotes: boolean }) {
  await button(app.page, 'Share').click();
  if (withNotes) await app.page.getByRole('checkbox', { name: 'Include my notes' }).check();
  return copiedLink(app.page, 'Share link');
}

test('a video link lands after the agreement, offers the app, and has the Map behind it', async ({
  app,
}) => {
  await app.open('/video/abc123?t=90');
  await expect(button(app.page, 'Agree and continue')).toBeVisible();
  expect(app.requests).toEqual([]);
  await app.agree();
  await expect(heading(app, 'Video abc123')).toBeVisible();
  await expect.poll(app.player.state).toMatchObject({ videoId: 'abc123', seconds: 90 });
  await expect(openInApp(app)).toHaveAttribute('href', 'app://video/abc123?t=90');

  await app.page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Not allowed'));
  });
  await button(app.page, 'Share video').click();
  await expect(app.page.getByLabel('Text to share')).toHaveValue(/app:\/\/video\/abc123/);
  await button(app.page, 'Close').click();

  await button(app.page, 'Back').click();
  await expect(button(app.page, 'Search places')).toBeVisible();
  await expect(openInApp(app)).toBeHidden();
});

test('a place keeps its name, and its filters leave the recipient’s own alone', async ({
  app,
  youtube,
}) => {
  await app.start(linkPath(PLACE));
  await expect(heading(app, NAME)).toBeVisible();
  await expect(openInApp(app)).toHaveAttribute('href', appLink(PLACE));
  await button(app.page, 'Stay in the browser').click();
  await expect(openInApp(app)).toBeHidden();
  expect(await copiedLink(app.page, 'Share place')).toBe(WEB_URL + linkPath(PLACE));

  await button(app.page, 'Filters').click();
  await app.page.getByLabel('Keyword').fill('mine');
  await button(app.page, 'Apply').click();
  await expect(button(app.page, 'Filters, 1 active')).toBeVisible();

  const filters = { ...DEFAULT_FILTERS, radiusKm: 2, keyword: 'tram & tiles' };
  const place = { ...PLACE.place, name: 'Not decoded twice: %41 %2B' };
  await app.relaunch(linkPath({ kind: 'place', place, filters }));
  await expect(heading(app, place.name)).toBeVisible();
  await expect(app.page.getByText(/sender's filters: “tram & tiles”/)).toBeVisible();
  await expect
    .poll(() => youtube.requestsTo('search').at(-1)?.params)
    .toMatchObject({ q: 'tram & tiles', locationRadius: '2km' });
  await button(app.page, 'Filters, 1 active').click();
  await expect(app.page.getByLabel('Keyword')).toHaveValue('mine');
});

test('a bad link says so and leads to the Map', async ({ app, youtube }) => {
  await app.start();
  for (const [link, message] of [
    ['/place?lat=91&lng=0'],
    ['/video/'],
    ['/video/%ZZ'],
    ['/playlist/a%20b'],
    [linkPath({ kind: 'trail', trail: TRAIL }).slice(0, -10), /cut short/],
  ] as const) {
    await test.step(link, async () => {
      await app.relaunch(link);
      await expect(app.page.getByRole('alert')).toHaveText(message ?? 'Link not recognised');
      await expect(button(app.page, 'Search places')).toBeVisible();
      await expect(app.page).toHaveURL('/');
    });
  }
  expect(youtube.requests).toEqual([]);
});

test('a Trail is shared, opened in a fresh profile, played, saved and found identical', async ({
  app,
  newProfile,
}) => {
  await app.start(linkPath({ kind: 'trail', trail: TRAIL }));
  await button(app.page, 'Save a copy').click();
  const plain = await shareTrail(app, { withNotes: false });
  expect(parseInput(plain, WEB_URL).destination.trail).toEqual(withoutNotes(TRAIL));
  const link = await shareTrail(app, { withNotes: true });
  const { hash } = new URL(link);
  await app.page.close();

  const friend = await newProfile({ permissions: CLIPBOARD });
  const sent: string[] = [];
  friend.page.on('request', (request) => sent.push(request.url(), request.headers().referer));
  await friend.start(link);
  await expect(heading(friend, TRAIL.name)).toBeVisible();
  await expect(friend.page.getByText('Take tram 28 before nine.')).toBeVisible();
  await button(friend.page, /^Salt & Pepper/).click();
  await expect(heading(friend, NAME)).toBeVisible();
  await button(friend.page, 'Close').click();
  await button(friend.page, /^Video belem/).click();
  await expect.poll(friend.player.state).toMatchObject({ videoId: 'belem', playing: true });
  await expect(friend.page).toHaveURL('/video/belem');
  await button(friend.page, 'Back').click();
  await expect(friend.page).toHaveURL(`/trail${hash}`);

  await button(friend.page, 'Play Trail').click();
  await expect.poll(friend.player.state).toMatchObject({ videoId: 'abc123', seconds: 90 });
  await friend.player.end();
  await expect.poll(friend.player.state).toMatchObject({ videoId: 'belem', playing: true });
  await friend.page.reload();
  await expect.poll(friend.player.state).toMatchObject({ videoId: 'abc123' });
  await button(friend.page, 'Back').click();

  await button(friend.page, 'Save a copy').evaluate((save: HTMLElement) => [
    save.click(),
    save.click(),
  ]);
  const copy = await shareTrail(friend, { withNotes: true });
  expect(parseInput(copy, WEB_URL).destination.trail).toEqual(TRAIL);

  await friend.relaunch(link);
  await expect(heading(friend, TRAIL.name)).toBeVisible();
  await friend.relaunch('/trails');
  await expect(button(friend.page, `${TRAIL.name} (4)`)).toHaveCount(1);
  expect(sent.join()).not.toContain(hash.slice(3, 30));
});

test('a Trail of 220 videos comes with a warning, and arrives in order by link and by file', async ({
  app,
}) => {
  const items = Array.from({ length: 220 }, (_, index) => ({
    kind: 'video',
    videoId: createHash('sha1').update(String(index)).digest('base64url').slice(0, 11),
  }));
  await app.start(linkPath({ kind: 'trail', trail: { name: 'Everything', items } }));
  await expect(app.page.getByText('220 videos')).toBeVisible();
  await button(app.page, 'Save a copy').click();

  await button(app.page, 'Share').click();
  await expect(app.page.getByText(/some messaging apps cut at 2,000/)).toBeVisible();
  const download = app.page.waitForEvent('download');
  await button(app.page, 'Share as a file').click();
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).items).toEqual(items);

  const link = await shareTrail(app, { withNotes: false });
  expect(parseInput(link, WEB_URL).destination.trail.items).toEqual(items);
});
