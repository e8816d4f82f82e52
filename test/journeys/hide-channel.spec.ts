import { expect, test } from '../support/journey';
import { button } from '../support/library';

const FLOOD = { channelId: 'UCflatsForSale0000000001', channelTitle: 'Flats for Sale' };

test.use({
  standIn: {
    untidy: false,
    videos: [
      { ...FLOOD, id: 'flat-1', title: 'Flat 1', lat: 38.72, lng: -9.14 },
      { ...FLOOD, id: 'flat-2', title: 'Flat 2', lat: 38.72, lng: -9.14 },
      { id: 'walk', title: 'A walk', lat: 38.72, lng: -9.14 },
    ],
  },
});

test('a hidden channel leaves the Map until that is undone in Settings', async ({
  app,
  page,
  youtube,
}) => {
  const flats = button(page, /^Flat \d/);
  await app.start('/place?lat=38.72&lng=-9.14&name=Lisbon');
  await expect(flats).toHaveCount(2);

  await flats.first().tap();
  await button(page, 'Hide this channel').click();
  await button(page, 'Undo').click();
  await button(page, 'Hide this channel').click();
  await expect(button(page, 'Unhide channel')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^A walk/).first()).toBeVisible();
  await expect(flats).toHaveCount(0);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Unhide Flats for Sale').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(flats).toHaveCount(2);
  expect(youtube.requestsTo('search')).toHaveLength(1);
});
