import type { Page } from '@playwright/test';

const LOOKS = [
  { suffix: 'phone', width: 390, height: 844, colorScheme: 'light' },
  { suffix: 'small', width: 320, height: 568, colorScheme: 'light' },
  { suffix: 'desktop', width: 1280, height: 800, colorScheme: 'light' },
  { suffix: 'dark', width: 390, height: 844, colorScheme: 'dark' },
] as const;

/** Nothing tells when the map has drawn and the sheets have come to rest. */
const SETTLE_MS = 1000;

export async function takeScreenshot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `.build/screenshots/${name}.png` });
}

export async function takeScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  for (const { suffix, colorScheme, ...size } of LOOKS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await takeScreenshot(page, `${name}-${suffix}`);
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
