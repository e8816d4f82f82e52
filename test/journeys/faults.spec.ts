import { expect, test } from '../support/journey';
import {
  button,
  choose,
  expectItems,
  expectToast,
  openTab,
  startWithTrail,
  submitPrompt,
} from '../support/library';

const [TRAM, FADO] = ['Tram 28', 'A night of fado'];

test.use({
  standIn: {
    videos: [
      { id: 'tram', title: TRAM },
      { id: 'fado', title: FADO },
    ],
  },
});

test('on a full disk a write says so, changes nothing, and works once there is room', async ({
  app,
  page,
  baseURL,
}) => {
  await startWithTrail(app, 'Lisbon', ['tram', 'fado']);
  await expectItems(page, [TRAM, FADO]);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });

  for (const action of ['Move down', 'Remove']) {
    await button(page, `Options for ${TRAM}`).click();
    await choose(page, action);
    await expectToast(page, "Is the device's storage full?");
    await expectItems(page, [TRAM, FADO]);
  }
  await button(page, `Options for ${TRAM}`).click();
  await choose(page, 'Add note');
  await submitPrompt(page, 'Note', 'Go early');
  const note = page.getByRole('textbox', { name: 'Note' });
  await expect(note).toHaveAccessibleDescription(/nothing changed/);
  await expect(note).toHaveValue('Go early');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await choose(page, 'Save');
  await expect(note).toBeHidden();
  await app.relaunch(page.url());
  await expectItems(page, [TRAM, FADO]);
  await expect(page.getByText('Go early')).toBeVisible();
});

test('a change of time zone regroups Recent', async ({ newProfile }) => {
  // With a zone of Playwright's in force, the browser would take no other.
  const app = await newProfile({ timezoneId: '' });
  const { page } = app;
  const browser = await page.context().newCDPSession(page);
  async function expectDaysIn(timezoneId: string, days: string[]) {
    await openTab(page, 'Settings');
    await browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await openTab(page, 'Recent');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(days);
    await expect(button(page, /, Sample Channel/)).toHaveText([/fado/, /Tram/]);
  }

  await page.clock.setSystemTime('2026-01-10T13:00:00Z');
  await app.start('/video/tram');
  await expect(page.getByRole('heading', { name: TRAM })).toBeVisible();
  await page.clock.setSystemTime('2026-01-10T17:00:00Z');
  await app.open('/video/fado');
  await expect(page.getByRole('heading', { name: FADO })).toBeVisible();
  await button(page, 'Back').click();

  await expectDaysIn('Europe/Lisbon', ['Today']);
  await expectDaysIn('Asia/Tokyo', ['Today', 'Yesterday']);
});
