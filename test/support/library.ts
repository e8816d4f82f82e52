import { expect, type Locator, type Page } from '@playwright/test';

import type { App } from './journey';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const choose = (page: Page, name: string | RegExp) =>
  button(page.getByRole('dialog'), name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const toast = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });

export const expectToast = (page: Page, text: string) => expect(toast(page, text)).toBeVisible();

export async function submitPrompt(page: Page, label: string, text: string, submitLabel = 'Save') {
  await page.getByRole('textbox', { name: label }).fill(text);
  await choose(page, submitLabel);
}

/** From the open video or playlist. */
export async function saveToNewTrail(page: Page, name: string) {
  await button(page, 'Save to Trail').click();
  await choose(page, 'New');
  await submitPrompt(page, 'Trail name', name);
  await expectToast(page, `Saved to ${name}`);
}

export async function saveToTrail(page: Page, name: string) {
  await button(page, 'Save to Trail').click();
  await choose(page, new RegExp(`^${name}`));
}

/** A first launch that saves these videos to a new Trail, and opens it. */
export async function startWithTrail(app: App, name: string, [first, ...others]: string[]) {
  await app.start(`/video/${first}`);
  await saveToNewTrail(app.page, name);
  for (const videoId of others) {
    await app.open(`/video/${videoId}`);
    await saveToTrail(app.page, name);
    await expectToast(app.page, `Saved to ${name}`);
  }
  await button(app.page, 'Back').click();
  await openTab(app.page, 'Trails');
  await button(app.page, `${name} (${others.length + 1})`).click();
}

/** The open Trail's titles, in order. */
export async function expectItems(page: Page, titles: string[]) {
  const menus = button(page, /^Options for /);
  await expect
    .poll(() => menus.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(titles.map((title) => `Options for ${title}`));
}

export const CLIPBOARD = ['clipboard-read', 'clipboard-write'];

/** Presses a button that shares, and gives the web link in what it copied. */
export async function copiedLink(page: Page, name: string | RegExp) {
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, name).click();
  await expect(page.getByText('Link copied').first()).toBeVisible();
  await expect.poll(read).toContain('app://');
  return /https:\S+/.exec(await read())![0];
}
