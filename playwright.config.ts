import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = 8093;
// PREVIEW_URL runs the tests against a preview that is already being served.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
