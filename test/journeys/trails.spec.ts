import { pressBrowserBack } from '../support/browser-back';
import { dragFinger, middleOf } from '../support/finger';
import { expect, test } from '../support/journey';
import {
  button,
  choose,
  expectItems,
  expectToast,
  openTab,
  saveToNewTrail,
  saveToTrail,
  startWithTrail,
  submitPrompt,
} from '../support/library';

const [TRAM, FADO, SINTRA] = ['Tram 28', 'A night of fado', 'Sintra by train'];

test.use({
  standIn: {
    videos: [
      { id: 'tram', title: TRAM, lat: 38.7139, lng: -9.1334 },
      { id: 'fado', title: FADO },
      { id: 'sintra', title: SINTRA, lat: 38.8, lng: -9.38 },
    ],
  },
});

test('a Trail is made from a video, refuses a duplicate, and can be renamed and deleted', async ({
  app,
  page,
}) => {
  await app.start('/trails');
  await expect(page.getByText('No Trails yet — save a video to start one.')).toBeVisible();

  await test.step('acceptance checks 6 and 7', async () => {
    await app.open('/video/tram');
    await saveToNewTrail(page, 'Lisbon');
    await saveToTrail(page, 'Lisbon');
    await expectToast(page, 'Already in this Trail');
    await button(page, 'Back').click();
    await openTab(page, 'Trails');
    await expect(button(page, 'Lisbon (1)')).toBeVisible();
  });

  await app.goOffline();
  await button(page, 'Options for Lisbon').click();
  await choose(page, 'Rename');
  await submitPrompt(page, 'Trail name', 'x'.repeat(61));
  await expect(page.getByText('at most 60 characters')).toBeVisible();
  await choose(page, 'Close');
  await choose(page, 'Keep editing');
  await submitPrompt(page, 'Trail name', '  リスボン  🇵🇹 ');
  await expect(button(page, 'リスボン 🇵🇹 (1)')).toBeVisible();

  await button(page, 'Options for リスボン 🇵🇹').click();
  await choose(page, 'Delete');
  await choose(page, 'Cancel');
  await button(page, 'Options for リスボン 🇵🇹').click();
  await choose(page, 'Delete');
  await choose(page, 'Delete');
  await expect(page.getByText('No Trails yet')).toBeVisible();

  await button(page, 'Create').click();
  await page.getByRole('textbox', { name: 'Trail name' }).fill('Porto');
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await button(page, 'Porto (0)').click();
  await expect(page.getByText('Nothing in this Trail yet')).toBeVisible();
});

test('a Trail is arranged by drag, swipe and menu, and stays so', async ({ app, page }) => {
  await startWithTrail(app, 'Lisbon', ['tram', 'fado', 'sintra']);
  await expect(page.getByRole('region', { name: /^Map, 2 stops/ })).toBeVisible();
  await app.goOffline();

  await test.step('acceptance check 8', async () => {
    await expect(page.getByText('Offline — showing saved data').last()).toBeVisible();
    const handles = page.getByLabel('Drag to reorder');
    const [first, third] = [await middleOf(handles.nth(0)), await middleOf(handles.nth(2))];
    await dragFinger(page, third, { x: 0, y: first.y - third.y - 10 });
    await expectItems(page, [SINTRA, TRAM, FADO]);
    const isFaded = (row: Element) => row.closest('[style*="opacity: 0."]') !== null;
    expect(await page.getByText(FADO).evaluate(isFaded)).toBe(false);
    for (const leave of [() => button(page, 'Back').click(), () => app.relaunch('/trails')]) {
      await leave();
      await button(page, 'Lisbon (3)').click();
      await expectItems(page, [SINTRA, TRAM, FADO]);
    }
  });

  await dragFinger(page, await middleOf(page.getByText(TRAM)), { x: -170, y: 0 });
  await expectItems(page, [SINTRA, FADO]);
  await button(page, 'Undo').click();
  await expectItems(page, [SINTRA, TRAM, FADO]);

  const pick = async (title: string, action: string) => {
    await button(page, `Options for ${title}`).click();
    await choose(page, action);
  };
  await test.step('a row that is let go exactly on its slot moves too', async () => {
    for (const order of [
      [TRAM, SINTRA, FADO],
      [SINTRA, TRAM, FADO],
    ]) {
      const handles = page.getByLabel('Drag to reorder');
      const [first, second] = [await middleOf(handles.nth(0)), await middleOf(handles.nth(1))];
      await page.mouse.move(second.x, second.y);
      await page.mouse.down();
      // The drag is measured from where it is recognised.
      await page.mouse.move(second.x, second.y - 5);
      await page.mouse.move(first.x, first.y - 5, { steps: 8 });
      await page.mouse.up();
      await expectItems(page, order);
    }
  });

  await pick(FADO, 'Move up');
  await pick(SINTRA, 'Move down');
  await expectItems(page, [FADO, SINTRA, TRAM]);

  await pick(SINTRA, 'Add note');
  await test.step('neither the browser’s Back nor a reload discards a note unasked', async () => {
    await page.getByRole('textbox', { name: 'Note' }).fill('Leave from');
    await pressBrowserBack(page);
    await choose(page, 'Keep editing');
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    await (await asked).dismiss();
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Leave from');
  });
  await submitPrompt(page, 'Note', 'Leave from Estação do Rossio');
  await pick(SINTRA, 'Move to another Trail');
  await choose(page, 'New');
  await submitPrompt(page, 'Trail name', 'Day trips');
  await expectItems(page, [FADO, TRAM]);

  await app.goOnline();
  const directions = page
    .context()
    .waitForEvent('request', (request) => request.isNavigationRequest());
  await pick(TRAM, 'Directions');
  expect((await directions).url()).toContain('destination=38.713900,-9.133400');

  await button(page, 'Back').click();
  await pick('Lisbon', 'Move earlier');
  await expect(button(page, /\(\d\)$/)).toHaveText(['Lisbon (2)', 'Day trips (1)']);
  await page.getByRole('searchbox', { name: 'Search Trails' }).fill('estacao');
  await expect(button(page, /^Sintra by train.*In Day trips, 0:04:05, Leave from/)).toBeVisible();
});

test('two tabs both save, and each sees the other’s work', async ({ app, page }) => {
  await app.start('/video/tram');
  await saveToNewTrail(page, 'Lisbon');
  await app.open('/video/fado');
  const other = await app.newTab('/video/sintra');

  await Promise.all([saveToTrail(page, 'Lisbon'), saveToTrail(other.page, 'Lisbon')]);
  await button(page, 'Back').click();
  await openTab(page, 'Trails');
  await saveToNewTrail(other.page, 'Day trips');
  await expect(button(page, 'Day trips (1)')).toBeVisible();

  await other.page.close();
  await app.relaunch('/trails');
  await expect(button(page, 'Lisbon (3)')).toBeVisible();
  await expect(button(page, 'Day trips (1)')).toBeVisible();
});
