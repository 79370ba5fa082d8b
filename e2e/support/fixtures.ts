import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as baseTest, expect, type FrameLocator, type Locator } from '@playwright/test';

import { captureSettledPage } from './captureSettledPage';
import { createPreviewDriver, getPhoneLocator, type PreviewDriver } from './previewDriver';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export interface TestOptions {
  /** The phone's text size. A value other than 1 needs `isMobile`. */
  fontScale: number;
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
  fontScale: [1, { option: true }],

  preview: ({ page, fontScale }, provide) => provide(createPreviewDriver(page, fontScale)),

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
