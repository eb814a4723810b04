import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './scripts/browser/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  // The tests play audio in real time, which a loaded machine can delay. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/e2e',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
