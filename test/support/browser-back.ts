import type { Page } from '@playwright/test';

/** For a Back that the page may refuse, where `page.goBack` would go on waiting for the move. */
export async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
