import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../support/chromium';

export default defineConfig({
  outputDir: '../../.local/browser-results',
  // The tests share the emulators' one project that browsers can sign in to.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The tour goes first: it needs the demo school, which every other test wipes.
  projects: [
    { name: 'tour', testMatch: 'tour.spec.ts' },
    { name: 'journeys', testIgnore: 'tour.spec.ts' },
  ],
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'id-ID',
    // Far from the school's zone, so that a date taken from the device shows up as a fault.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
