import { CATEGORY_COLORS } from '@/ui/palette';

import { expect, test } from '../support/journey';
import { button } from '../support/library';
import {
  applyFilters,
  cardsOf,
  expectOnMap,
  markColors,
  pinCardsOf,
  sheetOf,
  sheetTitled,
  tapMap,
} from '../support/map';
import { kmFrom, LISBON, PORTO, videosAround } from '../support/towns';

const SINTRA = { lat: 38.8, lng: -9.38 };
const FARO = { lat: 37.02, lng: -7.93 };

const videos = [
  { id: 'palace', title: 'The palace', ...kmFrom(SINTRA, 4.8, 0) },
  { id: 'pastry', title: 'A pastry shop', topics: ['Food'], ...kmFrom(SINTRA, 0, 4.5) },
  { id: 'beyond', title: 'Just too far', ...kmFrom(SINTRA, -5.3, 0) },
  { id: 'untagged', title: 'Somewhere near', ...SINTRA, geotag: null },
  { id: 'guide', title: 'A guide to Sintra' },
  ...videosAround('porto', PORTO, 30, { radiusKm: 0, placeLabel: 'Porto' }),
  ...videosAround('lisbon', LISBON, 70),
  { id: 'west', title: 'West gate', ...kmFrom(FARO, -0.15, 0) },
  { id: 'middle', title: 'The square', ...FARO },
  { id: 'beach', title: 'The beach', ...kmFrom(FARO, -7, 0) },
  { id: 'east', title: 'East gate', ...kmFrom(FARO, 0.15, 0) },
];

test.use({ standIn: { videos } });

test.describe('in Sintra', () => {
  test.use({
    geolocation: { latitude: SINTRA.lat, longitude: SINTRA.lng },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  test('a tap opens a place, to search by name, save, share and return to', async ({
    app,
    page,
    youtube,
  }) => {
    await app.start();
    await expect(sheetTitled(page, 'Explore this area')).toBeVisible();
    await applyFilters(page, ...Array(5).fill('Smaller radius'));

    await test.step('the marker drops, and the results come from within 5 km', async () => {
      await tapMap(page);
      await expectOnMap(page, 'no videos, marker with a 5 km radius');
      await expect(cardsOf(page)).toHaveText([
        /The palace/,
        /A pastry shop/,
        /Somewhere near.*No map position/,
      ]);
      await expect(sheetTitled(page, 'Near Sintra')).toBeVisible();
      await expect(sheetOf(page)).toContainText(/38\.(799|800)\d, -9\.3800/);
      expect(youtube.requestsTo('search')).toMatchObject([{ params: { locationRadius: '5km' } }]);
    });

    await test.step('with so few, it offers one search by name', async () => {
      await button(page, 'Expand the list').click();
      await button(page, 'Videos about Sintra').click();
      await expect(cardsOf(page)).toHaveText([/A guide to Sintra/]);
      await expect(sheetOf(page)).toContainText('1 video found by name');
      await button(page, 'Back to the place').click();
      await expect(cardsOf(page)).toHaveCount(3);
      expect(youtube.requestsTo('search')).toHaveLength(2);
      await button(page, 'Collapse the list').click();
      await button(page, 'Expand the list').click();
    });

    await test.step('saved to a Trail, it can be shown on the map', async () => {
      await button(page, 'Save place to Trail').click();
      await button(page, /^New/).click();
      await page.getByRole('textbox').fill('Day trips');
      await page.getByRole('textbox').press('Enter');
      await page.getByRole('switch', { name: 'Show Trails on the map' }).click();
      await expectOnMap(page, '1 stop, marker with a 5 km radius');
    });

    await test.step('Recent leads back to it, as often as asked', async () => {
      for (let visit = 0; visit < 2; visit++) {
        await button(page, 'Close place').click();
        await expect(sheetTitled(page, 'Near Sintra')).toBeHidden();
        await page.getByRole('tab', { name: 'Recent' }).click();
        await button(page, /^Near Sintra/).click();
        await expect(sheetTitled(page, 'Near Sintra')).toBeVisible();
        await expectOnMap(page, '2 videos, 1 stop, marker with a 5 km radius');
      }
    });

    await test.step("a link carries its filters, and leaves the opener's own alone", async () => {
      await applyFilters(page, 'Food');
      await button(page, 'Share place').click();
      await button(page, /^With these filters/).click();
      await expect(page.getByText('Link copied')).toBeVisible();
      const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(
        /https:\S+/,
      )!;
      await applyFilters(page, 'Reset');

      await app.relaunch(link);
      await expect(page.getByText("The sender's filters: Food · 5 km")).toBeVisible();
      await expect(cardsOf(page)).toHaveText([/A pastry shop/]);
      await expect(button(page, /^Filters$/)).toBeVisible();
      await button(page, 'Use mine').click();
      await expect(sheetOf(page)).toContainText('4 videos within 10 km');
    });
  });
});

test('a cluster zooms in, and one that no zoom can split lists its videos', async ({
  app,
  page,
}) => {
  await app.start(`/place?lat=${PORTO.lat}&lng=${PORTO.lng}&name=Porto`);
  await expectOnMap(page, '30 videos, marker with a 10 km radius');
  await tapMap(page);
  await expect(sheetTitled(page, '30 videos here')).toBeVisible();
  await button(page, 'Expand the list').click();
  await expect(async () => {
    await cardsOf(page).last().scrollIntoViewIfNeeded();
    await expect(cardsOf(page).last()).toContainText('porto29', { timeout: 500 });
  }).toPass();
  await button(page, 'Back to all videos').click();
  await expect(sheetTitled(page, 'Porto')).toBeVisible();

  await app.open(`/place?lat=${FARO.lat}&lng=${FARO.lng}&name=Faro`);
  await expectOnMap(page, '4 videos, marker with a 10 km radius');
  await tapMap(page);
  await expectOnMap(page, '3 videos, marker with a 10 km radius');
  expect(await markColors(page)).toContain(CATEGORY_COLORS.travel);

  await test.step('a pin opens its card, and brings its row to the top', async () => {
    // Sooner, and the two taps would be a double tap.
    await page.waitForTimeout(500);
    await tapMap(page);
    await expect(cardsOf(page).first()).toContainText('The square');
    await pinCardsOf(page).filter({ hasText: 'The square' }).tap();
    await expect(page).toHaveURL(/\/video\/middle/);
  });

  await test.step('"Show on map" returns to its card, now watched, and keeps the list', async () => {
    await button(page, 'Show on map').click();
    await expect(pinCardsOf(page).filter({ hasText: 'The square' })).toBeVisible();
    await expect(sheetTitled(page, 'Faro')).toBeVisible();
    await expect(cardsOf(page).first()).toHaveAccessibleName(/^The square.*Watched/);
  });
});

test('a second page that fails leaves the first, and can be tried again', async ({
  app,
  page,
  youtube,
}) => {
  await app.start();
  await button(page, 'Lisbon').click();
  await expect(sheetOf(page)).toContainText('47 videos within 10 km');
  await button(page, 'Expand the list').click();

  async function loadMore() {
    await expect(async () => {
      await page.mouse.move(200, 600);
      await page.mouse.wheel(0, 3000);
      await expect(button(page, 'Load more')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await button(page, 'Load more').click();
  }

  youtube.failNext('serverError', 'search');
  await loadMore();
  await expect(page.getByText('YouTube is having trouble')).toBeVisible();
  await expect(sheetOf(page)).toContainText('47 videos within 10 km');

  await loadMore();
  await expect(sheetOf(page)).toContainText('70 videos within 10 km');
  await expect(button(page, 'Load more')).toBeHidden();
});
