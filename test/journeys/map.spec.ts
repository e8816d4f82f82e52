import type { Page } from '@playwright/test';

import { dragFinger } from '../support/finger';
import { expect, test } from '../support/journey';
import { button, openTab } from '../support/library';
import {
  applyFilters,
  cardsOf,
  expectOnMap,
  mapOf,
  panMap,
  pinCardsOf,
  sheetOf,
  sheetTitled,
} from '../support/map';
import { kmFrom, videosAround } from '../support/towns';

const FIX = { latitude: 38.731234, longitude: -9.201567 };
const HOME = { lat: 38.73, lng: -9.2 };
/** At the zoom where the map centres on the user. */
const POINTS_PER_KM = 67;
const TOWN = kmFrom(HOME, 5, 0);
const HOUR = 3_600_000;

const IN_TOWN = [
  { id: 'tram', title: 'Riding the 28', ...kmFrom(TOWN, -1.3, 1) },
  { id: 'fish', title: "Ana's Fish & Rice", topics: ['Food'], ...kmFrom(TOWN, 0.8, 1.5) },
  { id: 'talk', title: 'Food for thought', hasThumbnails: false, ...kmFrom(TOWN, 1.3, -1.2) },
];
const FURTHER_EAST = videosAround('east', kmFrom(TOWN, 10, 0), 5, { radiusKm: 1 });

const panEast = (page: Page, km: number) => panMap(page, -km * POINTS_PER_KM);

test.use({
  geolocation: FIX,
  permissions: ['geolocation'],
  standIn: { videos: [...IN_TOWN, ...FURTHER_EAST] },
});

// A flight passes over other views on its way, and must search none of them.
test.use({ reducedMotion: 'no-preference' });

