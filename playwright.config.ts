import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/find-chromium';

const port = Number(process.env.E2E_PORT ?? 4690);
// `npm run check:package` points this at an installed copy.
const notesort = process.env.E2E_NOTESORT ?? 'dist/notesort.js';
const webRoot = process.env.E2E_WEB_ROOT;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A worker's requests would bypass `page.route`. offline.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testIgnore: '**/e2e/couchdb/**' },
    // `npm run test:browser:sync` starts the server that these need.
    { name: 'couchdb', testDir: 'e2e/couchdb' },
  ],
  webServer: {
    command: `node "${notesort}" --port ${port} --data test-results/${port}/data --no-open --offline`,
    url: `http://127.0.0.1:${port}`,
    env: webRoot ? { NOTESORT_WEB_ROOT: webRoot } : {},
  },
});
