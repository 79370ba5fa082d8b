import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...testConfig,
  testMatch: 'screenshots/*.screens.ts',
  projects: [
    ...VIEWPORTS.map((viewport) => ({
      name: String(viewport.width),
      grepInvert: /@desktop/,
      use: { viewport },
    })),
    {
      name: '1280',
      testMatch: 'screenshots/{landowner,portal}.screens.ts',
      use: { viewport: { width: 1280, height: 800 } },
    },
    { name: 'wear', testMatch: 'screenshots/*.wear.ts' },
  ],
});
