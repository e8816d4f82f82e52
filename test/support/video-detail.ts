// Steps on Video Detail that several journeys take.
import type { Page } from '@playwright/test';

import { expect, type App } from './journey';
import { button } from './library';

type Playback = Partial<Awaited<ReturnType<App['player']['state']>>>;

export async function expectPlaying({ player }: App, playback: Playback) {
  // The frame can be replaced while it is being read.
  await expect(async () => {
    expect(await player.state()).toMatchObject({ playing: true, ...playback });
  }).toPass({ timeout: 20_000 });
}

/** Takes the step, and gives the address of the tab that it opens. */
export async function addressOpenedBy(page: Page, step: () => Promise<void>) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), step()]);
  await tab.waitForURL(/^https:/);
  const address = tab.url();
  await tab.close();
  return address;
}

export async function addNote(page: Page, title: string, note: string) {
  await button(page, `Options for ${title}`).click();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Text on the screen in front: those behind it stay in the page. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByRole('main').getByText(text, { exact: true });
