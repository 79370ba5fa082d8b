import type { FrameLocator, Locator, Page } from '@playwright/test';

import { test as baseTest, expect } from './fixtures';
import type { PreviewDriver } from './previewDriver';

const CONTACT_MS = 60;
const GAP_MS = 100;
const SEQUENCE_TIMEOUT_MS = 350;
/** Outlasts the wake guard and the cooldown of an earlier gesture. */
const REST_MS = 1100;

function createWatchDriver(page: Page, preview: PreviewDriver) {
  const display = page.getByRole('region', { name: 'Watch display' });

  /** Real mouse events, whose times come from the stopped host clock. */
  async function tapDisplay(tapCount: number): Promise<void> {
    await preview.advanceClock(REST_MS);
    await display.hover();
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      await page.mouse.down();
      await preview.advanceClock(CONTACT_MS);
      await page.mouse.up();
      await preview.advanceClock(GAP_MS);
    }
    await preview.advanceClock(SEQUENCE_TIMEOUT_MS);
  }

  /** Opens the preview as a new user whose hunt has reached the watch. */
  async function startWithHunt(): Promise<void> {
    await preview.startAs('new', { areWatchTimeoutsSimulated: true });
    const account = await preview.getAccount();
    await account.evaluate(({ recordingService }) =>
      recordingService.startHunt({ siteName: 'Long Meadow' }),
    );
    await page.waitForFunction(
      () => window.furrowPreview.watch.getServices().store.getState().gpsStatus === 'ready',
    );
    await preview.walkMeters(10);
  }

  /** Logs without a gesture, for phone widths, where the watch is in a closed drawer. */
  function logItem(type: 'flag' | 'find', overrides = {}): Promise<void> {
    return page.evaluate(
      (item) => {
        const { itemService } = window.furrowPreview.watch.getServices();
        return itemService.logItem(item.type, {
          ...itemService.captureSnapshot(),
          ...item.overrides,
        });
      },
      { type, overrides },
    );
  }

  return { display, tapDisplay, startWithHunt, logItem };
}

export const test = baseTest.extend<{ watch: ReturnType<typeof createWatchDriver> }>({
  watch: async ({ page, preview }, provide) => {
    await page.addInitScript(() => {
      if (window !== window.top) return;
      Object.defineProperty(MouseEvent.prototype, 'timeStamp', {
        get: () => window.furrowPreview.host.clock.getNowMs(),
      });
    });
    await provide(createWatchDriver(page, preview));
  },
});

export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
export const WATCH_FIX = { lat: 51.972, lon: -1.3925, accuracyM: 4 };

export function getButton(root: FrameLocator | Locator, name: string | RegExp): Locator {
  return root.getByRole('button', { name });
}

export { expect };
