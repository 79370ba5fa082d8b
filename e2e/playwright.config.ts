import { readPort } from '@furrow/dev/scripts/readPort';
import { findChromiumPath } from '@furrow/dev/server/findChromiumPath';
import { defineConfig } from '@playwright/test';

import type { TestOptions } from './support/fixtures';

/** The address of a running `npm run dev`. Without it, the preview is built and served. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const buildPort = readPort('E2E_PORT', 8090);
const baseURL = runningPreviewUrl ?? `http://localhost:${buildPort}`;

export default defineConfig<TestOptions>({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    hostDefaults: { hasMapScenery: false },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'node --import tsx ../dev/scripts/servePreviewBuild.ts',
        env: { PREVIEW_PORT: String(buildPort) },
        url: baseURL,
        // With an empty Metro cache, the build takes several minutes on two cores.
        timeout: 1_200_000,
        // Lets the server drop its temporary database.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
