import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PORT ?? '8090';
const baseURL = `http://localhost:${PORT}`;

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find((path) => path !== null);

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: '.build/journeys',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // WebGL is drawn in software here, where every pixel costs.
    deviceScaleFactor: 1,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: {
    command: 'tsx test/support/serve-release.ts',
    env: { PORT },
    url: baseURL,
    timeout: 600_000,
  },
});
