import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Chromium reads only the last such list, so this one repeats what matters from Playwright's. */
const UNWANTED_FEATURES = [
  // Each new profile would spend over a second on the address bar's own hidden pages.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These call Google by themselves.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'LensOverlay',
  'MediaRouter',
  // These get in Playwright's way.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

/** The Chromium on `PATH`, with any further flags. */
export function chromiumWith(...flags: string[]): LaunchOptions {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
  return { executablePath, args: [`--disable-features=${UNWANTED_FEATURES.join()}`, ...flags] };
}
