import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/findChromiumPath';
import { SCREEN_SIZES } from './dev/preview/deviceSettings';

const PREVIEW_PORT = 8092;

/** Set `PREVIEW_URL` to test the preview that `npm run dev` serves instead of starting one. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? 'output/playwright',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: SCREEN_SIZES.phone,
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `npm run preview -- --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
