import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { chromiumWith } from './test/support/chromium';

const PORT = process.env.PORT ?? '8090';
const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: '.build/journeys',
  fullyParallel: true,
  workers: Math.max(3, Math.floor(availableParallelism() / 2)),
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
    // A page lives for seconds, too short for optimised code to repay its compiling.
    launchOptions: chromiumWith(
      '--js-flags=--no-maglev --no-turbofan --no-wasm-dynamic-tiering --no-wasm-tier-up',
    ),
  },
  webServer: {
    command: 'tsx test/support/serve-release.ts',
    env: { PORT },
    url: baseURL,
    timeout: 600_000,
  },
});