test('a pan finds videos, and the exact position never leaves the device', async ({
  app,
  page,
  youtube,
}) => {
  await test.step('nothing is sent before the agreement', async () => {
    await app.open();
    await expect(button(page, 'Agree and continue')).toBeVisible();
    await page.waitForLoadState('networkidle');
    expect(app.requests).toEqual([]);
    await app.agree();
  });

  await test.step('centring on the user offers a search, and sends none', async () => {
    await expect(sheetTitled(page, 'Explore this area')).toBeVisible();
    await expect(button(page, 'Search this area')).toBeVisible();
    expect(youtube.requests).toEqual([]);
  });

  await test.step('a pan to a town shows its pins and cards', async () => {
    await panEast(page, 5);
    await expectOnMap(page, '3 videos');
    await expect(sheetTitled(page, '3 videos in this area')).toBeVisible();
    await expect(cardsOf(page).first()).toHaveAccessibleName(
      'Riding the 28, Sample Channel, 1.2K views, 0:04:05',
    );
    await expect(cardsOf(page).first().locator('img')).toHaveAttribute('src', /\/tram\//);
    await expect(cardsOf(page).last().locator('img')).toHaveCount(0);
    await expect(sheetOf(page)).toContainText(/Updated just now.*From YouTube/);
    await expect(pinCardsOf(page).first()).toContainText(/Sample Channel.*1.2K views.*0:04:05/);
  });

  await test.step('Food leaves only food, and the badge shows 1', async () => {
    await applyFilters(page, 'Food');
    await expect(cardsOf(page)).toHaveText([/Ana's Fish & Rice/]);
    await expect(button(page, 'Filters, 1 active')).toContainText('1');
    await expectOnMap(page, '1 video');
  });

  await test.step('"Locate me" keeps the list, and the chip is what searches', async () => {
    await expect(sheetOf(page)).toContainText('Updated just now');
    const before = youtube.requestsTo('search').length;
    await button(page, 'Locate me').click();
    await expect(sheetOf(page)).toContainText('From where you last looked');
    await expectOnMap(page, 'no videos');
    await page.waitForTimeout(1500);
    expect(youtube.requestsTo('search')).toHaveLength(before);

    await button(page, 'Search this area').click();
    await expect(sheetTitled(page, 'No videos in this area')).toBeVisible();
    await expect(button(page, 'Search this area')).toBeHidden();
    expect(youtube.requestsTo('search')).toHaveLength(before + 1);
    expect(youtube.requestsTo('search')[before].params.location).toMatch(/,-9\.20000$/);
  });

  expect(JSON.stringify(app.requests)).not.toMatch(/38\.7312|9\.201[56]/);
});

test.describe('over a basemap', () => {
  test.use({ basemap: true });

  test('an area is reused offline, kept when tiles fail, and searched again after a day', async ({
    app,
    page,
    youtube,
  }) => {
    const banner = page.getByText('Offline — showing saved data');
    await app.start();
    await expect(sheetTitled(page, 'Explore this area')).toBeVisible();
    await panEast(page, 5);
    await expectOnMap(page, '3 videos');
    await panEast(page, 5);
    await panEast(page, 5);
    await expect(sheetTitled(page, '5 videos in this area')).toBeVisible();

    await test.step('offline, a pan back to about the same place finds the same pins', async () => {
      await app.goOffline();
      await expect(banner).toBeVisible();
      await panEast(page, -5);
      await panMap(page, 4.6 * POINTS_PER_KM, 15);
      await expectOnMap(page, '3 videos');
      await expect(sheetTitled(page, '3 videos in this area')).toBeVisible();
      await expect(sheetOf(page).getByRole('status')).toHaveCount(0);
      expect(await page.evaluate(() => navigator.onLine)).toBe(false);
      await app.goOnline();
      await expect(banner).toBeHidden();
    });

    await test.step('tiles that fail bring the banner, and the pins stay', async () => {
      app.failTiles();
      await mapOf(page).press('-');
      await mapOf(page).press('-');
      await expect(banner).toBeVisible();
      await expect(mapOf(page)).toHaveAccessibleName(/Map, [3-8] videos/);
      app.failTiles(false);
    });

    async function relaunchAt(time: number) {
      await page.clock.setSystemTime(time);
      await app.relaunch();
      await expect(sheetTitled(page, 'Explore this area')).toBeVisible();
      youtube.requests.length = 0;
    }

    await test.step('a launch 25 hours on deletes it, so it is gone even with the clock put back', async () => {
      await relaunchAt(Date.now() + 25 * HOUR);
      await relaunchAt(Date.now());
      await panEast(page, 5);
      await expectOnMap(page, '3 videos');
      expect(youtube.requests.slice(0, 2)).toMatchObject([
        { resource: 'search' },
        { resource: 'videos' },
      ]);
    });
  });
});

test('spent quota says so, keeps the pins, and still lets a video open', async ({
  app,
  page,
  youtube,
}) => {
  await app.start();
  await expect(sheetTitled(page, 'Explore this area')).toBeVisible();
  await panEast(page, 5);
  await expect(sheetTitled(page, '3 videos in this area')).toBeVisible();

  youtube.set({ outOfQuota: true });
  await panMap(page, 30);
  await button(page, 'Search this area').click();
  await expect(page.getByText('Video search is busy, try later')).toBeVisible();
  await expectOnMap(page, '3 videos');

  await pinCardsOf(page).first().tap();
  await expect(page).toHaveURL(/\/video\//);
});

test.describe('with no access to location', () => {
  test.use({ permissions: [] });

  test('the map opens on the world, and "Locate me" explains', async ({ app, page, youtube }) => {
    await app.start();
    await expect(sheetTitled(page, 'Where to?')).toBeVisible();
    await button(page, 'Locate me').click();
    await expect(page.getByText(/To enable it, allow Location/)).toBeVisible();
    await button(page, 'OK').click();

    await test.step('the sheet goes to its three stops by drag and by button', async () => {
      const top = async () => Math.round((await sheetOf(page).boundingBox())!.y);
      const half = await top();
      await dragFinger(page, { x: 200, y: half + 20 }, { x: 0, y: 320 });
      const low = await top();
      // To click a button that is still sliding, Playwright would scroll the sheet's frame.
      await button(page, 'Expand the list').press('Enter');
      await expect.poll(top).toBe(half);
      await dragFinger(page, { x: 200, y: half + 200 }, { x: 0, y: -half - 190 });
      await expect.poll(top).toBeLessThan(100);
      await button(page, 'Collapse the list').press('Enter');
      await expect.poll(top).toBe(low);
      await expect(button(page, 'Surprise me')).not.toBeInViewport();
      await expect(sheetTitled(page, 'Where to?')).toBeInViewport();
      await button(page, 'Expand the list').press('Enter');
      await expect.poll(top).toBe(half);
    });

    await test.step('and keeps its stop while other screens cover the Map', async () => {
      const before = await sheetOf(page).boundingBox();
      await openTab(page, 'Trails');
      await button(page, 'Import').click();
      await button(page, 'Back').click();
      await openTab(page, 'Map');
      await expect(button(page, 'Surprise me')).toBeInViewport();
      expect((await sheetOf(page).boundingBox()).y).toBeCloseTo(before.y, -1);
    });
    expect(youtube.requests).toEqual([]);

    await button(page, 'Surprise me').click();
    await expect(button(page, 'Save place to Trail')).toBeVisible();
    await expect(mapOf(page)).toHaveAccessibleName(/marker/);
  });
});
