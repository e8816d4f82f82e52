import { expect, test } from '../support/journey';
import { button, choose, expectToast, openTab, saveToNewTrail } from '../support/library';

test.use({
  standIn: {
    videos: [
      { id: 'tram', title: 'Tram 28', lat: 38.7139, lng: -9.1334 },
      { id: 'fado', title: 'A night of fado' },
    ],
  },
});

test('Recent lists videos under today, newest first (acceptance check 12)', async ({
  app,
  page,
}) => {
  const expectRecent = async (...titles: RegExp[]) => {
    await button(page, 'Back').click();
    await openTab(page, 'Recent');
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expect(button(page, /, Sample Channel/)).toHaveText(titles);
  };
  await app.start('/video/tram');
  await expect(page.getByRole('heading', { name: 'Tram 28' })).toBeVisible();
  await app.open('/video/fado');
  await expect(page.getByRole('heading', { name: 'A night of fado' })).toBeVisible();
  await expectRecent(/fado/, /Tram/);

  await app.goOffline();
  await button(page, /^Tram 28/).click();
  await expectRecent(/Tram/, /fado/);

  await button(page, 'Clear Tram 28').click();
  await expect(button(page, /, Sample Channel/)).toHaveText([/fado/]);
  await button(page, 'Clear all').click();
  await choose(page, 'Clear Recent');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('Settings clears the cache and nothing else, until all is deleted', async ({ app, page }) => {
  await app.start('/place?lat=38.71&lng=-9.13&name=Alfama');
  await button(page, /^Tram 28/).click();
  await saveToNewTrail(page, 'Lisbon');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');

  await expect(page.getByText(/Not asked yet|Not allowed/)).toBeVisible();
  await button(page, 'Change ad consent').click();
  await choose(page, 'Allow');
  await expect(page.getByText('Allowed', { exact: true })).toBeVisible();

  await button(page, /^Clear cache [1-9]\d* kB/).click();
  await expect(button(page, /^Clear cache 0 kB/)).toBeVisible();
  await openTab(page, 'Recent');
  await expect(button(page, /^(Tram 28|Alfama)/)).toHaveCount(2);
  await openTab(page, 'Trails');
  await expect(button(page, 'Lisbon (1)')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await openTab(page, 'Settings');
  await expect(page.getByText('Used only to centre the map')).toBeVisible();
  await button(page, /^About/).click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(button(page, /^GeoNames/)).toBeVisible();
  await button(page, 'Privacy policy').click();
  await expect(button(page, 'Google’s privacy policy')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Delete all my data').click();
  await choose(page, 'Delete everything');
  await expectToast(page, 'All your data has been deleted');
  await app.agree();
  await openTab(page, 'Trails');
  await expect(page.getByText('No Trails yet')).toBeVisible();
  await openTab(page, 'Recent');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});
