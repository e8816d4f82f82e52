import type { Page } from '@playwright/test';

import { expect, test } from '../support/journey';
import { button } from '../support/library';
import { cardsOf, sheetOf, tapMap } from '../support/map';

const GAZETTEER = /gazetteer.*\.db/;

test.use({
  standIn: {
    untidy: false,
    videos: [
      { id: 'lisbon00001', title: 'Tram 28', lat: 38.712, lng: -9.132 },
      { id: 'porto000001', title: 'Along the Douro', lat: 41.14, lng: -8.61 },
      { id: 'untagged001', title: 'Hallstatt in winter' },
    ],
  },
});

const fieldOf = (page: Page) => page.getByRole('searchbox', { name: 'Search places' });
const titleOf = (page: Page) => sheetOf(page).getByRole('heading');
const suggestionsOf = (page: Page) =>
  page.getByRole('list', { name: 'Suggestions' }).getByRole('button');

async function openSearch(page: Page) {
  await button(page, 'Search places').click();
  await expect(fieldOf(page)).toBeFocused();
}

async function goTo(page: Page, text: string) {
  await openSearch(page);
  await fieldOf(page).fill(text);
  await page.keyboard.press('Enter');
}

// A flight passes over other views on its way, and must search none of them.
test.use({ reducedMotion: 'no-preference' });

test('suggestions need two characters and a pause of 300 ms, and Enter needs no pause', async ({
  app,
  page,
}) => {
  let downloads = 0;
  page.context().on('request', (request) => GAZETTEER.test(request.url()) && downloads++);
  const stopClock = async () =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.clock.install();
  await app.start('/search');
  await expect(fieldOf(page)).toBeFocused();

  await stopClock();
  await page.keyboard.type('l');
  await page.keyboard.press('Enter');
  await page.clock.runFor(1000);
  for (const letter of 'isb') {
    await page.keyboard.type(letter);
    await page.clock.runFor(299);
  }
  await expect(button(page, /^Surprise me/)).toBeVisible();
  expect(downloads).toBe(0);

  await page.clock.runFor(1);
  await expect(page.getByText('Loading places…')).toBeVisible();
  await page.clock.resume();
  await expect(suggestionsOf(page).first()).toHaveAccessibleName('Lisbon City · Portugal');

  await fieldOf(page).fill('東京');
  await expect(suggestionsOf(page).first()).toHaveAccessibleName('Tokyo City · Japan');

  await stopClock();
  await fieldOf(page).fill('München');
  await page.keyboard.press('Enter');
  await page.clock.runFor(100);
  await expect(page).not.toHaveURL(/search/);
  await page.clock.resume();
  await expect(titleOf(page)).toHaveText('Munich');
  expect(downloads).toBe(1);
});

test('a city and a country each cost one search of their size, and become recent places', async ({
  app,
  page,
  youtube,
}) => {
  const radii = () =>
    youtube.requestsTo('search').map(({ params }) => parseFloat(params.locationRadius!));
  await app.start();
  await openSearch(page);
  await fieldOf(page).fill('Lisboa');
  await suggestionsOf(page).first().click();
  await expect(titleOf(page)).toHaveText('Lisbon');
  await expect(cardsOf(page)).toHaveCount(1);
  expect(radii()).toEqual([10]);

  await goTo(page, 'portugal');
  await expect(titleOf(page)).toHaveText('Portugal');
  await expect(cardsOf(page)).toHaveCount(2);
  expect(radii()[1]).toBeGreaterThan(280);
  expect(radii()[1]).toBeLessThan(400);

  await goTo(page, 'brazil');
  await expect(button(page, 'Videos about Brazil')).toBeVisible();
  await expect.poll(() => radii()[2]).toBe(1000);

  await openSearch(page);
  await expect(page.getByRole('heading', { name: 'Recent places' })).toBeVisible();
  const recent = page.getByRole('button', { name: /\d, -?\d/ });
  await expect(recent).toHaveText([/^Brazil/, /^Portugal/, /^Lisbon/]);
  await recent.nth(1).click();
  await expect(titleOf(page)).toHaveText('Portugal');
  await expect(cardsOf(page)).toHaveCount(2);
  expect(radii()).toHaveLength(3);

  await openSearch(page);
  await button(page, /^Surprise me/).click();
  await expect(titleOf(page)).not.toHaveText('Portugal');
  await expect(button(page, 'Save place to Trail')).toBeVisible();
});

test('a place with no tagged videos offers a search by name, and a tap is named', async ({
  app,
  page,
  youtube,
}) => {
  await app.start();
  await goTo(page, 'hallstatt');
  await button(page, 'Videos about Hallstatt').click();
  await expect(titleOf(page)).toHaveText('Videos about Hallstatt');
  await expect(cardsOf(page)).toHaveText([/Hallstatt in winter/]);
  const [, byName, ...more] = youtube.requestsTo('search');
  expect(byName?.params.q).toBe('hallstatt');
  expect(byName?.params.location).toBeUndefined();
  expect(more).toEqual([]);

  // The map may still be flying there.
  await expect(async () => {
    await tapMap(page, -30, 20);
    await expect(titleOf(page)).toHaveText('Near Hallstatt', { timeout: 3000 });
  }).toPass();
});

test('pasted coordinates and links open, or say what is wrong', async ({ app, page }) => {
  await app.start();
  await openSearch(page);
  await fieldOf(page).fill('95.1, 10');
  await expect(page.getByText('The latitude is out of range')).toBeVisible();
  await fieldOf(page).fill('https://maps.app.goo.gl/x7Yq');
  await expect(page.getByText('A short link holds no position')).toBeVisible();
  await fieldOf(page).fill("'; --");
  await expect(page.getByText('No places found')).toBeVisible();

  await fieldOf(page).fill('48,8584 2,2945');
  await button(page, /48\.8584, 2\.2945/).click();
  await expect(titleOf(page)).toHaveText('Near Eiffel Tower');

  await openSearch(page);
  await fieldOf(page).fill('look at youtu.be/lisbon00001?si=x&t=1m30s later');
  await button(page, 'YouTube video Play from 0:01:30').click();
  await expect(page).toHaveURL('/video/lisbon00001?t=90');
  await button(page, 'Back').click();
  await expect(titleOf(page)).toHaveText('Near Eiffel Tower');
});

test('without the gazetteer, search says so and a position still finds videos', async ({
  app,
  page,
}) => {
  let refused = 0;
  await page.context().route(GAZETTEER, (route) => {
    refused++;
    return route.abort();
  });
  await app.start();
  await openSearch(page);
  expect(refused, 'The Map and an empty field need no gazetteer').toBe(0);

  await fieldOf(page).fill('38.71, -9.14');
  await page.keyboard.press('Enter');
  await expect(cardsOf(page)).toHaveCount(1);
  await expect(titleOf(page)).toHaveText('38.7100, -9.1400');

  await goTo(page, 'Portland, ME');
  await expect(page.getByText('Place search unavailable')).toBeVisible();
  await expect(fieldOf(page)).toHaveValue('Portland, ME');

  await page.context().unroute(GAZETTEER);
  await button(page, 'Try again').click();
  await expect(suggestionsOf(page).first()).toHaveAccessibleName(
    'Portland City · Maine, United States',
  );
});
