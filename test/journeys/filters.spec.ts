import { pressBrowserBack } from '../support/browser-back';
import { expect, test } from '../support/journey';
import { button, choose, CLIPBOARD, copiedLink } from '../support/library';
import { applyFilters, cardsOf } from '../support/map';

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
const TOWER = { lat: 48.8584, lng: 2.2945 };

test.use({
  permissions: CLIPBOARD,
  standIn: {
    ignoresDates: true,
    videos: [
      { id: 'old', title: 'Old', ...TOWER, publishedAt: '2019-05-20T12:00:00Z', duration: 'PT1H' },
      { id: 'brief', title: 'Brief', ...TOWER, publishedAt: '2019-05-21T12:00:00Z' },
      { id: 'new', title: 'New', ...TOWER, publishedAt: daysAgo(3) },
      { id: 'far', title: 'Far', lat: 48.9, lng: 2.3, publishedAt: daysAgo(2) },
    ],
  },
});

test('last week within 2 km of pasted coordinates is found, and passed on', async ({
  app,
  page,
  youtube,
  newProfile,
}) => {
  const lastSearch = () => youtube.requestsTo('search').at(-1)!.params;
  await app.start();
  await button(page, 'Search places').click();
  await page.getByRole('searchbox').fill('48,8584 2,2945');
  await page.keyboard.press('Enter');
  await expect(cardsOf(page)).toHaveCount(4);

  await applyFilters(page, ...Array(8).fill('Smaller radius'), 'Past week');
  await expect(cardsOf(page)).toHaveText([/New/]);
  await expect(button(page, /^Filters/)).toContainText('2');
  expect(lastSearch()).toMatchObject({ locationRadius: '2km', publishedAfter: expect.any(String) });

  await button(page, 'Share place').click();
  const link = await copiedLink(page, /^With these filters/);
  const friend = await newProfile();
  await friend.start(link);
  await expect(cardsOf(friend.page)).toHaveText([/New/]);
  await expect(button(friend.page, /^Filters/)).toHaveText('Filters');
  await friend.page.close();

  await test.step('a date range, a length, a language and safe search', async () => {
    const pick = (name: string) => page.getByRole('radio', { name }).click();
    await button(page, /^Filters/).click();
    await pick('Date range');
    await page.getByRole('textbox', { name: 'From' }).fill('01/05/2019');
    await button(page, 'Apply').click();
    await expect(page.getByText('That could be 2019-05-01 or 2019-01-05')).toBeVisible();
    await button(page, 'Back').click();
    await choose(page, 'Cancel');
    await pressBrowserBack(page);
    await choose(page, 'Cancel');

    await page.getByRole('textbox', { name: 'From' }).fill('may 2019');
    await page.getByRole('textbox', { name: 'To' }).fill('2019');
    await pick('Over 20 min');
    await button(page, 'Choose a language').click();
    await pick('French');
    await pick('Strict');
    await button(page, 'Apply').click();
    await expect(cardsOf(page)).toHaveText([/Old/]);
    expect(lastSearch()).toMatchObject({
      videoDuration: 'long',
      relevanceLanguage: 'fr',
      safeSearch: 'strict',
    });
  });

  await app.relaunch();
  await expect(button(page, /^Filters/)).toContainText('5');
  await applyFilters(page, 'Reset');
  await expect(button(page, /^Filters/)).toHaveText('Filters');
});
