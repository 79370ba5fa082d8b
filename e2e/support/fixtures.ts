import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { HostState } from '@furrow/dev/preview/host/hostState';
import { test as baseTest, expect, type FrameLocator, type Locator } from '@playwright/test';

import { captureSettledPage } from './captureSettledPage';
import { createPreviewDriver, getPhoneLocator, type PreviewDriver } from './previewDriver';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export interface TestOptions {
  /** Applied by `preview.startAs`. A `fontScale` other than 1 needs `isMobile`. */
  hostDefaults: Partial<HostState>;
}

interface Fixtures extends TestOptions {
  preview: PreviewDriver;
  /** The root of every locator in the app. */
  phone: FrameLocator;
  /** The control panel. At phone width it is in a closed drawer. */
  panel: Locator;
  /** Writes the settled screen to `screenshots/<project>/<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
  /** Uncaught errors and unhandled rejections. A test fails unless this is empty at its end. */
  pageErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  hostDefaults: [{}, { option: true }],

  preview: ({ page, hostDefaults }, provide) => provide(createPreviewDriver(page, hostDefaults)),

  phone: ({ page }, provide) => provide(getPhoneLocator(page)),

  panel: ({ page }, provide) =>
    provide(page.getByRole('complementary', { name: 'Preview controls' })),

  captureScreen: ({ page }, provide, { project }) =>
    provide(async (name) => {
      const outputDirectory = path.join(SCREENSHOT_DIRECTORY, project.name);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${name}.png`), await captureSettledPage(page));
    }),

  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await provide(pageErrors);
      expect(pageErrors, 'Uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
