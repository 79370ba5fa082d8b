import type { FrameLocator, Locator, Page } from '@playwright/test';

import { test as baseTest, expect } from './fixtures';
import type { PreviewDriver } from './previewDriver';

const CONTACT_MS = 60;
const GAP_MS = 100;
const HOLD_MS = 1200;
const SEQUENCE_TIMEOUT_MS = 350;
/** Outlasts the wake guard and the cooldown of an earlier gesture. */
const REST_MS = 1100;

function createWatchDriver(page: Page, preview: PreviewDriver) {
  const display = page.getByRole('region', { name: 'Watch display' });

  /** Real mouse events at the pointer, whose times come from the stopped host clock. */
  async function tapAtPointer(tapCount: number, gapMs = GAP_MS): Promise<void> {
    await preview.advanceClock(REST_MS);
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      await page.mouse.down();
      await preview.advanceClock(CONTACT_MS);
      await page.mouse.up();
      await preview.advanceClock(gapMs);
    }
    await preview.advanceClock(SEQUENCE_TIMEOUT_MS);
  }

  /** Taps near the top, where no face has a button. */
  async function tapDisplay(tapCount: number, gapMs?: number): Promise<void> {
    await display.hover({ position: { x: 96, y: 30 } });
    await tapAtPointer(tapCount, gapMs);
  }

  async function tapButton(name: string | RegExp): Promise<void> {
    await display.getByRole('button', { name, exact: true }).hover();
    await tapAtPointer(1);
  }

  /** Leaves the mouse button down. */
  async function startHold(name: string): Promise<void> {
    await display.getByRole('button', { name, exact: true }).hover();
    await preview.advanceClock(REST_MS);
    await page.mouse.down();
    await display.getByTestId('watch-progress-ring').waitFor();
  }

  async function holdButton(name: string): Promise<void> {
    await startHold(name);
    await preview.advanceClock(HOLD_MS);
    await page.mouse.up();
  }

  async function showControls(): Promise<void> {
    await display.hover({ position: { x: 140, y: 40 } });
    await page.mouse.down();
    await display.hover({ position: { x: 50, y: 40 } });
    await page.mouse.up();
  }

  async function turnCrown(stepCount: number): Promise<void> {
    await preview.advanceClock(REST_MS);
    await page
      .getByRole('button', { name: 'Turn the crown down' })
      .click({ clickCount: stepCount });
  }

  /** Opens the preview as a new user who has reached the watch. */
  async function startWithoutHunt(): Promise<void> {
    await preview.startAs('new', { areWatchTimeoutsSimulated: true });
    await page.waitForFunction(
      () => window.furrowPreview.watch.getServices().store.getState().outbox.huntState?.userId,
    );
  }

  /** Opens the preview as a new user whose hunt has reached the watch. */
  async function startWithHunt(): Promise<void> {
    await startWithoutHunt();
    const account = await preview.getAccount();
    await account.evaluate(({ recordingService }) =>
      recordingService.startHunt({ siteName: 'Long Meadow' }),
    );
    await page.waitForFunction(
      () => window.furrowPreview.watch.getServices().store.getState().hunt,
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

  return {
    display,
    tapAtPointer,
    tapDisplay,
    tapButton,
    startHold,
    holdButton,
    showControls,
    turnCrown,
    startWithoutHunt,
    startWithHunt,
    logItem,
  };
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
