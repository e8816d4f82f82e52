import { expect, test } from '../support/journey';
import { APP_ID } from '../support/settings';

test('the agreement outlasts a relaunch, offline too, and another profile has its own', async ({
  app,
  page,
  newProfile,
}) => {
  await app.start();
  await app.goOffline();
  await app.relaunch('/recent');
  await expect(page.getByRole('heading', { name: 'Recent', exact: true })).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  const other = await newProfile();
  await other.open('/recent');
  await expect(other.page.getByRole('button', { name: 'Agree and continue' })).toBeVisible();
  expect(other.requests).toEqual([]);
});

test('the build holds what a static host needs for deep paths and app links', async ({
  request,
}) => {
  const read = async (path: string) => (await request.get(path)).text();
  expect(await read('/_redirects')).toContain('/* /index.html 200');
  expect(JSON.parse(await read('/.well-known/assetlinks.json'))).toMatchObject([
    { target: { package_name: APP_ID } },
  ]);
  expect(JSON.parse(await read('/.well-known/apple-app-site-association'))).toMatchObject({
    applinks: { details: [{ appIDs: [`TEAM123456.${APP_ID}`] }] },
  });
});
