import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/servePreview.ts',
  projects: [
    { name: 'acceptance', testIgnore: 'layout.spec.ts' },
    { name: 'layout', testMatch: 'layout.spec.ts' },
  ],
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
});
