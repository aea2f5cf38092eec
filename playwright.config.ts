import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'ko-KR',
    // Far from Seoul, so that any use of the device's zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    // A page that was loaded offline needs local-network-access to reach the test server afterwards.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testMatch: '*.bench.ts' },
  ],
});
