import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';
import type { TestOptions } from './support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 360, height: 740 },
  { width: 430, height: 932 },
];

export default defineConfig<TestOptions>({
  ...testConfig,
  testMatch: 'screenshots/*.screens.ts',
  use: { ...testConfig.use, hostDefaults: {} },
  projects: [
    ...VIEWPORTS.map((viewport) => ({
      name: String(viewport.width),
      grepInvert: /@desktop/,
      use: { viewport },
    })),
    {
      name: 'large-text',
      grepInvert: /@desktop/,
      testIgnore: 'screenshots/{landowner,portal,preview}.screens.ts',
      use: {
        viewport: { width: 360, height: 740 },
        isMobile: true,
        hostDefaults: { fontScale: 2 },
      },
    },
    {
      name: '1280',
      testMatch: 'screenshots/{landowner,portal}.screens.ts',
      use: { viewport: { width: 1280, height: 800 } },
    },
    { name: 'wear', testMatch: 'screenshots/*.wear.ts' },
  ],
});
