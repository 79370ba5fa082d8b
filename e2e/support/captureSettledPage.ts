import type { Page } from '@playwright/test';

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 300;
const HIDE_DRAWER_BUTTON_CSS = '[aria-label="Open preview controls"] { visibility: hidden }';

/** Resolves to the first PNG that equals its predecessor, or the last one of an endless animation. */
export async function captureSettledPage(page: Page): Promise<Buffer> {
  for (const frame of page.frames()) {
    await frame.waitForFunction(
      () => document.fonts.status === 'loaded' && !document.querySelector('[data-idle="false"]'),
    );
  }

  let previousPng: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const png = await page.screenshot({ animations: 'disabled', style: HIDE_DRAWER_BUTTON_CSS });
    if (png.equals(previousPng)) break;
    previousPng = png;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
  }
  return previousPng;
}
