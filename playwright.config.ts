import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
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
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // With no graphics card, every pixel and every frame of a flight costs processor time.
    deviceScaleFactor: 0.5,
    reducedMotion: 'reduce',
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
